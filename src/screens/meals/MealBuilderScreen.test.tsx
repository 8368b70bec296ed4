import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getCatalogFood } from '../../../dev/sample/sampleCatalog';
import { pressButton } from '../../../dev/testing/appSteps';
import { renderApp } from '../../../dev/testing/renderApp';

async function enterSearchText(text) {
  fireEvent.changeText(await screen.findByLabelText('Pretraga hrane'), text);
}

async function customizeSarma() {
  await renderApp();
  await pressButton('Dodaj u ručak');
  await enterSearchText('sarma');
  await screen.findByRole('button', { name: 'Dodaj: Sarma' });
  await userEvent.press(screen.getAllByText('Sarma')[0]);
  await pressButton('Prilagodi');
}

it('lowers the cooked weight of a customized recipe when an ingredient is removed', async () => {
  await customizeSarma();

  await pressButton('Ukloni: Kiseli kupus');

  const cookedGrams = Number(screen.getByLabelText('Gotovo jelo').props.placeholder);
  expect(cookedGrams).toBeLessThan(getCatalogFood('sarma').recipe.cookedGrams);
});

it('restores a removed ingredient on undo', async () => {
  await customizeSarma();
  await pressButton('Ukloni: Kiseli kupus');

  await pressButton('Poništi');

  expect(screen.getByRole('button', { name: 'Ukloni: Kiseli kupus' })).toBeOnTheScreen();
});

it('edits an ingredient that has only calories', async () => {
  await customizeSarma();
  await pressButton('Dodaj sastojak');
  await enterSearchText('300');
  await pressButton(/^Dodaj 300/);

  await userEvent.press(await screen.findByText('Brzi unos'));
  fireEvent.changeText(await screen.findByLabelText('Kalorije'), '450');
  await pressButton('Gotovo');

  expect(await screen.findByText(/^Samo kalorije · 450/)).toBeOnTheScreen();
});
