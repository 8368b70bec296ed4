import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { FeatureExtractor } from '../../src/estimates/photo/feature-extractor.js';
import {
  FOOD_CLASSES,
  NON_FOOD_CLASS,
  OTHER_FOOD_CLASS,
} from '../../src/estimates/photo/photo-classes.js';

const manifestSchema = z.array(
  z.object({
    file: z.string(),
    class: z.enum([...FOOD_CLASSES.keys(), OTHER_FOOD_CLASS, NON_FOOD_CLASS]),
    open_licence: z.enum(['yes', 'no']),
    fold: z.coerce.number().int(),
  }),
);

export interface Photo {
  path: string;
  className: string;
  fold: number;
  isOpenlyLicensed: boolean;
  /** A third of the photos, by file name hash, that no setting was chosen on. */
  isHeldOut: boolean;
  features: Float32Array;
}

function hashContent(content: string | Buffer): Buffer {
  return createHash('sha256').update(content).digest();
}

/** The cache is keyed by image content: delete it after changing the feature extractor. */
export function addFeatureCache(
  extractFeatures: FeatureExtractor,
  cacheDirectory: string | undefined,
): FeatureExtractor {
  if (cacheDirectory === undefined) return extractFeatures;
  return async (image) => {
    const cachePath = join(cacheDirectory, hashContent(image).toString('hex'));
    if (existsSync(cachePath)) {
      return new Float32Array(new Uint8Array(await readFile(cachePath)).buffer);
    }
    const features = await extractFeatures(image);
    await mkdir(cacheDirectory, { recursive: true });
    await writeFile(cachePath, features);
    return features;
  };
}

export async function readPhotos(
  directory: string,
  extractFeatures: FeatureExtractor,
): Promise<Photo[]> {
  const manifest = await readFile(join(directory, 'manifest.csv'));
  const photos: Photo[] = [];
  for (const row of manifestSchema.parse(parse(manifest, { columns: true }))) {
    const path = join(directory, row.file);
    photos.push({
      path,
      className: row.class,
      fold: row.fold,
      isOpenlyLicensed: row.open_licence === 'yes',
      isHeldOut: hashContent(row.file).readUInt8() % 3 === 0,
      features: await extractFeatures(await readFile(path)),
    });
  }
  return photos;
}
