import { getRow, logCevapi, openSettings } from '../support/accountSteps';
import { createEmail, expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { describeVariants } from './variants';

describeVariants(({ t, capture }) => {
  test('Password reset', async ({ page }) => {
    await page.goto('/');
    await getButton(page, t('settings.passwordReset.link')).click();
    await capture(page, 'forgot-password');
    await getField(page, t('auth.email')).last().fill(createEmail());
    await getButton(page, t('settings.passwordReset.send')).click();
    const codeField = getField(page, t('settings.passwordReset.code'));
    await codeField.fill('12345678');
    await capture(page, 'reset-password');
    await getField(page, t('settings.passwordReset.newPassword')).fill('nova lozinka');
    await getButton(page, t('settings.passwordReset.submit')).click();
    await expect(page.getByText(t('settings.passwordReset.invalidCode'))).toBeVisible();
    await capture(page, 'reset-password-error');
  });

  test('Restore', async ({ page, signIn }) => {
    let failSecondPage = () => undefined as void;
    const secondPageFailure = new Promise<void>((resolve) => (failSecondPage = resolve));
    await page.route('**/sync', async (route) => {
      if (route.request().postDataJSON().cursor > 0) {
        return secondPageFailure.then(() => route.abort());
      }
      const response = await route.fetch();
      const json = { ...(await response.json()), cursor: 6, latestCursor: 10, hasMore: true };
      return route.fulfill({ response, json });
    });
    await signIn();
    await expect(page.getByText('60%')).toBeVisible();
    await capture(page, 'restore');
    failSecondPage();
    await capture(page, 'restore-paused');
  });

  test('Offline sign-out and deletion', async ({ page, context, signIn }) => {
    await signIn();
    await page.route('**/sync', (route, request) =>
      request.postDataJSON().mutations.length > 0 ? route.abort() : route.continue(),
    );
    await logCevapi(page, t);
    const indicator = getRow(page, t('sync.state.unavailable'));
    await indicator.scrollIntoViewIfNeeded();
    await capture(page, 'today-pending');
    await indicator.click();
    await capture(page, 'sync-pending');
    await getButton(page, t('common.back')).click();
    await openSettings(page, t);
    await getButton(page, t('settings.signOut.action')).click();
    await capture(page, 'sign-out-warning');
    await getButton(page, t('settings.signOut.stay')).click();
    await getButton(page, t('settings.deleteAccount.action')).click();
    await capture(page, 'delete-account');
    await context.setOffline(true);
    await getButton(page, t('settings.deleteAccount.action')).last().click();
    await capture(page, 'delete-account-confirm');
    await getButton(page, t('settings.deleteAccount.confirm')).click();
    await capture(page, 'delete-account-offline');
  });

  test('Rejected record', async ({ page, signIn }) => {
    await signIn();
    await page.route('**/sync', (route, request) => {
      const postData = request.postData()?.replace(/"grams":\d+/, '"grams":99999');
      return route.continue({ postData });
    });
    await logCevapi(page, t);
    const indicator = getRow(page, t('sync.state.rejected'));
    await indicator.scrollIntoViewIfNeeded();
    await capture(page, 'today-rejected');
    await indicator.click();
    await capture(page, 'sync-rejected');
    await getButton(page, t('sync.discard')).click();
    await capture(page, 'sync-discard');
  });
});
