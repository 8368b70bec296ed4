import { findMatchRanges, matchesName } from './nameMatching';

describe('findMatchRanges', () => {
  it.each([
    ['Ćevapi u lepinji', 'cev', ['Ćev']],
    ['Đuveč', 'djuv', ['Đuv']],
    ['Љутеница', 'ljut', ['Љут']],
    ['Burek sa sirom', 'sira burek', ['Burek', 'sirom']],
    ['Pljeskavica', 'pleskavica', ['Pljeskavica']],
    ['Jogurt 2,8%', 'jogurt 2.8', ['Jogurt', '2,8']],
    ['Beli hleb', 'kruh', ['hleb']],
    ['Sarma', 'banana', []],
    ['Sarma', '', []],
  ])('highlights %s for "%s"', (name, foodText, expected) => {
    const ranges = findMatchRanges(name, foodText);
    expect(ranges.map(({ start, end }) => name.slice(start, end))).toEqual(expected);
  });
});

describe('matchesName', () => {
  it.each(['', 'dor', 'ДОРУЧАК', 'jaja dorucak', 'dorcak'])(
    'accepts a meal for "%s"',
    (foodText) => {
      expect(matchesName('Doručak sa jajima', foodText)).toBe(true);
    },
  );

  it.each(['večera', 'dorucak sir', '%'])('rejects a meal for "%s"', (foodText) => {
    expect(matchesName('Doručak sa jajima', foodText)).toBe(false);
  });
});
