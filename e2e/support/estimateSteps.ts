import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Estimate } from '@/services/api/estimatesApi';
import { getButton, getField, translateToSerbian } from './locators';

/** Reads 398 kcal, 7.4 g protein, 63 g carbohydrate and 13 g fat per 100 g. */
export const LABEL_PATH = 'server/src/estimates/label/fixtures/latin-portion-first.jpg';
export const BANANA_PATH = 'server/test/fixtures/banana.svg';

export function selectMethod(
  page: Page,
  method: 'search' | 'barcode' | 'photo' | 'label' | 'text',
  t = translateToSerbian,
) {
  return page.getByRole('tab', { name: t(`addFood.methods.${method}`) }).click();
}

export async function submitText(page: Page, text: string, t = translateToSerbian) {
  await getField(page, t('estimates.text.label')).fill(text);
  await getButton(page, t('estimates.text.submit')).click();
}

export async function pickImage(page: Page, buffer: Buffer, t = translateToSerbian) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('estimates.pickImage')).click();
  await (await fileChooser).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
}

export function renderJpeg(path: string) {
  return sharp(path).jpeg({ quality: 95 }).toBuffer();
}

/** Overrides fields of the server's answer to every poll, until the next call. */
export async function overrideEstimate(page: Page, fields: Partial<Estimate>) {
  await page.unroute('**/estimates/*');
  await page.route('**/estimates/*', async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
