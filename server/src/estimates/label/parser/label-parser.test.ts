import { describe, expect, it } from 'vitest';
import { rotatePoint, type TextBox } from '../text-box.js';
import { parseLabel } from './label-parser.js';

const CHARACTER_WIDTH = 14;
const LINE_HEIGHT = 30;
const ROW_HEIGHT = 40;
const VALUES = { kcal: 398, proteinG: 7.4, carbsG: 63, fatG: 13 };
const TABLE = `
  Hranljive vrednosti         na 100 g
  Energija           1674 kJ/398 kcal
  Masti                           13 g
  od kojih zasicene masti        5,2 g
  Ugljeni hidrati                 63 g
  od kojih seceri                 19 g
  Proteini                       7,4 g
  So                             0,9 g`;

/** Makes one box of each run of text; two or more spaces separate runs. */
function createBoxes(page: string): TextBox[] {
  return page.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 1,
      x: (index + text.length / 2) * CHARACTER_WIDTH,
      y: row * ROW_HEIGHT,
      width: text.length * CHARACTER_WIDTH,
      height: LINE_HEIGHT,
      angle: 0,
      sag: 0,
    })),
  );
}

function parsePage(page: string) {
  return parseLabel([createBoxes(page)]);
}

/** Replaces a cell of TABLE and keeps its right edge. */
function replaceCell(cell: string, replacement: string, page = TABLE) {
  const width = Math.max(cell.length, replacement.length);
  return page.replace(cell.padStart(width), replacement.padStart(width));
}

describe('layout', () => {
  it('reads a plain table with no doubt', () => {
    expect(parsePage(TABLE)).toEqual({ ...VALUES, basis: '100g', doubtfulFields: [] });
  });

  it.each([
    [
      'the portion column first',
      `
       Prosecno              porcija 30 g       100 g     %RU
       Energija                  119 kcal    398 kcal      6%
       Masti                        3,9 g        13 g      6%
       Ugljeni hidrati             18,9 g        63 g      7%
       Proteini                     2,2 g       7,4 g      4%
       Referentni unos (8400 kJ/2000 kcal)`,
    ],
    [
      'names in several languages over several lines',
      `
       Nutritivne vrednosti                  100 g
       Energija/Energy/                    1674 kJ
       Brennwert                          398 kcal
       Masti/Fat/Fett/
       Yndyrna                                13 g
       od kojih zasicene/od tega nasicene
       mascobe                               5,2 g
       Ugljeni hidrati/Carbohydrate/          63 g
       Kohlenhydrate
       od kojih seceri/of which sugars        19 g
       Proteini/Protein/
       Eiweiss                               7,4 g`,
    ],
    [
      'protein before fat, and units in the names',
      `Nutritivne vrednosti u 100 g
       Energetska vrednost (kJ)         1674
       Energetska vrednost (kcal)        398
       Proteini (g)                      7,4
       Ugljeni hidrati (g)                63
       Masti (g)                          13`,
    ],
    [
      'running text',
      `Sastojci: brasno, secer, biljna mast 12%, so.
       Hranljive vrednosti na 100 g: energija 1674 kJ/398 kcal; masti
       13 g, od kojih zasicene masti 5,2 g; ugljeni hidrati 63 g, od
       kojih seceri 19 g; proteini 7,4 g; so 0,9 g. Neto 300 g`,
    ],
    [
      'a horizontal table',
      `100 g sadrzi
       Energija      Masti      Ugljeni hidrati      Proteini
       398 kcal       13 g              63 g          7,4 g`,
    ],
    [
      'names in an unknown language, by the row order',
      TABLE.replace(/^ {2}\D{24}(?=.*g$)/gm, '  xxxxxxxx'.padEnd(26)),
    ],
    ['one unread name, by the row below it', TABLE.replace('Masti', '#####')],
  ])('reads %s', (_title, page) => {
    expect(parsePage(page)).toMatchObject(VALUES);
  });

  it.each([0.3, -0.3, Math.PI / 2, Math.PI])('reads a table rotated by %d rad', (angle) => {
    const boxes = createBoxes(TABLE).map((box) => ({ ...box, ...rotatePoint(box, angle), angle }));
    expect(parseLabel([boxes])).toMatchObject(VALUES);
  });

  it('reads values that lie almost one row above their names', () => {
    const boxes = createBoxes(TABLE).map((box) =>
      /\d/.test(box.text) ? { ...box, y: box.y - 0.7 * ROW_HEIGHT } : box,
    );
    expect(parseLabel([boxes])).toMatchObject(VALUES);
  });

  it('reports a table per 100 ml', () => {
    expect(parsePage(replaceCell('na 100 g', 'na 100 ml')).basis).toBe('100ml');
  });
});

describe('numbers', () => {
  it.each([
    ['g read as 9', '7,4 g', '7,49'],
    ['г read as 1', '13 g', '131'],
    ['a lost decimal separator', '7,4 g', '74 g'],
    ['energy with no units', '1674 kJ/398 kcal', '1674/398'],
    ['kcal before kJ', '1674 kJ/398 kcal', '398 kcal/1674 kJ'],
    ['kJ alone', '1674 kJ/398 kcal', '1665 kJ'],
    ['kJ with a thousands separator', '1674 kJ/398 kcal', '1.665 kJ'],
  ])('reads %s', (_title, cell, replacement) => {
    expect(parsePage(replaceCell(cell, replacement))).toMatchObject(VALUES);
  });

  it('returns the bound of "<0,5 g"', () => {
    expect(parsePage(replaceCell('7,4 g', '<0,5 g')).proteinG).toBe(0.5);
  });

  it('keeps the printed values of a drink whose energy comes from alcohol', () => {
    const page = `Na 100 ml
      Energija      184 kJ/44 kcal
      Masti                    0 g
      Ugljeni hidrati        3,1 g
      Proteini               0,4 g`;
    expect(parsePage(page)).toMatchObject({ kcal: 44, proteinG: 0.4, carbsG: 3.1, fatG: 0 });
  });

  it('prefers the scan whose value agrees with the energy', () => {
    const scans = [createBoxes(replaceCell('63 g', '83 g')), createBoxes(TABLE)];
    expect(parseLabel(scans)).toMatchObject(VALUES);
  });
});

describe('missing and doubtful values', () => {
  it.each([
    ['kcal', '1674 kJ/398 kcal'],
    ['fatG', '13 g'],
    ['carbsG', '63 g'],
    ['proteinG', '7,4 g'],
  ])('leaves %s null when its cell was not read', (field, cell) => {
    expect(parsePage(replaceCell(cell, ''))).toMatchObject({ ...VALUES, [field]: null });
  });

  it('does not take the sugars for an unread protein row', () => {
    const page = TABLE.replace(/.*Proteini.*/, '').replace('od kojih seceri', '###############');
    expect(parsePage(page).proteinG).toBeNull();
  });

  it('does not take an unread value from the portion column', () => {
    const page = `
      Prosecno         100 g      30 g
      Energija      398 kcal  119 kcal
      Masti             13 g     3,9 g
      Ugljeni hidrati   63 g    18,9 g
      Proteini                   2,2 g`;
    expect(parsePage(page).proteinG).toBeNull();
  });

  it('returns only nulls for text with no table', () => {
    const page = `Sastojci: psenicno brasno, secer 21%, biljna mast, so 1%.
      Neto kolicina 300 g. Najbolje upotrebiti do 12.05.2027.`;
    expect(parsePage(page)).toMatchObject({ kcal: null, proteinG: null, carbsG: null, fatG: null });
  });

  it('marks a repaired value', () => {
    expect(parsePage(replaceCell('7,4 g', '74 g')).doubtfulFields).toEqual(['proteinG']);
  });

  it('marks all values when the energy disagrees with the macros', () => {
    expect(parsePage(replaceCell('63 g', '23 g')).doubtfulFields).toHaveLength(4);
  });

  it('marks all values when no heading says 100 g', () => {
    expect(parsePage(replaceCell('na 100 g', '')).doubtfulFields).toHaveLength(4);
  });

  it('marks a value on which two scans disagree', () => {
    const scans = [createBoxes(replaceCell('7,4 g', '7,1 g')), createBoxes(TABLE)];
    expect(parseLabel(scans).doubtfulFields).toEqual(['proteinG']);
  });
});
