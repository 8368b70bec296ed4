import { writeFile } from 'node:fs/promises';
import { type LabelDesign, renderLabel } from './render-label.js';

// The files are committed, so that tests do not depend on the fonts of a machine.
const FIXTURES_URL = new URL('../../src/estimates/label/fixtures/', import.meta.url);
const BASE_DESIGN: LabelDesign = {
  language: 'sr-Latn',
  layout: 'table',
  values: { kcal: 398, proteinG: 7.4, carbsG: 63, fatG: 13 },
  basis: '100g',
  font: 'font-family="Liberation Sans"',
  isUpperCase: false,
  rotationDegrees: 0,
  blurSigma: 0.8,
};
const FIXTURES: Record<string, Partial<LabelDesign>> = {
  'latin-portion-first.jpg': { layout: 'portionFirst', rotationDegrees: -8 },
  'cyrillic-rotated.jpg': { language: 'sr-Cyrl', layout: 'portionLast', rotationDegrees: 266 },
  'cyrillic-italic.jpg': {
    language: 'sr-Cyrl',
    font: 'font-family="Liberation Serif" font-style="italic"',
  },
  'running-text.jpg': { language: 'hr', layout: 'runningText', rotationDegrees: 182 },
};

for (const [file, design] of Object.entries(FIXTURES)) {
  await writeFile(new URL(file, FIXTURES_URL), await renderLabel({ ...BASE_DESIGN, ...design }));
}
