import { UNKNOWN_BARCODE } from '../../dev/testing/productFactories';
import { test } from '../support/fakeCamera';
import { expect } from '../support/fixtures';
import { getButton, getEnergySummary, getField } from '../support/locators';

test('acceptance 5: an unknown barcode is created as a food and then found locally', async ({
  page,
  context,
  signIn,
  camera,
}) => {
  await signIn();
  await camera.showBarcode(UNKNOWN_BARCODE);
  await getButton(page, 'Skeniraj barkod').click();

  await expect(page.getByText('Proizvod nije pronađen')).toBeVisible();
  await expect(getButton(page, /^Skeniraj deklaraciju/)).toBeVisible();
  await getButton(page, /^Napravi namirnicu/).click();
  await expect(getField(page, 'Barkod')).toHaveValue(UNKNOWN_BARCODE);
  await getField(page, 'Naziv').fill('Probni namaz');
  await getField(page, 'Kalorije').fill('165');
  await getField(page, 'Proteini').fill('10');
  await getField(page, 'Ugljeni hidrati').fill('20');
  await getField(page, 'Masti').fill('5');
  await getButton(page, 'Sačuvaj i nastavi').click();
  await expect(page.getByRole('heading', { name: 'Probni namaz' })).toBeVisible();
  await getButton(page, /^Dodaj u /)
    .last()
    .click();
  await expect(getEnergySummary(page)).toHaveAccessibleName(/^Uneto 165 /);

  await context.route('**/foods/**', (route) => route.abort());
  await getButton(page, 'Skeniraj barkod').click();
  await expect(page.getByRole('heading', { name: 'Probni namaz' })).toBeVisible();
});

test('acceptance 10: a denied camera shows an explanation and a settings button', async ({
  page,
  context,
  signIn,
}) => {
  // Chromium denies every permission that the list omits.
  await context.grantPermissions([]);
  await signIn();
  await getButton(page, 'Skeniraj barkod').click();

  await expect(page.getByRole('heading', { name: 'Nema pristupa kameri' })).toBeVisible();
  await expect(page.getByText('Dozvolite pristup u podešavanjima telefona.')).toBeVisible();
  const dialogMessages: string[] = [];
  page.on('dialog', (dialog) => {
    dialogMessages.push(dialog.message());
    void dialog.dismiss();
  });
  await getButton(page, 'Otvori podešavanja').click();
  await expect.poll(() => dialogMessages).toEqual([expect.stringContaining('site settings')]);
  await expect(getButton(page, 'Unesi broj ručno')).toBeVisible();
});
