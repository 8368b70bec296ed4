import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Estimate = Schemas['Estimate'];
export type EstimateKind = Schemas['EstimateKind'];
export type ImageKind = Exclude<EstimateKind, 'text'>;
export type EstimateOutcome = Schemas['UpdateEstimateRequest']['status'];
export type EstimateInput = { kind: 'text'; text: string } | { kind: ImageKind; image: Blob };

/** Longer than the default, since a label image can take that long on a weak mobile signal. */
const IMAGE_UPLOAD_TIMEOUT_MS = 30_000;

export async function createEstimate(
  api: ApiClient,
  input: EstimateInput,
  signal: AbortSignal,
): Promise<string> {
  const data = new FormData();
  data.append('kind', input.kind);
  if (input.kind === 'text') data.append('text', input.text);
  else data.append('image', input.image);
  const { id } = await api.request<Schemas['CreateEstimateResponse']>({
    method: 'POST',
    url: '/estimates',
    data,
    signal,
    timeout: input.kind === 'text' ? undefined : IMAGE_UPLOAD_TIMEOUT_MS,
  });
  return id;
}

export function getEstimate(api: ApiClient, id: string, signal: AbortSignal): Promise<Estimate> {
  return api.request({ method: 'GET', url: `/estimates/${id}`, signal });
}

export function updateEstimate(
  api: ApiClient,
  id: string,
  status: EstimateOutcome,
): Promise<Estimate> {
  return api.request({ method: 'PATCH', url: `/estimates/${id}`, data: { status } });
}
