import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createMutation } from '../../test/factories.js';
import { postSync } from '../../test/sync-requests.js';
import { createTestApp } from '../../test/test-app.js';
import { SyncRepository } from '../sync/sync.repository.js';

const testApp = await createTestApp();
afterAll(() => testApp.close());

describe('graceful shutdown', () => {
  it('finishes a request in progress before it closes the database pool', async () => {
    const stoppingApp = await createTestApp({
      environment: { DATABASE_URL: testApp.config.DATABASE_URL },
    });
    const user = await stoppingApp.signUpUser();
    const mutation = createMutation('logEntry');
    const applyUploads = vi.spyOn(stoppingApp.app.get(SyncRepository), 'applyUploads');

    const { response, shutdown } = await testApp.database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table sync_records`);
      const response = Promise.resolve(postSync(user, { mutations: [mutation] }));
      await expect.poll(() => applyUploads, { timeout: 30_000 }).toHaveBeenCalled();
      const shutdown = stoppingApp.close();
      await expect
        .poll(() => stoppingApp.app.getHttpServer().listening, { timeout: 30_000 })
        .toBe(false);
      return { response, shutdown };
    });
    await shutdown;

    expect((await response).body.acknowledged).toEqual([mutation.mutationId]);
  });
});
