import type { UserDatabase } from '@/database/userDatabase';
import type { SyncEngine } from './syncEngine';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Doubles with each failure. The jitter spreads the phones' retries after a server outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 4);
}

/** Runs `engine` now, after each write by the user and after a failure. Returns the stop function. */
export function startSyncScheduler(engine: SyncEngine, database: UserDatabase): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function uploadPendingRecords(): Promise<void> {
    await engine.refreshStatus();
    if (engine.status.getState().hasPendingMutations) await engine.synchronize();
  }

  const unsubscribeFromWrites = database.subscribe((origin) => {
    if (origin === 'user') void uploadPendingRecords();
  });
  const unsubscribeFromStatus = engine.status.subscribe(({ failureCount }, previous) => {
    if (failureCount === previous.failureCount) return;
    clearTimeout(retryTimer);
    if (failureCount === 0) return;
    retryTimer = setTimeout(() => void engine.synchronize(), getRetryDelayMs(failureCount));
  });
  void engine.synchronize();

  return () => {
    unsubscribeFromWrites();
    unsubscribeFromStatus();
    clearTimeout(retryTimer);
  };
}
