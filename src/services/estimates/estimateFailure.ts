import { ApiError } from '../api/apiError';

export type EstimateFailure =
  | 'offline'
  | 'timeout'
  | 'noFood'
  | 'unreadableLabel'
  | 'invalidImage'
  | 'imageTooLarge'
  | 'invalidText'
  | 'textTooLong'
  | 'rateLimited'
  | 'tooManyPending'
  | 'queueFull'
  | 'serverError';

const FAILURES_BY_CODE: Partial<Record<string, EstimateFailure>> = {
  offline: 'offline',
  timeout: 'timeout',
  no_food: 'noFood',
  unreadable_label: 'unreadableLabel',
  payload_too_large: 'imageTooLarge',
  rate_limited: 'rateLimited',
  too_many_pending_estimates: 'tooManyPending',
  queue_full: 'queueFull',
};

export function getEstimateFailure(error: unknown): EstimateFailure {
  if (!(error instanceof ApiError)) return 'serverError';
  const { image, text } = error.fields;
  if (image) return image === 'too_big' ? 'imageTooLarge' : 'invalidImage';
  if (text) return text === 'too_big' ? 'textTooLong' : 'invalidText';
  return FAILURES_BY_CODE[error.code] ?? 'serverError';
}
