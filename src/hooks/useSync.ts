import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { SyncStatus } from '@/services/sync/syncEngine';
import { startSyncScheduler } from '@/services/sync/syncScheduler';
import { useAccount } from './useAccount';
import { useForeground } from './useForeground';

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useAccount().sync.status, selectValue);
}

/** Keeps the account synchronized while the calling component is mounted. Call it once. */
export function useSync(): { isRestored: boolean } {
  const { sync, database } = useAccount();

  useEffect(() => startSyncScheduler(sync, database), [sync, database]);
  useForeground(() => void sync.synchronize());
  useEffect(() => {
    // NetInfo reports the current state on subscription, and repeats states.
    let wasConnected = true;
    return addNetworkListener((state) => {
      const isConnected = state.isConnected !== false;
      if (isConnected && !wasConnected) void sync.synchronize();
      wasConnected = isConnected;
    });
  }, [sync]);

  return { isRestored: useSyncStatus((status) => status.isRestored) };
}
