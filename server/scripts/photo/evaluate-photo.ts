import { parseArgs } from 'node:util';
import { createFeatureExtractor } from '../../src/estimates/photo/feature-extractor.js';
import {
  FOOD_CLASSES,
  NON_FOOD_CLASS,
  OTHER_FOOD_CLASS,
} from '../../src/estimates/photo/photo-classes.js';
import { printCropComparison } from './crop-comparison.js';
import {
  crossValidate,
  formatShare,
  isDish,
  summarizeAccuracy,
  type Prediction,
} from './cross-validation.js';
import { addFeatureCache, readPhotos } from './photo-dataset.js';

function getCategory({ photo }: Prediction): string {
  return FOOD_CLASSES.get(photo.className)?.category ?? photo.className;
}

function printReport(title: string, predictions: Prediction[]): void {
  const selectCategory = (category: string): Prediction[] =>
    predictions.filter((prediction) => getCategory(prediction) === category);
  const foodCategories = ['balkanDish', 'everydayDish', 'produce'];
  const accuracyRows = foodCategories.map((subset) => ({
    subset,
    ...summarizeAccuracy(selectCategory(subset)),
  }));
  const confidenceRows = Object.entries({
    dishes: predictions.filter(isDish),
    produce: selectCategory('produce'),
  }).flatMap(([name, subset]) =>
    ['high', 'medium', 'low'].map((level) => ({
      subset: `${name}, ${level} confidence`,
      ...summarizeAccuracy(
        subset.filter(
          ({ classification }) => classification.isFood && classification.confidence === level,
        ),
      ),
    })),
  );
  const refusalRows = [NON_FOOD_CLASS, ...foodCategories, OTHER_FOOD_CLASS].map((subset) => ({
    subset,
    photos: selectCategory(subset).length,
    refused: formatShare(selectCategory(subset), ({ classification }) => !classification.isFood),
    'low confidence': formatShare(
      selectCategory(subset),
      ({ classification }) => classification.confidence === 'low',
    ),
  }));
  console.log(`\n${title}`);
  console.table([...accuracyRows, ...confidenceRows]);
  console.table(refusalRows);
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    'open-licence-only': { type: 'boolean', default: false },
    crops: { type: 'boolean', default: false },
    cache: { type: 'string' },
  },
});
const [photoDirectory] = positionals;
if (photoDirectory === undefined) {
  console.error(
    'Usage: evaluate:photo -- <photos directory> [--open-licence-only] [--crops] [--cache <directory>]',
  );
  process.exit(1);
}

const extractFeatures = addFeatureCache(await createFeatureExtractor(), options.cache);
const photos = await readPhotos(photoDirectory, extractFeatures);
const predictions = crossValidate(
  photos,
  photos.filter((photo) => photo.isOpenlyLicensed || !options['open-licence-only']),
);

printReport('All photos', predictions);
printReport(
  'Tuning photos',
  predictions.filter(({ photo }) => !photo.isHeldOut),
);
printReport(
  'Held-out photos',
  predictions.filter(({ photo }) => photo.isHeldOut),
);
if (options.crops) await printCropComparison(predictions, extractFeatures);
