import { createPortion } from './customPortions';

describe('createPortion', () => {
  it.each(['kriška', 'Kriska', 'кришка', 'slice'])('inflects and translates "%s"', (label) => {
    expect(createPortion(label, 30, [])).toMatchObject({
      unit: 'slice',
      label: 'slice',
      grams: 30,
      plurals: { fewLocal: 'kriške' },
    });
  });

  it('keeps any other label as typed', () => {
    expect(createPortion('Bakina šolja', 180, [])).toEqual({
      unit: 'serving',
      label: 'Bakina šolja',
      labelLocal: 'Bakina šolja',
      plurals: null,
      grams: 180,
    });
  });
});
