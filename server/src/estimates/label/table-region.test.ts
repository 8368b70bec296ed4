import { describe, expect, it } from 'vitest';
import { findTableRegion } from './table-region.js';

function createBoxes(texts: string[]) {
  return texts.map((text, row) => ({
    text,
    confidence: 1,
    x: 500,
    y: row * 50,
    width: 200,
    height: 30,
    angle: 0,
    sag: 0,
  }));
}

function getBottom(texts: string[]) {
  const { y, height } = findTableRegion(createBoxes(texts));
  return y + height / 2;
}

const TABLE_TEXTS = ['Energija 398 kcal', 'Masti 13 g', 'Ugljeni hidrati 63 g', 'Proteini 7,4 g'];

describe('findTableRegion', () => {
  it('leaves out the text below the table', () => {
    expect(getBottom([...TABLE_TEXTS, 'Cuvati', 'na suvom', 'i hladnom', 'mestu'])).toBeLessThan(
      300,
    );
  });

  it('includes last rows with no readable name or unit', () => {
    expect(getBottom([...TABLE_TEXTS, '199', '7,49', '0,99', '129'])).toBeGreaterThan(365);
  });
});
