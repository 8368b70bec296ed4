import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IllustrationTile, Touchable } from '@/components/base';
import { useOpenAddFood } from '@/navigation/entitlementGate';
import { useMainNavigation } from '@/navigation/routes';
import { useDayStore } from '@/store/dayStore';
import { useIsEntitled } from '@/store/entitlementStore';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';

const STEP_ILLUSTRATIONS = { subscribe: 'lock', setTargets: 'target', addMeal: 'cevapi' };

interface NextStepCardProps {
  hasTarget: boolean;
  hasEntries: boolean;
}

/** Invites the user to the first thing that the day lacks: a subscription, a target or a meal. */
export function NextStepCard({ hasTarget, hasEntries }: NextStepCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const openAddFood = useOpenAddFood();
  const date = useDayStore((state) => state.selectedDate);
  const isEntitled = useIsEntitled();
  if (isEntitled && hasTarget && hasEntries) return null;

  const subscriberStep = hasTarget ? 'addMeal' : 'setTargets';
  const step = isEntitled ? subscriberStep : 'subscribe';
  const actions = {
    subscribe: () => navigation.navigate('Paywall'),
    setTargets: () => navigation.navigate('Onboarding'),
    addMeal: () => openAddFood({ date }),
  };

  return (
    <Touchable onPress={actions[step]} style={[layout.row, styles.card]}>
      <IllustrationTile name={STEP_ILLUSTRATIONS[step]} size={52} color="card" />
      <View style={layout.grow}>
        <AppText variant="row">{t(`today.nextStep.${step}.title`)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`today.nextStep.${step}.message`)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={20} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.primaryTint },
}));
