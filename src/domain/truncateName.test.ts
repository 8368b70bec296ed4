import { truncateName } from './truncateName';

it.each([
  ['keeps an emoji that ends at the limit', 78, '🍕'],
  ['drops an emoji that crosses the limit', 79, ''],
])('%s', (_, letterCount, expectedSuffix) => {
  const letters = 'a'.repeat(letterCount);
  expect(truncateName(`${letters}🍕b`)).toBe(letters + expectedSuffix);
});
