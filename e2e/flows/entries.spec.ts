import { addDays } from '@/domain/localDate';
import { createCatalogItem, getCatalogFood } from '../../dev/sample/sampleCatalog';
import { createEntryRecords } from '../../dev/sample/sampleRecords';
import { addSearchResult, getEntry, getSearchField, swipeLeft } from '../support/diarySteps';
import { createDefaultRecords, expect, test } from '../support/fixtures';
import { getButton, getField, getMealSection } from '../support/locators';

const BREAKFAST_NAMES = ['Kajgana', 'Beli hleb', 'Paradajz'];

function createBreakfast(dayOffset: number) {
  const items = ['kajgana', 'beli-hleb', 'paradajz'].map((slug) => createCatalogItem(slug));
  return (userId, today) => [
    ...createDefaultRecords(userId, today),
    ...createEntryRecords(userId, { date: addDays(today, dayOffset), slot: 'breakfast' }, items),
  ];
}

async function expectBreakfastIn(page, slotName: string) {
  for (const name of BREAKFAST_NAMES) await expect(getEntry(page, slotName, name)).toHaveCount(1);
}

async function openPortionPicker(page) {
  await getButton(page, 'Dodaj u ručak').click();
  await getSearchField(page).fill('beli hleb');
  await page
    .getByRole('button', { name: /^Beli hleb 1 kriška/ })
    .first()
    .click();
}

test('a quantity is applied once in the preview, on Today and after saving again', async ({
  page,
  signIn,
}) => {
  const { kcalPer100, portions } = getCatalogFood('beli-hleb');
  const expectedKcal = String(Math.round((kcalPer100 * portions[0].grams * 3.5) / 100));
  await signIn();
  await openPortionPicker(page);

  await getField(page, 'Količina').fill('3,5');
  await expect(page.getByLabel('Hranljive vrednosti')).toContainText(`${expectedKcal} kcal`);
  await getButton(page, 'Dodaj u ručak').click();
  await getEntry(page, 'Ručak', 'Beli hleb').click();
  await getButton(page, 'Sačuvaj').click();

  await expect(getEntry(page, 'Ručak', 'Beli hleb')).toContainText(expectedKcal);
});

test('the weight field keeps focus while digits are typed', async ({ page, signIn }) => {
  await signIn();
  await openPortionPicker(page);
  const weightField = getField(page, 'Težina u gramima');

  await weightField.click();
  await expect(weightField).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('150', { delay: 100 });

  await expect(weightField).toBeFocused();
  await expect(weightField).toHaveValue('150');
});

test('a double tap logs one entry', async ({ page, signIn }) => {
  await signIn();
  await openPortionPicker(page);

  await getButton(page, 'Dodaj u ručak').dblclick();

  await expect(getEntry(page, 'Ručak', 'Beli hleb')).toHaveCount(1);
});

test('the primary action stays on screen in the height that a keyboard leaves', async ({
  page,
  signIn,
}) => {
  await signIn();
  await openPortionPicker(page);

  await page.setViewportSize({ width: 360, height: 350 });

  await expect(getButton(page, 'Dodaj u ručak')).toBeInViewport({ ratio: 1 });
});

test('undo in the sheet removes the food that was just added', async ({ page, signIn }) => {
  await signIn();
  await getButton(page, 'Dodaj u ručak').click();
  await addSearchResult(page, 'sarma', 'Sarma');
  await addSearchResult(page, 'gibanica', 'Gibanica');
  await expect(page.getByText('Dodato: Gibanica')).toBeVisible();

  await getButton(page, 'Poništi').click();
  await getButton(page, 'Gotovo').click();

  await expect(getMealSection(page, 'Ručak').getByRole('button', { name: /kcal$/ })).toHaveText([
    /Sarma/,
  ]);
});

test('a favourite is suggested before typing', async ({ page, signIn }) => {
  await signIn();
  await openPortionPicker(page);

  await getButton(page, 'Dodaj u omiljeno').click();
  await getButton(page, 'Nazad').click();
  await getButton(page, 'Obriši tekst').click();

  await expect(page.getByRole('heading', { name: 'Omiljeno' })).toBeVisible();
});

test('Entry Edit moves an entry to another slot and day', async ({ page, signIn }) => {
  await signIn({ createRecords: createBreakfast(0) });

  await getEntry(page, 'Doručak', 'Kajgana').click();
  await page.getByRole('radio', { name: 'Večera' }).click();
  await page.getByRole('radio', { name: 'Juče' }).click();
  await getButton(page, 'Sačuvaj').click();

  await expect(page.getByRole('heading', { name: 'Juče' })).toBeVisible();
  await expect(getEntry(page, 'Večera', 'Kajgana')).toBeVisible();
});

test('a swiped entry stays deleted after a restart', async ({ page, signIn }) => {
  await signIn({ createRecords: createBreakfast(0) });
  await swipeLeft(page, getEntry(page, 'Doručak', 'Kajgana'));
  await expect(page.getByText('Obrisano: Kajgana')).toBeVisible();

  await page.reload();

  await expect(getEntry(page, 'Doručak', 'Paradajz')).toBeVisible();
  await expect(getEntry(page, 'Doručak', 'Kajgana')).toBeHidden();
});

test('copying a meal to another slot leaves the source unchanged', async ({ page, signIn }) => {
  await signIn({ createRecords: createBreakfast(0) });

  await getButton(page, 'Doručak: još opcija').click();
  await getButton(page, 'Kopiraj u drugi dan ili obrok').click();
  await page.getByRole('radio', { name: 'Večera' }).click();
  await page.getByRole('radio', { name: 'Danas' }).click();
  await getButton(page, 'Kopiraj').click();

  await expectBreakfastIn(page, 'Večera');
  await expectBreakfastIn(page, 'Doručak');
});

test("an empty slot takes yesterday's meal in one tap", async ({ page, signIn }) => {
  await signIn({ createRecords: createBreakfast(-1) });

  await page.getByRole('button', { name: /^Isto kao juče/ }).click();

  await expectBreakfastIn(page, 'Doručak');
});

test("yesterday's meal leads to the Paywall without a subscription", async ({ page, signIn }) => {
  await signIn({ isSubscribed: false, createRecords: createBreakfast(-1) });
  await getButton(page, 'Zatvori').click();

  await page.getByRole('button', { name: /^Isto kao juče/ }).click();
  await getButton(page, 'Zatvori').click();

  await expect(page.getByLabel('Uneto 0 od')).toBeVisible();
});

test('a double tap on the plus of a search result logs one entry', async ({ page, signIn }) => {
  await signIn();
  await getButton(page, 'Dodaj u ručak').click();
  await getSearchField(page).fill('gibanica');

  await getButton(page, 'Dodaj: Gibanica').dblclick();
  await getButton(page, 'Gotovo').click();

  await expect(getEntry(page, 'Ručak', 'Gibanica')).toHaveCount(1);
});

test('the sheet shows the total of several additions', async ({ page, signIn }) => {
  await signIn();
  await getButton(page, 'Dodaj u ručak').click();
  await addSearchResult(page, 'sarma', 'Sarma');
  await addSearchResult(page, 'gibanica', 'Gibanica');

  const totalText = await page.getByText(/^Ukupno \d/).innerText();
  await getButton(page, 'Gotovo').click();

  await expect(getMealSection(page, 'Ručak')).toContainText(totalText.replace('Ukupno ', ''));
});

test('a double tap on delete in Entry Edit offers one undo', async ({ page, signIn }) => {
  await signIn({ createRecords: createBreakfast(0) });
  await getEntry(page, 'Doručak', 'Kajgana').click();

  await getButton(page, 'Obriši unos').dblclick();

  await expect(getEntry(page, 'Doručak', 'Kajgana')).toBeHidden();
  expect(await getButton(page, 'Poništi').count()).toBe(1);
});

test('a slot chosen in the Portion Picker stays chosen in Search', async ({ page, signIn }) => {
  await signIn();
  await openPortionPicker(page);
  await getButton(page, 'Ručak, promeni obrok').last().click();
  await page.getByRole('radio', { name: 'Večera' }).click();

  await getButton(page, 'Nazad').click();
  await addSearchResult(page, 'sarma', 'Sarma');
  await getButton(page, 'Gotovo').click();

  await expect(getEntry(page, 'Večera', 'Sarma')).toBeVisible();
});

test('copying to another day scrolls to the heading of that day', async ({ page, signIn }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await signIn({ createRecords: createBreakfast(0) });
  await getButton(page, 'Doručak: još opcija').click();
  await getButton(page, 'Kopiraj u drugi dan ili obrok').click();

  await getButton(page, 'Kopiraj').click();

  await expect(page.getByRole('heading', { name: 'Sutra' })).toBeInViewport();
});
