import { addDays, getSlotAt, getWeekStart } from './localDate';

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('moves %s by %d days to %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it('starts the week of a Sunday on the Monday before', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

it.each([
  [1, 'snack'],
  [8, 'breakfast'],
  [16, 'lunch'],
  [20, 'dinner'],
])('chooses the slot at %d:00', (hour, expectedSlot) => {
  expect(getSlotAt(new Date(2027, 0, 10, hour))).toBe(expectedSlot);
});
