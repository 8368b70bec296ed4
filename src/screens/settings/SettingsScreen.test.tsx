import { screen, waitFor } from '@testing-library/react-native';
import { createCatalogItem } from '../../../dev/sample/sampleCatalog';
import { createEntryRecords } from '../../../dev/sample/sampleRecords';
import { pressButton, selectOption, selectTab } from '../../../dev/testing/appSteps';
import { renderApp } from '../../../dev/testing/renderApp';

function createRecords(userId, today) {
  return [
    ...createEntryRecords(userId, { date: today, slot: 'lunch' }, [createCatalogItem('cevapi')]),
    { type: 'weight', id: 'weight', data: { date: today, kg: 80 } },
  ];
}

async function renderSettings(options = {}) {
  const app = await renderApp({ createRecords, ...options });
  await selectTab('Podešavanja');
  return app;
}

it.each([
  'Dnevni ciljevi',
  'Profil',
  'Moje namirnice',
  'Izvori i licence',
  'Uslovi korišćenja',
  'Politika privatnosti',
])('opens %s without a subscription', async (label) => {
  await renderApp({ user: 'unsubscribed', createRecords });
  await pressButton('Zatvori');
  await selectTab('Podešavanja');
  await pressButton(new RegExp(label));
  expect(await screen.findByRole('button', { name: 'Nazad' })).toBeOnTheScreen();
});

it('shows the weight in the chosen units', async () => {
  await renderSettings();
  await pressButton(/Jedinice/);
  await selectOption(/Imperijalne/);
  expect(await screen.findByText('176,4 lb')).toBeOnTheScreen();
});

it('switches the language at once', async () => {
  await renderSettings();
  await pressButton(/Jezik/);
  await selectOption('English');
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it('exports in the chosen number format', async () => {
  const { services, today } = await renderSettings();
  await pressButton(/Izvezi dnevnik/);
  await selectOption('Engleski (12.5)');
  await pressButton('Podeli CSV');
  await waitFor(() =>
    expect(services.csvSharing.shareFile).toHaveBeenCalledWith(
      `tanjir-dnevnik-${today}.csv`,
      expect.stringContaining(`${today},Ručak,"Ćevapi",`),
    ),
  );
});

it('explains a failed export', async () => {
  const { services } = await renderSettings();
  services.csvSharing.shareFile.mockRejectedValue(new Error('disk full'));
  await pressButton(/Izvezi dnevnik/);
  await pressButton('Podeli CSV');
  expect(await screen.findByText(/^Izvoz nije uspeo/)).toBeOnTheScreen();
});

it('signs out without a question when everything is synced', async () => {
  await renderSettings();
  await pressButton('Odjavi se');
  expect(await screen.findByRole('button', { name: 'Prijavi se' })).toBeOnTheScreen();
});

it('warns before a sign-out would lose a change', async () => {
  const { server } = await renderApp({ createRecords });
  server.setNetwork('offline');
  await pressButton('Ručak: još opcija');
  await pressButton('Obriši sve stavke');
  await selectTab('Podešavanja');
  await pressButton('Odjavi se');
  expect(await screen.findByText(/^1 izmena postoji samo na ovom telefonu/)).toBeOnTheScreen();
});

it('explains that an account cannot be deleted offline', async () => {
  const { server } = await renderSettings();
  server.setNetwork('offline');
  await pressButton('Obriši nalog');
  await screen.findByText(/ne otkazuje pretplatu/);
  await pressButton('Obriši nalog');
  await pressButton('Trajno obriši');
  expect(await screen.findByText(/brisanje nije potvrđeno/)).toBeOnTheScreen();
});
