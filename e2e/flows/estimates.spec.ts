import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getEntry } from '../support/diarySteps';
import {
  BANANA_PATH,
  LABEL_PATH,
  pickImage,
  renderJpeg,
  selectMethod,
  submitText,
} from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

/** Resolves to the server's answer to the next upload that holds a new entry. */
async function waitForEntrySync(page: Page) {
  const response = await page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/sync') &&
      Boolean(candidate.request().postData()?.includes('logEntry')),
  );
  return response.json();
}

test.beforeEach(async ({ page, context, signIn }) => {
  await context.grantPermissions([]);
  await signIn();
  await getButton(page, 'Dodaj u ručak').click();
});

test('a label picked with the camera denied fills the form and is logged', async ({ page }) => {
  await selectMethod(page, 'label');
  await pickImage(page, await renderJpeg(LABEL_PATH));
  await expect(getField(page, 'Kalorije')).toHaveValue('398', { timeout: 60_000 });
  await expect(getField(page, 'Proteini')).toHaveValue('7,4');
  await expect(getField(page, 'Ugljeni hidrati')).toHaveValue('63');
  await expect(getField(page, 'Masti')).toHaveValue('13');
  await getField(page, 'Naziv').fill('Probni keks');
  await getButton(page, 'Sačuvaj i nastavi').click();
  await getField(page, 'Težina u gramima').fill('50');
  await getButton(page, 'Dodaj u ručak').last().click();
  await expect(getEntry(page, 'Ručak', 'Probni keks')).toHaveAccessibleName(/199\skcal/);
});

test('a photo is recognized, resized to a large portion and marked saved', async ({ page }) => {
  await selectMethod(page, 'photo');
  await pickImage(page, await renderJpeg(BANANA_PATH));
  await expect(page.getByLabel('Grami: Banana')).toHaveValue('120', { timeout: 60_000 });
  await expect(page.getByRole('group', { name: 'Nešto drugo?' }).getByRole('button')).toHaveCount(
    5,
  );
  await page.getByRole('radio', { name: /^Veća/ }).click();
  const update = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await getButton(page, 'Sačuvaj').click();
  await expect(getEntry(page, 'Ručak', 'Banana')).toHaveAccessibleName(/150\sg/);
  expect(await (await update).json()).toMatchObject({ status: 'saved' });
});

test('a large photo is sent upright, resized and without its location', async ({ page }) => {
  const photo = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: 'gray' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 49/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await selectMethod(page, 'photo');
  await pickImage(page, photo);
  await expect(page.getByText('Ne vidimo hranu na slici')).toBeVisible({ timeout: 60_000 });
  const dataUri = await page.getByRole('img', { name: 'Vaša slika' }).getAttribute('src');
  const metadata = await sharp(Buffer.from(dataUri!.split(',')[1], 'base64')).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', height: 1024 });
  expect(metadata.width).toBeLessThan(metadata.height);
  expect(metadata.exif).toBeUndefined();
});

test('the server accepts a meal with extreme amounts and typed values, saved offline', async ({
  page,
  context,
}) => {
  await selectMethod(page, 'text');
  await submitText(page, 'prstohvat soli, 5 kg svinjske masti, 3 g žmurkavca');
  await getButton(page, 'Unesi vrednosti').click();
  await context.setOffline(true);
  await getField(page, 'Kalorije za 3 g').fill('27');
  await getField(page, 'Masti').fill('3');
  await getButton(page, 'Gotovo').click();
  await getButton(page, 'Sačuvaj kao obrok').click();
  await getField(page, 'Naziv obroka').fill('Proba');
  await getButton(page, 'Sačuvaj i dodaj').click();
  await expect(getEntry(page, 'Ručak', 'žmurkavca')).toBeVisible();
  const sync = waitForEntrySync(page);
  await context.setOffline(false);
  const { rejected, changes } = await sync;
  expect(rejected).toEqual([]);
  expect(changes.map(({ type }) => type)).toContain('savedMeal');
});
