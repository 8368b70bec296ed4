import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCatalogItem } from '../../../dev/sample/sampleCatalog';
import { createEntryRecords } from '../../../dev/sample/sampleRecords';
import { pressButton, setAppState } from '../../../dev/testing/appSteps';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { renderApp } from '../../../dev/testing/renderApp';

function fillCredentials(email) {
  fireEvent.changeText(screen.getByLabelText('Imejl'), email);
  fireEvent.changeText(screen.getByLabelText('Lozinka'), TEST_PASSWORD);
}

beforeEach(() => jest.clearAllMocks());

describe('RestoreScreen', () => {
  it('is skipped for a new account, even when sync is unreachable', async () => {
    const { server } = await renderApp({ user: 'signedOut' });
    server.setNetwork('offline', 'POST /sync');
    await pressButton('Napravi nalog');
    await screen.findByText('Novi nalog');
    fillCredentials('ana@example.com');
    await pressButton('Napravi nalog');
    expect(await screen.findByRole('button', { name: 'Zatvori' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar', { name: 'Preuzimamo vaš dnevnik' })).toBeNull();
  });

  it('offers a retry when the connection is lost, and then opens the app', async () => {
    const { server, session } = await renderApp({ user: 'signedOut' });
    server.setNetwork('offline', 'POST /sync');
    fillCredentials(session.user.email);
    await pressButton('Prijavi se');
    const retryButton = await screen.findByRole('button', { name: 'Pokušaj ponovo' });
    server.setNetwork('online');
    fireEvent.press(retryButton);
    expect(await screen.findByRole('button', { name: 'Zatvori' })).toBeOnTheScreen();
  });
});

describe("another phone's entry", () => {
  async function renderWithRemoteEntry() {
    const { server, session, today } = await renderApp();
    const items = [createCatalogItem('cevapi')];
    const [record] = createEntryRecords(session.user.id, { date: today, slot: 'lunch' }, items);
    const version = { updatedAt: new Date().toISOString(), deviceId: 'other' };
    server.addRecords(session.user.id, [{ ...record, ...version }]);
  }

  it('appears when the app returns to the foreground', async () => {
    await renderWithRemoteEntry();
    setAppState('active');
    expect(await screen.findByText('Ćevapi')).toBeOnTheScreen();
  });

  it('appears when the connection returns', async () => {
    await renderWithRemoteEntry();
    for (const isConnected of [false, true]) {
      await act(async () => {
        addNetworkListener.mock.calls.forEach(([listener]) => listener({ isConnected }));
      });
    }
    expect(await screen.findByText('Ćevapi')).toBeOnTheScreen();
  });
});

describe('a rejected entry', () => {
  async function openRejectedEntry() {
    const app = await renderApp();
    app.server.rejectMutations(({ data }) => data?.nameLocal === 'Ćevapi');
    await pressButton('Dodaj u ručak');
    fireEvent.changeText(await screen.findByLabelText('Pretraga hrane'), 'cevapi');
    await pressButton('Dodaj: Ćevapi');
    await pressButton('Gotovo');
    await pressButton('Neke izmene nisu poslate. 1 izmena nije prihvaćena');
    return app;
  }

  it('can be sent again', async () => {
    const { server, session } = await openRejectedEntry();
    server.rejectMutations(() => false);
    await pressButton('Pošalji ponovo');
    await waitFor(() =>
      expect(server.getRecords(session.user.id).map(({ type }) => type)).toContain('logEntry'),
    );
  });

  it('can be discarded after a confirmation', async () => {
    await openRejectedEntry();
    await pressButton('Odbaci');
    await pressButton('Odbaci izmenu');
    expect(await screen.findByText('Sve je sačuvano na nalogu')).toBeOnTheScreen();
  });
});
