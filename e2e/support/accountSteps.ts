import { expect, type Page } from '@playwright/test';
import { getCatalogFood } from '../../dev/sample/sampleCatalog';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createEmail } from './fixtures';
import { getButton, getField, translateToSerbian } from './locators';

/** A settings row, whose accessible name continues with its description or value. */
export function getRow(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

export function openSettings(page: Page, t = translateToSerbian) {
  return page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
}

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await getField(page, 'Imejl').fill(email);
  await getField(page, 'Lozinka').fill(password);
  await getButton(page, 'Prijavi se').click();
}

/** Opens the app signed out, and creates an account without a subscription. */
export async function signUp(page: Page) {
  await page.goto('/');
  await getButton(page, 'Napravi nalog').click();
  await getField(page, 'Imejl').fill(createEmail());
  await getField(page, 'Lozinka').fill(TEST_PASSWORD);
  await getButton(page, 'Napravi nalog').click();
}

/** Logs the usual portion of ćevapi for lunch, and returns to Today. */
export async function logCevapi(page: Page, t = translateToSerbian) {
  await getButton(page, t('common.addToSlot.lunch')).click();
  await getField(page, t('addFood.searchLabel')).fill('cevapi');
  const { name, nameLocal } = getCatalogFood('cevapi');
  const getAddButton = (foodName: string) =>
    getButton(page, t('common.addNamed', { name: foodName }));
  await getAddButton(nameLocal).or(getAddButton(name)).click();
  await getButton(page, t('common.done')).click();
  await expect(getField(page, t('addFood.searchLabel'))).toBeHidden();
}
