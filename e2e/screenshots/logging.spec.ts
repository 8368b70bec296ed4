import { createSampleRecords } from '../../dev/sample/sampleRecords';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { describeVariants } from './variants';

describeVariants(({ t, capture }) => {
  async function addFirstResult(page) {
    await expect(page.getByText(t('addFood.sections.popular'))).toBeHidden();
    await page
      .getByRole('button', { name: t('common.addNamed', { name: 'Ćevapi' }) })
      .first()
      .click();
    await expect(getButton(page, t('common.done'))).toBeVisible();
  }

  test('Today', async ({ page, signIn }) => {
    await signIn({ createRecords: createSampleRecords });
    const slotMenu = getButton(page, t('today.slotActions', { slot: t('common.slots.breakfast') }));
    await expect(slotMenu).toBeVisible();
    await capture(page, 'today');
    await getButton(page, t('common.addToSlot.snack')).scrollIntoViewIfNeeded();
    await page.mouse.move(180, 300);
    await page.mouse.wheel(0, 2000);
    await capture(page, 'today-meals');
    await slotMenu.click();
    await capture(page, 'today-slot-menu');
    await page.getByText(t('today.copyMeal')).click();
    await capture(page, 'today-copy');
    await getButton(page, t('today.copy')).click();
    await page.mouse.wheel(0, -2000);
    await capture(page, 'today-other-day');
    await page
      .getByRole('button', { name: /^(?!.*:).*, .*kcal$/ })
      .first()
      .click();
    await capture(page, 'entry-edit');
  });

  test('Search and Portion Picker', async ({ page, signIn }) => {
    await signIn({ createRecords: createSampleRecords });
    await getButton(page, t('common.addToSlot.lunch')).click();
    await expect(page.getByText(t('addFood.sections.usual'))).toBeVisible();
    await capture(page, 'search-suggestions');
    const searchField = getField(page, t('addFood.searchLabel'));
    await searchField.fill('cevap');
    await addFirstResult(page);
    await capture(page, 'search-results');
    await page
      .getByRole('button', { name: /^Ćevapi.* 220/ })
      .first()
      .click();
    await capture(page, 'portion-picker');
    await getField(page, t('portion.weight')).fill('9000');
    await capture(page, 'portion-picker-invalid');
    await getButton(page, t('common.back')).click();
    await searchField.fill('xqzw');
    await capture(page, 'search-no-results');
    await searchField.fill('4500');
    await capture(page, 'search-quick-kcal');
    await getButton(page, t('addFood.addDetails')).click();
    await capture(page, 'quick-entry');
    await getButton(page, t('common.addToSlot.lunch')).click();
    await page.getByRole('heading', { name: t('common.today') }).scrollIntoViewIfNeeded();
    await capture(page, 'today-over-target');
  });

  test('Search above the keyboard', async ({ page, signIn }) => {
    await signIn();
    await getButton(page, t('common.addToSlot.lunch')).click();
    // What an open keyboard leaves of a 360×640 screen.
    await page.setViewportSize({ width: 360, height: 350 });
    await getField(page, t('addFood.searchLabel')).fill('cevap');
    await addFirstResult(page);
    await capture(page, 'search-keyboard');
  });
});
