import { upgradeWebSocket } from '@hono/node-server';
import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import type { WebSocket } from 'ws';
import { runTransaction } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';
import { getClientKey } from '../http/client-key.js';
import { ApiError, COMMON_ERRORS, describeError, describeJson } from '../http/responses.js';
import { getBearerToken } from '../http/secrets.js';
import { ALL_CLIENTS } from '../rate-limit/rate-limiter.js';
import {
  cameraEventSchema,
  cameraMessageSchema,
  CLOSE_CODES,
  handshakeMessageSchema,
  operatorEventSchema,
  operatorMessageSchema,
} from './protocol.js';
import { createSession, endSession, renewPairingCode } from './session-store.js';

const pairingCodeSchema = z
  .object({ code: z.string(), expiresAt: z.iso.datetime() })
  .openapi('PairingCode');

const OPERATOR_SECURITY = [{ operatorToken: [] }];
const OPERATOR_ERRORS = {
  401: describeError('unauthorized: the session has ended'),
  ...COMMON_ERRORS,
};

const SOCKET_SCHEMAS = {
  HandshakeMessage: handshakeMessageSchema,
  CameraMessage: cameraMessageSchema,
  OperatorMessage: operatorMessageSchema,
  CameraEvent: cameraEventSchema,
  OperatorEvent: operatorEventSchema,
  CloseCodes: z
    .object(
      Object.fromEntries(
        Object.entries(CLOSE_CODES).map(([reason, code]) => [reason, z.literal(code)]),
      ),
    )
    .openapi({ description: 'The WebSocket close code of each close reason' }),
};

const createSessionRoute = createRoute({
  method: 'post',
  path: '/sessions',
  operationId: 'createSession',
  responses: {
    200: describeJson(
      z.object({ ...pairingCodeSchema.shape, operatorToken: z.string() }).openapi('Session'),
      'A new camera session and its first pairing code',
    ),
    ...COMMON_ERRORS,
  },
});

const renewCodeRoute = createRoute({
  method: 'post',
  path: '/sessions/current/code',
  operationId: 'renewPairingCode',
  security: OPERATOR_SECURITY,
  responses: { 200: describeJson(pairingCodeSchema, 'A new pairing code'), ...OPERATOR_ERRORS },
});

const endSessionRoute = createRoute({
  method: 'delete',
  path: '/sessions/current',
  operationId: 'endSession',
  security: OPERATOR_SECURITY,
  responses: { 204: { description: 'Every code and token is revoked' }, ...OPERATOR_ERRORS },
});

const socketRoute = createRoute({
  method: 'get',
  path: '/ws',
  operationId: 'openSessionSocket',
  request: {
    query: z.object({
      code: z.string().optional().openapi({ description: 'The pairing code of a new phone' }),
    }),
  },
  responses: {
    101: { description: `A WebSocket of JSON messages: ${Object.keys(SOCKET_SCHEMAS).join(', ')}` },
    426: describeError('invalidRequest: the request is not a WebSocket upgrade'),
  },
});

export function createSessionRoutes({
  database,
  rateLimiter,
  sessionRelay,
  trustedProxies,
}: Dependencies): OpenAPIHono {
  const routes = new OpenAPIHono();

  routes.openapi(createSessionRoute, async (context) => {
    const clientKey = getClientKey(context, trustedProxies);
    await rateLimiter.consumeQuota(database, 'sessionsPerClient', clientKey);
    await rateLimiter.consumeQuota(database, 'sessionsOverall', ALL_CLIENTS);
    return context.json(await createSession(database), 200);
  });

  routes.openapi(renewCodeRoute, async (context) => {
    const operatorToken = getBearerToken(context);
    const clientKey = getClientKey(context, trustedProxies);
    await rateLimiter.consumeQuota(database, 'codeRenewalsPerClient', clientKey);
    // Only a valid token counts against the shared limit. Exceeding it rolls the code back.
    const pairingCode = await runTransaction(database, async (transaction) => {
      const code = await renewPairingCode(transaction, operatorToken);
      await rateLimiter.consumeQuota(transaction, 'codeRenewalsOverall', ALL_CLIENTS);
      return code;
    });
    return context.json(pairingCode, 200);
  });

  routes.openapi(endSessionRoute, async (context) => {
    await endSession(database, getBearerToken(context));
    return context.body(null, 204);
  });

  routes.openAPIRegistry.registerPath(socketRoute);
  for (const [name, schema] of Object.entries(SOCKET_SCHEMAS)) {
    routes.openAPIRegistry.register(name, schema);
  }
  // Refusals follow the upgrade as close codes, since clients cannot read an upgrade's status.
  routes.get(
    socketRoute.path,
    upgradeWebSocket((context) => {
      const clientKey = getClientKey(context, trustedProxies);
      const code = context.req.query('code');
      return {
        onOpen: (_event, { raw }) => sessionRelay.addSocket(raw as WebSocket, { clientKey, code }),
      };
    }),
    () => {
      throw new ApiError(426, 'invalidRequest', 'The request must be a WebSocket upgrade');
    },
  );

  return routes;
}
