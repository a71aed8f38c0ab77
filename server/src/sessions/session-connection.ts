import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { z } from 'zod';
import type { Cipher } from '../db/cipher.js';
import type { Database } from '../db/database.js';
import { RateLimitError } from '../http/responses.js';
import { codeSchema, generateToken } from '../http/secrets.js';
import type { SocketLimits } from '../limits.js';
import { ALL_CLIENTS, type RateLimiter } from '../rate-limit/rate-limiter.js';
import type { ChangeListener } from './change-listener.js';
import { acquireLease, releaseLeases } from './lease-store.js';
import type { MessageSocket, SocketHandler } from './message-socket.js';
import {
  addPendingCamera,
  deleteParticipants,
  listParticipants,
  matchConnection,
  matchOperatedCamera,
  resumeParticipant,
  updateParticipants,
  type Participant,
} from './participant-store.js';
import { decryptPassphrase, encryptPassphrase } from './passphrase-encryption.js';
import {
  cameraMessageSchema,
  CloseError,
  handshakeMessageSchema,
  operatorMessageSchema,
  type CameraMessage,
  type CloseReason,
  type HandshakeMessage,
  type OperatorMessage,
} from './protocol.js';
import { findSessionId } from './session-store.js';
import { SessionView } from './session-view.js';

export interface ConnectionDependencies {
  cipher: Cipher;
  database: Database;
  /** For tally and status only. */
  tallyDatabase: Database;
  changeListener: ChangeListener;
  rateLimiter: RateLimiter;
  socketLimits: SocketLimits;
  logger: Logger;
}

export interface ConnectionRequest {
  clientKey: string;
  /** The `code` query parameter of a phone that is pairing. */
  code: string | undefined;
}

function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Message {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new CloseError('invalidMessage');
  }
}

/** Authenticates one socket and writes its messages to the database. Events come from its view. */
export class SessionConnection implements SocketHandler {
  readonly id = randomUUID();
  private role: Participant['role'] | undefined;
  private pairingSessionId: string | undefined;
  private needsLeaseRelease = false;
  private handshakeTimer: NodeJS.Timeout | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly socket: MessageSocket,
    private readonly request: ConnectionRequest,
  ) {}

  async handleOpen(): Promise<void> {
    const { database, rateLimiter, socketLimits } = this.dependencies;
    const { clientKey, code } = this.request;
    await rateLimiter.consumeQuota(database, 'connectionsPerClient', clientKey);
    this.needsLeaseRelease = true;
    await acquireLease(database, this.id, clientKey, socketLimits);
    if (code !== undefined) {
      this.pairingSessionId = await this.verifyPairingCode(code);
    }
    this.handshakeTimer = setTimeout(
      () => this.socket.close('timeout'),
      socketLimits.handshakeTimeoutMs,
    );
  }

  async handleMessage(text: string): Promise<void> {
    switch (this.role) {
      case 'operator':
        return this.handleOperatorMessage(parseMessage(operatorMessageSchema, text));
      case 'camera':
        return this.handleCameraMessage(parseMessage(cameraMessageSchema, text));
      case undefined:
        return this.handleHandshake(parseMessage(handshakeMessageSchema, text));
    }
  }

  async handleClose(): Promise<void> {
    clearTimeout(this.handshakeTimer);
    this.unsubscribe?.();
    if (this.needsLeaseRelease) {
      await releaseLeases(this.dependencies.database, [this.id]);
    }
  }

  handleError(error: unknown): CloseReason {
    if (error instanceof CloseError) {
      return error.reason;
    }
    if (error instanceof RateLimitError) {
      return 'rateLimited';
    }
    this.dependencies.logger.error({ err: error }, 'Session socket failed');
    return 'unavailable';
  }

  /** Counts the attempt first and refunds a correct one, so parallel guesses gain nothing. */
  private async verifyPairingCode(codeText: string): Promise<string> {
    const { database, rateLimiter } = this.dependencies;
    const { clientKey } = this.request;
    await rateLimiter.consumeQuota(database, 'wrongPairingCodesPerClient', clientKey);
    await rateLimiter.consumeQuota(database, 'wrongPairingCodesOverall', ALL_CLIENTS);
    const { data: code } = codeSchema.safeParse(codeText);
    const sessionId = code && (await findSessionId(database, code));
    if (!sessionId) {
      throw new CloseError('invalidCode');
    }
    await rateLimiter.refundQuota(database, 'wrongPairingCodesPerClient', clientKey);
    await rateLimiter.refundQuota(database, 'wrongPairingCodesOverall', ALL_CLIENTS);
    return sessionId;
  }

  private async handleHandshake(message: HandshakeMessage): Promise<void> {
    const { database } = this.dependencies;
    clearTimeout(this.handshakeTimer);
    if (message.type === 'resume') {
      const participant = await resumeParticipant(database, message.token, this.id);
      return this.enterSession(participant, message.token);
    }

    if (this.pairingSessionId === undefined) {
      throw new CloseError('invalidCode');
    }
    // The token stays in this process until the operator accepts the camera.
    const token = generateToken();
    const camera = await addPendingCamera(database, {
      sessionId: this.pairingSessionId,
      connectionId: this.id,
      name: message.name,
      token,
    });
    return this.enterSession(camera, token);
  }

  private async enterSession({ id, role, sessionId }: Participant, token: string): Promise<void> {
    const { changeListener, cipher, database, socketLimits } = this.dependencies;
    this.role = role;
    if (role === 'operator') {
      this.socket.maxMessageCount = socketLimits.maxOperatorMessages;
    }
    const viewer = { participantId: id, role, connectionId: this.id, token };
    const view = new SessionView(viewer, this.socket);
    const decryptOwnRow = (row: Participant): Participant =>
      row.id === id ? decryptPassphrase(cipher, row) : row;
    this.unsubscribe = await changeListener.subscribeToSession(sessionId, {
      handleChange: (change) =>
        view.applyChange({ ...change, participant: decryptOwnRow(change.participant) }),
      // A closed socket shows "Tally offline"; an open one would show a stale tally as current.
      handleInterruption: () => this.socket.close('unavailable'),
    });
    view.applySnapshot((await listParticipants(database, sessionId)).map(decryptOwnRow));
  }

  /** A message for an unknown camera is ignored, as it can cross that camera's `leave`. */
  private async handleOperatorMessage(message: OperatorMessage): Promise<void> {
    const { cipher, database, tallyDatabase } = this.dependencies;
    const camera = matchOperatedCamera(this.id, message.cameraId);
    switch (message.type) {
      case 'accept':
        await updateParticipants(database, camera, {
          settings: encryptPassphrase(cipher, message.settings),
        });
        break;
      case 'tally':
        await updateParticipants(tallyDatabase, camera, { tally: message.state });
        break;
      case 'remove':
        await deleteParticipants(database, camera, 'removed');
        break;
    }
  }

  private async handleCameraMessage(message: CameraMessage): Promise<void> {
    const { database, tallyDatabase } = this.dependencies;
    const camera = matchConnection(this.id);
    switch (message.type) {
      case 'status':
        await updateParticipants(tallyDatabase, camera, { status: message.status });
        break;
      case 'leave':
        await deleteParticipants(database, camera, 'left');
        break;
    }
  }
}
