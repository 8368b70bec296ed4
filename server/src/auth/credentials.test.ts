import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createEmail, createTestApp, TEST_PASSWORD } from '../../test/test-app.js';
import { AccountRepository } from '../account/account.repository.js';
import { users } from '../account/account.tables.js';

const testApp = await createTestApp();
afterAll(() => testApp.close());

const signUp = (body: object) =>
  testApp.client
    .post('/auth/signup')
    .send({ email: createEmail(), password: TEST_PASSWORD, ...body });
const logIn = (email: string, password = TEST_PASSWORD) =>
  testApp.client.post('/auth/login').send({ email, password });

describe('POST /auth/signup', () => {
  it('returns a session with the trimmed, lower-case email', async () => {
    const response = await signUp({ email: '  Milica.Jovanovic@Example.COM ' });

    expect(response.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {
        id: expect.any(String),
        email: 'milica.jovanovic@example.com',
        createdAt: expect.any(String),
      },
    });
  });

  it('stores the password as an argon2id hash', async () => {
    const { id } = await testApp.signUpUser();

    const [user] = await testApp.database.select().from(users).where(eq(users.id, id));

    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('refuses a taken email in any letter case', async () => {
    const { email } = await testApp.signUpUser();

    const response = await signUp({ email: email.toUpperCase() });

    expect(response.body).toMatchObject({ statusCode: 422, fields: { email: 'email_taken' } });
  });

  it('creates one account for concurrent requests with one email', async () => {
    const email = createEmail();

    const responses = await Promise.all([signUp({ email }), signUp({ email })]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 422]);
  });

  it.each([
    ['a missing email', { email: undefined }, { email: 'required' }],
    ['a malformed email', { email: 'milica@' }, { email: 'invalid' }],
    ['an email with NUL', { email: 'a\0@example.com' }, { email: 'invalid' }],
    [
      'an email with a mail header',
      { email: 'a@example.com\nBcc: b@example.com' },
      { email: 'invalid' },
    ],
    ['a long email', { email: `${'a'.repeat(250)}@example.com` }, { email: 'too_big' }],
    ['a short password', { password: '1234567' }, { password: 'too_small' }],
    ['a long password', { password: 'a'.repeat(129) }, { password: 'too_big' }],
    ['a numeric password', { password: 12345678 }, { password: 'invalid' }],
  ])('names the field of %s', async (_title, body, expectedFields) => {
    const response = await signUp(body);

    expect(response.body).toMatchObject({ code: 'validation_failed', fields: expectedFields });
  });
});

describe('POST /auth/login', () => {
  it('accepts the email with spaces and in another letter case', async () => {
    const { id, email } = await testApp.signUpUser();

    const response = await logIn(` ${email.toUpperCase()} `);

    expect(response.body.user.id).toBe(id);
  });

  it('accepts a password whose diacritics are encoded differently', async () => {
    const email = createEmail();
    await signUp({ email, password: 'ćevapčići123'.normalize('NFC') });

    const response = await logIn(email, 'ćevapčići123'.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  it('refuses a wrong password', async () => {
    const { email } = await testApp.signUpUser();

    const response = await logIn(email, 'wrong');

    expect(response.body).toMatchObject({ statusCode: 401, code: 'invalid_credentials' });
  });

  it.each([
    [
      'a password reset',
      (id: string) =>
        testApp.database.update(users).set({ passwordHash: 'new hash' }).where(eq(users.id, id)),
    ],
    ['an account deletion', (id: string) => testApp.database.delete(users).where(eq(users.id, id))],
  ])('refuses a password that was verified during %s', async (_title, changeUser) => {
    const { id, email } = await testApp.signUpUser();
    const accountRepository = testApp.app.get(AccountRepository);
    const staleUser = await accountRepository.findUserByEmail(email);
    vi.spyOn(accountRepository, 'findUserByEmail').mockResolvedValueOnce(staleUser);
    await changeUser(id);

    expect((await logIn(email)).body.code).toBe('invalid_credentials');
  });

  it('refuses an unknown email with the same error', async () => {
    const response = await logIn(createEmail());

    expect(response.body).toMatchObject({ statusCode: 401, code: 'invalid_credentials' });
  });
});
