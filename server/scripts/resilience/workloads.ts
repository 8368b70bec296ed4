import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { requestJson } from '../../benchmarks/support/api-client.js';
import { createDiaryEntries, SyncClient } from '../../benchmarks/support/sync-client.js';
import type { Estimate } from '../../src/estimates/estimates.schemas.js';

const SYNC_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 250;
const RETRY_TIMEOUT_MS = 90_000;
const LABEL_URL = new URL(
  '../../src/estimates/label/fixtures/latin-portion-first.jpg',
  import.meta.url,
);

/** Sends each attempt to a random API process and retries failures, like phones behind a proxy. */
export class RetryingBalancer {
  failedAttemptCount = 0;

  constructor(private readonly apiUrls: string[]) {}

  async sendRequest<Result>(sendAttempt: (apiUrl: string) => Promise<Result>): Promise<Result> {
    const deadline = Date.now() + RETRY_TIMEOUT_MS;
    for (;;) {
      try {
        return await sendAttempt(this.apiUrls[randomInt(this.apiUrls.length)] ?? '');
      } catch (error) {
        if (Date.now() > deadline) throw error;
        this.failedAttemptCount += 1;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }
}

export interface Workload {
  accessToken: string;
  balancer: RetryingBalancer;
  stopSignal: AbortSignal;
}

export interface WorkloadResult {
  acknowledgedCount: number;
  lostCount: number;
}

/** Uploads entries until stopped, then looks for each of them on the uploading and a new device. */
export async function runSyncWorkload({
  accessToken,
  balancer,
  stopSignal,
}: Workload): Promise<WorkloadResult> {
  const device = new SyncClient(accessToken);
  const acknowledgedIds: string[] = [];
  while (!stopSignal.aborted) {
    const entries = createDiaryEntries(randomInt(1, 6));
    await balancer.sendRequest((apiUrl) => device.syncRecords(apiUrl, entries));
    acknowledgedIds.push(...entries.map((entry) => entry.id));
    await sleep(SYNC_INTERVAL_MS);
  }

  const newDevice = new SyncClient(accessToken);
  await balancer.sendRequest((apiUrl) => newDevice.downloadAllPages(apiUrl));
  const lostIds = acknowledgedIds.filter(
    (id) => !device.receivedIds.has(id) || !newDevice.receivedIds.has(id),
  );
  return { acknowledgedCount: acknowledgedIds.length, lostCount: lostIds.length };
}

/** Requests label estimates until stopped. An accepted one that does not become ready is lost. */
export async function runEstimateWorkload({
  accessToken,
  balancer,
  stopSignal,
}: Workload): Promise<WorkloadResult> {
  const body = new FormData();
  body.set('kind', 'label');
  body.set('image', new Blob([await readFile(LABEL_URL)]));
  const result = { acknowledgedCount: 0, lostCount: 0 };

  while (!stopSignal.aborted) {
    const { id } = await balancer.sendRequest((apiUrl) =>
      requestJson<{ id: string }>(`${apiUrl}/estimates`, { accessToken, body }),
    );
    result.acknowledgedCount += 1;
    let estimate: Estimate;
    do {
      await sleep(RETRY_DELAY_MS);
      estimate = await balancer.sendRequest((apiUrl) =>
        requestJson<Estimate>(`${apiUrl}/estimates/${id}`, { accessToken }),
      );
    } while (estimate.status === 'pending');
    if (estimate.status !== 'ready') {
      console.error(`Estimate ${id} failed with ${estimate.error}.`);
      result.lostCount += 1;
    }
  }
  return result;
}
