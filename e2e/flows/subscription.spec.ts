import type { Page } from '@playwright/test';
import { getSearchField } from '../support/diarySteps';
import { setFakeStore } from '../support/fakeStore';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const TRIAL_LABEL = 'Probaj 7 dana besplatno';
const HOUR_MS = 3_600_000;

async function expectLoggingAllowed(page: Page) {
  await getButton(page, 'Dodaj u ručak').click();
  await expect(page.getByRole('tab', { name: 'Pretraga' })).toBeVisible();
}

async function restartAt(page: Page, hourOffset: number) {
  await page.clock.setSystemTime(Date.now() + hourOffset * HOUR_MS);
  await page.reload();
}

test('a purchase leads to Onboarding when the account has no target', async ({ page, signIn }) => {
  await signIn({ isSubscribed: false, createRecords: () => [] });
  await getButton(page, TRIAL_LABEL).click();
  await expect(page.getByRole('heading', { name: 'Nešto o vama' })).toBeVisible();
});

test.describe('on the Paywall', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn({ isSubscribed: false });
    await expect(getButton(page, TRIAL_LABEL)).toBeVisible();
  });

  test('a purchase of the monthly plan leads to Today', async ({ page }) => {
    await page.getByRole('radio', { name: /^Mesečno/ }).click();
    await expect(page.getByText(/^599\sRSD mesečno\. Obnavlja se automatski/)).toBeVisible();
    await getButton(page, 'Pretplati se').click();
    await expectLoggingAllowed(page);
  });

  test('a cancelled purchase stays on the Paywall', async ({ page }) => {
    await setFakeStore(page, { purchase: 'cancelled' });
    await getButton(page, TRIAL_LABEL).click();
    await expect(page.getByText(/Ništa nije naplaćeno/)).toBeVisible();
    await expect(getButton(page, TRIAL_LABEL)).toBeEnabled();
  });

  test('a failed purchase can be repeated', async ({ page }) => {
    await setFakeStore(page, { purchase: 'fails' });
    await getButton(page, TRIAL_LABEL).click();
    await expect(page.getByRole('alert')).toContainText('Kupovina nije uspela');
    await setFakeStore(page, { purchase: 'succeeds' });
    await getButton(page, TRIAL_LABEL).click();
    await expectLoggingAllowed(page);
  });

  test('a pending purchase unlocks logging when the store confirms it', async ({ page }) => {
    await setFakeStore(page, { purchase: 'pending' });
    await getButton(page, TRIAL_LABEL).click();
    await expect(page.getByText('Uplata čeka potvrdu')).toBeVisible();
    await setFakeStore(page, { subscription: 'yearly' });
    await expectLoggingAllowed(page);
  });

  test('restoring without a subscription says so', async ({ page }) => {
    await getButton(page, 'Već imam pretplatu').click();
    await expect(page.getByText(/nema aktivne pretplate/)).toBeVisible();
  });

  test('the plans load on retry after a store outage', async ({ page }) => {
    await setFakeStore(page, { store: 'outage' });
    await page.reload();
    await expect(page.getByText('Cene se nisu učitale')).toBeVisible();
    await setFakeStore(page, { store: 'available' });
    await getButton(page, 'Pokušaj ponovo').click();
    await expect(getButton(page, TRIAL_LABEL)).toBeVisible();
  });

  test('the plans load by themselves on reconnect', async ({ page, context }) => {
    await context.setOffline(true);
    await expect(page.getByText(/da biste videli ponudu/)).toBeVisible();
    await context.setOffline(false);
    await expect(getButton(page, TRIAL_LABEL)).toBeVisible();
  });

  test('the plans, the button and the renewal terms fit 360×640', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await expect(page.getByRole('radio', { name: /^Mesečno/ })).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(/Obnavlja se automatski/)).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Privatnost')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('for a subscriber', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn();
    await expect(getButton(page, 'Dodaj u ručak')).toBeVisible();
  });

  test('an expiry while the app is open leads adding to the Paywall', async ({ page }) => {
    await setFakeStore(page, { subscription: 'expired' });
    await getButton(page, 'Dodaj u ručak').click();
    await expect(page.getByRole('heading', { name: 'Pretplata je istekla' })).toBeVisible();
  });

  test('renewing returns to the input that the expiry interrupted', async ({ page }) => {
    await getButton(page, 'Dodaj u ručak').click();
    await getSearchField(page).fill('350');
    await setFakeStore(page, { subscription: 'expired' });
    await getButton(page, /^Dodaj 350/).click();

    await getButton(page, /^Pretplati se|^Probaj 7/).click();

    await getButton(page, /^Dodaj 350/).click();
    await expect(page.getByLabel('Uneto 350 od')).toBeVisible();
  });

  test('logging works 71 hours into a store outage', async ({ page }) => {
    await setFakeStore(page, { store: 'outage' });
    await restartAt(page, 71);
    await expectLoggingAllowed(page);
  });

  test('after 73 hours only the store, not the clock, restores access', async ({ page }) => {
    await setFakeStore(page, { store: 'outage' });
    await restartAt(page, 73);
    await expect(page.getByText('Potvrdite pretplatu')).toBeVisible();
    await restartAt(page, 1);
    await expect(page.getByText('Potvrdite pretplatu')).toBeVisible();
    await setFakeStore(page, { store: 'available' });
    await expectLoggingAllowed(page);
  });
});

test('the Terms and the Privacy Policy open from sign-up', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Napravi nalog').click();
  await getButton(page, 'Uslovi').click();
  await expect(page.getByRole('heading', { name: 'Pretplata i obnavljanje' })).toBeVisible();
  await getButton(page, 'Nazad').click();
  await getButton(page, 'Privatnost').click();
  await expect(page.getByRole('heading', { name: 'Brisanje podataka' })).toBeVisible();
});
