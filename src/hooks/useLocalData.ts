import {
  keepPreviousData,
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import type { Repositories } from '@/database/repositories';
import { showToast } from '@/store/toastStore';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

const LIVE_QUERY_PREFIX = 'live';

interface LocalQueryOptions {
  /** Keeps showing the previous key's data while the new key loads. */
  keepsPreviousData?: boolean;
  /** Reads once per mount and ignores later writes, so that a list stays still under the finger. */
  isSnapshot?: boolean;
}

/**
 * Reads from the phone's database, again after every write. `key` must name everything that `load`
 * depends on. Returns undefined while loading; a failure goes to the error boundary.
 */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  load: (repositories: Repositories) => Promise<Data>,
  { keepsPreviousData = false, isSnapshot = false }: LocalQueryOptions = {},
): Data | undefined {
  const { repositories } = useAccount();
  // A shared key would give this component the older snapshot of one that is still mounted.
  const snapshotId = useId();
  return useQuery<Data>({
    queryKey: [isSnapshot ? snapshotId : LIVE_QUERY_PREFIX, ...key],
    queryFn: () => load(repositories),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    // The next write removes the live queries that no screen uses.
    gcTime: isSnapshot ? 0 : Infinity,
    throwOnError: true,
  }).data;
}

export async function refreshLocalQueries(queryClient: QueryClient): Promise<void> {
  const queryKey = [LIVE_QUERY_PREFIX];
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // Invalidation alone would reuse a first load that started before the write.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Writes to the phone's database, and tells the user when that fails. */
export function useLocalMutation<Input = void, Result = void>(
  write: (repositories: Repositories, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const { repositories } = useAccount();
  const { crashReporter } = useRuntime();
  return useMutation({
    mutationFn: (input: Input) => write(repositories, input),
    onSuccess,
    onError(error) {
      crashReporter?.reportError(error);
      showToast({ message: t('common.errors.saveFailed'), tone: 'error' });
    },
  });
}
