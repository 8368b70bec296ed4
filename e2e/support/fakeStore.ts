import { expect, type Page } from '@playwright/test';
import type { FakeStoreState } from '../../dev/billing/fakeBilling';
import { getButton } from './locators';

const LONG_PRESS_MS = 900;

/** Sets the signed-in user's store account through the development control. */
export async function setFakeStore(page: Page, changes: Partial<FakeStoreState>) {
  await page.getByTestId('fake-store-corner').click({ delay: LONG_PRESS_MS });
  for (const [name, value] of Object.entries(changes)) {
    const option = page
      .getByRole('radiogroup', { name, exact: true })
      .getByRole('radio', { name: value, exact: true });
    await option.click();
    await expect(option).toBeChecked();
  }
  await getButton(page, 'Done').click();
}
