import type { Page } from '@playwright/test';
import {
  BARCODES,
  createFoodRecord,
  createRemoteProduct,
  UNKNOWN_BARCODE,
} from '../../dev/testing/productFactories';
import { getRow, openSettings } from '../support/accountSteps';
import { test } from '../support/fakeCamera';
import { createDefaultRecords, expect } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { describeVariants } from './variants';

const IN_STORE_BARCODE = '2812345002506';

describeVariants(({ t, capture }) => {
  async function typeBarcode(page: Page, code: string) {
    await getButton(page, t('barcode.typeCode')).click();
    await getField(page, t('barcode.codeLabel')).fill(code);
    await getButton(page, t('barcode.find')).click();
  }

  test('Scanner and a hit', async ({ page, signIn, camera }) => {
    await signIn();
    // A browser mirrors a camera that does not say which way it faces.
    await page.addStyleTag({ content: 'video { transform: none !important }' });
    for (const code of [BARCODES.biscuits, BARCODES.longName]) {
      await camera.showBarcode(code);
      await getButton(page, t('common.scanBarcode')).click();
      await getField(page, t('portion.weight')).fill('60');
      await page.keyboard.press('Tab');
      await page
        .getByRole('button', { name: /^(Dodaj u|Add to) (?!omilj|fav)/ })
        .last()
        .click();
      await expect(getField(page, t('portion.weight'))).toBeHidden();
    }
    // The scanner ignores this symbology.
    await camera.showBarcode('12345678', 'code128');
    await expect(getButton(page, t('common.undo'))).toHaveCount(0);
    await getButton(page, t('common.scanBarcode')).click();
    await expect(page.getByText(t('barcode.recent'))).toBeVisible();
    await capture(page, 'barcode-scanner');
    await camera.showBarcode(BARCODES.yogurt);
    await getButton(page, t('barcode.source.correct')).scrollIntoViewIfNeeded();
    await capture(page, 'barcode-hit');
    await getButton(page, t('barcode.source.correct')).click();
    await capture(page, 'food-form-correction');
    await getButton(page, t('common.close')).last().click();
    await getButton(page, t('common.back')).click();
    await expect(getButton(page, t('barcode.scanSameAgain'))).toBeVisible();
    await capture(page, 'barcode-repeated');
  });

  test('Look-up failures', async ({ page, context, signIn }) => {
    await signIn();
    await getButton(page, t('common.scanBarcode')).click();
    await expect(getButton(page, t('barcode.camera.allow'))).toBeVisible();
    await capture(page, 'camera-permission');
    await context.grantPermissions([]);
    await getButton(page, t('barcode.camera.allow')).click();
    await expect(getButton(page, t('barcode.camera.openSettings'))).toBeVisible();
    await capture(page, 'camera-denied');
    await typeBarcode(page, '9521234567890');
    await capture(page, 'barcode-typed');
    await getButton(page, t('barcode.findAnyway')).click();
    await expect(page.getByText(t('barcode.failures.notFound.title'))).toBeVisible();
    await capture(page, 'barcode-not-found');
    await getButton(page, t('barcode.scanAnother')).click();
    await typeBarcode(page, IN_STORE_BARCODE);
    await capture(page, 'barcode-in-store');
    await getButton(page, t('barcode.scanAnother')).click();
    await context.route('**/foods/barcode/*', (route) => route.abort());
    await typeBarcode(page, UNKNOWN_BARCODE);
    await capture(page, 'barcode-offline');
    await context.route('**/foods/barcode/*', () => undefined);
    await getButton(page, t('common.retry')).click();
    await capture(page, 'barcode-looking-up');
    await page.getByText(t('barcode.failures.timeout.title')).waitFor();
    await capture(page, 'barcode-timeout');
    await getRow(page, t('barcode.chooseSimilar')).click();
    await getField(page, t('addFood.searchLabel')).fill('jogurt');
    await capture(page, 'barcode-similar-food');
  });

  test('No camera', async ({ page, context, signIn }) => {
    await context.grantPermissions(['camera']);
    await page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Requested device not found', 'NotFoundError'));
    });
    await signIn();
    await getButton(page, t('common.scanBarcode')).click();
    await expect(page.getByText(t('barcode.camera.failedTitle'))).toBeVisible();
    await capture(page, 'camera-unavailable');
  });

  test('Remote results and the food form', async ({ page, context, signIn }) => {
    const json = [createRemoteProduct({ nameLocal: 'Ajvar, probni', illustration: 'ajvar' })];
    await context.route('**/foods/search?q=ajvar*', (route) => route.fulfill({ json }));
    await signIn();
    await getButton(page, t('common.addToSlot.lunch')).click();
    await getField(page, t('addFood.searchLabel')).fill('ajvar ljuti');
    await getButton(page, t('barcode.createFood')).scrollIntoViewIfNeeded();
    await capture(page, 'search-remote');
    await getField(page, t('addFood.searchLabel')).fill('xqzw');
    await page.getByText(t('addFood.noResults.title')).waitFor();
    await capture(page, 'search-create-food');
    await getButton(page, t('barcode.createFood')).click();
    await getField(page, t('common.name')).fill('');
    await capture(page, 'food-form');
    await getField(page, t('common.macros.protein')).fill('120');
    await getButton(page, t('foodForm.saveAndContinue')).click();
    await capture(page, 'food-form-errors');
    await getField(page, t('common.name')).fill('Voćni jogurt');
    await page.getByRole('radio', { name: t('foodForm.bases.100ml') }).click();
    await getField(page, t('common.calories')).fill('690');
    await getField(page, t('common.macros.protein')).fill('10');
    await getField(page, t('common.macros.carbs')).fill('20');
    await getField(page, t('common.macros.fat')).fill('5');
    await getField(page, t('foodForm.deciliterGrams')).scrollIntoViewIfNeeded();
    await capture(page, 'food-form-energy');
    await getButton(page, /^(pakovanje|pack)$/).click();
    await getField(page, t('foodForm.portionGrams', { number: 1 })).fill('330');
    await getButton(page, t('foodForm.otherPortion')).click();
    await getField(page, t('barcode.codeLabel')).fill('9521234567890');
    await page.getByText(t('barcode.wrongCheckDigit')).scrollIntoViewIfNeeded();
    await capture(page, 'food-form-portions');
    await getButton(page, t('common.close')).last().click();
    await capture(page, 'food-form-discard');
  });

  test('My Foods', async ({ page, signIn }) => {
    const foods = [
      createFoodRecord({ nameLocal: 'Bakin ajvar', illustration: 'ajvar' }),
      createFoodRecord({
        nameLocal: 'Integralni keks sa ovsenim pahuljicama, brusnicom i crnom čokoladom',
        brand: 'Pekara na uglu',
        barcode: UNKNOWN_BARCODE,
        illustration: 'cookie',
      }),
    ];
    await signIn({ createRecords: (...args) => [...createDefaultRecords(...args), ...foods] });
    await openSettings(page, t);
    await getRow(page, t('foodForm.list.title')).click();
    const deleteButtons = getRow(page, t('foodForm.list.delete', { name: '' }));
    await expect(deleteButtons).toHaveCount(2);
    await capture(page, 'my-foods');
    await deleteButtons.first().click();
    await expect(deleteButtons).toHaveCount(1);
    await deleteButtons.click();
    await capture(page, 'my-foods-empty');
  });
});
