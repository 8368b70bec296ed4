import { addDays } from '@/domain/localDate';
import { createWeighedItem } from '../../dev/sample/sampleMeals';
import { createEntryRecords } from '../../dev/sample/sampleRecords';
import { getEntry, getSearchField } from '../support/diarySteps';
import { createDefaultRecords, expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

/** Runs the actions, each a tap or one typed field, and returns their number. */
async function runActions(actions: (() => Promise<unknown>)[]) {
  for (const action of actions) await action();
  return actions.length;
}

function pressPlus(page, foodName: string, amountText: RegExp) {
  return async () => {
    await expect(page.getByRole('button', { name: amountText }).first()).toBeVisible();
    await getButton(page, `Dodaj: ${foodName}`).first().click();
  };
}

test('two foods with typed amounts take 6 actions', async ({ page, signIn }) => {
  await signIn();

  const actionCount = await runActions([
    () => getButton(page, 'Dodaj u ručak').click(),
    () => getSearchField(page).pressSequentially('200g cevapa'),
    pressPlus(page, 'Ćevapi', /^Ćevapi 200\sg/),
    () => getSearchField(page).pressSequentially('2 jaja'),
    pressPlus(page, 'Jaje', /^Jaje 2 komada/),
    () => getButton(page, 'Gotovo').click(),
  ]);

  await expect(getEntry(page, 'Ručak', 'Ćevapi')).toContainText('200 g');
  await expect(getEntry(page, 'Ručak', 'Jaje')).toContainText('2 komada');
  expect(actionCount).toBeLessThanOrEqual(6);
});

test('two previous foods take 4 actions and keep their last amounts', async ({ page, signIn }) => {
  const items = [createWeighedItem('jogurt-2-8', 180), createWeighedItem('gibanica', 120)];
  await signIn({
    createRecords: (userId, today) => [
      ...createDefaultRecords(userId, today),
      ...createEntryRecords(userId, { date: addDays(today, -3), slot: 'breakfast' }, items),
    ],
  });

  const actionCount = await runActions([
    () => getButton(page, 'Dodaj u doručak').click(),
    () => getButton(page, 'Dodaj: Jogurt 2,8%').click(),
    () => getButton(page, 'Dodaj: Gibanica').click(),
    () => getButton(page, 'Gotovo').click(),
  ]);

  await expect(getEntry(page, 'Doručak', 'Jogurt 2,8%')).toContainText('180 g');
  await expect(getEntry(page, 'Doručak', 'Gibanica')).toContainText('120 g');
  expect(actionCount).toBeLessThanOrEqual(4);
});

test('kcal alone take 3 actions', async ({ page, signIn }) => {
  await signIn();

  const actionCount = await runActions([
    () => getButton(page, 'Dodaj u užinu').click(),
    () => getSearchField(page).pressSequentially('350'),
    () => page.getByRole('button', { name: /^Dodaj 350\skcal/ }).click(),
  ]);

  await expect(getEntry(page, 'Užina', 'Brzi unos')).toContainText('350');
  expect(actionCount).toBeLessThanOrEqual(3);
});
