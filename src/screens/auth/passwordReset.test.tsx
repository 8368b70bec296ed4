import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/appSteps';
import { renderApp } from '../../../dev/testing/renderApp';

async function openForgotPassword() {
  const { server, session } = await renderApp({ user: 'signedOut' });
  fireEvent.changeText(screen.getByLabelText('Imejl'), session.user.email);
  await pressButton('Zaboravljena lozinka?');
  return { server, email: session.user.email };
}

async function submitReset(code) {
  fireEvent.changeText(await screen.findByLabelText('Kod iz imejla'), code);
  fireEvent.changeText(screen.getByLabelText('Nova lozinka'), 'nova lozinka');
  await pressButton('Sačuvaj i prijavi se');
}

afterEach(() => jest.useRealTimers());

it('stays on the form when the code cannot be requested', async () => {
  const { server } = await openForgotPassword();
  server.setNetwork('timeout');
  await pressButton('Pošalji kod');
  expect(await screen.findByText('Nema veze sa internetom')).toBeOnTheScreen();
});

it('accepts a pasted code with spaces', async () => {
  const { server, email } = await openForgotPassword();
  await pressButton('Pošalji kod');
  await screen.findByLabelText('Kod iz imejla');
  await submitReset(` ${server.getResetCode(email).replace(/\d{4}/, '$& ')} `);
  expect(await screen.findByRole('button', { name: 'Zatvori' })).toBeOnTheScreen();
});

it.each([
  ['123', 'Kod ima 8 cifara.'],
  ['00000000', /^Kod nije tačan ili je istekao/],
])('shows an error at the field for the code %s', async (code, expectedMessage) => {
  await openForgotPassword();
  await pressButton('Već imam kod');
  await submitReset(code);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('sends a new code after the waiting period', async () => {
  const { server, email } = await openForgotPassword();
  jest.useFakeTimers();
  await pressButton('Već imam kod');
  await screen.findByText(/^Novi kod možete zatražiti za/);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Pošalji novi kod');
  await screen.findByText('Poslali smo novi kod.');
  expect(server.requests).toEqual([
    { route: 'POST /auth/forgot', body: { email, language: 'sr' } },
  ]);
});
