import { createQuickItem } from '@/domain/foodItem';
import { buildPortion } from '../../dev/testing/itemFactories';
import { createFormatter } from './formatter';

const serbian = createFormatter('sr');
const english = createFormatter('en');
const SLICE = buildPortion(30, {
  label: 'slice',
  labelLocal: 'kriška',
  plurals: { other: 'slices', fewLocal: 'kriške', otherLocal: 'kriški' },
});

it.each([
  [0, 'Samo kalorije'],
  [5, 'P 5 · UH 0 · M 0'],
])('describes a quick entry with %d g of protein', (proteinG, expectedText) => {
  const item = createQuickItem('Kolač', { kcal: 300, proteinG, carbsG: 0, fatG: 0 });

  expect(serbian.formatItemAmount(item)).toBe(expectedText);
});

it.each([
  [1, 'kriška'],
  [2, 'kriške'],
  [5, 'kriški'],
  [12, 'kriški'],
  [21, 'kriška'],
  [0.5, 'kriške'],
])('inflects a Serbian portion after %d', (quantity, expectedLabel) => {
  expect(serbian.formatPortionLabel(SLICE, quantity)).toBe(expectedLabel);
});

it('inflects an English portion', () => {
  expect(english.formatAmount({ grams: 45, portion: SLICE })).toBe('1.5 slices · 45\u00a0g');
});

it('multiplies a portion that has no plural', () => {
  const portion = buildPortion(220, { labelLocal: '10 ćevapa' });

  expect(serbian.formatAmount({ grams: 440, portion })).toBe('2 × 10 ćevapa · 440\u00a0g');
});

it('does not repeat the weight of a portion that is named by it', () => {
  const portion = buildPortion(100, { label: '100 g', labelLocal: '100 g' });

  expect(serbian.formatAmount({ grams: 100, portion })).toBe('100\u00a0g');
});

it('shows kcal as an integer with Serbian grouping', () => {
  expect(serbian.formatKcal(1311.6)).toBe('1.312\u00a0kcal');
});

it.each([
  ['2027-01-09', 'Juče'],
  ['2027-01-05', '5. januar'],
  ['2026-12-30', '30. decembar 2026.'],
])('names %s relative to 10 January', (date, expectedText) => {
  expect(serbian.formatRelativeDate(date, '2027-01-10')).toBe(expectedText);
});
