import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { startMailServer } from '../../test/mail-server.js';
import { postSync } from '../../test/sync-requests.js';
import { createEmail, createTestApp, TEST_PASSWORD } from '../../test/test-app.js';
import { MailService } from '../mail/mail.service.js';
import { resetCodes } from './auth.tables.js';
import { ResetCodeRepository } from './reset-code.repository.js';
import { ResetCodeService } from './reset-code.service.js';

const NEW_PASSWORD = 'a new password';

const mailServer = await startMailServer();
const testApp = await createTestApp({
  environment: { SMTP_URL: mailServer.url, LOG_LEVEL: 'silent' },
});
afterAll(async () => {
  await testApp.close();
  await mailServer.close();
});
afterEach(() => vi.useRealTimers());

const postForgot = (email: string, language?: string) =>
  testApp.client.post('/auth/forgot').send({ email, language });
const postReset = (email: string, code: string) =>
  testApp.client.post('/auth/reset').send({ email, code, password: NEW_PASSWORD });
const logIn = (email: string, password: string) =>
  testApp.client.post('/auth/login').send({ email, password });

async function requestMail(email: string, language?: string) {
  await postForgot(email, language).expect(204);
  await testApp.app.get(ResetCodeService).waitForDeliveries();
  return mailServer.getMails(email).at(-1);
}

async function requestCode(email: string) {
  return /\b\d{8}\b/.exec((await requestMail(email))?.text ?? '')?.[0] ?? 'no code';
}

async function createUserWithCode() {
  const user = await testApp.signUpUser();
  return { ...user, code: await requestCode(user.email) };
}

describe('POST /auth/forgot', () => {
  it.each([
    ['sr', 'Kod važi 30 minuta'],
    ['en', 'valid for 30 minutes'],
    [undefined, 'Kod važi 30 minuta'],
  ])('with language %s mails "%s"', async (language, expectedText) => {
    const { email } = await testApp.signUpUser();

    expect((await requestMail(email, language))?.text).toContain(expectedText);
  });

  it('answers 204 to an unknown email and sends no mail', async () => {
    expect(await requestMail(createEmail())).toBeUndefined();
  });

  it('answers before the user lookup has finished', async () => {
    let finishLookup = (isFound: boolean): void => void isFound;
    const lookup = new Promise<boolean>((resolve) => (finishLookup = resolve));
    vi.spyOn(testApp.app.get(ResetCodeRepository), 'saveCode').mockReturnValueOnce(lookup);

    const response = await postForgot(createEmail());
    finishLookup(false);

    expect(response.status).toBe(204);
  });

  it('answers 204 when the SMTP server fails', async () => {
    const { email } = await testApp.signUpUser();
    vi.spyOn(testApp.app.get(MailService), 'sendMail').mockRejectedValueOnce(new Error('Refused'));

    expect(await requestMail(email)).toBeUndefined();
  });

  it('stores no readable code', async () => {
    const { code } = await createUserWithCode();

    expect(JSON.stringify(await testApp.database.select().from(resetCodes))).not.toContain(code);
  });

  it('invalidates the previous code', async () => {
    const { email, code } = await createUserWithCode();

    await requestCode(email);

    expect((await postReset(email, code)).body.fields).toEqual({ code: 'invalid_code' });
  });

  it('delivers pending mail during a graceful shutdown', async () => {
    const { email } = await testApp.signUpUser();
    const { DATABASE_URL, SMTP_URL } = testApp.config;
    const secondApp = await createTestApp({ environment: { DATABASE_URL, SMTP_URL } });
    await secondApp.client.post('/auth/forgot').send({ email });

    await secondApp.close();

    expect(mailServer.getMails(email)).toHaveLength(1);
  });
});

describe('POST /auth/reset', () => {
  it('replaces the password', async () => {
    const { email, code } = await createUserWithCode();

    await postReset(email, code).expect(200);

    expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(email, TEST_PASSWORD)).status).toBe(401);
  });

  it('signs the user in', async () => {
    const { email, code } = await createUserWithCode();

    const { accessToken } = (await postReset(email, code)).body;

    expect((await postSync({ client: testApp.createClient(accessToken) })).status).toBe(200);
  });

  it('revokes the earlier tokens', async () => {
    const user = await createUserWithCode();

    await postReset(user.email, user.code);

    const refreshResponse = await testApp.client
      .post('/auth/refresh')
      .send({ refreshToken: user.refreshToken });
    expect(refreshResponse.body.code).toBe('unauthorized');
    expect((await postSync(user)).body.code).toBe('unauthorized');
  });

  it('accepts a code that is typed with spaces', async () => {
    const { email, code } = await createUserWithCode();

    expect((await postReset(email, ` ${code.slice(0, 4)} ${code.slice(4)} `)).status).toBe(200);
  });

  it('accepts a code once, also in concurrent requests', async () => {
    const { email, code } = await createUserWithCode();

    const responses = await Promise.all([postReset(email, code), postReset(email, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
  });

  it.each([
    [29, 200],
    [30, 422],
  ])('after %i minutes answers %i', async (minuteCount, expectedStatus) => {
    const { email, code } = await createUserWithCode();

    vi.setSystemTime(Date.now() + minuteCount * 60_000);

    expect((await postReset(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong codes answers %i to the correct one', async (failureCount, expectedStatus) => {
    const { email, code } = await createUserWithCode();

    await Promise.all(Array.from({ length: failureCount }, () => postReset(email, 'wrong')));

    expect((await postReset(email, code)).status).toBe(expectedStatus);
  });

  it("refuses another user's code", async () => {
    const [owner, otherUser] = [await createUserWithCode(), await createUserWithCode()];

    expect((await postReset(otherUser.email, owner.code)).status).toBe(422);
  });

  it('answers an unknown email like a wrong code', async () => {
    expect((await postReset(createEmail(), '12345678')).body.fields).toEqual({
      code: 'invalid_code',
    });
  });
});
