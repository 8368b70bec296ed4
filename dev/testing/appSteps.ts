import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { fakeCamera } from './fakeCamera';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Renders the app on 10 January at lunchtime, with the camera in its default state. */
export async function renderAtLunchtime(options: RenderAppOptions = {}) {
  fakeCamera.reset();
  const getCurrentTime = () => new Date(2027, 0, 10, 13);
  const app = await renderApp({ ...options, services: { getCurrentTime, ...options.services } });

  /** Returns the data of the user's uploaded records of one type. */
  const getRecordData = (type: string) =>
    app.server
      .getRecords(app.session.user.id)
      .flatMap((record) => (record.type === type ? [record.data] : []));

  return {
    ...app,
    getRecordData,
    getFoodRoutes: () =>
      app.server.requests.map(({ route }) => route).filter((route) => route.includes('/foods/')),
    waitForRecords: (type: string, expected: object[]) =>
      waitFor(() => expect(getRecordData(type)).toMatchObject(expected)),
  };
}

export async function pressButton(name: string | RegExp) {
  await screen.findAllByRole('button', { name });
  // The await flushes pending renders, which can replace the buttons that it found.
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

export async function selectTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Selects 9 January on Today, the day before that of `renderAtLunchtime`. */
export function selectYesterday() {
  return selectOption('Subota, 9. januar');
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function detectBarcode(data: string) {
  await waitFor(() => expect(fakeCamera.view).not.toBeNull());
  fakeCamera.detectBarcode(data);
}

/** Opens the scanner from Today and shows it `data`. */
export async function scanBarcode(data: string) {
  await pressButton('Skeniraj barkod');
  await detectBarcode(data);
}

/** Logs `grams` from the Portion Picker into lunch, and waits for Today. */
export async function logGrams(grams: string) {
  await fillFields({ 'Težina u gramima': grams });
  await pressButton('Dodaj u ručak');
  await screen.findByRole('button', { name: 'Skeniraj barkod' });
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([event, listener]) => event === 'change' && listener(state)));
}
