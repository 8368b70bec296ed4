import { screen } from '@testing-library/react-native';
import {
  fillFields,
  logGrams,
  pressButton,
  renderAtLunchtime,
  scanBarcode,
  selectOption,
  selectTab,
} from '../../../dev/testing/appSteps';
import { createFoodRecord, UNKNOWN_BARCODE } from '../../../dev/testing/productFactories';

const MACROS = { Proteini: '10', 'Ugljeni hidrati': '20', Masti: '5' };
const VALID_FIELDS = { Naziv: 'Namaz', Kalorije: '165', ...MACROS };
const ZERO_MACROS = { Proteini: '0', 'Ugljeni hidrati': '0', Masti: '0' };

async function openMyFoods() {
  await selectTab('Podešavanja');
  await pressButton('Moje namirnice');
}

async function openNewFood(options = {}) {
  const app = await renderAtLunchtime(options);
  await openMyFoods();
  await pressButton('Napravi namirnicu');
  return app;
}

async function openNewFoodForLunch() {
  const app = await renderAtLunchtime();
  await scanBarcode(UNKNOWN_BARCODE);
  await pressButton(/^Napravi namirnicu/);
  return app;
}

const createOwnFood = () => [createFoodRecord({ barcode: UNKNOWN_BARCODE })];

describe('saving', () => {
  it('stores every field, as typed with commas, spaces and an empty portion row', async () => {
    const { waitForRecords } = await openNewFood();
    await pressButton('pakovanje');
    await pressButton('druga mera');
    await fillFields({
      ...VALID_FIELDS,
      Naziv: ' Jogurt sa pijace ',
      Proizvođač: 'Mlekara',
      Masti: '5,25',
      Barkod: '0 31146 26257 1',
      'Težina mere 1': '180',
    });
    await pressButton('Sačuvaj');
    await waitForRecords('food', [
      {
        nameLocal: 'Jogurt sa pijace',
        brand: 'Mlekara',
        barcode: '0031146262571',
        kcalPer100: 165,
        proteinPer100: 10,
        carbsPer100: 20,
        fatPer100: 5.25,
        illustration: 'yogurt',
        portions: [{ unit: 'pack', grams: 180 }],
      },
    ]);
  });

  it('accepts zero for every value', async () => {
    const { waitForRecords } = await openNewFoodForLunch();
    await fillFields({ Naziv: 'Voda', Kalorije: '0', ...ZERO_MACROS });
    await pressButton('Sačuvaj i nastavi');
    await logGrams('250');
    await waitForRecords('logEntry', [{ grams: 250, kcal: 0 }]);
  });

  it('shows the error of each invalid field, and stores nothing', async () => {
    const { getRecordData } = await openNewFood();
    await pressButton('komad');
    await fillFields({
      Proizvođač: 'a'.repeat(81),
      Kalorije: '901',
      Proteini: '101',
      'Ugljeni hidrati': '2,5,1',
      Masti: '0',
      'Težina mere 1': '5001',
      Barkod: '12345',
    });
    await pressButton('Sačuvaj');
    for (const message of [
      'Obavezno polje',
      'Najviše 80 znakova',
      'Unesite od 0 do 900',
      'Unesite od 0 do 100',
      'Unesite broj, npr. 2,5',
      'Unesite od 1 do 5000',
      'Barkod ima 8, 12 ili 13 cifara',
    ]) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
    expect(getRecordData('food')).toEqual([]);
  });

  it('refuses macros that add up to more than 100 g', async () => {
    await openNewFood();
    await fillFields({ ...VALID_FIELDS, Proteini: '75,5' });
    await pressButton('Sačuvaj');
    expect(await screen.findByText('Zbir je prevelik')).toBeOnTheScreen();
  });

  it("refuses the barcode of another of the user's foods", async () => {
    await openNewFood({ createRecords: createOwnFood });
    await fillFields({ ...VALID_FIELDS, Barkod: UNKNOWN_BARCODE });
    await pressButton('Sačuvaj');
    expect(await screen.findByText(/već ima vaša namirnica „Probni namaz“/)).toBeOnTheScreen();
  });

  it('warns of a wrong check digit but still saves', async () => {
    const { waitForRecords } = await openNewFood();
    await fillFields({ ...VALID_FIELDS, Barkod: '9521234567890' });
    await screen.findByText(/Poslednja cifra se ne slaže/);
    await pressButton('Sačuvaj');
    await waitForRecords('food', [{ barcode: '9521234567890' }]);
  });
});

describe('energy', () => {
  it('converts kJ given alone to kcal', async () => {
    await openNewFood();
    await fillFields({ 'ili kilodžuli': '176' });
    expect(screen.getByLabelText('Kalorije')).toHaveDisplayValue('42');
  });

  it('keeps typed kcal when kJ is given too', async () => {
    await openNewFood();
    await fillFields({ Kalorije: '42', 'ili kilodžuli': '180' });
    expect(screen.getByLabelText('Kalorije')).toHaveDisplayValue('42');
  });

  it('suggests kcal from the macros', async () => {
    await openNewFood();
    await fillFields(MACROS);
    await pressButton(/^Upiši 165/);
    expect(screen.getByLabelText('Kalorije')).toHaveDisplayValue('165');
  });

  it('warns when kcal disagrees with the macros', async () => {
    await openNewFood();
    await fillFields({ ...MACROS, Kalorije: '690' });
    expect(await screen.findByText(/liči na kilodžule.*165.kcal/)).toBeOnTheScreen();
  });
});

describe('liquids', () => {
  it('weighs a decilitre by its portion', async () => {
    const { waitForRecords } = await openNewFoodForLunch();
    await pressButton('druga mera');
    await fillFields({ Naziv: 'Ulje', Kalorije: '884', ...ZERO_MACROS, Masti: '100' });
    await fillFields({ 'Naziv mere 1': '1 dl', 'Težina mere 1': '92' });
    await pressButton('Sačuvaj i nastavi');
    await screen.findByLabelText('Količina');
    await pressButton('Dodaj u ručak');
    await waitForRecords('logEntry', [{ grams: 92, kcal: 813.3 }]);
  });

  it('refuses kcal per 100 ml that would round to more than 900 per 100 g', async () => {
    await openNewFood();
    await selectOption('Na 100 ml');
    await fillFields({
      Naziv: 'Ulje',
      Kalorije: '824',
      ...ZERO_MACROS,
      'Težina 100 ml': '91,5551',
    });
    await pressButton('Sačuvaj');
    expect(await screen.findByText('Unesite od 0 do 823,99')).toBeOnTheScreen();
  });

  it('converts values per 100 ml by the weight of 100 ml', async () => {
    const { waitForRecords } = await openNewFood();
    await selectOption('Na 100 ml');
    await fillFields({ Naziv: 'Med', Kalorije: '448', ...ZERO_MACROS, 'Ugljeni hidrati': '112' });
    await fillFields({ 'Težina 100 ml': '140' });
    await pressButton('Sačuvaj');
    await waitForRecords('food', [
      { kcalPer100: 320, carbsPer100: 80, portions: [{ unit: 'deciliter', grams: 140 }] },
    ]);
  });
});

describe('closing with typed input', () => {
  async function closeWithInput() {
    await openNewFood();
    await fillFields({ Naziv: 'Namaz' });
    await pressButton('Zatvori');
  }

  it('keeps the input when the user continues', async () => {
    await closeWithInput();
    await pressButton('Nastavi unos');
    expect(screen.getByLabelText('Naziv')).toHaveDisplayValue('Namaz');
  });

  it('leaves when the user discards it', async () => {
    await closeWithInput();
    await pressButton('Odbaci');
    expect(await screen.findByText('Još nemate svojih namirnica')).toBeOnTheScreen();
  });
});

describe('My Foods', () => {
  it('leaves past entries unchanged when a food is edited', async () => {
    const { waitForRecords } = await renderAtLunchtime({ createRecords: createOwnFood });
    await scanBarcode(UNKNOWN_BARCODE);
    await logGrams('200');
    await openMyFoods();
    await pressButton(/^Probni namaz/);
    await fillFields({ Kalorije: '180' });
    await pressButton('Sačuvaj');
    await screen.findByText(/180.kcal na 100 g/);
    await pressButton('Nazad');
    await selectTab('Danas');

    await pressButton(/^Probni namaz, .*300.kcal$/);
    await fillFields({ 'Težina u gramima': '100' });
    await pressButton('Sačuvaj');
    await waitForRecords('logEntry', [{ grams: 100, kcal: 150 }]);
  });

  it('restores a deleted food on undo', async () => {
    await renderAtLunchtime({ createRecords: createOwnFood });
    await openMyFoods();
    await pressButton('Obriši: Probni namaz');
    await screen.findByText('Još nemate svojih namirnica');
    await pressButton('Poništi');
    expect(await screen.findByRole('button', { name: /^Probni namaz/ })).toBeOnTheScreen();
  });
});
