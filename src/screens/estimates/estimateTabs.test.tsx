import { render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '@/root/createApp';
import {
  fillFields,
  logGrams,
  pressButton,
  renderAtLunchtime,
  scanBarcode,
  selectTab,
  selectYesterday,
} from '../../../dev/testing/appSteps';
import {
  captureLabel,
  capturePhoto,
  openMethod,
  submitText,
} from '../../../dev/testing/estimateSteps';
import { FAKE_PICTURE, fakeCamera, PermissionStatus } from '../../../dev/testing/fakeCamera';
import { UNKNOWN_BARCODE } from '../../../dev/testing/productFactories';

function restartApp(services) {
  screen.unmount();
  const App = createApp(services);
  render(<App />);
}

async function renderOffline() {
  const app = await renderAtLunchtime();
  app.server.setNetwork('offline');
  return app;
}

async function saveLabelFood() {
  await fillFields({ Naziv: 'Keks', Masti: '13' });
  await pressButton('Sačuvaj i nastavi');
}

describe('drafts', () => {
  it('keep a text that was submitted offline over a restart', async () => {
    const { services } = await renderOffline();
    await submitText();
    await screen.findByText('Potrebna je internet veza');
    restartApp(services);
    await openMethod('Tekst');
    expect(screen.getByLabelText('Šta ste jeli?')).toHaveDisplayValue('piletina sa pirinčem');
  });

  it('keep a photo that was taken offline, for an estimate after a restart', async () => {
    const { server, services } = await renderOffline();
    await capturePhoto();
    await screen.findByText('Potrebna je internet veza');
    server.setNetwork('online');
    restartApp(services);
    await openMethod('Slika');
    await pressButton('Proceni obrok');
    expect(await screen.findByText('Proverite obrok')).toBeOnTheScreen();
  });

  it('hold the resized JPEG in place of the original', async () => {
    const { imageStore } = (await renderOffline()).services;
    await captureLabel();
    await screen.findByText('Potrebna je internet veza');
    expect([...imageStore.files.values()]).toEqual([`${FAKE_PICTURE.uri}.1600.jpg`]);
    expect(imageStore.deleteCachedFile).toHaveBeenCalledWith(FAKE_PICTURE.uri);
  });

  it('delete the file of a discarded photo', async () => {
    const { services } = await renderOffline();
    await capturePhoto();
    await pressButton('Odbaci sliku');
    expect(services.imageStore.files.size).toBe(0);
  });

  it('give way to the camera when the file is missing', async () => {
    const { services } = await renderOffline();
    await capturePhoto();
    await screen.findByText('Potrebna je internet veza');
    services.imageStore.files.clear();
    restartApp(services);
    await openMethod('Slika');
    expect(await screen.findByRole('button', { name: 'Slikaj' })).toBeOnTheScreen();
  });
});

describe('a request', () => {
  it('opens no Review for a reply that arrives after Cancel', async () => {
    const { server } = await renderAtLunchtime();
    let sendReply;
    server.onRequestHandled(async ({ route }) => {
      if (route.startsWith('GET /estimates')) await new Promise((resolve) => (sendReply = resolve));
    });
    await submitText();
    await waitFor(() => expect(sendReply).toBeDefined());
    await pressButton('Otkaži');
    sendReply();
    await screen.findByRole('button', { name: 'Proceni obrok' });
    expect(screen.queryByText('Proverite obrok')).toBeNull();
  });

  it('can be repeated after a timeout', async () => {
    const { server } = await renderAtLunchtime();
    server.setEstimateBehavior({ error: 'timeout' });
    await capturePhoto();
    await screen.findByText('Procena traje predugo');
    server.setEstimateBehavior({});
    await pressButton('Pokušaj ponovo');
    expect(await screen.findByText('Proverite obrok')).toBeOnTheScreen();
  });

  it.each([
    ['Opiši tekstom', 'Šta ste jeli?'],
    ['Unesi ručno', 'Kalorije'],
  ])('offers "%s" for a photo without food', async (action, expectedField) => {
    const { server } = await renderAtLunchtime();
    server.setEstimateBehavior({ error: 'no_food' });
    await capturePhoto();
    await pressButton(action);
    expect(await screen.findByLabelText(expectedField)).toBeOnTheScreen();
  });

  it('is not sent for a text past the limit', async () => {
    await renderAtLunchtime();
    await openMethod('Tekst');
    await fillFields({ 'Šta ste jeli?': 'a'.repeat(1001) });
    expect(screen.getByText('Najviše 1.000 znakova')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Proceni obrok' })).toBeDisabled();
  });

  it('is made from a picked photo while the camera is denied', async () => {
    await renderAtLunchtime();
    fakeCamera.status = PermissionStatus.DENIED;
    await openMethod('Slika');
    await pressButton('Izaberi iz galerije');
    expect(await screen.findByText('Proverite obrok')).toBeOnTheScreen();
  });
});

describe('a label', () => {
  it('fills the form and marks a doubtful and a missing value', async () => {
    await renderAtLunchtime();
    await captureLabel();
    expect(await screen.findByLabelText('Proteini')).toHaveDisplayValue('7,4');
    expect(screen.getByText('Proverite')).toBeOnTheScreen();
    expect(screen.getByText('Nije pročitano')).toBeOnTheScreen();
  });

  it('is logged on the selected day', async () => {
    const { server, waitForRecords } = await renderAtLunchtime();
    await selectYesterday();
    await captureLabel();
    await saveLabelFood();
    await logGrams('50');
    const [{ id: estimateId }] = server.getEstimates();
    await waitForRecords('logEntry', [
      { date: '2027-01-09', slot: 'lunch', kcal: 199, inputMethod: 'label', estimateId },
    ]);
  });

  it('is marked saved, and its photo deleted, with the food', async () => {
    const { server, services } = await renderAtLunchtime();
    await captureLabel();
    await saveLabelFood();
    await waitFor(() => expect(server.getEstimates()).toMatchObject([{ status: 'saved' }]));
    expect(services.imageStore.files.size).toBe(0);
  });

  it('keeps the barcode of a missed scan over a restart and a retake', async () => {
    const { server, services, waitForRecords } = await renderAtLunchtime();
    server.setEstimateBehavior({ error: 'unreadable_label' });
    await scanBarcode(UNKNOWN_BARCODE);
    await pressButton(/^Skeniraj deklaraciju/);
    await pressButton('Slikaj');
    await screen.findByText('Deklaracija nije čitljiva');
    restartApp(services);
    await openMethod('Deklaracija');
    await pressButton('Pročitaj deklaraciju');
    await pressButton('Pokušaj sa drugom slikom');
    server.setEstimateBehavior({});
    await pressButton('Slikaj');
    await saveLabelFood();
    await waitForRecords('food', [{ barcode: UNKNOWN_BARCODE }]);
  });

  it('becomes an ingredient of the meal being built', async () => {
    await renderAtLunchtime();
    await openMethod('Obroci');
    await pressButton('Napravi obrok');
    await pressButton('Dodaj sastojak');
    await selectTab('Deklaracija');
    await pressButton('Slikaj');
    await saveLabelFood();
    await fillFields({ 'Težina u gramima': '50' });
    await pressButton('Dodaj sastojak');
    expect(await screen.findByRole('button', { name: 'Ukloni: Keks' })).toBeOnTheScreen();
  });
});
