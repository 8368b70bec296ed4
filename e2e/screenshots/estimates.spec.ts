import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getCatalogFood } from '../../dev/sample/sampleCatalog';
import { createMatchedItem, FIXED_ITEMS } from '../../dev/server/estimateFixtures';
import {
  LABEL_PATH,
  overrideEstimate,
  pickImage,
  renderJpeg,
  selectMethod,
  submitText,
} from '../support/estimateSteps';
import { test } from '../support/fakeCamera';
import { expect } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { describeVariants } from './variants';

const REFUSALS = [
  { name: 'rateLimited', status: 429, code: 'rate_limited' },
  { name: 'tooManyPending', status: 429, code: 'too_many_pending_estimates' },
  { name: 'queueFull', status: 503, code: 'queue_full' },
  { name: 'imageTooLarge', status: 413, code: 'payload_too_large' },
] as const;

function renderMealPhoto() {
  return sharp('catalog/illustrations/cevapi.svg', { density: 1200 })
    .resize(900, 900, { fit: 'contain', background: '#B08457' })
    .flatten({ background: '#B08457' })
    .jpeg()
    .toBuffer();
}

/** The classifier is trained on photos, so the result for the drawing is fixed. */
function createPhotoItem() {
  const food = getCatalogFood('cevapi');
  return {
    ...createMatchedItem(food, food.portions[0].grams),
    portion: food.portions[0],
    confidence: 'high' as const,
    isAmountSpecified: false,
    alternatives: ['cevapi-u-lepinji', 'pljeskavica', 'sarma', 'burek-sa-sirom'].map(
      getCatalogFood,
    ),
    sideFoods: ['lepinja', 'crni-luk', 'kajmak-mladi'].map(getCatalogFood),
  };
}

async function scrollDown(page: Page) {
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 2000);
}

describeVariants(({ t, capture }) => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn();
    await getButton(page, t('common.addToSlot.lunch')).click();
  });

  test('Text tab', async ({ page, context }) => {
    await selectMethod(page, 'text', t);
    await capture(page, 'text-empty');
    await overrideEstimate(page, { status: 'pending' });
    await submitText(page, t('estimates.text.examples.breakfast'), t);
    await capture(page, 'text-pending');
    await getButton(page, t('common.cancel')).click();
    await page.unrouteAll({ behavior: 'wait' });
    await submitText(page, '???', t);
    await expect(page.getByText(t('estimates.failures.noFoodInText.title'))).toBeVisible();
    await capture(page, 'text-no-food');
    await context.setOffline(true);
    await submitText(page, t('estimates.text.examples.lunch'), t);
    await capture(page, 'text-offline');
    await context.setOffline(false);
    // What an open keyboard leaves of a 360×640 screen.
    await page.setViewportSize({ width: 360, height: 350 });
    await getField(page, t('estimates.text.label')).fill(t('estimates.text.examples.bakery'));
    await capture(page, 'text-keyboard');
  });

  test('Review of a text', async ({ page }) => {
    await selectMethod(page, 'text', t);
    await submitText(page, '2 jaja, 50g kajmaka, parče pogače, luk, 80 g žmurkavca', t);
    await expect(page.getByText(t('estimates.review.title'))).toBeVisible();
    await capture(page, 'review-text');
    await scrollDown(page);
    await capture(page, 'review-unknown');
    const getAction = (key: 'edit' | 'replace' | 'remove') =>
      page.getByRole('button', { name: t(`estimates.review.${key}`, { name: '' }) });
    await getAction('remove').last().click();
    await getAction('replace').last().click();
    await capture(page, 'review-alternatives');
    await getAction('edit').first().click();
    await capture(page, 'review-edit');
    await getButton(page, t('common.done')).click();
    const gramsField = page.getByLabel(t('estimates.review.grams', { name: '' })).first();
    await gramsField.fill('9000');
    await capture(page, 'review-invalid-amount');
    await gramsField.fill('120');
    await getButton(page, t('common.back')).click();
    await capture(page, 'review-discard');
    await getButton(page, t('foodForm.discard.keep')).click();
    await getButton(page, t('estimates.review.saveAsMeal')).click();
    await capture(page, 'review-meal-name');
  });

  test('Photo tab and its Review', async ({ page, camera, context }) => {
    const photo = await renderMealPhoto();
    await camera.showImage(photo);
    await selectMethod(page, 'photo', t);
    await expect(getButton(page, t('estimates.takePicture'))).toBeEnabled();
    await capture(page, 'photo-camera');
    await overrideEstimate(page, { status: 'pending' });
    await pickImage(page, photo, t);
    await expect(page.getByText(t('estimates.photo.pending'))).toBeVisible();
    await capture(page, 'photo-pending');
    await getButton(page, t('common.cancel')).click();
    await capture(page, 'photo-draft');
    await overrideEstimate(page, { status: 'failed', error: 'timeout' });
    await getButton(page, t('estimates.photo.submit')).click();
    await expect(page.getByText(t('estimates.failures.timeout.title'))).toBeVisible();
    await capture(page, 'photo-timeout');
    await context.setOffline(true);
    await getButton(page, t('common.retry')).click();
    await capture(page, 'photo-offline');
    await context.setOffline(false);
    await overrideEstimate(page, { status: 'ready', items: [createPhotoItem()] });
    await getButton(page, t('common.retry')).click();
    await expect(page.getByText(t('estimates.review.title'))).toBeVisible();
    await capture(page, 'review-photo');
    await page
      .getByRole('group', { name: t('estimates.review.sides') })
      .getByRole('button')
      .first()
      .click();
    await scrollDown(page);
    await capture(page, 'review-photo-sides');
  });

  test('Photo failures', async ({ page, context }) => {
    await context.grantPermissions([]);
    await selectMethod(page, 'photo', t);
    await expect(getButton(page, t('barcode.camera.openSettings'))).toBeVisible();
    await capture(page, 'photo-camera-denied');
    await pickImage(page, Buffer.from('not an image'), t);
    await expect(page.getByText(t('estimates.captureFailed'))).toBeVisible();
    await capture(page, 'photo-invalid-file');
    await overrideEstimate(page, { status: 'failed', error: 'no_food' });
    await pickImage(page, await renderJpeg(LABEL_PATH), t);
    await expect(page.getByText(t('estimates.failures.noFood.title'))).toBeVisible();
    await capture(page, 'photo-no-food');
    await getButton(page, t('estimates.retakeImage')).click();
    for (const [index, { name, status, code }] of REFUSALS.entries()) {
      await page.route('**/estimates', (route) => route.fulfill({ status, json: { code } }));
      if (index === 0) await pickImage(page, await renderMealPhoto(), t);
      else await getButton(page, t('common.retry')).click();
      await expect(page.getByText(t(`estimates.failures.${name}.title`))).toBeVisible();
      await capture(page, `photo-${code.replaceAll('_', '-')}`);
    }
  });

  test('Label tab', async ({ page, camera }) => {
    const label = await renderJpeg(LABEL_PATH);
    await camera.showImage(label);
    await selectMethod(page, 'label', t);
    await expect(getButton(page, t('estimates.takePicture'))).toBeEnabled();
    await capture(page, 'label-camera');
    await overrideEstimate(page, { status: 'failed', error: 'unreadable_label' });
    await pickImage(page, await renderMealPhoto(), t);
    await expect(page.getByText(t('estimates.failures.unreadableLabel.title'))).toBeVisible();
    await capture(page, 'label-unreadable');
    await getButton(page, t('estimates.retakeImage')).click();
    await overrideEstimate(page, { status: 'ready', items: FIXED_ITEMS.label });
    await pickImage(page, label, t);
    await page.getByText(t('foodForm.unread')).scrollIntoViewIfNeeded();
    await capture(page, 'label-form');
  });
});
