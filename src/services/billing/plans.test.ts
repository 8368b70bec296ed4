import {
  createOffer,
  createPhase,
  MONTHLY_PHASE,
  TRIAL_PHASE,
  YEARLY_PHASE,
} from '../../../dev/testing/storeFactories';
import { getSavingPercent, PRODUCT_IDS, selectPlanOffers } from './plans';

const BASE_OFFER = createOffer('base', [YEARLY_PHASE]);

function selectYearlyOffer(...offers) {
  return selectPlanOffers([{ productId: PRODUCT_IDS.yearly, offers }])[0];
}

describe('selectPlanOffers', () => {
  it('lists the yearly plan first, with the prices as the store formats them', () => {
    const offers = selectPlanOffers([
      { productId: PRODUCT_IDS.monthly, offers: [createOffer('base', [MONTHLY_PHASE])] },
      { productId: PRODUCT_IDS.yearly, offers: [BASE_OFFER] },
    ]);
    expect(offers.map(({ plan }) => [plan.period, plan.localizedPrice])).toEqual([
      ['yearly', '3.599 RSD'],
      ['monthly', '599 RSD'],
    ]);
  });

  it('selects the trial of an eligible user and shows the recurring price', () => {
    expect(
      selectYearlyOffer(BASE_OFFER, createOffer('trial', [TRIAL_PHASE, YEARLY_PHASE])),
    ).toMatchObject({ offerToken: 'trial', plan: { trialDayCount: 7, price: 3599 } });
  });

  it('selects the base price for a user who is not eligible for the trial', () => {
    const trial = { ...createOffer('trial', [TRIAL_PHASE, YEARLY_PHASE]), isEligible: false };
    expect(selectYearlyOffer(trial, BASE_OFFER)).toMatchObject({
      offerToken: 'base',
      plan: { trialDayCount: null },
    });
  });

  it('selects the longest of several trials', () => {
    const shortTrial = createOffer('short', [TRIAL_PHASE, YEARLY_PHASE]);
    const longTrial = createOffer('long', [createPhase('P2W', 0), YEARLY_PHASE]);
    expect(selectYearlyOffer(shortTrial, longTrial).offerToken).toBe('long');
  });

  it('does not present a paid introductory price as a trial', () => {
    const discount = createOffer('discount', [createPhase('P1M', 99), YEARLY_PHASE]);
    expect(selectYearlyOffer(discount, BASE_OFFER).offerToken).toBe('base');
  });

  it('omits a product whose billing period differs from its plan', () => {
    expect(selectYearlyOffer(createOffer('base', [MONTHLY_PHASE]))).toBeUndefined();
  });

  it.each([
    ['P3D', 3],
    ['P2W', 14],
    ['P4W2D', 30],
    ['P1M', 28],
  ])('counts a trial of %s as %i days', (period, dayCount) => {
    const trial = createOffer('trial', [createPhase(period, 0), YEARLY_PHASE]);
    expect(selectYearlyOffer(trial).plan.trialDayCount).toBe(dayCount);
  });
});

describe('getSavingPercent', () => {
  it.each([
    [3599, 599, 49],
    [3594, 599, 50],
    [47.904, 4.99, 20],
    [7188, 599, null],
    [8000, 599, null],
  ])('for %d a year against %d a month is %s', (yearlyPrice, monthlyPrice, expected) => {
    const yearly = { period: 'yearly', price: yearlyPrice };
    const monthly = { period: 'monthly', price: monthlyPrice };
    expect(getSavingPercent(yearly, [yearly, monthly])).toBe(expected);
  });

  it('is null without a monthly plan', () => {
    const yearly = { period: 'yearly', price: 3599 };
    expect(getSavingPercent(yearly, [yearly])).toBeNull();
  });
});
