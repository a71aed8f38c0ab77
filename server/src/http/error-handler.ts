import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import type { ZodError } from 'zod';
import { isDatabaseOutage } from '../db/database.js';
import { ApiError, RateLimitError, UnavailableError } from './responses.js';

/** Names the first invalid field and its rule, without the value. */
export function formatValidationError({ issues: [issue] }: ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'invalidRequest', error.message);
  }
  if (isDatabaseOutage(error)) {
    return new UnavailableError('The database is unreachable');
  }
  return new ApiError(500, 'internal', 'Internal server error');
}

/** Answers every failure in the API's one error shape. */
export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      logger.error({ err: error }, 'Request failed');
    }
    if (apiError instanceof RateLimitError) {
      context.header('Retry-After', String(apiError.retryAfterSeconds));
    }
    return context.json(apiError.toBody(), apiError.status);
  };
}
