import { screen } from '@testing-library/react-native';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { renderApp } from '../../dev/testing/renderApp';

jest.mock('@/screens/today/TodayScreen', () => ({ TodayScreen: jest.fn() }));

const crashReporter = { setUserId: jest.fn(), reportError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

it("tags crash reports with the signed-in user's ID", async () => {
  TodayScreen.mockReturnValue(null);
  const { session } = await renderApp({ user: 'unsubscribed', services: { crashReporter } });
  await screen.findByText('Jedite domaće, znajte meru');
  expect(crashReporter.setUserId).toHaveBeenLastCalledWith(session.user.id);
});

it('clears the user ID while signed out', async () => {
  await renderApp({ user: 'signedOut', services: { crashReporter } });
  expect(crashReporter.setUserId).toHaveBeenLastCalledWith(null);
});

it('reports a render error and shows the recovery screen', async () => {
  const error = new Error('render failure');
  TodayScreen.mockImplementation(() => {
    throw error;
  });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ user: 'unsubscribed', services: { crashReporter } });
  expect(await screen.findByRole('button', { name: 'Pokušaj ponovo' })).toBeOnTheScreen();
  expect(crashReporter.reportError).toHaveBeenCalledWith(error, expect.anything());
});
