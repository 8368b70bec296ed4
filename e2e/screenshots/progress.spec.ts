import { createSampleRecords } from '../../dev/sample/sampleRecords';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { describeVariants } from './variants';

describeVariants(({ t, capture }) => {
  test('Progress', async ({ page, signIn }) => {
    await signIn({ createRecords: createSampleRecords });
    await page.getByRole('tab', { name: t('common.tabs.Progress') }).click();
    await capture(page, 'progress');
    await page.getByRole('radio', { name: t('common.dayCount', { count: 30 }) }).click();
    await page.getByRole('slider', { name: / 30\.$/ }).click();
    await capture(page, 'progress-30-selected');
    await page.getByRole('radio', { name: t('common.dayCount', { count: 90 }) }).click();
    await page.mouse.wheel(0, 2000);
    await capture(page, 'progress-90');
    await getButton(page, t('progress.allWeights')).click();
    await capture(page, 'weights');
    await getButton(page, t('progress.addWeight')).last().click();
    await capture(page, 'weight-new');
  });

  test('Progress without data', async ({ page, signIn }) => {
    await signIn();
    await page.getByRole('tab', { name: t('common.tabs.Progress') }).click();
    await capture(page, 'progress-empty');
  });
});
