import { calculateEditDistances } from './editDistance.ts';

describe('calculateEditDistances', () => {
  it.each([
    ['jogurt', 0],
    ['jogrt', 1],
    ['jogrut', 1],
    ['jogurtt', 1],
    ['jagart', 2],
  ])('counts the edits from %s to jogurt', (typedWord, expected) => {
    expect(calculateEditDistances(typedWord, 'jogurt').toWord).toBe(expected);
  });

  it('ignores the untyped end of the term in the prefix distance', () => {
    expect(calculateEditDistances('palcin', 'palacinke')).toEqual({ toWord: 3, toPrefix: 1 });
  });
});
