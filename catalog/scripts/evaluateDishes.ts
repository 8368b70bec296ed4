import { join } from 'node:path';

import { roundTo } from '@tanjir/food-core';
import { readCatalog } from '@tanjir/food-core/catalog';

import { readCsvFile } from './sourceTables';

const REVIEW_THRESHOLD_PERCENT = 25;

/** Every row of the cross-check table that the catalog calculates from a recipe. */
const DISH_SLUGS_BY_ROW_ID: Record<string, string> = {
  ajvar: 'ajvar',
  burek_sa_sirom: 'burek-sa-sirom',
  cevapi: 'cevapi',
  crna_kafa: 'domaca-kafa',
  hamburger: 'hamburger',
  kajmak: 'kajmak-mladi',
  mleko_2_8: 'mleko-2-8',
  palacinke: 'palacinke',
  pizza: 'pica-kapricoza',
  pljeskavica: 'pljeskavica',
  pomfrit: 'pomfrit',
  sarma: 'sarma',
};

const nutritionDirectory = process.argv[2];
if (nutritionDirectory === undefined) {
  console.error('Usage: npm run evaluate:dishes -- <nutrition directory>');
  process.exit(2);
}

const { foods } = readCatalog('catalog');
const referenceRows = readCsvFile(join(nutritionDirectory, 'crosscheck_hobby_table.csv'));

console.table(
  Object.entries(DISH_SLUGS_BY_ROW_ID).map(([rowId, slug]) => {
    const dish = foods.find((food) => food.slug === slug);
    const referenceRow = referenceRows.find((row) => row.source_id === rowId);
    if (!dish || !referenceRow) throw new Error(`Dish "${slug}" or row "${rowId}" is missing`);
    const referenceKcal = Number(referenceRow.kcal);
    const differencePercent = (dish.kcalPer100 / referenceKcal - 1) * 100;
    return {
      dish: dish.nameLocal,
      kcal: dish.kcalPer100,
      referenceKcal,
      differencePercent: roundTo(differencePercent, 1),
      needsReview: Math.abs(differencePercent) > REVIEW_THRESHOLD_PERCENT,
    };
  }),
);
