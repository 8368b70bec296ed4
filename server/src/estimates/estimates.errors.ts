import { HttpStatus } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';

export class QueueFullError extends ApiError {
  constructor() {
    super(HttpStatus.SERVICE_UNAVAILABLE, 'queue_full', 'The estimate queue is full.');
  }
}

export class TooManyPendingEstimatesError extends ApiError {
  constructor(limit: number) {
    super(
      HttpStatus.TOO_MANY_REQUESTS,
      'too_many_pending_estimates',
      `The user has reached the limit of ${limit} pending estimates.`,
    );
  }
}

export class InvalidTransitionError extends ApiError {
  constructor(currentStatus: string, requestedStatus: string) {
    super(
      HttpStatus.CONFLICT,
      'invalid_transition',
      `The status cannot change from ${currentStatus} to ${requestedStatus}.`,
    );
  }
}
