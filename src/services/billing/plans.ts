import { roundTo } from '@tanjir/food-core';
import type { StoreOffer, StoreProduct } from '../../../modules/store-billing/types';
import type { Plan, PlanPeriod } from './billingService';

/** The subscription products have the same IDs in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanPeriod, string> = {
  yearly: 'tanjir_yearly',
  monthly: 'tanjir_monthly',
};

/** In the order of the Paywall. */
const PLAN_PERIODS = ['yearly', 'monthly'] as const;
const BILLING_PERIODS: Record<PlanPeriod, string> = { yearly: 'P1Y', monthly: 'P1M' };
/** The shortest length of each unit, so that the Paywall never promises more than the store gives. */
const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7, M: 28, Y: 365 };
const MONTHS_PER_YEAR = 12;

export interface PlanOffer {
  plan: Plan;
  offerToken: string;
}

export function getPlanPeriod(productId: string | null): PlanPeriod | null {
  return PLAN_PERIODS.find((period) => PRODUCT_IDS[period] === productId) ?? null;
}

function countDays(isoPeriod: string): number {
  return [...isoPeriod.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, count, unit = '']) => dayCount + Number(count) * (DAYS_PER_UNIT[unit] ?? 0),
    0,
  );
}

/** Returns null for an offer that the Paywall cannot describe, such as a paid introductory price. */
function toPlanOffer(period: PlanPeriod, { token, phases }: StoreOffer): PlanOffer | null {
  const recurringPhase = phases.at(-1);
  const trialPhases = phases.slice(0, -1);
  if (recurringPhase?.period !== BILLING_PERIODS[period]) return null;
  if (trialPhases.some((phase) => phase.price > 0)) return null;
  const trialDayCount = trialPhases.reduce(
    (dayCount, phase) => dayCount + countDays(phase.period) * phase.cycleCount,
    0,
  );
  const { price, localizedPrice, currencyCode } = recurringPhase;
  return {
    offerToken: token,
    plan: {
      productId: PRODUCT_IDS[period],
      period,
      price,
      localizedPrice,
      currencyCode,
      trialDayCount: trialDayCount > 0 ? trialDayCount : null,
    },
  };
}

/** Selects for each product the longest free trial that the user is eligible for, else the base price. */
export function selectPlanOffers(products: StoreProduct[]): PlanOffer[] {
  return PLAN_PERIODS.flatMap((period) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[period]);
    return (product?.offers ?? [])
      .filter((offer) => offer.isEligible)
      .flatMap((offer) => toPlanOffer(period, offer) ?? [])
      .sort((first, second) => (second.plan.trialDayCount ?? 0) - (first.plan.trialDayCount ?? 0))
      .slice(0, 1);
  });
}

export function getMonthlyPrice(plan: Plan): number {
  return plan.period === 'yearly' ? plan.price / MONTHS_PER_YEAR : plan.price;
}

/** The whole percent, rounded down, that `plan` saves against paying monthly; null without a saving. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number | null {
  const monthlyPlan = plans.find(({ period }) => period === 'monthly');
  if (!monthlyPlan) return null;
  const exactPercent = 100 - (100 * getMonthlyPrice(plan)) / monthlyPlan.price;
  const percent = Math.floor(roundTo(exactPercent, 6));
  return percent > 0 ? percent : null;
}
