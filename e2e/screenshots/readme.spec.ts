import sharp from 'sharp';
import { createSampleRecords } from '../../dev/sample/sampleRecords';
import { getSearchField } from '../support/diarySteps';
import { selectMethod, submitText } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const SCREEN = { width: 390, height: 844 };
const GAP = 24;
const SETTLE_MS = 1500;
const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="24"/></svg>`,
);

/** Writes screenshots/screens.png, of which docs/images has a copy for the README. */
test('README picture', async ({ page, signIn }) => {
  const screens: Buffer[] = [];
  async function captureScreen() {
    await page.waitForTimeout(SETTLE_MS);
    const screen = sharp(await page.screenshot()).resize(SCREEN);
    screens.push(await screen.composite([{ input: CORNER_MASK, blend: 'dest-in' }]).toBuffer());
  }

  await page.clock.install({ time: '2027-01-08T14:00:00+01:00' });
  await signIn({ createRecords: (userId) => createSampleRecords(userId, '2027-01-08') });
  await expect(getButton(page, 'Doručak: još opcija')).toBeVisible();
  await captureScreen();
  await getButton(page, 'Dodaj u večeru').click();
  await getSearchField(page).fill('cevap');
  await captureScreen();
  await page.getByRole('button', { name: /^Ćevapi 10/ }).click();
  await captureScreen();
  await getButton(page, 'Nazad').click();
  await selectMethod(page, 'text');
  await submitText(page, '2 jaja, 50g kajmaka, parče pogače, luk');
  await expect(page.getByText('Proverite obrok')).toBeVisible();
  await captureScreen();
  await getButton(page, 'Zatvori').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('tab', { name: 'Napredak' }).click();
  await captureScreen();

  const width = screens.length * (SCREEN.width + GAP) + GAP;
  await sharp({
    create: { width, height: SCREEN.height + 2 * GAP, channels: 3, background: '#DCE3F0' },
  })
    .composite(
      screens.map((input, index) => ({
        input,
        top: GAP,
        left: GAP + index * (SCREEN.width + GAP),
      })),
    )
    .toFile('screenshots/screens.png');
});
