import { describe, expect, it } from 'vitest';
import { findQuantities } from './quantities.js';

describe('findQuantities', () => {
  it.each([
    ['12,5 g', ['12.5 g']],
    ['<0,5g', ['0.5 g']],
    ['26r', ['26 g']],
    ['Og', ['0 g']],
    ['0.lg', ['0.1 g']],
    ['u tragovima', ['0 g']],
    ['na 1o0g', ['100 g']],
    ['100 ml', ['100 ml']],
    ['120mg (15%)', ['120 micro', '15 percent']],
    ['520kl/124kcal', ['520 kJ', '124 kcal']],
    ['2325k 559kcd', ['2325 kJ', '559 kcal']],
    ['Kcal 352', ['352 kcal']],
    ['1630/384', ['1630 none', '384 none']],
    ['Masti', []],
  ])('reads "%s"', (text, expectedQuantities) => {
    expect(findQuantities(text).map(({ digits, unit }) => `${digits} ${unit}`)).toEqual(
      expectedQuantities,
    );
  });
});
