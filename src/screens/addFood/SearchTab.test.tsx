import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import * as FoodAmountRowModule from '@/components/food/FoodAmountRow';
import { renderApp } from '../../../dev/testing/renderApp';
import * as MethodTabsModule from './MethodTabs';

async function openSearch() {
  await renderApp();
  await userEvent.press(screen.getByRole('button', { name: 'Dodaj u ručak' }));
  return screen.findByLabelText('Pretraga hrane');
}

afterEach(() => jest.restoreAllMocks());

it('focuses the field on opening', async () => {
  expect(await openSearch()).toHaveProp('autoFocus', true);
});

it('suggests popular foods to a new user', async () => {
  await openSearch();

  expect(await screen.findByText('Popularno')).toBeOnTheScreen();
});

it('does not render the sheet again while the user types', async () => {
  const methodTabs = jest.spyOn(MethodTabsModule, 'MethodTabs');
  const searchField = await openSearch();
  fireEvent.changeText(searchField, 's');
  methodTabs.mockClear();

  fireEvent.changeText(searchField, 'sarma');
  await screen.findByRole('button', { name: 'Dodaj: Sarma' });

  expect(methodTabs).not.toHaveBeenCalled();
});

it('does not render the listed rows for a keystroke before its results arrive', async () => {
  const foodAmountRow = jest.spyOn(FoodAmountRowModule, 'FoodAmountRow');
  const searchField = await openSearch();
  fireEvent.changeText(searchField, 'sarma');
  await screen.findByRole('button', { name: 'Dodaj: Sarma' });
  foodAmountRow.mockClear();

  fireEvent.changeText(searchField, 'sarma s');

  expect(foodAmountRow).not.toHaveBeenCalled();
});

it('releases the selection of a quick add when the cursor moves', async () => {
  const searchField = await openSearch();
  fireEvent.changeText(searchField, 'sarma');
  fireEvent.press(await screen.findByRole('button', { name: 'Dodaj: Sarma' }));
  expect(searchField).toHaveProp('selection', { start: 0, end: 5 });

  fireEvent(searchField, 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });

  expect(searchField.props.selection).toBeUndefined();
});

it('passes the first tap through to a result while the keyboard is open', async () => {
  fireEvent.changeText(await openSearch(), 'sarma');
  let ancestor = await screen.findByRole('button', { name: 'Dodaj: Sarma' });

  while (ancestor.type !== ScrollView) ancestor = ancestor.parent;

  expect(ancestor.props.keyboardShouldPersistTaps).toBe('handled');
});

it('refuses a quick entry above 5,000 kcal', async () => {
  fireEvent.changeText(await openSearch(), '6000');

  expect(await screen.findByText(/najviše 5\.000/)).toBeOnTheScreen();
});

it('says so when a typed amount is above the limit', async () => {
  fireEvent.changeText(await openSearch(), '6 kg jabuka');

  expect(await screen.findByText(/^Upisana količina nije primenjena/)).toBeOnTheScreen();
});
