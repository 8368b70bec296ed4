import { test } from '@playwright/test';
import * as fc from 'fast-check';
import { API_URL } from '../support/addresses';
import { scheduleArbitrary } from './schedule';
import { checkSchedule } from './simulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 10_000;

test('two devices converge without a lost or duplicated record', async () => {
  test.setTimeout(SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS);
  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, (schedule) => checkSchedule(API_URL, schedule)),
    { numRuns: SCHEDULE_COUNT, seed: SEED },
  );
});
