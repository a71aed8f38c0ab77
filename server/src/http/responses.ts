import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const errorCodeSchema = z
  .enum([
    'invalidRequest',
    'payloadTooLarge',
    'forbiddenOrigin',
    'unauthorized',
    'invalidCode',
    'emailRejected',
    'invalidReceipt',
    'receiptInUse',
    'storeNotConfigured',
    'revisionConflict',
    'documentLimitReached',
    'rateLimited',
    'notFound',
    'unavailable',
    'internal',
  ])
  .openapi('ErrorCode');

const errorSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      retryAfterSeconds: z.int().optional().openapi({ description: 'Set for rateLimited' }),
    }),
  })
  .openapi('Error');

type ErrorBody = z.infer<typeof errorSchema>;

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

type JsonResponse<Schema> = JsonContent<Schema> & { description: string };

/** A failure that a route reports to its client. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: ErrorBody['error']['code'],
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message } };
  }
}

/** A service that the server depends on has failed. `cause` is logged and never sent. */
export class UnavailableError extends ApiError {
  constructor(message: string, options?: ErrorOptions) {
    super(503, 'unavailable', message, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'rateLimited', `Rate limit exceeded, retry in ${retryAfterSeconds} s`);
  }

  override toBody(): ErrorBody {
    return { error: { ...super.toBody().error, retryAfterSeconds: this.retryAfterSeconds } };
  }
}

export function describeJsonBody<Schema>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJson<Schema>(schema: Schema, description: string): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeError(description: string): JsonResponse<typeof errorSchema> {
  return describeJson(errorSchema, description);
}

export const COMMON_ERRORS = {
  default: describeError(
    'invalidRequest (400, 415), payloadTooLarge (413), rateLimited (429), internal (500) or unavailable (503)',
  ),
};
