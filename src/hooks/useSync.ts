import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '@/services/api/apiError';
import type { SyncStatus } from '@/services/sync/syncEngine';
import { startSyncScheduler } from '@/services/sync/syncScheduler';
import { useAccount } from './useAccount';
import { useForeground } from './useForeground';
import { useRuntime } from './useRuntime';

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useAccount().sync.status, selectValue);
}

/** Keeps the account synchronized while the calling component is mounted. Call it once. */
export function useSync(): { isRestored: boolean } {
  const { sync, database } = useAccount();
  const { crashReporter } = useRuntime();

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
  useEffect(
    () =>
      sync.status.subscribe(({ error, failureCount }, previous) => {
        const isFirstFailure = failureCount === 1 && previous.failureCount === 0;
        if (isFirstFailure && !(error instanceof ApiError)) crashReporter?.reportError(error);
      }),
    [sync, crashReporter],
  );

  return { isRestored: useSyncStatus((status) => status.isRestored) };
}
