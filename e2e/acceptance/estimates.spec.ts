import { addSearchResult, getEntry } from '../support/diarySteps';
import { selectMethod, submitText } from '../support/estimateSteps';
import { test } from '../support/fakeCamera';
import { expect } from '../support/fixtures';
import { getButton, getEnergySummary, getMealSection } from '../support/locators';

const TEXT = '2 eggs, 30 g cheese, 1 slice bread';
const HAVE_ENOUGH_DATA = 4;

test('acceptance 6: a text gives three rows with their own grams, logged only by Save', async ({
  page,
  signIn,
}) => {
  await signIn();
  await getButton(page, 'Dodaj u ručak').click();
  await selectMethod(page, 'text');
  await submitText(page, TEXT);
  const gramsFields = page.getByLabel(/^Grami: /);
  await expect(gramsFields).toHaveCount(3);
  await expect(page.getByLabel('Grami: Jaje')).toHaveValue('110');
  await expect(page.getByLabel(/^Grami: .*(sir|kačkavalj)/i)).toHaveValue('30');
  await expect(page.getByLabel('Grami: Beli hleb')).toHaveValue(/^[2-5]\d$/);

  await getButton(page, 'Zatvori').last().click();
  await expect(gramsFields).toHaveCount(0);
  await page.reload();
  await expect(getEnergySummary(page)).toHaveAccessibleName(/^Uneto 0 /);

  await getButton(page, 'Dodaj u ručak').click();
  await selectMethod(page, 'text');
  await expect(page.getByLabel('Šta ste jeli?')).toHaveValue(TEXT);
  await getButton(page, 'Proceni obrok').dblclick();
  await getButton(page, 'Sačuvaj').dblclick();
  await expect(gramsFields).toHaveCount(0);
  await page.reload();
  await expect(
    getMealSection(page, 'Ručak').getByRole('button', { name: /, .*kcal$/ }),
  ).toHaveCount(3);
});

test('acceptance 7: an offline capture keeps the draft image, and search still logs', async ({
  page,
  context,
  camera,
  signIn,
}) => {
  await camera.showBarcode('8601500115717');
  await signIn();
  await getButton(page, 'Dodaj u ručak').click();
  await context.setOffline(true);
  await selectMethod(page, 'photo');
  // In a browser, expo-camera reports readiness before the video has its first frame.
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await getButton(page, 'Slikaj').click();
  await expect(page.getByText('Potrebna je internet veza')).toBeVisible();
  const draftImage = page.getByRole('img', { name: 'Vaša slika' });
  await expect(draftImage).toBeVisible();

  await selectMethod(page, 'search');
  await addSearchResult(page, 'cevapi', 'Ćevapi');
  await getButton(page, 'Gotovo').click();
  await expect(getEntry(page, 'Ručak', 'Ćevapi')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await getButton(page, 'Dodaj u večeru').click();
  await selectMethod(page, 'photo');
  await expect(draftImage).toBeVisible();
});
