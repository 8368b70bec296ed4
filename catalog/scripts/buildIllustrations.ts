import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { writeBrandImages } from './brandImages';
import { readIllustrations, type Illustration } from './illustrationSources';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/generated');
const IMAGE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'illustrations');
/** 96 points, the largest use, at 3x. */
const IMAGE_SIZE = 288;

async function writeIllustration({ key, svg }: Illustration): Promise<void> {
  await sharp(Buffer.from(svg))
    .resize(IMAGE_SIZE, IMAGE_SIZE)
    .webp({ lossless: true, effort: 1 })
    .toFile(path.join(IMAGE_DIRECTORY, `${key}.webp`));
}

/** Metro bundles an asset only when its path is a string literal. */
function formatSourceModule(illustrations: Illustration[]): string {
  const entries = illustrations.map(
    ({ key }) => `  '${key}': require('./illustrations/${key}.webp'),\n`,
  );
  return `export const ILLUSTRATION_SOURCES: Record<string, number> = {\n${entries.join('')}};\n`;
}

async function buildIllustrations(): Promise<void> {
  const illustrations = readIllustrations(path.join(ROOT_DIRECTORY, 'catalog'));
  const logoSvg = await readFile(path.join(ROOT_DIRECTORY, 'assets/brand/logo.svg'), 'utf8');
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  await Promise.all([
    ...illustrations.map(writeIllustration),
    writeBrandImages(logoSvg, OUTPUT_DIRECTORY),
  ]);
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'illustrations.ts'),
    formatSourceModule(illustrations),
  );
  console.log(`Wrote ${illustrations.length} illustrations and the app icons to assets/generated.`);
}

buildIllustrations().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
