import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCatalogItem } from '../../../dev/sample/sampleCatalog';
import { createEntryRecords } from '../../../dev/sample/sampleRecords';
import { renderApp } from '../../../dev/testing/renderApp';

function createRecords(userId, today) {
  return [
    ...createEntryRecords(userId, { date: today, slot: 'lunch' }, [createCatalogItem('cevapi')]),
    { type: 'weight', id: 'weight', data: { date: today, kg: 80 } },
  ];
}

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function renderSettings(options = {}) {
  const app = await renderApp({ createRecords, ...options });
  await press('Podešavanja', 'tab');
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
  await press('Zatvori');
  await press('Podešavanja', 'tab');
  await press(new RegExp(label));
  expect(await screen.findByRole('button', { name: 'Nazad' })).toBeOnTheScreen();
});

it('shows the weight in the chosen units', async () => {
  await renderSettings();
  await press(/Jedinice/);
  await press(/Imperijalne/, 'radio');
  expect(await screen.findByText('176,4 lb')).toBeOnTheScreen();
});

it('switches the language at once', async () => {
  await renderSettings();
  await press(/Jezik/);
  await press('English', 'radio');
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it('exports in the chosen number format', async () => {
  const { services, today } = await renderSettings();
  await press(/Izvezi dnevnik/);
  await press('Engleski (12.5)', 'radio');
  await press('Podeli CSV');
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
  await press(/Izvezi dnevnik/);
  await press('Podeli CSV');
  expect(await screen.findByText(/^Izvoz nije uspeo/)).toBeOnTheScreen();
});

it('signs out without a question when everything is synced', async () => {
  await renderSettings();
  await press('Odjavi se');
  expect(await screen.findByRole('button', { name: 'Prijavi se' })).toBeOnTheScreen();
});

it('warns before a sign-out would lose a change', async () => {
  const { server } = await renderApp({ createRecords });
  server.setNetwork('offline');
  await press('Ručak: još opcija');
  await press('Obriši sve stavke');
  await press('Podešavanja', 'tab');
  await press('Odjavi se');
  expect(await screen.findByText(/^1 izmena postoji samo na ovom telefonu/)).toBeOnTheScreen();
});

it('explains that an account cannot be deleted offline', async () => {
  const { server } = await renderSettings();
  server.setNetwork('offline');
  await press('Obriši nalog');
  await screen.findByText(/ne otkazuje pretplatu/);
  await press('Obriši nalog');
  await press('Trajno obriši');
  expect(await screen.findByText(/brisanje nije potvrđeno/)).toBeOnTheScreen();
});
