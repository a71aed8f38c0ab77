import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { ApiError } from './responses.js';

/** Logs the route's pattern and not the URL, whose query can hold a pairing code. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTimeMs = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTimeMs),
      },
      'Request',
    );
  };
}

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const limitStream = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError(413, 'payloadTooLarge', `The request body exceeds ${maxBytes} bytes`);
    },
  });
  // Node enforces Content-Length, and skipping `bodyLimit` avoids a Web stream for the body.
  return (context, next) =>
    Number(context.req.header('Content-Length')) <= maxBytes ? next() : limitStream(context, next);
}

function isSameHost(origin: string, host: string | undefined): boolean {
  const originUrl = URL.parse(origin);
  return originUrl !== null && originUrl.host === URL.parse(`${originUrl.protocol}//${host}`)?.host;
}

/**
 * Rejects requests from web pages other than `allowedOrigin`; CORS alone does not cover WebSocket
 * upgrades. React Native's WebSocket sends the server's own address as its origin.
 */
export function rejectForeignOrigins(allowedOrigin: string | undefined): MiddlewareHandler {
  return async (context, next) => {
    const origin = context.req.header('Origin');
    if (origin && origin !== allowedOrigin && !isSameHost(origin, context.req.header('Host'))) {
      throw new ApiError(403, 'forbiddenOrigin', 'The Origin header is not allowed');
    }
    await next();
  };
}
