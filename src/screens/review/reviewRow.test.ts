import { getSizedAmounts } from '@/domain/portionSizes';
import { getCatalogFood } from '../../../dev/sample/sampleCatalog';
import { createMatchedItem, createUnknownItem } from '../../../dev/server/estimateFixtures';
import { applyNutrition, createEstimatedRow, getRowItem, replaceRowFood } from './reviewRow';

const egg = getCatalogFood('jaje');
const banana = getCatalogFood('banana');

describe('getRowItem', () => {
  it('gives no item for an unknown food', () => {
    expect(getRowItem(createEstimatedRow(createUnknownItem('žmurkavac')))).toBeNull();
  });

  it('gives no item for a weight above the bound', () => {
    expect(getRowItem(createEstimatedRow(createMatchedItem(egg, 5001)))).toBeNull();
  });

  it('raises an estimated pinch to 1 g', () => {
    expect(getRowItem(createEstimatedRow(createMatchedItem(egg, 0.4))).grams).toBe(1);
  });
});

describe('replaceRowFood', () => {
  it.each([
    ['keeps a stated weight', createMatchedItem(egg, 70), 70],
    ['keeps a stated count', { ...createMatchedItem(egg, 110), portion: egg.portions[0] }, 240],
    [
      'reads the count of an unknown food from its text',
      { ...createUnknownItem('bnn', 300), sourceText: '3 bnn', isAmountSpecified: true },
      360,
    ],
    [
      'replaces an assumed amount by the usual portion',
      { ...createMatchedItem(egg, 55), isAmountSpecified: false },
      120,
    ],
  ])('%s', (_, item, expectedGrams) => {
    expect(replaceRowFood(createEstimatedRow(item), banana).grams).toBe(expectedGrams);
  });
});

describe('applyNutrition', () => {
  it('recalculates only the changed value', () => {
    const per100 = { kcalPer100: 100, proteinPer100: 12.6, carbsPer100: 0.7, fatPer100: 9.5 };
    const values = { kcal: 6, proteinG: 0.4, carbsG: 0, fatG: 0.3 };
    expect(applyNutrition(per100, values, 3)).toEqual({ ...per100, kcalPer100: 200 });
  });
});

describe('getSizedAmounts', () => {
  it.each([
    ["uses the food's own portions", banana, [90, 120, 150]],
    ['scales the usual portion when none fits', { portions: [egg.portions[0]] }, [27.5, 55, 82.5]],
    ['scales 100 g for a food without portions', { portions: [] }, [50, 100, 150]],
  ])('%s', (_, food, expectedGrams) => {
    expect(Object.values(getSizedAmounts(food)).map(({ grams }) => grams)).toEqual(expectedGrams);
  });
});
