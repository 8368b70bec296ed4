import type { Change } from './sync.schemas.js';

function isNewer(incoming: Change, stored: Change): boolean {
  const differenceMs = Date.parse(incoming.updatedAt) - Date.parse(stored.updatedAt);
  return differenceMs === 0 ? incoming.deviceId > stored.deviceId : differenceMs > 0;
}

/**
 * Returns the record that results from both versions, or `stored` itself when nothing changes.
 * The result does not depend on the order of arrival, and a repeated upload has no effect.
 */
export function mergeChanges(stored: Change | undefined, incoming: Change): Change {
  if (!stored) return incoming;
  const [newer, older] = isNewer(incoming, stored) ? [incoming, stored] : [stored, incoming];
  if (newer.type !== 'bestStreak' || older.type !== 'bestStreak') return newer;
  const isOlderLonger = (older.data?.dayCount ?? -1) > (newer.data?.dayCount ?? -1);
  return isOlderLonger ? { ...newer, data: older.data } : newer;
}
