import { readCatalog } from '@tanjir/food-core/catalog';
import { describe, expect, it } from 'vitest';
import { CATALOG_DIRECTORY } from '../../config/catalog-directory.js';
import { FOOD_CLASSES, NON_FOOD_CLASS, OTHER_FOOD_CLASS } from './photo-classes.js';
import { MODEL_DIRECTORY, readPhotoWeights } from './photo-weights.js';

describe('FOOD_CLASSES', () => {
  it('refers only to catalog foods', () => {
    const catalogSlugs = new Set(readCatalog(CATALOG_DIRECTORY).foods.map(({ slug }) => slug));
    const slugs = [...FOOD_CLASSES.values()].flatMap(({ foodSlug, sideFoodSlugs }) => [
      foodSlug,
      ...sideFoodSlugs,
    ]);

    expect(slugs.filter((slug) => !catalogSlugs.has(slug))).toEqual([]);
  });

  it('maps each class to a different food', () => {
    const foodSlugs = [...FOOD_CLASSES.values()].map(({ foodSlug }) => foodSlug);

    expect(new Set(foodSlugs).size).toBe(foodSlugs.length);
  });

  it('covers every class of the shipped weights', async () => {
    const { classNames } = await readPhotoWeights(MODEL_DIRECTORY);

    expect([...FOOD_CLASSES.keys(), NON_FOOD_CLASS, OTHER_FOOD_CLASS]).toEqual(
      expect.arrayContaining(classNames),
    );
  });
});
