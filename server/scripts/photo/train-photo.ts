import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createFeatureExtractor } from '../../src/estimates/photo/feature-extractor.js';
import { NON_FOOD_CLASS } from '../../src/estimates/photo/photo-classes.js';
import { MODEL_DIRECTORY, writePhotoWeights } from '../../src/estimates/photo/photo-weights.js';
import { addFeatureCache, readPhotos } from './photo-dataset.js';
import { trainWeights } from './train-weights.js';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    'open-licence-only': { type: 'boolean', default: false },
    cache: { type: 'string' },
    output: { type: 'string', default: MODEL_DIRECTORY },
  },
});
const [photoDirectory] = positionals;
if (photoDirectory === undefined) {
  console.error(
    'Usage: train:photo -- <photos directory> [--open-licence-only] [--cache <directory>] [--output <directory>]',
  );
  process.exit(1);
}

const extractFeatures = addFeatureCache(await createFeatureExtractor(), options.cache);
const photos = (await readPhotos(photoDirectory, extractFeatures)).filter(
  (photo) => photo.isOpenlyLicensed || !options['open-licence-only'],
);
const weights = trainWeights(photos);
await mkdir(options.output, { recursive: true });
await writePhotoWeights(options.output, weights);

console.log(`Trained ${weights.classNames.length} classes on ${photos.length} photos.`);
if (!weights.classNames.includes(NON_FOOD_CLASS)) {
  console.warn(`No ${NON_FOOD_CLASS} photos were used, so these weights refuse no photo.`);
}
