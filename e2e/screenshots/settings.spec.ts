import type { Page } from '@playwright/test';
import { createSampleRecords } from '../../dev/sample/sampleRecords';
import { getRow, openSettings } from '../support/accountSteps';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { describeVariants } from './variants';

describeVariants(({ t, capture }) => {
  const closePanel = (page: Page) => getButton(page, t('common.close')).click();

  test('Settings of a subscriber', async ({ page, signIn }) => {
    await signIn({ createRecords: createSampleRecords });
    await openSettings(page, t);
    await capture(page, 'settings');
    await getRow(page, t('settings.units.title')).click();
    await capture(page, 'settings-units');
    await closePanel(page);
    await getRow(page, t('settings.export.title')).click();
    await capture(page, 'settings-export');
    await closePanel(page);
    await capture(page, 'settings-middle');
    await getRow(page, t('sync.title')).click();
    await capture(page, 'sync');
    await getButton(page, t('common.back')).click();
    await getRow(page, t('settings.credits.title')).click();
    await capture(page, 'credits');
    await getButton(page, t('common.back')).click();
    await page.mouse.move(180, 300);
    await page.mouse.wheel(0, 2000);
    await capture(page, 'settings-end');
  });

  test('Settings without a subscription', async ({ page, signIn }) => {
    await signIn({ isSubscribed: false, createRecords: () => [] });
    await closePanel(page);
    await openSettings(page, t);
    await capture(page, 'settings-unsubscribed');
    await getRow(page, t('settings.export.title')).click();
    await capture(page, 'settings-export-empty');
  });
});
