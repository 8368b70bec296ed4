import { parse } from 'papaparse';
import { createDiaryCsv, CSV_DIALECTS } from './diaryCsv';

const LABELS = {
  getColumnTitle: (column) => column,
  getSlotName: (slot) => slot,
  getFoodName: (entry) => entry.name,
};

function createEntry(fields = {}) {
  const values = { grams: 1250.5, kcal: 438, proteinG: 12.6, carbsG: 0, fatG: 0.5 };
  return { date: '2027-01-10', slot: 'lunch', name: 'Ćevapi', createdAt: '', ...values, ...fields };
}

function exportRows(entries, dialectName = 'en') {
  const { delimiter } = CSV_DIALECTS[dialectName];
  return parse(createDiaryCsv(entries, dialectName, LABELS), { delimiter, header: true }).data;
}

describe('createDiaryCsv', () => {
  it.each([
    ['sr', '2027-01-10;lunch;"Ćevapi";1250,5;438;12,6;0;0,5'],
    ['en', '2027-01-10,lunch,"Ćevapi",1250.5,438,12.6,0,0.5'],
  ])('uses the separators of the %s dialect', (dialectName, expectedRow) => {
    expect(createDiaryCsv([createEntry()], dialectName, LABELS).split('\r\n')[1]).toBe(expectedRow);
  });

  it('starts with a byte order mark', () => {
    expect(createDiaryCsv([], 'sr', LABELS)).toMatch(/^\ufeffdate;/);
  });

  it.each(['=1+1', '+381', '-burek', '@SUM(A1)', ' =1+1', '\t=1', '=1\n2', '3/4', '007'])(
    'keeps the name %j as text',
    (name) => expect(exportRows([createEntry({ name })])[0].name).toBe(`'${name}`),
  );

  it.each(['sr', 'en'])(
    'keeps separators, quotes and line breaks in a name (%s)',
    (dialectName) => {
      const name = 'Ђувеч; 2,8% "domaći"\nžuti';
      expect(exportRows([createEntry({ name })], dialectName)).toMatchObject([{ name }]);
    },
  );

  it('leaves the amount of a quick entry empty', () => {
    expect(exportRows([createEntry({ grams: null })])[0]).toMatchObject({ grams: '', kcal: '438' });
  });

  it('sorts by day, then meal, then time of logging', () => {
    const entries = [
      createEntry({ name: 'd', createdAt: '2' }),
      createEntry({ name: 'c', createdAt: '1' }),
      createEntry({ name: 'b', slot: 'breakfast', createdAt: '3' }),
      createEntry({ name: 'a', date: '2027-01-09', slot: 'snack', createdAt: '4' }),
    ];
    expect(exportRows(entries).map((row) => row.name)).toEqual(['a', 'b', 'c', 'd']);
  });
});
