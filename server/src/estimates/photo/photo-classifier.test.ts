import { join } from 'node:path';
import * as tf from '@tensorflow/tfjs';
import sharp from 'sharp';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { CATALOG_DIRECTORY } from '../../config/catalog-directory.js';
import { createPhotoClassifier } from './photo-classifier.js';

const BANANA_PATH = join(import.meta.dirname, '../../../test/fixtures/banana.svg');

function renderBanana() {
  return sharp(BANANA_PATH);
}

function renderFlatColour(background) {
  return sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

describe('createPhotoClassifier', () => {
  afterEach(() => vi.restoreAllMocks());

  it('loads and classifies without console output or network requests', async () => {
    const spies = [
      ...['log', 'info', 'warn', 'error'].map((method) => vi.spyOn(console, method)),
      vi.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch call')),
    ];

    const classifier = await createPhotoClassifier();
    await classifier.classifyPhoto(await renderBanana().jpeg().toBuffer());

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});

describe('classifyPhoto', () => {
  let classifier;

  beforeAll(async () => {
    classifier = await createPhotoClassifier();
  });

  it('recognizes a rendered banana', async () => {
    const { isFood, candidates } = await classifier.classifyPhoto(
      await renderBanana().jpeg().toBuffer(),
    );

    expect(isFood).toBe(true);
    expect(candidates[0].foodSlug).toBe('banana');
  });

  it('applies the EXIF orientation', async () => {
    const uprightImage = await renderBanana().png().toBuffer();
    const rotatedImage = await renderBanana()
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .png()
      .toBuffer();

    const [expected] = (await classifier.classifyPhoto(uprightImage)).candidates;
    const [actual] = (await classifier.classifyPhoto(rotatedImage)).candidates;

    expect(actual.probability).toBeCloseTo(expected.probability, 2);
  });

  it.each([
    ['greyscale', () => renderBanana().toColourspace('b-w').png()],
    ['CMYK', () => renderBanana().toColourspace('cmyk').jpeg()],
    ['16-bit', () => renderBanana().toColourspace('rgb16').png()],
    ['transparent', () => sharp(join(CATALOG_DIRECTORY, 'illustrations/burek.svg')).webp()],
    ['one-pixel', () => renderBanana().resize(1, 1).png()],
  ])('accepts a %s image', async (_description, renderImage) => {
    const { candidates } = await classifier.classifyPhoto(await renderImage().toBuffer());

    expect(candidates.filter(({ probability }) => probability > 0)).toHaveLength(5);
  });

  it.each(['black', 'white', 'red', 'orange'])('finds no food in flat %s', async (colour) => {
    expect((await classifier.classifyPhoto(await renderFlatColour(colour))).isFood).toBe(false);
  });

  it('finds no food in a picture of a barcode', async () => {
    const image = await sharp(join(CATALOG_DIRECTORY, 'illustrations/barcode.svg'))
      .resize(400)
      .png()
      .toBuffer();

    expect((await classifier.classifyPhoto(image)).isFood).toBe(false);
  });

  it('rejects bytes that are not an image', async () => {
    await expect(classifier.classifyPhoto(Buffer.from('ćevapi'))).rejects.toThrow(
      'unsupported image format',
    );
  });

  it('releases every tensor that it allocates', async () => {
    const expectedTensorCount = tf.memory().numTensors;

    await classifier.classifyPhoto(await renderBanana().jpeg().toBuffer());

    expect(tf.memory().numTensors).toBe(expectedTensorCount);
  });
});
