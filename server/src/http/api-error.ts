import { HttpStatus } from '@nestjs/common';
import { z } from 'zod';

export const fieldErrorsSchema = z.record(z.string(), z.string()).meta({
  id: 'FieldErrors',
  description: 'Maps a dot-separated field path to a code such as `required` or `too_big`.',
});
export type FieldErrors = z.infer<typeof fieldErrorsSchema>;

export const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    code: z.string(),
    message: z.string(),
    correlationId: z.string(),
    fields: fieldErrorsSchema.optional(),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export class ValidationError extends ApiError {
  constructor(readonly fields: FieldErrors) {
    super(HttpStatus.UNPROCESSABLE_ENTITY, 'validation_failed', 'The request has invalid fields.');
  }
}

export class NotFoundError extends ApiError {
  constructor(message: string) {
    super(HttpStatus.NOT_FOUND, 'not_found', message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(
      HttpStatus.TOO_MANY_REQUESTS,
      'rate_limited',
      `The rate limit is exceeded. Retry after ${retryAfterSeconds} s.`,
    );
  }
}

export class InvalidCredentialsError extends ApiError {
  constructor() {
    super(HttpStatus.UNAUTHORIZED, 'invalid_credentials', 'The email or password is wrong.');
  }
}

export class UnauthorizedError extends ApiError {
  constructor() {
    super(
      HttpStatus.UNAUTHORIZED,
      'unauthorized',
      'The token is missing, invalid, expired or revoked.',
    );
  }
}

export class AccountDeletedError extends ApiError {
  constructor() {
    super(HttpStatus.UNAUTHORIZED, 'account_deleted', 'The account is deleted.');
  }
}
