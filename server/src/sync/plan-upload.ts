import { mergeChanges } from './merge-changes.js';
import type { Change, Rejection } from './sync.schemas.js';

export interface Upload {
  mutationId: string;
  change: Change;
}

export interface UploadPlan {
  acknowledged: string[];
  rejected: Rejection[];
  /** The records to write, one for each ID. */
  writes: Change[];
  /** The resulting records of the uploads that lost their conflict or were merged. */
  conflictWinners: Change[];
}

export function planUpload(uploads: Upload[], storedChanges: Change[]): UploadPlan {
  const currentChanges = new Map(storedChanges.map((change) => [change.id, change]));
  const acknowledged: string[] = [];
  const rejected: Rejection[] = [];
  const writtenIds = new Set<string>();
  const conflictIds = new Set<string>();

  for (const { mutationId, change } of uploads) {
    const current = currentChanges.get(change.id);
    if (current && current.type !== change.type) {
      rejected.push({ mutationId, fields: { type: 'invalid' } });
      continue;
    }
    const merged = mergeChanges(current, change);
    currentChanges.set(change.id, merged);
    acknowledged.push(mutationId);
    if (merged !== current) writtenIds.add(change.id);
    if (merged !== change) conflictIds.add(change.id);
  }

  const selectChanges = (ids: Set<string>): Change[] =>
    [...ids].flatMap((id) => currentChanges.get(id) ?? []);
  return {
    acknowledged,
    rejected,
    writes: selectChanges(writtenIds),
    conflictWinners: selectChanges(conflictIds),
  };
}
