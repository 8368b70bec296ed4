import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createImage, postImage, postText } from '../../test/estimate-requests.js';
import { createMutation } from '../../test/factories.js';
import { downloadChanges, postSync, uploadMutations } from '../../test/sync-requests.js';
import { createTestApp, TEST_PASSWORD } from '../../test/test-app.js';
import { sessions } from '../auth/auth.tables.js';
import { SessionService } from '../auth/session.service.js';
import { syncRecords } from '../sync/sync.tables.js';
import { users } from './account.tables.js';

const testApp = await createTestApp();
afterAll(() => testApp.close());

const logIn = (email: string) =>
  testApp.client.post('/auth/login').send({ email, password: TEST_PASSWORD });

async function createDeletedUser() {
  const user = await testApp.signUpUser();
  const otherDevice = (await logIn(user.email)).body;
  await uploadMutations(user, [createMutation('logEntry'), createMutation('weight')]);
  await user.client.delete('/account').expect(204);
  return { ...user, otherDevice };
}

describe('DELETE /account', () => {
  it('removes the user, the sessions and the records', async () => {
    const { id } = await createDeletedUser();

    expect(await testApp.database.$count(users, eq(users.id, id))).toBe(0);
    expect(await testApp.database.$count(sessions, eq(sessions.userId, id))).toBe(0);
    expect(await testApp.database.$count(syncRecords, eq(syncRecords.userId, id))).toBe(0);
  });

  it('cascades to every table that has a user_id column', async () => {
    const { rows } = await testApp.database.execute(sql`
      select table_name from information_schema.columns
      where table_schema = 'public' and column_name = 'user_id'
      except
      select conrelid::regclass::text from pg_constraint
      where confrelid = 'users'::regclass and confdeltype = 'c'`);

    expect(rows).toEqual([{ table_name: 'deleted_accounts' }]);
  });

  it("keeps other users' records", async () => {
    const otherUser = await testApp.signUpUser();
    await uploadMutations(otherUser, [createMutation('logEntry')]);

    await createDeletedUser();

    expect((await downloadChanges(otherUser)).changes).toHaveLength(1);
  });

  it("answers account_deleted to another device's access token", async () => {
    const { otherDevice } = await createDeletedUser();

    const response = await postSync({ client: testApp.createClient(otherDevice.accessToken) });

    expect(response.body).toMatchObject({ statusCode: 401, code: 'account_deleted' });
  });

  it("answers account_deleted to another device's refresh token", async () => {
    const { otherDevice } = await createDeletedUser();

    const response = await testApp.client
      .post('/auth/refresh')
      .send({ refreshToken: otherDevice.refreshToken });

    expect(response.body).toMatchObject({ statusCode: 401, code: 'account_deleted' });
  });

  it.each([
    ['a sync upload', (user) => postSync(user, { mutations: [createMutation('weight')] })],
    ['a text estimate', (user) => postText(user, 'jaje')],
    ['an image estimate', async (user) => postImage(user, 'photo', await createImage())],
  ])(
    'answers account_deleted to %s that was authenticated before it',
    async (_title, sendRequest) => {
      const user = await createDeletedUser();
      vi.spyOn(testApp.app.get(SessionService), 'authenticateUser').mockResolvedValueOnce(user.id);

      expect((await sendRequest(user)).body.code).toBe('account_deleted');
    },
  );

  it('does not answer account_deleted for a user who is merely absent from the database', async () => {
    const user = await testApp.signUpUser();

    await testApp.database.delete(users).where(eq(users.id, user.id));

    expect((await postSync(user)).body.code).toBe('unauthorized');
  });

  it('frees the email for a new, empty account', async () => {
    const { email } = await createDeletedUser();

    const newUser = await testApp.signUpUser(email);

    expect((await downloadChanges(newUser)).changes).toEqual([]);
  });
});
