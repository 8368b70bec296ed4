import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { readCatalog } from '@tanjir/food-core/catalog';
import { CATALOG_DIRECTORY } from '../../src/config/catalog-directory.js';
import { createTextEstimator, type TextItem } from '../../src/estimates/text/text-estimator.js';
import { type ExpectedItem, readDiarySamples, readLineSamples, type Sample } from './samples.js';

function isFoodCorrect(item: TextItem, expected: ExpectedItem): boolean {
  return expected.foodNames.split(' / ').some((pattern) => {
    const source = pattern.replace(/[.+?()[\]]/g, '\\$&').replaceAll('*', '.*');
    return new RegExp(`^${source}$`, 'i').test(item.food?.nameLocal ?? '?');
  });
}

/** A sample is correct when it gives exactly the expected items, in order. */
function isSampleCorrect({ expectedItems }: Sample, items: TextItem[]): boolean {
  return (
    items.length === expectedItems.length &&
    items.every((item, index) => {
      const expected = expectedItems[index];
      return expected && isFoodCorrect(item, expected) && expected.isAmountCorrect(item);
    })
  );
}

function formatItem({ food, foodText, amount, isAmountSpecified }: TextItem): string {
  return `${food?.nameLocal ?? `? ${foodText}`} ${isAmountSpecified ? `${amount.grams} g` : 'usual'}`;
}

const { values, positionals } = parseArgs({
  options: { misses: { type: 'string' } },
  allowPositionals: true,
});
const sampleSets: Record<string, Sample[]> = {
  'diary, tuning': readDiarySamples('tuning'),
  'diary, held-out': readDiarySamples('held-out'),
  'diary, fresh': readDiarySamples('fresh'),
  'diary, regional': readDiarySamples('regional'),
};
if (positionals[0] !== undefined) {
  const lines = readLineSamples(join(positionals[0], 'lines.csv'));
  sampleSets['lines, tuning'] = lines.filter((_, index) => index % 3 !== 2);
  sampleSets['lines, held-out'] = lines.filter((_, index) => index % 3 === 2);
}

const { foods, products } = readCatalog(CATALOG_DIRECTORY);
const estimator = createTextEstimator([...foods, ...products]);
const tableRows = Object.entries(sampleSets).map(([set, samples]) => {
  const misses = samples
    .map((sample) => ({ sample, items: estimator.estimateText(sample.text, []) }))
    .filter(({ sample, items }) => !isSampleCorrect(sample, items));
  if (values.misses !== undefined && set.includes(values.misses)) {
    for (const { sample, items } of misses) {
      console.log(`${JSON.stringify(sample.text)}: ${items.map(formatItem).join(' | ')}`);
    }
  }
  const correct = samples.length - misses.length;
  const share = `${((100 * correct) / samples.length).toFixed(1)}%`;
  return { set, samples: samples.length, correct, share };
});
console.table(tableRows);
