import { createRemoteProduct } from '../../dev/testing/productFactories';
import { findFoodByBarcode, getEnergyAdvice } from './customFood';

describe('getEnergyAdvice', () => {
  const macros = { proteinG: 10, carbsG: 20, fatG: 5 };

  it.each([
    [null, { kind: 'missing', suggestedKcal: 165 }],
    [170, null],
    [300, { kind: 'mismatch', suggestedKcal: 165 }],
    [0, { kind: 'mismatch', suggestedKcal: 165 }],
    [690, { kind: 'kilojoules', suggestedKcal: 165 }],
  ])('for kcal=%s gives %j', (kcal, expected) => {
    expect(getEnergyAdvice({ ...macros, kcal })).toEqual(expected);
  });

  it('gives no advice while a macro is unknown', () => {
    expect(getEnergyAdvice({ ...macros, fatG: null, kcal: 690 })).toBeNull();
  });

  it('does not take the alcohol in beer for kilojoules', () => {
    const beer = { kcal: 43, proteinG: 0.5, carbsG: 3.6, fatG: 0 };
    expect(getEnergyAdvice(beer)?.kind).toBe('mismatch');
  });
});

describe('findFoodByBarcode', () => {
  const weighedFood = createRemoteProduct({ barcode: '2812345002506' });

  it('matches another weighing of an in-store item', () => {
    expect(findFoodByBarcode([weighedFood], '2812345004807')).toBe(weighedFood);
  });

  it('does not match another in-store item of the same weight', () => {
    expect(findFoodByBarcode([weighedFood], '2812346002505')).toBeUndefined();
  });

  it("does not match another product of the same manufacturer's prefix", () => {
    const product = createRemoteProduct({ barcode: '9520000000011' });
    expect(findFoodByBarcode([product], '9520000000028')).toBeUndefined();
  });
});
