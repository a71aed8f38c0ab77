import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps only fields that hold no request data. Drizzle's message lists the query's parameters,
 * and pg attaches row values and its connection settings.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: serializeError(error.cause) };
  }
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a JSON logger. Pass errors in the `err` field, with a message of your own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
