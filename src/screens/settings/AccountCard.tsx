import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Gradient, Icon } from '@/components/base';
import { toLocalDate } from '@/domain/localDate';
import { convertFromMetric } from '@/domain/units';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTarget, useStreak } from '@/hooks/useDiary';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalData';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { useMainNavigation } from '@/navigation/routes';
import { getPlanPeriod } from '@/services/billing/plans';
import { useEntitlement, useIsEntitled, useSubscriptionStatus } from '@/store/entitlementStore';
import { createThemedStyles, layout, lightTheme, RADII, SPACING, ThemeContext } from '@/theme';

const MISSING_VALUE = '–';

function PlanBadge(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useFormatter();
  const status = useSubscriptionStatus();
  const entitlement = useEntitlement();

  function getLabel(): string {
    if (status !== 'active' || !entitlement) return t(`settings.plan.${status}`);
    const { inTrial, expiresAt, productId } = entitlement;
    if (!inTrial) return t(`settings.plan.${getPlanPeriod(productId) ?? 'active'}`);
    if (!expiresAt) return t('settings.plan.trial');
    const date = formatShortDate(toLocalDate(new Date(expiresAt)));
    return t('settings.plan.trialUntil', { date });
  }

  return (
    <View style={[layout.tightRow, styles.badge]}>
      <Icon name={status === 'active' ? 'star' : 'lock-closed'} size={12} color="onAccent" />
      <AppText variant="label" color="onAccent" style={layout.shrink}>
        {getLabel()}
      </AppText>
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={layout.grow}>
      <AppText variant="section" color="onAccent" isCentered>
        {value}
      </AppText>
      <AppText variant="caption" color="onAccentSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

function Figures(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const unit = useWeightUnit();
  const target = useCurrentTarget();
  const weightKg = useLocalQuery(['body'], ({ goals }) => goals.getBody())?.weightKg;
  const weight = weightKg && `${formatNumber(convertFromMetric(weightKg, unit), 1)} ${unit.symbol}`;
  const streak = useStreak();

  return (
    <View style={[layout.columns, styles.figures]}>
      <Figure
        label={t('settings.summary.target')}
        value={target ? `${formatNumber(target.kcal)} kcal` : MISSING_VALUE}
      />
      <Figure label={t('settings.summary.weight')} value={weight || MISSING_VALUE} />
      <Figure
        label={t('settings.summary.bestStreak')}
        value={t('common.dayCount', { count: streak?.bestDayCount ?? 0 })}
      />
    </View>
  );
}

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { email } = useAccount().user;
  const isEntitled = useIsEntitled();

  return (
    <Gradient style={styles.card}>
      <View style={layout.row}>
        <View aria-hidden style={[layout.center, styles.avatar]}>
          <AppText variant="heading" color="accent" maxFontSizeMultiplier={1}>
            {email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <View style={[layout.grow, styles.identity]}>
          <AppText variant="section" color="onAccent" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
          <PlanBadge />
        </View>
      </View>
      {isEntitled ? (
        <Figures />
      ) : (
        // The gradient is the same blue in both themes, and needs the light button.
        <ThemeContext value={lightTheme}>
          <Button
            isSmall
            variant="secondary"
            label={t('settings.plan.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </ThemeContext>
      )}
    </Gradient>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.summary,
    boxShadow: shadows.accent,
  },
  avatar: { width: 56, height: 56, borderRadius: RADII.pill, backgroundColor: colors.onAccent },
  identity: { gap: 6 },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.onAccentSecondary,
  },
  figures: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.onAccentTrack },
}));
