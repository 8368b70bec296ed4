import { isAxiosError } from 'axios';
import type { ErrorBody } from './types';

/** The codes of failures in which the server gave no answer. */
const NETWORK_CODES = ['offline', 'timeout'];

export class ApiError extends Error {
  /** `code` is the server's error code, `offline` or `timeout`. */
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly fields: Record<string, string> = {},
  ) {
    super(`Request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
  }

  get isNetworkFailure(): boolean {
    return NETWORK_CODES.includes(this.code);
  }
}

/** Drops the request from an axios error, since it holds tokens and the user's data. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return error;
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const { data, status } = error.response;
  return new ApiError(data?.code ?? 'internal_error', status, data?.fields);
}
