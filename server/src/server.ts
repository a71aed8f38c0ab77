import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import { createApp } from './app.js';
import { deleteExpiredRows } from './cleanup.js';
import type { Config } from './config.js';
import { createDependencies, type ServerOptions } from './dependencies.js';
import { startPeriodicTask } from './periodic-task.js';
import { MAX_MESSAGE_BYTES } from './sessions/protocol.js';

const CLEANUP_INTERVAL_MS = 10 * 60_000;
const CONNECTION_MAINTENANCE_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

/** `closeTimeout` bounds the wait for a peer's answer to a close frame. */
const WEB_SOCKET_OPTIONS = { noServer: true, maxPayload: MAX_MESSAGE_BYTES, closeTimeout: 2000 };

export interface RunningServer {
  port: number;
  /** Finishes requests in progress, closes sockets with code 1012, then leaves the database. */
  close(): Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  // `close` leaves a keep-alive connection open if a request was in progress on it.
  const pollTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(pollTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(config: Config, options: ServerOptions): Promise<RunningServer> {
  const dependencies = createDependencies(config, options);
  const { database, logger, sessionRelay } = dependencies;

  const server = serve({
    fetch: createApp(dependencies).fetch,
    hostname: config.host,
    port: config.port,
    serverOptions: { requestTimeout: REQUEST_TIMEOUT_MS },
    websocket: { server: new WebSocketServer(WEB_SOCKET_OPTIONS) },
  }) as Server;
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  logger.info({ host: config.host, port }, 'Listening');

  const tasks = [
    startPeriodicTask(() => deleteExpiredRows(database), {
      name: 'cleanup',
      intervalMs: CLEANUP_INTERVAL_MS,
      logger,
    }),
    startPeriodicTask(() => sessionRelay.maintainConnections(), {
      name: 'connection maintenance',
      intervalMs: CONNECTION_MAINTENANCE_INTERVAL_MS,
      logger,
    }),
  ];

  async function closeServer(): Promise<void> {
    await Promise.all([
      closeHttpServer(server),
      sessionRelay.close(),
      ...tasks.map((task) => task.stop()),
    ]);
    await database.$client.end();
    logger.info('Stopped');
  }

  let closing: Promise<void> | undefined;
  return { port, close: () => (closing ??= closeServer()) };
}

/** Resolves on the first SIGINT or SIGTERM. */
export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
