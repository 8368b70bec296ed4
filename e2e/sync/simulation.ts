import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import axios from 'axios';
import { records } from '@/database/schema';
import { createQuickItem } from '@/domain/foodItem';
import type { RecordVersion } from '@/domain/records';
import type { Session } from '@/services/api/types';
import type { Edit, Schedule } from './schedule';
import { SimulatedDevice } from './simulatedDevice';

const START_TIME_MS = Date.parse('2027-01-10T12:00:00Z');
const DATES = ['2027-01-10', '2027-01-09', '2027-01-08'];
const FOOD_IDS = DATES.map(() => randomUUID());
const INVALID_KCAL = 99_999;

type WrittenVersion = RecordVersion & { deviceId: string };

async function readRecords(device: SimulatedDevice) {
  const { id, type, updatedAt, data } = records;
  const rows = await device.app.database.read((queries) =>
    queries.select({ id, type, updatedAt, data }).from(records),
  );
  return new Map(rows.map((row) => [row.id, row as RecordVersion]));
}

function isInvalid(version: RecordVersion) {
  return version.type === 'logEntry' && version.data?.kcal === INVALID_KCAL;
}

/** `marker` is unique within a schedule, so that every version has different data. */
async function applyEdit(device: SimulatedDevice, { kind, keyIndex }: Edit, marker: number) {
  const { diary, deletions, goals, foods } = device.app.repositories;
  const date = DATES[keyIndex];
  const entries = (await diary.getRecentEntries(100)).filter(({ kcal }) => kcal !== INVALID_KCAL);
  const entry = entries[keyIndex % entries.length];
  const macros = { proteinG: 1, carbsG: 2, fatG: 3 };

  if (kind === 'addEntry' || kind === 'addInvalidEntry') {
    const kcal = kind === 'addEntry' ? marker : INVALID_KCAL;
    const item = createQuickItem('Ćevapi', { kcal, ...macros });
    await diary.addEntries({ items: [{ ...item, inputMethod: 'manual' }], date, slot: 'lunch' });
  } else if (kind === 'saveTarget') {
    const target = { kcal: 1000 + marker, ...macros, validFrom: date };
    await goals.saveTarget(target, { weightKg: 50 + marker });
  } else if (kind === 'toggleFavorite') {
    const foodId = FOOD_IDS[keyIndex];
    await foods.setFavorite(foodId, !(await foods.getFavoriteIds()).includes(foodId));
  } else if (entry && kind === 'editEntry') {
    await diary.updateEntry({ ...entry, kcal: marker });
  } else if (entry) {
    await deletions.softDelete([entry.id]);
    await (kind === 'deleteEntry' ? deletions.purge : deletions.restore)([entry.id]);
  }
}

/** The expected state, from the writes alone: the latest version, and the longest best streak. */
function getExpectedRecords(versions: WrittenVersion[]) {
  const getOrder = (version: WrittenVersion) => version.updatedAt + version.deviceId;
  const ascending = versions.toSorted((left, right) => (getOrder(left) < getOrder(right) ? -1 : 1));
  const dayCount = Math.max(
    ...versions.map(({ type, data }) => (type === 'bestStreak' ? (data?.dayCount ?? 0) : 0)),
  );
  return new Map(
    ascending.map(({ id, type, updatedAt, data }) => [
      id,
      { id, type, updatedAt, data: type === 'bestStreak' ? { dayCount } : data },
    ]),
  );
}

async function runSteps(schedule: Schedule, devices: SimulatedDevice[], clock: { timeMs: number }) {
  const versions: WrittenVersion[] = [];
  let marker = 0;

  async function recordEdit(device: SimulatedDevice, edit: Edit) {
    const previousRecords = await readRecords(device);
    await applyEdit(device, edit, ++marker);
    const { deviceId } = await device.app.repositories.sync.getUpload(0);
    for (const version of (await readRecords(device)).values()) {
      const previous = previousRecords.get(version.id);
      if (JSON.stringify(version) === JSON.stringify(previous)) continue;
      if (previous && version.updatedAt <= previous.updatedAt) {
        throw new Error(`An edit of ${version.id} is not later than the version it was made from`);
      }
      versions.push({ ...version, deviceId });
    }
  }

  for (const { deviceIndex, action, elapsedMs } of schedule) {
    const device = devices[deviceIndex];
    clock.timeMs += elapsedMs;
    if ('keyIndex' in action) await recordEdit(device, action);
    else if (action.kind === 'skewClock') device.skewMs = action.skewMs;
    else if (action.kind === 'toggleOffline') device.isOffline = !device.isOffline;
    else if (action.kind !== 'sync') await device[action.kind]();
    else {
      const beforeReply = async () => {
        for (const edit of action.editsDuringUpload) await recordEdit(device, edit);
        if (action.isOtherDeviceSyncing) await devices[1 - deviceIndex].synchronize();
      };
      await device.synchronize({ ...action, beforeReply });
    }
  }
  return versions;
}

/** Runs `schedule` on two devices of a new account, then checks them and a newly restored one. */
export async function checkSchedule(baseURL: string, schedule: Schedule) {
  const directory = mkdtempSync(join(tmpdir(), 'tanjir-sync-'));
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const clock = { timeMs: START_TIME_MS };
  const devices: SimulatedDevice[] = [];

  async function addDevice(session: Session) {
    const databasePath = join(directory, `${devices.length}.db`);
    const getTrueTimeMs = () => clock.timeMs;
    const device = new SimulatedDevice({ baseURL, session, databasePath, getTrueTimeMs });
    await device.start();
    devices.push(device);
    return device;
  }

  try {
    const first = await addDevice((await axios.post(`${baseURL}/auth/signup`, credentials)).data);
    const second = await addDevice((await axios.post(`${baseURL}/auth/login`, credentials)).data);
    const versions = await runSteps(schedule, devices, clock);

    for (const device of [first, second, first]) {
      device.isOffline = false;
      await device.synchronize();
    }
    await (await addDevice(first.session)).synchronize();

    const validVersions = versions.filter((version) => !isInvalid(version));
    for (const device of devices) {
      const { deviceId } = await device.app.repositories.sync.getUpload(0);
      const rejectedVersions = versions.filter(
        (version) => isInvalid(version) && version.deviceId === deviceId,
      );
      expect(device.app.sync.status.getState()).toMatchObject({
        error: null,
        hasPendingMutations: false,
        rejectedCount: rejectedVersions.length,
      });
      expect(await readRecords(device)).toEqual(
        getExpectedRecords([...validVersions, ...rejectedVersions]),
      );
    }
  } finally {
    await Promise.all(devices.map((device) => device.app.close()));
    rmSync(directory, { recursive: true });
  }
}
