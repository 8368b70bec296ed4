import { addDays } from '@/domain/localDate';
import { createCatalogItem, getCatalogFood } from '../../dev/sample/sampleCatalog';
import { createEntryRecords } from '../../dev/sample/sampleRecords';
import {
  addSearchResult,
  failNextRecordWrite,
  getEntry,
  getSearchField,
  swipeLeft,
} from '../support/diarySteps';
import { createDefaultRecords, expect, getToday, test } from '../support/fixtures';
import { getButton, getEnergySummary, getField } from '../support/locators';

function createLunches(dayOffsets: number[]) {
  return (userId, today) => [
    ...createDefaultRecords(userId, today),
    ...dayOffsets.flatMap((offset) =>
      createEntryRecords(userId, { date: addDays(today, offset), slot: 'lunch' }, [
        createCatalogItem('sarma'),
      ]),
    ),
  ];
}

test('acceptance 3: Onboarding suggests the formula result and 144 g of protein', async ({
  page,
  signIn,
}) => {
  const age = Number(getToday().slice(0, 4)) - 1990;
  const expectedKcal = Math.round((10 * 80 + 6.25 * 180 - 5 * age + 5) * 1.55);
  await signIn({ createRecords: () => [] });

  await page.getByRole('radio', { name: 'Muški' }).click();
  await getField(page, 'Godina rođenja').fill('1990');
  await getField(page, 'Visina').fill('180');
  await getField(page, 'Težina').fill('80');
  await page.getByRole('radio', { name: 'Umerena' }).click();
  await page.getByRole('radio', { name: 'Održavanje' }).click();
  await getButton(page, 'Izračunaj cilj').click();

  await expect(getField(page, 'Kalorije')).toHaveValue(String(expectedKcal));
  await expect(getField(page, 'Proteini')).toHaveValue('144');
  await getButton(page, 'Sačuvaj cilj').click();
  await expect(
    page.getByLabel(`Uneto 0 od ${expectedKcal.toLocaleString('sr-Latn')} kcal`),
  ).toBeVisible();
});

test('acceptance 4: 200 g of ćevapi appear in the slot and move the rings by per100 × 2', async ({
  page,
  signIn,
}) => {
  const { kcalPer100, proteinPer100, fatPer100 } = getCatalogFood('cevapi');
  await signIn();

  await getButton(page, 'Dodaj u večeru').click();
  await getSearchField(page).fill('ćevapi');
  await page.getByRole('button', { name: /^Ćevapi 10/ }).click();
  await getField(page, 'Težina u gramima').fill('200');
  await getButton(page, 'Dodaj u večeru').click();

  await expect(getEntry(page, 'Večera', 'Ćevapi')).toContainText('200 g');
  await expect(page.getByLabel(`Uneto ${Math.round(kcalPer100 * 2)} od`)).toBeVisible();
  await expect(page.getByLabel(`Proteini: ${Math.round(proteinPer100 * 2)} od`)).toBeVisible();
  await expect(page.getByLabel(`Masti: ${Math.round(fatPer100 * 2)} od`)).toBeVisible();
});

test('acceptance 8: two meals save one after the other, also after a failed save', async ({
  page,
  signIn,
}) => {
  async function buildMeal(name: string, foodName: string) {
    await getButton(page, 'Napravi obrok').click();
    await getField(page, 'Naziv').fill(name);
    await getButton(page, 'Dodaj sastojak').click();
    await addSearchResult(page, foodName, foodName);
    await getButton(page, 'Gotovo').click();
  }
  await signIn();
  await getButton(page, 'Dodaj u ručak').click();
  await page.getByRole('tab', { name: 'Obroci' }).click();

  await buildMeal('Prvi obrok', 'Sarma');
  await getButton(page, 'Sačuvaj obrok').click();
  await expect(page.getByRole('button', { name: /^Prvi obrok 1 stavka/ })).toBeVisible();
  await buildMeal('Drugi obrok', 'Gibanica');
  await failNextRecordWrite(page);
  await getButton(page, 'Sačuvaj obrok').click();
  await expect(page.getByText('Čuvanje nije uspelo')).toBeVisible();
  await expect(getButton(page, 'Sačuvaj obrok')).toBeEnabled();
  await getButton(page, 'Sačuvaj obrok').click();

  await expect(page.getByRole('button', { name: /^(Prvi|Drugi) obrok 1 stavka/ })).toHaveCount(2);
});

test('acceptance 9: the streak is 3 through yesterday and 4 after logging today', async ({
  page,
  signIn,
}) => {
  await signIn({ createRecords: createLunches([-3, -2, -1]) });
  await expect(getButton(page, 'Niz: 3 dana')).toBeVisible();

  await getButton(page, 'Dodaj u užinu').click();
  await addSearchResult(page, 'jabuka', 'Jabuka');
  await getButton(page, 'Gotovo').click();

  await expect(getButton(page, 'Niz: 4 dana')).toBeVisible();
});

test('acceptance 11: undo after a swipe restores the entry and the totals', async ({
  page,
  signIn,
}) => {
  await signIn({ createRecords: createLunches([0]) });
  const entry = getEntry(page, 'Ručak', 'Sarma');
  await expect(entry).toBeVisible();
  const summary = await getEnergySummary(page).getAttribute('aria-label');

  await swipeLeft(page, entry);
  await expect(page.getByLabel('Uneto 0 od')).toBeAttached();
  await getButton(page, 'Poništi').click();

  await expect(entry).toBeVisible();
  await expect(getEnergySummary(page)).toHaveAttribute('aria-label', summary!);
});
