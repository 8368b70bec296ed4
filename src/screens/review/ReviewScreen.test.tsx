import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUnknownItem } from '../../../dev/server/estimateFixtures';
import {
  fillFields,
  findHeading,
  pressButton,
  renderAtLunchtime,
  selectOption,
  selectYesterday,
} from '../../../dev/testing/appSteps';
import { capturePhoto, submitText } from '../../../dev/testing/estimateSteps';

async function openReview(behavior = {}, submit = submitText) {
  const app = await renderAtLunchtime();
  app.server.setEstimateBehavior(behavior);
  await submit();
  await screen.findByText('Proverite obrok');
  return app;
}

const getSaveButton = () => screen.getByRole('button', { name: 'Sačuvaj' });

describe('saving', () => {
  it('logs a corrected photo estimate as separate entries, without a new request', async () => {
    const { server, waitForRecords } = await openReview({}, capturePhoto);
    await fillFields({ 'Grami: Piletina': '100' });
    await pressButton('Ukloni: Sos');
    expect(screen.getByText('360 kcal')).toBeOnTheScreen();
    await pressButton('Sačuvaj');
    await waitForRecords('logEntry', [
      { nameLocal: 'Piletina', grams: 100, kcal: 160 },
      { nameLocal: 'Pirinač', kcal: 200 },
    ]);
    expect(server.getEstimates()).toHaveLength(1);
  });

  it.each([
    ['text', submitText],
    ['photo', capturePhoto],
  ])('logs a %s estimate on the selected day', async (inputMethod, submit) => {
    const { server, waitForRecords } = await renderAtLunchtime();
    await selectYesterday();
    await submit();
    await pressButton('Sačuvaj');
    const [{ id: estimateId }] = server.getEstimates();
    const entry = { date: '2027-01-09', slot: 'lunch', inputMethod, estimateId };
    await waitForRecords('logEntry', [entry, entry, entry]);
  });

  it('saves once on a double tap', async () => {
    const { waitForRecords } = await openReview();
    const saveButton = getSaveButton();
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForRecords('logEntry', [{}, {}, {}]);
  });

  it('uses the slot chosen in Review', async () => {
    const { waitForRecords } = await openReview();
    await pressButton('Ručak, promeni obrok');
    await selectOption('Večera');
    await pressButton('Sačuvaj');
    await waitForRecords('logEntry', Array(3).fill({ slot: 'dinner' }));
  });

  it('creates the entries and a named meal with Save as meal', async () => {
    const { waitForRecords, getRecordData } = await openReview();
    await pressButton('Sačuvaj kao obrok');
    await fillFields({ 'Naziv obroka': ' Radni ručak ' });
    await pressButton('Sačuvaj i dodaj');
    await waitForRecords('savedMeal', [{ name: 'Radni ručak', servings: 1, items: [{}, {}, {}] }]);
    expect(getRecordData('logEntry')).toHaveLength(3);
  });

  it('marks the estimate saved and deletes the photo', async () => {
    const { server, services } = await openReview({}, capturePhoto);
    await pressButton('Sačuvaj');
    await waitFor(() => expect(server.getEstimates()).toMatchObject([{ status: 'saved' }]));
    expect(services.imageStore.files.size).toBe(0);
  });
});

describe('editing', () => {
  it('restores a removed row', async () => {
    await openReview();
    await pressButton('Ukloni: Sos');
    await pressButton('Poništi');
    expect(screen.getByText('530 kcal')).toBeOnTheScreen();
  });

  it('changes the match to an alternative at the same weight', async () => {
    await openReview();
    await pressButton('Zameni: Piletina');
    await pressButton('Ćuretina');
    expect(screen.getByText('210 kcal')).toBeOnTheScreen();
  });

  it('adds a side with one tap', async () => {
    await openReview({}, capturePhoto);
    await pressButton('Salata');
    expect(screen.getByText('550 kcal')).toBeOnTheScreen();
  });

  it('keeps a typed value and scales the others with the weight', async () => {
    const { waitForRecords } = await openReview();
    await pressButton('Izmeni: Piletina');
    await fillFields({ Naziv: 'Batak', 'Kalorije za 150 g': '400', 'Težina u gramima': '200' });
    await pressButton('Gotovo');
    await screen.findByText('690 kcal');
    await pressButton('Sačuvaj');
    const entry = { nameLocal: 'Batak', grams: 200, kcal: 400, proteinG: 62 };
    await waitForRecords('logEntry', [entry, {}, {}]);
  });

  it('refuses macros that weigh more than the item', async () => {
    await openReview();
    await pressButton('Izmeni: Sos');
    await fillFields({ Proteini: '25' });
    await pressButton('Gotovo');
    expect(await screen.findByText('Zbir je veći od težine')).toBeOnTheScreen();
  });

  it.each(['', '0', '5001', '2,5,1'])('blocks Save for the weight "%s"', async (text) => {
    await openReview();
    await fillFields({ 'Grami: Sos': text });
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('an unknown food', () => {
  const behavior = { items: [createUnknownItem('cevapi')] };

  it('blocks Save', async () => {
    await openReview(behavior);
    expect(getSaveButton()).toBeDisabled();
  });

  it('is not resolved by empty values', async () => {
    await openReview(behavior);
    await pressButton('Unesi vrednosti');
    await pressButton('Gotovo');
    expect(await screen.findByText('Obavezno polje')).toBeOnTheScreen();
  });

  it('is resolved through search', async () => {
    const { waitForRecords } = await openReview(behavior);
    await pressButton('Pretraži');
    await findHeading('Jela i namirnice');
    fireEvent.press(screen.getAllByText('Ćevapi')[0]);
    await pressButton('Sačuvaj');
    await waitForRecords('logEntry', [{ nameLocal: 'Ćevapi', grams: 220 }]);
  });
});

describe('leaving', () => {
  it('asks before edits are lost', async () => {
    await openReview();
    await fillFields({ 'Grami: Sos': '12,' });
    await pressButton('Nazad');
    await pressButton('Nastavi unos');
    expect(screen.getByLabelText('Grami: Sos')).toHaveDisplayValue('12,');
  });

  it('discards the estimate and keeps the text', async () => {
    const { server } = await openReview();
    await pressButton('Nazad');
    await waitFor(() => expect(server.getEstimates()).toMatchObject([{ status: 'discarded' }]));
    expect(screen.getByLabelText('Šta ste jeli?')).toHaveDisplayValue('piletina sa pirinčem');
  });
});
