import { setFakeStore } from '../support/fakeStore';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { describeVariants } from './variants';

describeVariants(({ t, capture }) => {
  const trialLabel = t('paywall.startTrial', { count: 7 });

  test('Paywall: purchase outcomes', async ({ page, signIn }) => {
    await signIn({ isSubscribed: false });
    await expect(getButton(page, trialLabel)).toBeVisible();
    await capture(page, 'paywall');
    await getButton(page, t('paywall.restore')).click();
    await capture(page, 'paywall-nothing-to-restore');
    for (const purchase of ['cancelled', 'fails', 'pending'] as const) {
      await setFakeStore(page, { purchase });
      await getButton(page, trialLabel).click();
      await capture(page, `paywall-purchase-${purchase}`);
    }
  });

  test('Paywall: slow, unreachable and offline store', async ({ page, context, signIn }) => {
    await signIn({ isSubscribed: false });
    await expect(getButton(page, trialLabel)).toBeVisible();
    await setFakeStore(page, { store: 'slow', purchase: 'cancelled', trial: 'ineligible' });
    await getButton(page, trialLabel).click();
    await capture(page, 'paywall-purchasing');
    await page.reload();
    await expect(page.getByText(t('paywall.title'))).toBeVisible();
    await capture(page, 'paywall-loading');
    await setFakeStore(page, { store: 'outage' });
    await page.reload();
    await expect(page.getByText(t('paywall.states.unavailable.title'))).toBeVisible();
    await capture(page, 'paywall-unavailable');
    await setFakeStore(page, { store: 'available' });
    await getButton(page, t('paywall.states.unavailable.action')).click();
    await capture(page, 'paywall-no-trial');
    await context.setOffline(true);
    await capture(page, 'paywall-offline');
  });

  test('Paywall: lapsed subscription', async ({ page, signIn }) => {
    await signIn();
    await expect(page.getByRole('tablist')).toBeVisible();
    await setFakeStore(page, { store: 'outage', subscription: 'expired' });
    await page.clock.setSystemTime(Date.now() + 73 * 3_600_000);
    await page.reload();
    await expect(page.getByText(t('paywall.states.unverified.title'))).toBeVisible();
    await capture(page, 'paywall-unverified');
    await setFakeStore(page, { store: 'available' });
    await page.reload();
    await expect(page.getByText(t('paywall.expired.title'))).toBeVisible();
    await capture(page, 'paywall-expired');
  });

  test('Terms and Privacy', async ({ page, signIn }) => {
    await signIn({ isSubscribed: false });
    await getButton(page, t('legal.termsLink')).click();
    await capture(page, 'terms');
    await getButton(page, t('common.back')).click();
    await getButton(page, t('legal.privacyLink')).click();
    await capture(page, 'privacy');
  });
});
