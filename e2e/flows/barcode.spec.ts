import type { Page } from '@playwright/test';
import { BARCODES, createFoodRecord, UNKNOWN_BARCODE } from '../../dev/testing/productFactories';
import { LABEL_PATH } from '../support/estimateSteps';
import { test } from '../support/fakeCamera';
import { createDefaultRecords, expect } from '../support/fixtures';
import { getButton, getEnergySummary, getField, getMealSection } from '../support/locators';

/** Longer than the rescan delay. */
const OBSERVATION_MS = 4000;
const LABEL_TIMEOUT_MS = 60_000;

function getFoodHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('scans a product and logs a typed amount in 4 actions from Today', async ({
  page,
  signIn,
  camera,
}) => {
  await signIn();

  await getButton(page, 'Skeniraj barkod').click();
  await camera.showBarcode(BARCODES.yogurt);
  await getField(page, 'Težina u gramima').fill('250');
  await getButton(page, /^Dodaj u /)
    .last()
    .click();

  await expect(getEnergySummary(page)).toHaveAccessibleName(/^Uneto 135 /);
});

test('reads EAN-8, UPC-A and UPC-E one after another', async ({ page, signIn, camera }) => {
  // The normalized form of the UPC-E 04252614.
  const upcEFood = createFoodRecord({ barcode: '0042100005264' });
  await signIn({ createRecords: (...args) => [...createDefaultRecords(...args), upcEFood] });
  await getButton(page, 'Skeniraj barkod').click();

  for (const [code, symbology, name] of [
    [BARCODES.chocolateEan8, 'ean8', 'Kinder čokolada'],
    [BARCODES.pineappleUpcA, 'upca', 'Ananas u sopstvenom soku'],
    ['04252614', 'upce', 'Probni namaz'],
  ] as const) {
    await camera.showBarcode(code, symbology);
    await expect(getFoodHeading(page, name)).toBeVisible();
    await getButton(page, 'Nazad').click();
    await expect(getFoodHeading(page, name)).toBeHidden();
  }
});

test('does not rescan the code that is still in view after going back', async ({
  page,
  signIn,
  camera,
}) => {
  await signIn();
  await camera.showBarcode(BARCODES.biscuits);
  await getButton(page, 'Skeniraj barkod').click();
  await expect(getFoodHeading(page, 'Plazma keks')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await getButton(page, 'Nazad').click();
  await expect(getButton(page, 'Isti barkod, otvori ponovo')).toBeVisible();
  await page.waitForTimeout(OBSERVATION_MS);
  await expect(getFoodHeading(page, 'Plazma keks')).toBeHidden();

  await getButton(page, 'Isti barkod, otvori ponovo').click();
  await expect(getFoodHeading(page, 'Plazma keks')).toBeVisible();
});

test('uploads a corrected product, which wins the look-up on another phone', async ({
  page,
  browser,
  signIn,
  camera,
}) => {
  const session = await signIn();
  await camera.showBarcode(BARCODES.yogurt);
  await getButton(page, 'Skeniraj barkod').click();
  await getButton(page, 'Ispravi vrednosti').click();
  await getField(page, 'Kalorije').fill('58');
  const upload = page.waitForResponse(
    (response) => response.request().postData()?.includes(BARCODES.yogurt) ?? false,
  );
  await getButton(page, 'Sačuvaj').click();
  await expect(page.getByText('Moja kravica · 58 kcal na 100 g')).toBeVisible();
  await upload;

  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  await otherPage.addInitScript(
    (storedSession) => localStorage.setItem('secure/session', storedSession),
    JSON.stringify(session),
  );
  await otherPage.goto('/');
  await getButton(otherPage, 'Dodaj u ručak').click();
  await getField(otherPage, 'Pretraga hrane').fill(BARCODES.yogurt);
  await getButton(otherPage, /^Jogurt 2,8%/).click();
  await expect(otherPage.getByText('Moja kravica · 58 kcal na 100 g')).toBeVisible();
  await otherContext.close();
});

test('carries a missed barcode and the slot through the label to the entry', async ({
  page,
  signIn,
  camera,
}) => {
  await signIn();
  await camera.showBarcode(UNKNOWN_BARCODE);
  await getButton(page, 'Dodaj u večeru').click();
  await page.getByRole('tab', { name: 'Barkod' }).click();
  await getButton(page, /^Skeniraj deklaraciju/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Izaberi iz galerije').click();
  await (await fileChooser).setFiles(LABEL_PATH);

  await expect(getField(page, 'Kalorije')).toHaveValue('398', { timeout: LABEL_TIMEOUT_MS });
  await expect(getField(page, 'Barkod')).toHaveValue(UNKNOWN_BARCODE);
  await getField(page, 'Naziv').fill('Probni keks');
  await getButton(page, 'Sačuvaj i nastavi').click();
  await expect(getFoodHeading(page, 'Probni keks')).toBeVisible();
  await getButton(page, 'Dodaj u večeru').last().click();

  await expect(getButton(getMealSection(page, 'Večera'), /^Probni keks.*398/)).toBeVisible();
});
