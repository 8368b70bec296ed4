import { screen, waitFor } from '@testing-library/react-native';
import { HttpError } from '../../../dev/server/http';
import {
  detectBarcode,
  fillFields,
  findHeading,
  logGrams,
  pressButton,
  renderAtLunchtime,
  scanBarcode,
  selectYesterday,
} from '../../../dev/testing/appSteps';
import {
  createFoodRecord,
  createRemoteProduct,
  REMOTE_BARCODE,
  UNKNOWN_BARCODE,
} from '../../../dev/testing/productFactories';

describe('a look-up without an answer', () => {
  it.each([
    ['offline', 'Potrebna je internet veza'],
    ['timeout', 'Odgovor nije stigao'],
  ])('is reported as %s, and succeeds on retry', async (networkState, title) => {
    const { server } = await renderAtLunchtime();
    server.addProducts([createRemoteProduct()]);
    server.setNetwork(networkState);
    await scanBarcode(REMOTE_BARCODE);
    await findHeading(title);
    server.setNetwork('online');
    await pressButton('Pokušaj ponovo');
    expect(await findHeading('Probni namaz')).toBeOnTheScreen();
  });

  it('is not reported as a miss when the server fails', async () => {
    const { server } = await renderAtLunchtime();
    server.addRoute('GET /foods/barcode/:code', () => {
      throw new HttpError(500, 'internal_error');
    });
    await scanBarcode(REMOTE_BARCODE);
    expect(await findHeading('Provera nije uspela')).toBeOnTheScreen();
  });

  it('does not open a product that arrives after cancelling', async () => {
    const { server, getFoodRoutes } = await renderAtLunchtime();
    server.addProducts([createRemoteProduct()]);
    let sendReply;
    const replyGate = new Promise((resolve) => (sendReply = resolve));
    server.onRequestHandled(() => replyGate);
    await scanBarcode(REMOTE_BARCODE);
    await waitFor(() => expect(getFoodRoutes()).toHaveLength(1));
    await pressButton('Otkaži');
    await screen.findByText('Usmerite kameru ka barkodu');
    sendReply();
    await detectBarcode(UNKNOWN_BARCODE);
    expect(await findHeading('Proizvod nije pronađen')).toBeOnTheScreen();
  });
});

describe('a miss', () => {
  async function scanOnPreviousDay() {
    const app = await renderAtLunchtime();
    await selectYesterday();
    await scanBarcode(UNKNOWN_BARCODE);
    await findHeading('Proizvod nije pronađen');
    return app;
  }
  const entry = { date: '2027-01-09', slot: 'lunch', inputMethod: 'barcode' };

  it('carries the barcode, date and slot through "Create food"', async () => {
    const { waitForRecords } = await scanOnPreviousDay();
    await pressButton(/^Napravi namirnicu/);
    await fillFields({
      Naziv: 'Keks',
      Kalorije: '165',
      Proteini: '10',
      'Ugljeni hidrati': '20',
      Masti: '5',
    });
    await pressButton('Sačuvaj i nastavi');
    await logGrams('200');
    await waitForRecords('food', [{ barcode: UNKNOWN_BARCODE }]);
    await waitForRecords('logEntry', [{ ...entry, kcal: 330 }]);
  });

  it('remembers a similar food chosen offline under the barcode', async () => {
    const { server, waitForRecords } = await scanOnPreviousDay();
    server.setNetwork('offline', 'GET /foods/.*');
    await pressButton(/^Izaberi sličnu namirnicu/);
    await fillFields({ 'Pretraga hrane': 'kajmak mladi' });
    await pressButton(/^Kajmak, mladi/);
    await logGrams('50');
    await waitForRecords('logEntry', [{ ...entry, nameLocal: 'Kajmak, mladi' }]);
    await scanBarcode(UNKNOWN_BARCODE);
    expect(await findHeading('Kajmak, mladi')).toBeOnTheScreen();
  });

  it('opens the Label tab', async () => {
    await scanOnPreviousDay();
    await pressButton(/^Skeniraj deklaraciju/);
    expect(
      await screen.findByRole('tab', { name: 'Deklaracija', selected: true }),
    ).toBeOnTheScreen();
  });
});

describe('an in-store code', () => {
  it('is not sent to the server', async () => {
    const { getFoodRoutes } = await renderAtLunchtime();
    await scanBarcode('2812345002506');
    await findHeading('Barkod sa vage');
    expect(getFoodRoutes()).toEqual([]);
  });

  it('finds the food of an earlier weighing without guessing a weight', async () => {
    await renderAtLunchtime({
      createRecords: () => [createFoodRecord({ barcode: '2812345002506' })],
    });
    await scanBarcode('2812345004807');
    await findHeading('Probni namaz');
    expect(screen.getByLabelText('Težina u gramima')).toHaveDisplayValue('100');
  });
});
