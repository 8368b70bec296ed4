import type { ApiClient } from './client';
import type { Schemas } from './types';

export function exchangeChanges(
  api: ApiClient,
  userId: string,
  data: Schemas['SyncRequest'],
): Promise<Schemas['SyncResponse']> {
  return api.request({ method: 'POST', url: '/sync', data }, userId);
}
