import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal, ScrollView } from 'react-native';
import { useSettingsStore } from '@/store/settingsStore';
import { createMealRecord } from '../../dev/sample/sampleMeals';
import { fillFields, pressButton, selectTab } from '../../dev/testing/appSteps';
import { buildItem } from '../../dev/testing/itemFactories';
import { renderApp } from '../../dev/testing/renderApp';

const SEARCH_LABEL = 'Pretraga hrane';
const WEIGHT_LABEL = 'Težina u gramima';

/** Returns a function that presses the back button and tells whether the app handled it. */
function installBackButton() {
  const listeners = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}

/** A touch passes through every scroll view above its target in the React tree, even from a Modal. */
function getTapSettings(element) {
  const settings = new Set();
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    if (ancestor.type === ScrollView) settings.add(ancestor.props.keyboardShouldPersistTaps);
  }
  return [...settings];
}

it("closes one sheet at a time on Android's back button, and then leaves the app", async () => {
  const pressBack = installBackButton();
  await renderApp();
  await pressButton('Dodaj u ručak');
  await fillFields({ [SEARCH_LABEL]: 'sarma' });
  await screen.findByRole('button', { name: 'Dodaj: Sarma' });
  fireEvent.press(screen.getAllByRole('button', { name: /^Sarma/ })[0]);
  await screen.findByLabelText(WEIGHT_LABEL);

  await pressBack();
  expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue('sarma');
  await pressBack();
  await screen.findByRole('button', { name: 'Skeniraj barkod' });

  expect(await pressBack()).toBe(false);
});

it('passes the first tap to Save in a panel of a tab while the keyboard is open', async () => {
  await renderApp();
  await selectTab('Napredak');
  await pressButton('Unesi težinu');

  const saveButton = await screen.findByRole('button', { name: 'Sačuvaj' });

  expect(getTapSettings(saveButton)).toEqual(['handled']);
});

it("keeps one window from a meal's menu to its amount, as iOS requires", async () => {
  await renderApp({
    createRecords: (userId) => [
      createMealRecord(userId, { name: 'Ručak od juče', servings: 2, items: [buildItem()] }),
    ],
  });
  await pressButton('Dodaj u ručak');
  await selectTab('Obroci');
  await pressButton('Ručak od juče: još opcija');
  const menuWindow = screen.UNSAFE_getByType(Modal).instance;

  await pressButton('Izaberi količinu');
  await screen.findByRole('button', { name: 'Povećaj' });

  expect(screen.UNSAFE_getByType(Modal).instance === menuWindow).toBe(true);
});

it('applies the chosen theme to the keyboard and the system dialogs', async () => {
  const setColorScheme = jest.fn();
  await renderApp({ services: { setColorScheme } });

  await act(async () => useSettingsStore.setState({ theme: 'dark' }));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
