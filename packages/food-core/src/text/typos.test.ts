import { isLikelyTypo } from './typos.ts';

describe('isLikelyTypo', () => {
  it.each([
    ['an adjacent key', 'kogurt', 'jogurt'],
    ['a similar sound', 'brokuli', 'brokoli'],
    ['a missing letter', 'jogrt', 'jogurt'],
    ['transposed letters', 'jogrut', 'jogurt'],
  ])('accepts %s', (_kind, typedWord, term) => {
    expect(isLikelyTypo(typedWord, term)).toBe(true);
  });

  it.each([
    ['a distant key', 'riceta', 'ricota'],
    ['a missing first letter', 'ogurt', 'jogurt'],
  ])('rejects %s', (_kind, typedWord, term) => {
    expect(isLikelyTypo(typedWord, term)).toBe(false);
  });
});
