import { readFile } from 'node:fs/promises';
import { ensureAccount } from '../../dev/sample/sampleAccount';
import { createCatalogItem } from '../../dev/sample/sampleCatalog';
import { createEntryRecords } from '../../dev/sample/sampleRecords';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { getRow, logCevapi, openSettings, submitSignIn } from '../support/accountSteps';
import { API_URL } from '../support/addresses';
import { createDefaultRecords, createEmail, expect, test } from '../support/fixtures';
import { waitForMail } from '../support/inbox';
import { getButton, getField, getMealSection } from '../support/locators';

async function getServerEntryNames(request, accessToken: string) {
  const response = await request.post(`${API_URL}/sync`, {
    headers: { Authorization: `Bearer ${accessToken}` },
    data: { deviceId: 'test', cursor: 0, mutations: [] },
  });
  const { changes } = await response.json();
  return changes.filter(({ type }) => type === 'logEntry').map(({ data }) => data?.nameLocal);
}

test('a mailed code sets a new password and signs in', async ({ page, request }) => {
  const email = createEmail({ isSubscribed: true });
  await ensureAccount(API_URL, email);
  await page.goto('/');
  await getField(page, 'Imejl').fill(email);
  await getButton(page, 'Zaboravljena lozinka?').click();
  await getButton(page, 'Pošalji kod').click();

  const mail = await waitForMail(email);
  expect(mail.subject).toContain('kod za promenu lozinke');
  await getField(page, 'Kod iz imejla').fill(/\d{8}/.exec(mail.text)[0]);
  await getField(page, 'Nova lozinka').fill('nova lozinka');
  await getButton(page, 'Sačuvaj i prijavi se').click();

  await expect(getField(page, 'Godina rođenja')).toBeVisible();
  const data = { email, password: 'nova lozinka' };
  await expect(await request.post(`${API_URL}/auth/login`, { data })).toBeOK();
});

test('a second device restores the diary and skips Onboarding', async ({
  page,
  browser,
  request,
  signIn,
}) => {
  const { user, accessToken } = await signIn();
  await logCevapi(page);
  await expect.poll(() => getServerEntryNames(request, accessToken)).toEqual(['Ćevapi']);

  const secondPage = await browser.newPage();
  await secondPage.goto('/');
  await submitSignIn(secondPage, user.email);
  await expect(getMealSection(secondPage, 'Ručak')).toContainText('Ćevapi');
  await expect(getField(secondPage, 'Godina rođenja')).toBeHidden();
  await secondPage.close();
});

test('an entry logged offline is uploaded on reconnect', async ({
  page,
  context,
  request,
  signIn,
}) => {
  const { accessToken } = await signIn();
  await expect(getMealSection(page, 'Ručak')).toBeVisible();
  await context.setOffline(true);
  await logCevapi(page);
  const indicator = page.getByRole('button', { name: /^Nema veze.* 1 izmena čeka slanje$/ });
  await expect(indicator).toBeVisible();
  expect(await getServerEntryNames(request, accessToken)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => getServerEntryNames(request, accessToken)).toEqual(['Ćevapi']);
  await expect(indicator).toBeHidden();
});

test('signing out revokes the session, and the diary returns at sign-in', async ({
  page,
  request,
  signIn,
}) => {
  const { user, refreshToken } = await signIn();
  await logCevapi(page);
  await openSettings(page);
  const logout = page.waitForResponse('**/auth/logout');
  await getButton(page, 'Odjavi se').click();
  await logout;
  const refresh = await request.post(`${API_URL}/auth/refresh`, { data: { refreshToken } });
  expect(refresh.status()).toBe(401);

  await submitSignIn(page, user.email);
  await expect(getMealSection(page, 'Ručak')).toContainText('Ćevapi');
});

test('deleting the account signs out both devices', async ({ page, browser, signIn }) => {
  const { user } = await signIn();
  const secondPage = await browser.newPage();
  await secondPage.goto('/');
  await submitSignIn(secondPage, user.email);
  await expect(getMealSection(secondPage, 'Ručak')).toBeVisible();

  await openSettings(page);
  await getButton(page, 'Obriši nalog').click();
  await expect(page.getByText(/ne otkazuje pretplatu/)).toBeVisible();
  await getButton(page, 'Obriši nalog').last().click();
  await getButton(page, 'Trajno obriši').click();
  await expect(page.getByText('Nalog i svi njegovi podaci su obrisani.')).toBeVisible();

  await secondPage.reload();
  await expect(secondPage.getByText('Nalog i svi njegovi podaci su obrisani.')).toBeVisible();
  await submitSignIn(secondPage, user.email, TEST_PASSWORD);
  await expect(secondPage.getByText('Pogrešan imejl ili lozinka')).toBeVisible();
  await secondPage.close();
});

test('a user without a subscription exports the diary', async ({ page, signIn }) => {
  const item = { ...createCatalogItem('cevapi'), nameLocal: '=Ćevapi', grams: 250.5 };
  await signIn({
    isSubscribed: false,
    createRecords: (userId, today) => [
      ...createDefaultRecords(userId, today),
      ...createEntryRecords(userId, { date: '2026-12-31', slot: 'lunch' }, [item]),
    ],
  });
  await getButton(page, 'Zatvori').click();
  await openSettings(page);
  await getRow(page, 'Izvezi dnevnik').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Podeli CSV').click();

  const [header, row] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(header).toMatch(/^\ufeffDatum;Obrok;"Namirnica";Količina \(g\);/);
  expect(row).toMatch(/^2026-12-31;Ručak;"'=Ćevapi";250,5;/);
});
