import { screen } from '@testing-library/react-native';
import { fillFields, pressButton, renderAtLunchtime } from '../../../dev/testing/appSteps';
import {
  BARCODES,
  createRemoteProduct,
  REMOTE_BARCODE,
  UNKNOWN_BARCODE,
} from '../../../dev/testing/productFactories';

const REMOTE_AJVAR = createRemoteProduct({ nameLocal: 'Ajvar ljuti, probni' });

// Without layout a list renders only its first rows, so these searches have few local results.
const search = (text) => fillFields({ 'Pretraga hrane': text });
const findRow = (name) => screen.findByRole('button', { name });

/** Returns the labels of the rows' add buttons, from the top. */
function getRowLabels() {
  return screen.getAllByLabelText(/^Dodaj: /).map((button) => button.props.accessibilityLabel);
}

async function openSearch(products = [REMOTE_AJVAR]) {
  const app = await renderAtLunchtime();
  app.server.addProducts(products);
  await pressButton('Dodaj u ručak');
  return app;
}

describe('remote results', () => {
  it('follow the local ones, after one request for the final text', async () => {
    const { getFoodRoutes } = await openSearch();
    for (const text of ['ajvar lj', 'ajvar ljut', 'ajvar ljuti']) await search(text);
    await findRow(/^Ajvar ljuti, probni/);
    expect(getRowLabels()[0]).toBe('Dodaj: Ajvar');
    expect(getRowLabels().at(-1)).toBe('Dodaj: Ajvar ljuti, probni');
    expect(getFoodRoutes()).toEqual(['GET /foods/search']);
  });

  it('omit a bundled product and another size of a listed one', async () => {
    await openSearch([
      createRemoteProduct({ nameLocal: 'Plazma keks dvojnik', barcode: BARCODES.biscuits }),
      createRemoteProduct({ nameLocal: 'Plazma keks probni' }),
      createRemoteProduct({ nameLocal: 'Plazma keks probni', barcode: UNKNOWN_BARCODE }),
    ]);
    await search('plazma keks');
    await screen.findByText('Još proizvoda');
    expect(getRowLabels().filter((label) => /dvojnik|probni/.test(label))).toEqual([
      'Dodaj: Plazma keks probni',
    ]);
  });

  it('keep their order when one is added', async () => {
    const { waitForRecords } = await openSearch();
    await search('ajvar ljuti');
    await findRow(/^Ajvar ljuti, probni/);
    const rowLabels = getRowLabels();
    await pressButton('Dodaj: Ajvar ljuti, probni');
    await waitForRecords('logEntry', [{ foodId: REMOTE_AJVAR.id }]);
    expect(getRowLabels()).toEqual(rowLabels);
    expect(screen.getByText('Još proizvoda')).toBeOnTheScreen();
  });

  it('are found offline once chosen', async () => {
    const { server, waitForRecords } = await openSearch();
    await search('ajvar ljuti');
    await pressButton('Dodaj: Ajvar ljuti, probni');
    await waitForRecords('logEntry', [{ foodId: REMOTE_AJVAR.id }]);
    server.setNetwork('offline');
    await search('probni ajvar');
    await screen.findByText('Za pretragu ostalih proizvoda potrebna je internet veza.');
    expect(getRowLabels()[0]).toBe('Dodaj: Ajvar ljuti, probni');
  });

  it('leave the local ones on a timeout', async () => {
    const { server } = await openSearch();
    server.setNetwork('timeout');
    await search('ajvar ljuti');
    await screen.findByText('Pretraga ostalih proizvoda trenutno nije dostupna.');
    expect(getRowLabels()[0]).toBe('Dodaj: Ajvar');
  });
});

describe('"Create food"', () => {
  it.each([
    ['no results', '200 g xqzw', 'Xqzw'],
    ['results', 'ajvar ljuti', 'Ajvar ljuti'],
  ])('fills in the name after a search with %s', async (_, text, expectedName) => {
    await openSearch();
    await search(text);
    await pressButton('Napravi namirnicu');
    expect(await screen.findByLabelText('Naziv')).toHaveDisplayValue(expectedName);
  });
});

describe('a barcode in the search field', () => {
  it.each([
    [BARCODES.pineappleUpcA, /^Ananas u sopstvenom soku/],
    [REMOTE_BARCODE, /^Ajvar ljuti, probni/],
    [UNKNOWN_BARCODE, /^Izaberi sličnu namirnicu/],
  ])('%s shows %s', async (barcode, rowName) => {
    await openSearch();
    await search(barcode);
    expect(await findRow(rowName)).toBeOnTheScreen();
  });
});
