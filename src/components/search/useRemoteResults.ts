import { normalizeText, parseFoodQuery, type Food } from '@tanjir/food-core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { parseKcalInput } from '@/domain/numberInput';
import { removeListedProducts } from '@/domain/remoteResults';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCustomFoods } from '@/hooks/useFoods';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { ApiError } from '@/services/api/apiError';
import { searchProducts } from '@/services/api/foodsApi';
import type { SearchResults } from './useSearchSections';

export const REMOTE_DEBOUNCE_MS = 350;
const MIN_TEXT_LENGTH = 3;

export interface RemoteResults {
  status: 'loading' | 'done' | 'offline' | 'failed';
  foods: Food[];
}

function getRemoteText(text: string): string | null {
  const { foodText } = parseFoodQuery(text);
  const isSearchable = normalizeText(foodText).length >= MIN_TEXT_LENGTH;
  return isSearchable && parseKcalInput(text) === null ? foodText : null;
}

/** Searches the server for the products that `localResults` do not list. */
export function useRemoteResults(localResults: SearchResults | undefined): RemoteResults {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const customFoods = useCustomFoods() ?? [];
  const text = getRemoteText(localResults?.text ?? '');
  const settledText = useDebouncedValue(text, REMOTE_DEBOUNCE_MS);

  const { data, error } = useQuery({
    queryKey: ['remoteSearch', text],
    queryFn: settledText ? ({ signal }) => searchProducts(api, settledText, signal) : skipToken,
    enabled: isOnline && Boolean(settledText),
    refetchOnReconnect: false,
  });

  if (text === null) return { status: 'done', foods: [] };
  if (data) {
    const localFoods = localResults?.sections.flatMap((section) => section.foods) ?? [];
    return { status: 'done', foods: removeListedProducts(data, localFoods, customFoods) };
  }
  if (!isOnline) return { status: 'offline', foods: [] };
  if (!error || !settledText) return { status: 'loading', foods: [] };
  const isOffline = error instanceof ApiError && error.code === 'offline';
  return { status: isOffline ? 'offline' : 'failed', foods: [] };
}
