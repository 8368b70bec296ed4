import { createMealRecord } from '../../dev/sample/sampleMeals';
import { createCatalogItem } from '../../dev/sample/sampleCatalog';
import { submitSignIn } from '../support/accountSteps';
import { addSearchResult, getEntry, getSearchField } from '../support/diarySteps';
import { createDefaultRecords, expect, test } from '../support/fixtures';
import { getButton, getMealSection } from '../support/locators';

async function logSarma(page) {
  await getButton(page, 'Dodaj u ručak').click();
  await addSearchResult(page, 'sarma', 'Sarma');
  await getButton(page, 'Gotovo').click();
}

test('entries keep their dates across a DST change and a move to New York', async ({
  page,
  signIn,
  browser,
}) => {
  await page.clock.install({ time: '2027-03-27T00:30:00+01:00' });
  const { user } = await signIn();
  await logSarma(page);
  for (const [time, heading] of [
    ['2027-03-28T00:30:00+01:00', 'Nedelja, 28. mart'],
    ['2027-03-29T00:30:00+02:00', 'Ponedeljak, 29. mart'],
  ]) {
    await page.clock.setSystemTime(time);
    await expect(page.getByText(heading)).toBeVisible();
    await logSarma(page);
  }

  const newYorkPage = await browser.newPage({ timezoneId: 'America/New_York' });
  await newYorkPage.clock.install({ time: '2027-03-29T12:00:00-04:00' });
  await newYorkPage.goto('/');
  await submitSignIn(newYorkPage, user.email);

  await expect(getButton(newYorkPage, 'Niz: 3 dana')).toBeVisible();
  await expect(getEntry(newYorkPage, 'Ručak', 'Sarma')).toHaveCount(1);
  await newYorkPage.close();
});

test('an entry made at 00:30 in Belgrade belongs to that day everywhere', async ({
  page,
  signIn,
}) => {
  await page.clock.install({ time: '2027-06-12T00:30:00+02:00' });
  await signIn();
  const upload = page.waitForRequest((request) =>
    Boolean(request.postData()?.includes('logEntry')),
  );

  await logSarma(page);

  await expect(page.getByText('Subota, 12. jun')).toBeVisible();
  await getEntry(page, 'Ručak', 'Sarma').click();
  await expect(page.getByRole('radio', { name: 'Danas' })).toBeChecked();
  expect((await upload).postData()).toContain('"date":"2027-06-12"');
});

const LOGGING_STEPS = {
  search: (page) =>
    addSearchResult(page, 'sarma', 'Sarma').then(() => getButton(page, 'Gotovo').click()),
  'quick entry': async (page) => {
    await getSearchField(page).fill('350');
    await page.getByRole('button', { name: /^Dodaj 350/ }).click();
  },
  'saved meal': async (page) => {
    await page.getByRole('tab', { name: 'Obroci' }).click();
    await page.getByRole('button', { name: /^Nedeljni ručak 1/ }).click();
    await getButton(page, 'Gotovo').click();
  },
};

for (const [method, logFood] of Object.entries(LOGGING_STEPS)) {
  test(`a ${method} goes to the selected day`, async ({ page, signIn }) => {
    await page.clock.install({ time: '2027-01-10T13:00:00+01:00' });
    await signIn({
      createRecords: (userId, today) => [
        ...createDefaultRecords(userId, today),
        createMealRecord(userId, { name: 'Nedeljni ručak', items: [createCatalogItem('sarma')] }),
      ],
    });
    await page.getByRole('radio', { name: 'Subota, 9. januar' }).click();
    await getButton(page, 'Dodaj u ručak').click();

    await logFood(page);

    await expect(getButton(getMealSection(page, 'Ručak'), 'Ručak: još opcija')).toBeVisible();
    await getButton(page, 'Danas').click();
    await expect(page.getByLabel('Uneto 0 od')).toBeVisible();
  });
}
