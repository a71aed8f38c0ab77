import { RECONNECT_INTERVAL_MS, type SessionEndReason } from '../../domain/camera/camera-session';
import type { OpenSocket, Socket } from '../../platform/socket';
import { createTimer } from '../../utils/create-timer';
import { parseJson } from '../../utils/parse-json';
import type { ApiSchemas } from '../api/api-client';

/** The server sends a heartbeat every 5 s. */
const SILENCE_TIMEOUT_MS = 15_000;
const RATE_LIMITED_CLOSE_CODE: ApiSchemas['CloseCodes']['rateLimited'] = 4429;

/** After any other code, a client with a token reconnects. */
const FINAL_CLOSE_CODES = new Map<number | undefined, SessionEndReason>([
  [1009, 'invalidMessage'],
  [4400, 'invalidMessage'],
  [4401, 'invalidToken'],
  [4403, 'removed'],
  [4404, 'invalidCode'],
  [4409, 'sessionFull'],
  [4410, 'sessionEnded'],
]);

export type SessionCredentials = { token: string } | { code: string; name: string };

export interface SessionSocketOptions<Event> {
  serverUrl: string;
  credentials: SessionCredentials;
  onEvent(event: Event): void;
  /** The connection dropped or could not be made. The next attempt follows in 5 s. */
  onInterrupted(): void;
  /** No further attempt follows. */
  onEnded(reason: SessionEndReason): void;
}

export interface SessionSocket<Message> {
  /** Discards `message` while disconnected. */
  sendMessage(message: Message): void;
  /** Makes later connections resume with `token`. */
  setToken(token: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

/** Connects to a camera session, and keeps reconnecting for as long as it has a valid token. */
export function openSessionSocket<Event, Message>(
  openSocket: OpenSocket,
  options: SessionSocketOptions<Event>,
): SessionSocket<Message> {
  let { credentials } = options;
  let connection: { socket: Socket; isOpen: boolean } | null = null;
  /** The silence timeout while there is a connection, and otherwise the wait for the next one. */
  const timer = createTimer();

  function close(): void {
    const socket = connection?.socket;
    connection = null;
    timer.cancel();
    socket?.close();
  }

  function handleClose(closeCode?: number): void {
    close();
    const reason = FINAL_CLOSE_CODES.get(closeCode);
    if (reason) {
      options.onEnded(reason);
    } else if ('token' in credentials) {
      timer.startTimeout(connect, RECONNECT_INTERVAL_MS);
      options.onInterrupted();
    } else {
      options.onEnded(closeCode === RATE_LIMITED_CLOSE_CODE ? 'rateLimited' : 'unreachable');
    }
  }

  function restartSilenceTimer(): void {
    timer.startTimeout(() => handleClose(), SILENCE_TIMEOUT_MS);
  }

  function connect(): void {
    const query = 'code' in credentials ? `?code=${credentials.code}` : '';
    const handshake: ApiSchemas['HandshakeMessage'] =
      'code' in credentials
        ? { type: 'join', name: credentials.name }
        : { type: 'resume', token: credentials.token };

    const socket = openSocket(`${options.serverUrl.replace(/^http/, 'ws')}/ws${query}`, {
      onOpen() {
        if (connection?.socket === socket) {
          connection.isOpen = true;
          socket.send(JSON.stringify(handshake));
        }
      },
      onText(text) {
        const event = parseJson(text);
        if (connection?.socket === socket && event) {
          restartSilenceTimer();
          options.onEvent(event as Event);
        }
      },
      onClose(closeCode) {
        if (connection?.socket === socket) {
          handleClose(closeCode);
        }
      },
    });
    connection = { socket, isOpen: false };
    restartSilenceTimer();
  }

  connect();
  return {
    sendMessage(message) {
      if (connection?.isOpen) {
        connection.socket.send(JSON.stringify(message));
      }
    },
    setToken(token) {
      credentials = { token };
    },
    close,
  };
}
