import type { Food } from '@tanjir/food-core';
import { ApiError } from './apiError';
import type { ApiClient } from './client';
import type { Schemas } from './types';

/** Shorter than the default, since the end of the result list waits for the answer. */
const SEARCH_TIMEOUT_MS = 4000;

/** Resolves to null only when the server answers that it has no such product. */
export async function getProductByBarcode(api: ApiClient, barcode: string): Promise<Food | null> {
  try {
    return await api.request<Schemas['Food']>({ method: 'GET', url: `/foods/barcode/${barcode}` });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}

export function searchProducts(api: ApiClient, text: string, signal: AbortSignal): Promise<Food[]> {
  return api.request<Schemas['Food'][]>({
    method: 'GET',
    url: '/foods/search',
    params: { q: text },
    timeout: SEARCH_TIMEOUT_MS,
    signal,
  });
}
