import type { Page } from '@playwright/test';
import { signUp } from '../support/accountSteps';
import { setFakeStore } from '../support/fakeStore';
import { expect, test } from '../support/fixtures';
import { getButton, getEnergySummary } from '../support/locators';

async function expectLocalizedPrices(page: Page) {
  await expect(page.getByRole('radio', { name: /^Godišnje/ })).toContainText('3.590 RSD');
  await expect(page.getByRole('radio', { name: /^Mesečno/ })).toContainText('599 RSD');
}

test('acceptance 1: the Paywall shows localized prices, and a trial only when eligible', async ({
  page,
}) => {
  await signUp(page);

  await expectLocalizedPrices(page);
  await expect(getButton(page, 'Probaj 7 dana besplatno')).toBeVisible();

  await setFakeStore(page, { trial: 'ineligible' });
  await page.reload();

  await expectLocalizedPrices(page);
  await expect(getButton(page, 'Pretplati se')).toBeVisible();
  await expect(page.getByText(/besplatno/)).toHaveCount(0);
});

test('acceptance 2: adding without a subscription opens the Paywall and creates no entry', async ({
  page,
  signIn,
}) => {
  await signIn({ isSubscribed: false });
  await getButton(page, 'Zatvori').click();
  await expect(page.getByText('Jedite domaće, znajte meru')).toBeHidden();

  await getButton(page, 'Dodaj u ručak').click();

  await expect(page.getByRole('heading', { name: 'Jedite domaće, znajte meru' })).toBeVisible();
  await getButton(page, 'Zatvori').click();
  await expect(getEnergySummary(page)).toHaveAttribute('aria-label', /^Uneto 0 od/);
});
