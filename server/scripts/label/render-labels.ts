import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { calculateKcalFromMacros, roundTo } from '@tanjir/food-core';
import {
  LABEL_LANGUAGES,
  LABEL_LAYOUTS,
  type LabelDesign,
  type LabelLanguage,
  renderLabel,
} from './render-label.js';

const FONTS = [
  'font-family="Liberation Sans"',
  'font-family="Liberation Sans" font-weight="bold"',
  'font-family="Liberation Sans Narrow"',
  'font-family="Liberation Serif"',
  'font-family="Liberation Serif" font-style="italic"',
];
const ROTATIONS_DEGREES = [0, 2, -5, 12, -25, 90, 183, 268];
const BLUR_SIGMAS = [0.5, 1, 1.5];

/** The same `seed` always gives the same design. */
function createDesign(seed: string): LabelDesign {
  const bytes = createHash('sha256').update(seed).digest().values();
  const pickFraction = (): number => (bytes.next().value ?? 0) / 256;
  const pickOption = <Option>(options: readonly Option[]): Option =>
    options[Math.floor(pickFraction() * options.length)] as Option;
  // Labels round to whole grams from 10 g.
  const pickGrams = (max: number): number => {
    const grams = max * pickFraction() ** 2;
    return roundTo(grams, grams < 10 ? 1 : 0);
  };
  const [proteinG, carbsG, fatG] = [pickGrams(20), pickGrams(50), pickGrams(28)];
  const macros = { proteinPer100: proteinG, carbsPer100: carbsG, fatPer100: fatG };
  return {
    values: { kcal: Math.round(calculateKcalFromMacros(macros)), proteinG, carbsG, fatG },
    language: pickOption(Object.keys(LABEL_LANGUAGES) as LabelLanguage[]),
    layout: pickOption(LABEL_LAYOUTS),
    basis: pickFraction() < 0.25 ? '100ml' : '100g',
    font: pickOption(FONTS),
    isUpperCase: pickFraction() < 0.25,
    rotationDegrees: pickOption(ROTATIONS_DEGREES),
    blurSigma: pickOption(BLUR_SIGMAS),
  };
}

const [outputDirectory, labelCount = '90'] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Usage: render:labels -- OUTPUT_DIRECTORY [LABEL_COUNT]');
await mkdir(outputDirectory, { recursive: true });
const rows = ['file,kcal,protein,carbs,fat,basis,label_source'];
for (let index = 0; index < Number(labelCount); index++) {
  const design = createDesign(String(index));
  const file = `${index}-${design.language}-${design.layout}.jpg`;
  await writeFile(join(outputDirectory, file), await renderLabel(design));
  const { kcal, proteinG, carbsG, fatG } = design.values;
  rows.push([file, kcal, proteinG, carbsG, fatG, design.basis, 'synthetic'].join(','));
}
await writeFile(join(outputDirectory, 'expected.csv'), `${rows.join('\n')}\n`);
