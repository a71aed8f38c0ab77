import type { Logger } from 'pino';
import type { Config } from './config.js';
import { Cipher } from './db/cipher.js';
import { createDatabase, type Database } from './db/database.js';
import type { ReceiptVerifiers } from './entitlement/receipt-verifier.js';
import {
  DEFAULT_RATE_LIMITS,
  DEFAULT_SOCKET_LIMITS,
  type RateLimits,
  type SocketLimits,
} from './limits.js';
import { createLogger } from './logging/logger.js';
import { createSmtpMailer, type Mailer } from './mail/mailer.js';
import { RateLimiter } from './rate-limit/rate-limiter.js';
import { SessionRelay } from './sessions/session-relay.js';

/** What an entry point decides in code. No environment variable sets any of these. */
export interface ServerOptions {
  receiptVerifiers: ReceiptVerifiers;
  /** The one web origin that may call the API. */
  allowedOrigin?: string;
  rateLimits?: Partial<RateLimits>;
  socketLimits?: Partial<SocketLimits>;
  logger?: Logger;
}

/** Everything that the routes use. */
export interface Dependencies {
  cipher: Cipher;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  receiptVerifiers: ReceiptVerifiers;
  sessionRelay: SessionRelay;
  trustedProxies: string[];
  allowedOrigin: string | undefined;
}

/** Opens no connection and starts no timer. */
export function createDependencies(config: Config, options: ServerOptions): Dependencies {
  const logger = options.logger ?? createLogger(config.logLevel);
  const cipher = new Cipher(config.encryptionKey);
  const database = createDatabase(config.databaseUrl, logger);
  const rateLimiter = new RateLimiter({ ...DEFAULT_RATE_LIMITS, ...options.rateLimits });
  const socketLimits = { ...DEFAULT_SOCKET_LIMITS, ...options.socketLimits };
  return {
    cipher,
    database,
    logger,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    rateLimiter,
    receiptVerifiers: options.receiptVerifiers,
    sessionRelay: new SessionRelay(config.databaseUrl, {
      cipher,
      database,
      logger,
      rateLimiter,
      socketLimits,
    }),
    trustedProxies: config.trustedProxies,
    allowedOrigin: options.allowedOrigin,
  };
}
