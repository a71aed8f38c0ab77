import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const errorSchema = z
  .object({
    error: z.object({ code: z.enum(['notFound', 'unavailable', 'internal']), message: z.string() }),
  })
  .openapi('Error');

type ErrorBody = z.infer<typeof errorSchema>;

interface JsonResponse<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

/** A failure that a route reports to its client. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: ErrorBody['error']['code'],
    message: string,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message } };
  }
}

export function describeJson<Schema>(schema: Schema, description: string): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeError(description: string): JsonResponse<typeof errorSchema> {
  return describeJson(errorSchema, description);
}
