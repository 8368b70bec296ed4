import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createLabelReader, type LabelReader } from './label-reader.js';

const EXPECTED_VALUES = { kcal: 398, proteinG: 7.4, carbsG: 63, fatG: 13, basis: '100g' };

let reader: LabelReader;

function readFixture(file: string) {
  return readFile(new URL(`fixtures/${file}`, import.meta.url));
}

beforeAll(async () => {
  reader = await createLabelReader();
});
afterAll(() => reader.close());

describe('readLabel', () => {
  it.each([
    ['a skewed table with the portion column first', 'latin-portion-first.jpg'],
    ['a Cyrillic table turned on its side', 'cyrillic-rotated.jpg'],
    ['italic Cyrillic', 'cyrillic-italic.jpg'],
    ['upside-down running text', 'running-text.jpg'],
  ])('reads %s', async (_title, file) => {
    expect(await reader.readLabel(await readFixture(file))).toMatchObject(EXPECTED_VALUES);
  });

  it('reads a greyscale PNG with an alpha channel', async () => {
    const original = sharp(await readFixture('latin-portion-first.jpg'));
    const image = await original.toColourspace('b-w').ensureAlpha().png().toBuffer();
    expect(await reader.readLabel(image)).toMatchObject(EXPECTED_VALUES);
  });

  it.each([
    [800, 600],
    [1, 1],
    [5000, 2],
  ])('returns only nulls for a blank image of %i x %i pixels', async (width, height) => {
    const blank = sharp({ create: { width, height, channels: 3, background: 'white' } });
    expect(await reader.readLabel(await blank.jpeg().toBuffer())).toMatchObject({
      kcal: null,
      proteinG: null,
      carbsG: null,
      fatG: null,
    });
  });

  it('rejects after the signal aborts', async () => {
    const image = await readFixture('running-text.jpg');
    await expect(reader.readLabel(image, AbortSignal.abort())).rejects.toThrow('aborted');
  });
});
