import { screen } from '@testing-library/react-native';
import {
  fillFields,
  pressButton,
  renderAtLunchtime,
  selectOption,
  selectTab,
} from '../../../dev/testing/appSteps';

const PROFILE = { sex: 'm', birthYear: 1990, heightCm: 182, goal: 'keep', activity: 'light' };
const WEIGHT = { date: '2027-01-03', kg: 80 };

it('opens the target that was saved last', async () => {
  await renderAtLunchtime();
  await selectTab('Podešavanja');
  await pressButton(/Dnevni ciljevi/);
  await fillFields({ Kalorije: '1900' });
  await pressButton('Sačuvaj cilj');
  await pressButton(/Dnevni ciljevi/);
  expect(await screen.findByLabelText('Kalorije')).toHaveDisplayValue('1900');
});

it('logs no weight when the profile is saved in pounds with its weight unchanged', async () => {
  const { waitForRecords, getRecordData } = await renderAtLunchtime({
    createRecords: () => [
      { type: 'profile', id: 'profile', data: PROFILE },
      { type: 'weight', id: 'weight', data: WEIGHT },
    ],
  });
  await selectTab('Podešavanja');
  await pressButton(/Jedinice/);
  await selectOption(/Imperijalne/);
  await pressButton(/Profil/);
  await pressButton('Izračunaj cilj');
  await pressButton('Sačuvaj cilj');
  await waitForRecords('target', [{}, { validFrom: '2027-01-10' }]);
  expect(getRecordData('weight')).toEqual([WEIGHT]);
});
