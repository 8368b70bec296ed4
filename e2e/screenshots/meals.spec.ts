import { createSampleRecords } from '../../dev/sample/sampleRecords';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { describeVariants } from './variants';

describeVariants(({ t, capture }) => {
  test('My Meals', async ({ page, signIn }) => {
    await signIn({ createRecords: createSampleRecords });
    await getButton(page, t('common.addToSlot.dinner')).click();
    await getField(page, t('addFood.searchLabel')).fill('pasulj');
    await expect(page.getByRole('button', { name: /^Mamin pasulj 1/ })).toBeVisible();
    await capture(page, 'search-saved-meal');
    await page.getByRole('tab', { name: t('addFood.methods.meal') }).click();
    await capture(page, 'meals');
    await getButton(page, t('meals.actions', { name: 'Mamin pasulj' })).click();
    await capture(page, 'meal-menu');
    await getButton(page, t('meals.chooseAmount')).click();
    await page.getByRole('radio', { name: t('meals.units.grams') }).click();
    await capture(page, 'meal-amount');
  });

  test('Meal builder', async ({ page, signIn }) => {
    await signIn();
    await getButton(page, t('common.addToSlot.dinner')).click();
    await page.getByRole('tab', { name: t('addFood.methods.meal') }).click();
    await capture(page, 'meals-empty');
    await getButton(page, t('meals.create')).click();
    await getButton(page, t('meals.save')).click();
    await capture(page, 'meal-builder-error');
    await getButton(page, t('common.close')).last().click();
    await page.getByRole('tab', { name: t('addFood.methods.search') }).click();
    await getField(page, t('addFood.searchLabel')).fill('sarma');
    await page
      .getByRole('button', { name: /^Sarma.* 360/ })
      .first()
      .click();
    await page.getByText(t('meals.ingredients')).click();
    await page.mouse.wheel(0, 300);
    await capture(page, 'portion-picker-recipe');
    await getButton(page, t('meals.customize')).click();
    await capture(page, 'meal-builder');
    await page.getByRole('button', { name: /kcal$/ }).last().click();
    await capture(page, 'meal-ingredient');
    await page.getByRole('button', { name: t('common.done') }).click();
    await page.getByText(t('meals.perServing')).scrollIntoViewIfNeeded();
    await capture(page, 'meal-builder-servings');
  });
});
