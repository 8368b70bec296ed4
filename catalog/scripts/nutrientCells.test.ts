import { convertPublishedRow, convertTableRow } from './nutrientCells';

const ROW = { kcal: '210', protein_g: '7.16', carbs_g: '38', fat_g: '1.01', fibre_g: '10.04' };
const USDA_ROW = { kcal: '52', protein_g: '0.3', fat_g: '0.2', carbs_by_difference_g: '13.8' };
const LARD_ROW = { kcal: '902', protein_g: '0', carbs_g: '0', fat_g: '100' };

describe('convertTableRow', () => {
  test('rounds to one decimal and leaves an unknown value empty', () => {
    expect(convertTableRow(ROW)).toEqual(['210', '7.2', '38', '1', '10', '']);
  });

  test.each([
    ['2.4', '11.4'],
    ['', '13.8'],
    ['14', '0'],
  ])('subtracts fibre "%s" from USDA carbohydrate', (fibre, expectedCarbs) => {
    expect(convertTableRow({ ...USDA_ROW, fibre_g: fibre })[2]).toBe(expectedCarbs);
  });

  test('clamps kcal just past the bound', () => {
    expect(convertTableRow(LARD_ROW)[0]).toBe('900');
  });

  test('subtracts a small excess over 100 g from the largest macro', () => {
    const cells = convertTableRow({ ...LARD_ROW, protein_g: '0.4' });
    expect(cells.slice(1, 4)).toEqual(['0.4', '0', '99.6']);
  });

  test.each([{ kcal: '950' }, { protein_g: '10' }])('refuses to clamp %j', (overrides) => {
    expect(() => convertTableRow({ ...LARD_ROW, ...overrides })).toThrow('too far above');
  });

  test.each(['kcal', 'protein_g', 'carbs_g', 'fat_g'])('refuses a row without %s', (column) => {
    expect(() => convertTableRow({ ...ROW, [column]: '' })).toThrow(`has no ${column} value`);
  });
});

describe('convertPublishedRow', () => {
  test('calculates kcal from protein and fat', () => {
    expect(convertPublishedRow({ protein_g: '30', fat_g: '20' })[0]).toBe('300');
  });

  test('refuses a row without fat', () => {
    expect(() => convertPublishedRow({ protein_g: '30', fat_g: '' })).toThrow('has no fat_g');
  });
});
