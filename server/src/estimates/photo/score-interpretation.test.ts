import { describe, expect, it } from 'vitest';
import { FOOD_CLASSES } from './photo-classes.js';
import { interpretScores } from './score-interpretation.js';

function createScores(overrides) {
  const zeroScores = [...FOOD_CLASSES.keys()].map((className) => [className, 0]);
  return new Map([...zeroScores, ...Object.entries(overrides)]);
}

describe('interpretScores', () => {
  it('returns the five best foods in order', () => {
    const scores = createScores({ sarma: 0.1, cevapi: 0.5, burek: 0.3, proja: 0.2, ajvar: 0.4 });

    expect(interpretScores(scores).candidates.map(({ foodSlug }) => foodSlug)).toEqual([
      'cevapi',
      'ajvar',
      'burek-sa-sirom',
      'proja',
      'sarma',
    ]);
  });

  it('offers the usual sides of a dish', () => {
    const { candidates } = interpretScores(createScores({ cevapi: 0.5 }));

    expect(candidates[0].sideFoodSlugs).toEqual(['lepinja', 'crni-luk', 'kajmak-mladi']);
  });

  it.each([
    ['high', 'one dish leads clearly', { cevapi: 0.5 }],
    ['medium', 'two dishes are close', { cevapi: 0.5, pljeskavica: 0.48 }],
    ['low', 'no class stands out', { cevapi: 0.1 }],
    ['medium', 'a fruit leads clearly', { banana: 0.9 }],
    ['low', 'an unknown food leads', { other_food: 0.9, cevapi: 0.5 }],
  ])('gives %s confidence when %s', (expectedConfidence, _description, overrides) => {
    expect(interpretScores(createScores(overrides)).confidence).toBe(expectedConfidence);
  });

  it('still offers five known foods when an unknown food leads', () => {
    const { candidates } = interpretScores(createScores({ other_food: 0.9, cevapi: 0.5 }));

    expect(candidates).toHaveLength(5);
    expect(candidates[0].foodSlug).toBe('cevapi');
  });

  it.each([
    [0.1, true],
    [0.5, false],
  ])('with a non-food score of %s sets isFood to %s', (nonFoodScore, expectedIsFood) => {
    expect(interpretScores(createScores({ non_food: nonFoodScore })).isFood).toBe(expectedIsFood);
  });
});
