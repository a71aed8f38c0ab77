import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from './db/time.js';

/** At most `maxCount` events per subject in a fixed window that starts at the first event. */
export const DEFAULT_RATE_LIMITS = {
  signInCodesPerAddress: { maxCount: 5, windowSeconds: 15 * MINUTE_SECONDS },
  signInCodesPerClient: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  signInFailuresPerAddress: { maxCount: 10, windowSeconds: DAY_SECONDS },
  signInAttemptsPerClient: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  receiptsPerAccount: { maxCount: 60, windowSeconds: HOUR_SECONDS },
  newDocumentsPerAccount: { maxCount: 2000, windowSeconds: DAY_SECONDS },
  sessionsPerClient: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  sessionsOverall: { maxCount: 2000, windowSeconds: HOUR_SECONDS },
  codeRenewalsPerClient: { maxCount: 60, windowSeconds: 10 * MINUTE_SECONDS },
  codeRenewalsOverall: { maxCount: 5000, windowSeconds: 10 * MINUTE_SECONDS },
  wrongPairingCodesPerClient: { maxCount: 20, windowSeconds: 10 * MINUTE_SECONDS },
  wrongPairingCodesOverall: { maxCount: 2000, windowSeconds: 10 * MINUTE_SECONDS },
  connectionsPerClient: { maxCount: 300, windowSeconds: MINUTE_SECONDS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export const DEFAULT_SOCKET_LIMITS = {
  maxSocketsPerClient: 50,
  maxSocketsOverall: 10_000,
  /** Also the window of the two message limits. */
  heartbeatIntervalMs: 5000,
  maxOperatorMessages: 1000,
  maxCameraMessages: 50,
  /** The time within which a new socket must send its first message. */
  handshakeTimeoutMs: 10_000,
  /** A socket that answers no ping for this long is terminated. */
  pongTimeoutMs: 15_000,
};

export type SocketLimits = typeof DEFAULT_SOCKET_LIMITS;
