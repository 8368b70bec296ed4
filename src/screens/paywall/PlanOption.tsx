import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/base';
import { useLanguage } from '@/hooks/useFormatter';
import { LANGUAGE_LOCALES } from '@/i18n/languages';
import type { Plan } from '@/services/billing/billingService';
import { getMonthlyPrice } from '@/services/billing/plans';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';

export const PLAN_OPTION_HEIGHT = 66;

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function formatMonthlyPrice(plan: Plan, locale: string): string {
  const options = { style: 'currency', currency: plan.currencyCode } as const;
  return new Intl.NumberFormat(locale, options).format(getMonthlyPrice(plan));
}

export function PlanOption(props: PlanOptionProps): ReactElement {
  const { plan, savingPercent, isSelected, isDisabled, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = LANGUAGE_LOCALES[useLanguage()];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[layout.row, styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={layout.grow}>
        <AppText variant="row">{t(`paywall.period.${plan.period}`)}</AppText>
        {plan.trialDayCount ? (
          <AppText variant="label" color="success">
            {t('paywall.trial', { count: plan.trialDayCount })}
          </AppText>
        ) : (
          <AppText variant="secondary" color="textSecondary">
            {t(`paywall.billing.${plan.period}`)}
          </AppText>
        )}
      </View>
      <View style={styles.price}>
        <AppText variant="section">{plan.localizedPrice}</AppText>
        {plan.period === 'yearly' && (
          <AppText variant="caption" color="textSecondary">
            {t('paywall.perMonth', { price: formatMonthlyPrice(plan, locale) })}
          </AppText>
        )}
      </View>
      {savingPercent !== null && (
        <View style={styles.saving}>
          <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
            {t('paywall.saving', { percent: savingPercent })}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, boxShadow: shadows.card },
  price: { maxWidth: '45%', alignItems: 'flex-end' },
  saving: {
    position: 'absolute',
    top: -13,
    right: 14,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.successFill,
  },
}));
