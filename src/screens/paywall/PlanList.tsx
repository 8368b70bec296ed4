import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/base';
import type { Plan } from '@/services/billing/billingService';
import { getSavingPercent } from '@/services/billing/plans';
import { layout, RADII } from '@/theme';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanListProps {
  /** Undefined while loading. */
  plans: Plan[] | undefined;
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function PlanList(props: PlanListProps): ReactElement {
  const { plans, selectedPlan, isDisabled, onSelect } = props;
  const { t } = useTranslation();

  if (!plans) {
    return (
      <View role="progressbar" aria-label={t('common.loading')} style={layout.tightStack}>
        <Skeleton height={PLAN_OPTION_HEIGHT} radius={RADII.card} />
        <Skeleton height={PLAN_OPTION_HEIGHT} radius={RADII.card} />
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={layout.tightStack}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          isDisabled={isDisabled}
          onSelect={() => onSelect(plan.productId)}
        />
      ))}
    </View>
  );
}
