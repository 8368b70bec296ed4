import type { PricingPhase, StoreOffer } from '../../modules/store-billing/types';

export function createPhase(period: string, price: number): PricingPhase {
  const localizedPrice = `${price.toLocaleString('sr-Latn')} RSD`;
  return { period, cycleCount: 1, price, localizedPrice, currencyCode: 'RSD' };
}

export function createOffer(token: string, phases: PricingPhase[]): StoreOffer {
  return { token, isEligible: true, phases };
}

export const YEARLY_PHASE = createPhase('P1Y', 3599);
export const MONTHLY_PHASE = createPhase('P1M', 599);
export const TRIAL_PHASE = createPhase('P1W', 0);
