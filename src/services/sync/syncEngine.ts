import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncRepository, SyncSummary, Upload } from '@/database/syncRepository';
import { ApiError } from '../api/apiError';
import type { Schemas } from '../api/types';
import { createSyncPage } from './syncPage';

/** The server's limit for one request. */
const MAX_MUTATION_COUNT = 200;
const PAYLOAD_TOO_LARGE = 413;

export type SyncTransport = (request: Schemas['SyncRequest']) => Promise<Schemas['SyncResponse']>;

export interface SyncStatus extends SyncSummary {
  isSyncing: boolean;
  /** Why the last run failed; null after a successful one. */
  error: Error | null;
  /** Consecutive failed runs. */
  failureCount: number;
  /** The downloaded share of the server's changes, from 0 to 1. */
  downloadProgress: number;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /**
   * Uploads the outbox and downloads every change. Resolves after a run that began after the call,
   * and never rejects: a failure is stored in `status`.
   */
  synchronize: () => Promise<void>;
  /** Reloads the outbox counts of `status`. */
  refreshStatus: () => Promise<void>;
  /** Ends all use of the database. The reply to a request in flight is treated as lost. */
  close: () => void;
}

export async function createSyncEngine(
  repository: SyncRepository,
  transport: SyncTransport,
): Promise<SyncEngine> {
  const status = createStore<SyncStatus>(() => ({
    isRestored: false,
    hasPendingMutations: false,
    pendingCount: 0,
    rejectedCount: 0,
    isSyncing: false,
    error: null,
    failureCount: 0,
    downloadProgress: 0,
  }));
  const runMutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let mutationLimit = MAX_MUTATION_COUNT;
  let isClosed = false;

  async function refreshStatus(): Promise<void> {
    if (!isClosed) status.setState(await repository.getSummary());
  }

  /** Returns null when `upload` must be repeated in smaller batches. */
  async function sendUpload(upload: Upload): Promise<Schemas['SyncResponse'] | null> {
    try {
      return await transport(upload);
    } catch (error) {
      const [firstMutation, ...otherMutations] = upload.mutations;
      if (!(error instanceof ApiError) || !firstMutation) throw error;
      const isTooLarge = error.status === PAYLOAD_TOO_LARGE;
      // On a slow connection a full batch could time out on every retry.
      if (isTooLarge || error.code === 'timeout') {
        mutationLimit = Math.ceil(upload.mutations.length / 2);
      }
      if (!isTooLarge) throw error;
      if (otherMutations.length > 0) return null;
      const { cursor } = upload;
      const rejected = [{ mutationId: firstMutation.mutationId, fields: {} }];
      return {
        acknowledged: [],
        rejected,
        changes: [],
        cursor,
        latestCursor: cursor,
        hasMore: true,
      };
    }
  }

  async function exchangePages(): Promise<void> {
    while (!isClosed) {
      const upload = await repository.getUpload(mutationLimit);
      const response = await sendUpload(upload);
      if (!response || isClosed) continue;
      await repository.applyPage(createSyncPage(upload, response));
      await refreshStatus();
      const downloadProgress = response.cursor / Math.max(response.latestCursor, 1);
      status.setState({ downloadProgress, error: null, failureCount: 0 });
      if (!response.hasMore && !status.getState().hasPendingMutations) break;
    }
    mutationLimit = MAX_MUTATION_COUNT;
  }

  async function runSync(): Promise<void> {
    queuedRun = null;
    status.setState({ isSyncing: true });
    try {
      await refreshStatus();
      await exchangePages();
      status.setState({ isSyncing: false });
    } catch (cause) {
      if (isClosed) return;
      const error = cause instanceof Error ? cause : new Error('Sync failed', { cause });
      const failureCount = status.getState().failureCount + 1;
      status.setState({ isSyncing: false, error, failureCount });
    }
  }

  await refreshStatus();
  return {
    status,
    synchronize: () => (queuedRun ??= runMutex.runExclusive(runSync)),
    refreshStatus,
    close() {
      isClosed = true;
    },
  };
}
