import { randomUUID } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { isMissingUserError } from '../database/missing-user-error.js';
import {
  AccountDeletedError,
  ApiError,
  type ErrorResponse,
  RateLimitError,
  ValidationError,
} from './api-error.js';

const ERROR_CODES: Record<number, string> = {
  [HttpStatus.UNAUTHORIZED]: 'unauthorized',
  [HttpStatus.NOT_FOUND]: 'not_found',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'payload_too_large',
  [HttpStatus.UNSUPPORTED_MEDIA_TYPE]: 'unsupported_media_type',
  [HttpStatus.TOO_MANY_REQUESTS]: 'rate_limited',
  [HttpStatus.INTERNAL_SERVER_ERROR]: 'internal_error',
  [HttpStatus.SERVICE_UNAVAILABLE]: 'service_unavailable',
};

function getStatusCode(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  // Express middleware throws `http-errors` objects, which set `expose` on a client error.
  const isClientError = error instanceof Error && 'expose' in error && error.expose === true;
  return isClientError && 'status' in error
    ? Number(error.status)
    : HttpStatus.INTERNAL_SERVER_ERROR;
}

/** Replaces the message of a framework error, because it can quote the request. */
function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isMissingUserError(error)) return new AccountDeletedError();
  const statusCode = getStatusCode(error);
  const code = ERROR_CODES[statusCode] ?? (statusCode < 500 ? 'bad_request' : 'internal_error');
  return new ApiError(statusCode, code, `${STATUS_CODES[statusCode]}.`);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const { statusCode, code, message } = convertToApiError(error);
    // A phone that loses its connection during an upload is not a fault of the server.
    const isUploadAborted = request.destroyed && !request.complete;
    if (code === 'internal_error' && !isUploadAborted) {
      this.logger.error({ err: error }, 'Unhandled error');
    }
    if (error instanceof RateLimitError) response.setHeader('Retry-After', error.retryAfterSeconds);

    const correlationId =
      typeof request.id === 'string' ? request.id : this.logUnroutedRequest(statusCode);
    const body: ErrorResponse = { statusCode, code, message, correlationId };
    if (error instanceof ValidationError) body.fields = error.fields;
    response.status(statusCode).json(body);
  }

  /** Returns a new correlation ID. Express refuses an undecodable path before the request logger. */
  private logUnroutedRequest(statusCode: number): string {
    const correlationId = randomUUID();
    this.logger.log({ correlationId, statusCode }, 'request refused');
    return correlationId;
  }
}
