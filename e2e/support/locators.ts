import type { Locator, Page } from '@playwright/test';
import { i18n } from '@/i18n';

export const translateToSerbian = i18n.getFixedT('sr');

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** A meal section of Today, such as "Ručak". */
export function getMealSection(page: Page, slotName: string) {
  return page.getByRole('group', { name: slotName, exact: true });
}

/** The kcal ring; its label reads "Uneto 0 od 2.200 kcal, ...". */
export function getEnergySummary(page: Page) {
  return page.getByLabel(/^Uneto .* kcal/);
}
