import { parseFoodQuery } from './parseFoodQuery.ts';
import { resolveAmount } from './resolveAmount.ts';

function createFood(...portions) {
  return {
    portions: portions.map(([unit, labelLocal, grams]) => ({
      unit,
      labelLocal,
      grams,
      label: labelLocal,
      plurals: null,
    })),
  };
}

const FOODS = {
  ćevapa: createFood(['serving', '10 ćevapa', 220], ['piece', 'komad', 22]),
  lepinji: createFood(['serving', '10 ćevapa', 390], ['serving', '5 ćevapa', 280]),
  bureka: createFood(['serving', 'četvrtina', 250], ['piece', 'komad', 250]),
  hleba: createFood(['slice', 'kriška', 35], ['slice', 'parče', 40], ['piece', 'vekna', 500]),
  ulja: createFood(['tablespoon', 'kašika', 14], ['deciliter', 'dl', 92]),
  brašna: createFood(['tablespoon', 'kašika', 9]),
  jabuke: createFood(['piece', 'komad', 170], ['piece', 'manji komad', 120]),
  badema: createFood(['handful', 'šaka', 30], ['piece', 'zrno', 1.2]),
  čokolade: createFood(['slice', 'red', 17], ['pack', 'tabla', 100]),
  supe: createFood(['plate', 'tanjir', 300]),
  namaza: createFood(['serving', 'Tegla', 300], ['serving', 'Kašika', 22]),
  proizvoda: createFood(),
};

function resolveText(text) {
  return resolveAmount(parseFoodQuery(text).amount, FOODS[text.split(' ').pop()]);
}

describe('resolveAmount', () => {
  it.each([
    ['200 g ćevapa', 200, undefined],
    ['5 ćevapa', 110, 'komad'],
    ['5 ćevapa u lepinji', 280, '5 ćevapa'],
    ['pola bureka', 500, 'četvrtina'],
    ['2 kriške hleba', 70, 'kriška'],
    ['2 hleba', 70, 'kriška'],
    ['komad hleba', 35, 'kriška'],
    ['pola hleba', 250, 'vekna'],
    ['pola čokolade', 50, 'tabla'],
    ['2 manje jabuke', 240, 'manji komad'],
    ['30 badema', 36, 'zrno'],
    ['150 jabuke', 150, undefined],
    ['2 supe', 600, 'tanjir'],
    ['2 kašike namaza', 44, 'Kašika'],
  ])('resolves %s to %d g', (text, grams, labelLocal) => {
    const amount = resolveText(text);
    expect([amount.grams, amount.portion?.labelLocal]).toEqual([grams, labelLocal]);
  });

  it('converts milliliters with the density of the food', () => {
    expect(resolveText('50 ml ulja').grams).toBe(46);
  });

  it.each([
    ['kašičica brašna', 3],
    ['čaša brašna', 120],
    ['činija supe', 300],
  ])('converts the missing portion in %s from one that the food has', (text, grams) => {
    expect(resolveText(text).grams).toBe(grams);
  });

  it('returns null for a count of a food without portions', () => {
    expect(resolveText('2 proizvoda')).toBeNull();
  });

  it('returns null above the weight bound', () => {
    expect(resolveText('6 kg jabuke')).toBeNull();
  });

  it('raises a weight below the bound to 1 g', () => {
    expect(resolveText('0,2 g brašna').grams).toBe(1);
  });
});
