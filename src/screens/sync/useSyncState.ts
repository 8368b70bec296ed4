import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/base';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncStatus } from '@/hooks/useSync';

export type SyncState = 'synced' | 'pending' | 'offline' | 'unavailable' | 'rejected';

const STATE_ICONS: Record<SyncState, IconName> = {
  synced: 'cloud-done-outline',
  pending: 'cloud-upload-outline',
  offline: 'cloud-offline-outline',
  unavailable: 'cloud-offline-outline',
  rejected: 'alert-circle-outline',
};

export interface SyncDescription {
  state: SyncState;
  icon: IconName;
  title: string;
  /** The rejected records, or without any, the pending ones. */
  recordCount: number;
  /** `recordCount` as a sentence; null for 0. */
  countText: string | null;
}

export function useSyncState(): SyncDescription {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const rejectedCount = useSyncStatus((status) => status.rejectedCount);
  const hasFailed = useSyncStatus((status) => status.error !== null);

  function getState(): SyncState {
    if (rejectedCount > 0) return 'rejected';
    if (!isOnline) return 'offline';
    if (hasFailed) return 'unavailable';
    return pendingCount > 0 ? 'pending' : 'synced';
  }

  const state = getState();
  const recordCount = rejectedCount || pendingCount;
  const countKey = rejectedCount > 0 ? 'sync.rejectedCount' : 'sync.pendingCount';
  return {
    state,
    icon: STATE_ICONS[state],
    title: t(`sync.state.${state}`),
    recordCount,
    countText: recordCount > 0 ? t(countKey, { count: recordCount }) : null,
  };
}
