import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import {
  detectBarcode,
  fillFields,
  findHeading,
  logGrams,
  pressButton,
  renderAtLunchtime,
  scanBarcode,
  selectTab,
  selectYesterday,
  setAppState,
} from '../../../dev/testing/appSteps';
import { fakeCamera, PermissionStatus } from '../../../dev/testing/fakeCamera';
import {
  BARCODES,
  createFoodRecord,
  createRemoteProduct,
  REMOTE_BARCODE,
} from '../../../dev/testing/productFactories';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => undefined) }));

beforeEach(() => jest.clearAllMocks());

describe('a hit', () => {
  it('causes one look-up and one haptic, however many frames see it', async () => {
    const { server, getFoodRoutes } = await renderAtLunchtime();
    server.addProducts([createRemoteProduct()]);
    await scanBarcode(REMOTE_BARCODE);
    fakeCamera.detectBarcode(REMOTE_BARCODE);
    await findHeading('Probni namaz');
    expect(getFoodRoutes()).toEqual([`GET /foods/barcode/${REMOTE_BARCODE}`]);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('is cached, and opens offline with the last-used amount', async () => {
    const { server } = await renderAtLunchtime();
    server.addProducts([createRemoteProduct()]);
    await scanBarcode(REMOTE_BARCODE);
    await logGrams('35');
    server.setNetwork('offline');
    await scanBarcode(REMOTE_BARCODE);
    expect(await screen.findByLabelText('Težina u gramima')).toHaveDisplayValue('35');
  });

  it('is logged on the selected day', async () => {
    const { waitForRecords } = await renderAtLunchtime();
    await selectYesterday();
    await scanBarcode(BARCODES.yogurt);
    await logGrams('200');
    await waitForRecords('logEntry', [
      { date: '2027-01-09', slot: 'lunch', inputMethod: 'barcode', kcal: 108 },
    ]);
  });

  it('names the year, and links to Open Food Facts and its licence', async () => {
    await renderAtLunchtime();
    await scanBarcode(BARCODES.yogurt);
    expect(await screen.findByText(/Izvor: Open Food Facts.*2019/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('link', { name: 'Open Food Facts' }));
    fireEvent.press(screen.getByRole('link', { name: 'ODbL 1.0' }));
    expect(openURL.mock.calls.flat()).toEqual([
      `https://world.openfoodfacts.org/product/${BARCODES.yogurt}`,
      'https://opendatacommons.org/licenses/odbl/1-0/',
    ]);
  });

  it.each(['031146262571', '0031146262571'])(
    'finds one custom food offline by %s',
    async (code) => {
      const { server } = await renderAtLunchtime({
        createRecords: () => [createFoodRecord({ barcode: '0031146262571' })],
      });
      server.setNetwork('offline');
      await scanBarcode(code);
      expect(await findHeading('Probni namaz')).toBeOnTheScreen();
    },
  );

  it('can be added again from the recent scans with one press', async () => {
    const { waitForRecords } = await renderAtLunchtime();
    await scanBarcode(BARCODES.biscuits);
    await logGrams('45');
    await pressButton('Skeniraj barkod');
    await pressButton('Dodaj: Plazma keks');
    const entry = { grams: 45, inputMethod: 'barcode' };
    await waitForRecords('logEntry', [entry, entry]);
  });

  it('becomes an ingredient when the meal builder opened the scanner', async () => {
    const { getRecordData } = await renderAtLunchtime();
    await pressButton('Dodaj u ručak');
    await selectTab('Obroci');
    await pressButton('Napravi obrok');
    await pressButton('Skeniraj sastojak');
    await detectBarcode(BARCODES.biscuits);
    await findHeading('Plazma keks');
    await pressButton('Dodaj sastojak');
    expect(await screen.findByRole('button', { name: 'Ukloni: Plazma keks' })).toBeOnTheScreen();
    expect(getRecordData('logEntry')).toEqual([]);
  });
});

describe('a corrected product', () => {
  async function correctYogurt() {
    await scanBarcode(BARCODES.yogurt);
    await pressButton('Ispravi vrednosti');
    await fillFields({ Kalorije: '60' });
    await pressButton('Sačuvaj');
    await screen.findByText(/60.kcal na 100 g/);
  }

  it('wins the next scan', async () => {
    await renderAtLunchtime();
    await correctYogurt();
    await logGrams('100');
    await scanBarcode(BARCODES.yogurt);
    expect(await screen.findByText(/60.kcal na 100 g/)).toBeOnTheScreen();
  });

  it('replaces the original among the recent foods', async () => {
    await renderAtLunchtime();
    await scanBarcode(BARCODES.yogurt);
    await logGrams('1000');
    await correctYogurt();
    await pressButton('Nazad');
    expect(await screen.findByRole('button', { name: /600.kcal/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /540.kcal/ })).toBeNull();
  });
});

describe('typed entry', () => {
  async function typeBarcode(text) {
    await renderAtLunchtime();
    await pressButton('Skeniraj barkod');
    await pressButton('Unesi broj ručno');
    await fillFields({ Barkod: text });
    await pressButton('Pronađi proizvod');
  }

  it('accepts the digits as they are grouped on the pack', async () => {
    await typeBarcode('8 600043 000016');
    expect(await findHeading('Plazma keks')).toBeOnTheScreen();
  });

  it.each([
    ['86000430000', 'Barkod ima 8, 12 ili 13 cifara'],
    ['8600043000017', 'Poslednja cifra se ne slaže sa ostalima. Proverite broj.'],
  ])('explains what is wrong with %s', async (text, message) => {
    await typeBarcode(text);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  async function openScanner(cameraState = {}, services = {}) {
    await renderAtLunchtime({ services });
    Object.assign(fakeCamera, cameraState);
    await pressButton('Skeniraj barkod');
  }
  const waitForCamera = () => waitFor(() => expect(fakeCamera.view).not.toBeNull());

  afterEach(() => setAppState('active'));

  it('starts once the permission is granted', async () => {
    await openScanner({ status: PermissionStatus.UNDETERMINED });
    await pressButton('Uključi kameru');
    expect(await screen.findByText('Usmerite kameru ka barkodu')).toBeOnTheScreen();
  });

  it('starts on return from the settings', async () => {
    const openSettings = async () => void (fakeCamera.status = PermissionStatus.GRANTED);
    await openScanner({ status: PermissionStatus.DENIED }, { openSettings });
    await pressButton('Otvori podešavanja');
    setAppState('active');
    expect(await screen.findByText('Usmerite kameru ka barkodu')).toBeOnTheScreen();
  });

  it('leaves typed entry when it cannot start', async () => {
    await openScanner({ isAvailable: false });
    await findHeading('Kamera nije dostupna');
    expect(screen.getByRole('button', { name: 'Unesi broj ručno' })).toBeOnTheScreen();
  });

  it('switches the torch on', async () => {
    await openScanner();
    await pressButton('Uključi lampu');
    expect(fakeCamera.view.props.enableTorch).toBe(true);
  });

  it('stops in the background', async () => {
    await openScanner();
    await waitForCamera();
    setAppState('background');
    expect(fakeCamera.view).toBeNull();
  });

  it('stops under the Portion Picker', async () => {
    await openScanner();
    await detectBarcode(BARCODES.biscuits);
    await findHeading('Plazma keks');
    expect(fakeCamera.view).toBeNull();
  });
});
