import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { describeVariants } from './variants';

describeVariants(({ t, capture }) => {
  test('Welcome and sign-up', async ({ page }) => {
    await page.goto('/');
    await expect(getButton(page, t('auth.signIn'))).toBeVisible();
    await capture(page, 'welcome');
    await getField(page, t('auth.email')).fill('niko@tanjir.test');
    await getField(page, t('auth.password')).fill('pogresna');
    await getButton(page, t('auth.signIn')).click();
    await expect(page.getByText(t('common.errors.wrongCredentials'))).toBeVisible();
    await capture(page, 'welcome-error');
    await getButton(page, t('auth.signUp')).click();
    await capture(page, 'sign-up');
    await getButton(page, t('auth.signUp')).click();
    await capture(page, 'sign-up-error');
  });

  test('Onboarding and the empty day', async ({ page, signIn }) => {
    await signIn({ createRecords: () => [] });
    await getButton(page, t('onboarding.calculate')).click();
    await capture(page, 'onboarding-error');
    await page.getByRole('radio', { name: t('onboarding.sexes.f') }).click();
    await getField(page, t('onboarding.birthYear')).fill('1994');
    await getField(page, t('onboarding.height')).fill('170');
    await getField(page, t('onboarding.weight')).fill('64,5');
    await capture(page, 'onboarding');
    await getButton(page, t('onboarding.calculate')).click();
    await capture(page, 'onboarding-target');
    await getButton(page, t('onboarding.saveTarget')).click();
    await capture(page, 'today-empty');
  });
});
