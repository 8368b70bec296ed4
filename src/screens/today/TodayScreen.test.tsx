import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

it('invites the first meal on an empty day', async () => {
  await renderApp();

  expect(await screen.findByText('Dodajte prvi obrok')).toBeOnTheScreen();
});
