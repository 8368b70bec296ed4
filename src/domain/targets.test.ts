import { findTargetOn, scaleTarget, suggestTarget } from './targets';

const MAN = {
  sex: 'm',
  birthYear: 1990,
  heightCm: 180,
  goal: 'keep',
  activity: 'moderate',
} as const;
const MACROS = { proteinG: 144, carbsG: 250, fatG: 60 };

describe('suggestTarget', () => {
  it('applies Mifflin-St Jeor and the macro rules', () => {
    // (800 + 1125 − 185 + 5) × 1.55 = 2704.75
    expect(suggestTarget(MAN, 80, 2027)).toEqual({
      kcal: 2705,
      proteinG: 144,
      carbsG: 363,
      fatG: 75,
    });
  });

  it.each([
    [{ goal: 'lose' }, 2205],
    [{ goal: 'gain' }, 3005],
    [{ sex: 'f' }, 2447],
    [{ activity: 'low' }, 2094],
    [{ activity: 'light' }, 2399],
    [{ activity: 'high' }, 3010],
  ])('adjusts for %j', (change, expectedKcal) => {
    expect(suggestTarget({ ...MAN, ...change }, 80, 2027).kcal).toBe(expectedKcal);
  });

  it('suggests no less than 1,000 kcal', () => {
    const profile = { sex: 'f', birthYear: 1940, heightCm: 150, goal: 'lose', activity: 'low' };

    expect(suggestTarget(profile, 45, 2027).kcal).toBe(1000);
  });

  it('suggests no more than 5,000 kcal', () => {
    expect(suggestTarget({ ...MAN, activity: 'high' }, 250, 2027).kcal).toBe(5000);
  });
});

describe('scaleTarget', () => {
  it('keeps the protein and the share of fat', () => {
    const target = { kcal: 1800, proteinG: 100, carbsG: 237, fatG: 50 };

    expect(scaleTarget(target, 3600)).toEqual({
      kcal: 3600,
      proteinG: 100,
      carbsG: 575,
      fatG: 100,
    });
  });

  it('never makes carbohydrate negative', () => {
    expect(scaleTarget({ kcal: 4000, proteinG: 300, carbsG: 450, fatG: 111 }, 1000).carbsG).toBe(0);
  });
});

describe('findTargetOn', () => {
  const targets = [
    { ...MACROS, kcal: 2200, validFrom: '2027-01-01' },
    { ...MACROS, kcal: 1900, validFrom: '2027-01-10' },
  ];

  it.each([
    ['2026-12-31', 2200],
    ['2027-01-09', 2200],
    ['2027-01-10', 1900],
  ])('finds the target of %s', (date, expectedKcal) => {
    expect(findTargetOn(targets, date).kcal).toBe(expectedKcal);
  });
});
