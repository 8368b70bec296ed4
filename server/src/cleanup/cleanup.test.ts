import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createTestApp } from '../../test/test-app.js';
import { resetCodes, sessions } from '../auth/auth.tables.js';
import { rateLimits } from '../rate-limit/rate-limit.tables.js';
import { CleanupModule } from './cleanup.module.js';
import { CleanupService } from './cleanup.service.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const testApp = await createTestApp({ imports: [CleanupModule] });
afterAll(() => testApp.close());
afterEach(() => vi.useRealTimers());

describe('deleteExpiredRows', () => {
  it.each([
    [0, { sessionCount: 1, codeCount: 1, counterCount: 1 }],
    [1, { sessionCount: 1, codeCount: 0, counterCount: 0 }],
    [366, { sessionCount: 0, codeCount: 0, counterCount: 0 }],
  ])('after %i days leaves %j', async (dayCount, expectedCounts) => {
    const { database, app } = testApp;
    for (const table of [sessions, resetCodes, rateLimits]) await database.delete(table);
    const { id: userId } = await testApp.signUpUser();
    await database
      .insert(resetCodes)
      .values({ userId, codeHash: 'hash', expiresAt: new Date(Date.now() + DAY_MS / 48) });
    vi.setSystemTime(Date.now() + dayCount * DAY_MS);

    await app.get(CleanupService).deleteExpiredRows();

    expect({
      sessionCount: await database.$count(sessions),
      codeCount: await database.$count(resetCodes),
      counterCount: await database.$count(rateLimits),
    }).toEqual(expectedCounts);
  });
});
