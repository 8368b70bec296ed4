import { addDays } from '@/domain/localDate';
import { createQuickItem } from '@/domain/foodItem';
import { createEntryRecords } from '../../dev/sample/sampleRecords';
import { createDefaultRecords, expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

function createDays(kcalByDayOffset: Record<number, number>) {
  return (userId, today) => [
    ...createDefaultRecords(userId, today),
    ...Object.entries(kcalByDayOffset).flatMap(([offset, kcal]) =>
      createEntryRecords(userId, { date: addDays(today, Number(offset)), slot: 'lunch' }, [
        createQuickItem('Ručak', { kcal, proteinG: 0, carbsG: 0, fatG: 0 }),
      ]),
    ),
  ];
}

async function openProgress(page) {
  await page.getByRole('tab', { name: 'Napredak' }).click();
}

async function addWeight(page, text: string) {
  await getButton(page, 'Unesi težinu').click();
  await getField(page, 'Težina').fill(text);
  await getButton(page, 'Sačuvaj').click();
}

test('charts wait for a second day of data', async ({ page, signIn }) => {
  await signIn({ createRecords: createDays({ 0: 1800 }) });

  await openProgress(page);

  await expect(page.getByText('Još samo jedan dan')).toBeVisible();
  await expect(page.getByRole('slider')).toBeHidden();
});

test("a touch shows that day's value in place of the average", async ({ page, signIn }) => {
  await signIn({ createRecords: createDays({ [-6]: 1800, 0: 1000 }) });
  await openProgress(page);
  const chart = page.getByRole('slider', { name: /^Kalorije po danima/ });
  await expect(chart).toHaveAttribute('aria-valuetext', /^Prosečno dnevno: 1\.400 kcal/);

  await chart.click({ position: { x: 15, y: 80 } });

  await expect(chart).toHaveAttribute('aria-valuetext', /: 1\.800 kcal/);
});

test('a weight with a decimal comma is added, edited and deleted', async ({ page, signIn }) => {
  await signIn();
  await openProgress(page);

  await addWeight(page, '79,4');
  await getButton(page, 'Sva merenja').click();
  await page.getByRole('button', { name: 'Danas 79,4 kg' }).click();
  await getField(page, 'Težina').fill('78,9');
  await getButton(page, 'Sačuvaj').click();
  await expect(page.getByRole('button', { name: 'Danas 78,9 kg' })).toBeVisible();
  await getButton(page, 'Obriši merenje: Danas').click();

  await expect(page.getByText('Još nema merenja')).toBeVisible();
});

test('a weight in pounds is stored in kilograms', async ({ page, signIn }) => {
  await page.addInitScript(() =>
    localStorage.setItem('settings', '{"state":{"units":"imperial"},"version":0}'),
  );
  await signIn();
  await openProgress(page);
  const upload = page.waitForRequest((request) =>
    Boolean(request.postData()?.includes('"weight"')),
  );

  await addWeight(page, '176,4');

  expect((await upload).postData()).toContain('"kg":80.01');
});
