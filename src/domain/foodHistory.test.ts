import { buildItem } from '../../dev/testing/itemFactories';
import { summarizeHistory } from './foodHistory';

function buildEntry(foodId, overrides = {}) {
  return { ...buildItem({ id: foodId }), slot: 'lunch', ...overrides };
}

it('remembers the newest amount of a food', () => {
  const entries = [buildEntry('yogurt', { grams: 180 }), buildEntry('yogurt', { grams: 250 })];

  expect(summarizeHistory(entries).lastAmounts.get('yogurt').grams).toBe(180);
});

it('lists the foods eaten repeatedly in the slot, most frequent first', () => {
  const lunchEntries = ['soup', 'bread', 'bread', 'soup', 'bread', 'cake'].map((id) =>
    buildEntry(id),
  );
  const breakfastEntries = ['egg', 'egg'].map((id) => buildEntry(id, { slot: 'breakfast' }));

  const history = summarizeHistory([...lunchEntries, ...breakfastEntries], 'lunch');

  expect(history.usualFoodIds).toEqual(['bread', 'soup']);
});

it('leaves out the ingredients of saved meals', () => {
  const entries = [buildEntry('salt', { inputMethod: 'meal' }), buildEntry('bread')];

  expect(summarizeHistory(entries).recentFoodIds).toEqual(['bread']);
});
