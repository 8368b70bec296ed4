import { createCatalogItem, getCatalogFood } from '../../dev/sample/sampleCatalog';
import { createMealRecord, createWeighedItem } from '../../dev/sample/sampleMeals';
import { createEntryRecords } from '../../dev/sample/sampleRecords';
import { getEntry, getSearchField } from '../support/diarySteps';
import { createDefaultRecords, expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

function createStew(userId, today) {
  const items = [createWeighedItem('kobasica-dimljena', 400), createWeighedItem('crni-luk', 200)];
  return [
    ...createDefaultRecords(userId, today),
    createMealRecord(userId, { name: 'Mamin lonac', servings: 4, cookedGrams: 1000, items }),
  ];
}

async function openMyMeals(page) {
  await getButton(page, 'Dodaj u ručak').click();
  await page.getByRole('tab', { name: 'Obroci' }).click();
}

test('a saved recipe found in Search logs one serving of every item', async ({ page, signIn }) => {
  await signIn({ createRecords: createStew });
  await getButton(page, 'Dodaj u ručak').click();

  await getSearchField(page).fill('ЛОНАЦ');
  await page.getByRole('button', { name: /^Mamin lonac 1 od 4 porcije/ }).click();
  await getButton(page, 'Gotovo').click();

  await expect(getEntry(page, 'Ručak', 'Kobasica, dimljena')).toContainText('100 g');
  await expect(getEntry(page, 'Ručak', 'Crni luk')).toContainText('50 g');
});

test('a recipe is logged by the grams on the plate', async ({ page, signIn }) => {
  await signIn({ createRecords: createStew });
  await openMyMeals(page);

  await getButton(page, 'Mamin lonac: još opcija').click();
  await getButton(page, 'Izaberi količinu').click();
  await page.getByRole('radio', { name: 'Grami' }).click();
  await getField(page, 'Količina').fill('300');
  await getButton(page, 'Dodaj u ručak').click();
  await getButton(page, 'Gotovo').click();

  await expect(getEntry(page, 'Ručak', 'Kobasica, dimljena')).toContainText('120 g');
});

test('a duplicate is saved beside the original', async ({ page, signIn }) => {
  await signIn({ createRecords: createStew });
  await openMyMeals(page);

  await getButton(page, 'Mamin lonac: još opcija').click();
  await getButton(page, 'Napravi kopiju').click();
  await getButton(page, 'Sačuvaj obrok').click();

  await expect(page.getByRole('button', { name: /^Mamin lonac.* 1 od 4/ })).toHaveCount(2);
});

test('an unfinished meal survives a restart', async ({ page, signIn }) => {
  await signIn();
  await openMyMeals(page);
  await getButton(page, 'Napravi obrok').click();
  await getField(page, 'Naziv').fill('Bakina čorba');

  await page.reload();
  await openMyMeals(page);
  await page.getByRole('button', { name: /^Nastavi započeti obrok/ }).click();

  await expect(getField(page, 'Naziv')).toHaveValue('Bakina čorba');
});

test('a section of Today is saved as a meal while offline', async ({ page, context, signIn }) => {
  await signIn({
    createRecords: (userId, today) => [
      ...createDefaultRecords(userId, today),
      ...createEntryRecords(userId, { date: today, slot: 'breakfast' }, [
        createCatalogItem('kajgana'),
      ]),
    ],
  });
  await getButton(page, 'Doručak: još opcija').click();
  await context.setOffline(true);

  await getButton(page, 'Sačuvaj kao obrok').click();
  await getField(page, 'Naziv').fill('Radni dan');
  await getButton(page, 'Sačuvaj obrok').click();
  await openMyMeals(page);

  await expect(page.getByRole('button', { name: /^Radni dan 1 stavka/ })).toBeVisible();
});

test('a catalog dish opens in the builder with its cooked weight and energy', async ({
  page,
  signIn,
}) => {
  const { recipe, kcalPer100 } = getCatalogFood('sarma');
  await signIn();
  await getButton(page, 'Dodaj u ručak').click();
  await getSearchField(page).fill('sarma');
  await page.getByRole('button', { name: /^Sarma 1 porcija/ }).click();

  await getButton(page, 'Prilagodi').click();
  await expect(getField(page, 'Gotovo jelo')).toHaveAttribute(
    'placeholder',
    String(recipe!.cookedGrams),
  );
  await getButton(page, 'Sačuvaj obrok').click();
  await getButton(page, 'Sarma na moj način: još opcija').click();
  await getButton(page, 'Izaberi količinu').click();
  await page.getByRole('radio', { name: 'Grami' }).click();
  await getField(page, 'Količina').fill('100');

  await expect(page.getByLabel('Hranljive vrednosti')).toContainText(
    `${Math.round(kcalPer100)} kcal`,
  );
});
