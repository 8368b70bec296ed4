import { signUp } from '../support/accountSteps';
import { getEntry, getSearchField } from '../support/diarySteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

test('a new user signs up, subscribes, logs ćevapi and finds them after a restart', async ({
  page,
}) => {
  await signUp(page);
  await getButton(page, 'Probaj 7 dana besplatno').click();
  await page.getByRole('radio', { name: 'Ženski' }).click();
  await getField(page, 'Godina rođenja').fill('1994');
  await getField(page, 'Visina').fill('170');
  await getField(page, 'Težina').fill('64,5');
  await getButton(page, 'Izračunaj cilj').click();
  await getButton(page, 'Sačuvaj cilj').click();
  // The entry must come back from the phone's own database.
  await page.route('**/sync', (route) => route.abort());
  await getButton(page, 'Dodaj u ručak').click();
  await getSearchField(page).fill('ćevapi');
  await page.getByRole('button', { name: /^Ćevapi 10/ }).click();
  await getField(page, 'Težina u gramima').fill('200');
  await getButton(page, 'Dodaj u ručak').click();
  await expect(getEntry(page, 'Ručak', 'Ćevapi')).toBeVisible();

  await page.reload();

  await expect(getEntry(page, 'Ručak', 'Ćevapi')).toContainText('200 g');
});
