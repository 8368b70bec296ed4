import { ApiError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import {
  createEstimate,
  getEstimate,
  type Estimate,
  type EstimateInput,
} from '../api/estimatesApi';

const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 60_000;
/** A shorter run of failed polls, as on a switch from Wi-Fi to mobile data, is tolerated. */
const MAX_CONSECUTIVE_POLL_FAILURES = 3;

function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.isNetworkFailure || (error.status ?? 0) >= 500);
}

function waitForNextPoll(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      clearTimeout(timer);
      reject(new Error('Polling was aborted by signal'));
    }
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, POLL_INTERVAL_MS);
    if (signal.aborted) handleAbort();
    else signal.addEventListener('abort', handleAbort);
  });
}

async function pollEstimate(api: ApiClient, id: string, signal: AbortSignal): Promise<Estimate> {
  const deadline = performance.now() + POLL_TIMEOUT_MS;
  let failureCount = 0;
  for (;;) {
    try {
      const estimate = await getEstimate(api, id, signal);
      if (estimate.status !== 'pending') return estimate;
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (!isTransientError(error) || failureCount >= MAX_CONSECUTIVE_POLL_FAILURES) throw error;
    }
    // Checked after a poll, so that an app resumed past the deadline still gets a finished result.
    if (performance.now() >= deadline) throw new ApiError('timeout');
    await waitForNextPoll(signal);
  }
}

/** Resolves to a ready estimate. A failed one rejects with an ApiError whose code is its `error`. */
export async function requestEstimate(
  api: ApiClient,
  input: EstimateInput,
  signal: AbortSignal,
): Promise<Estimate> {
  const estimate = await pollEstimate(api, await createEstimate(api, input, signal), signal);
  if (estimate.status !== 'ready') throw new ApiError(estimate.error ?? 'processing_failed');
  return estimate;
}
