import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import type { CameraEvent, CameraSettings, OperatorEvent } from '../src/sessions/protocol.js';

type SessionEvent = CameraEvent | OperatorEvent;
type CameraAcceptance = Extract<CameraEvent, { type: 'accept' }>;

export type SocketClient = Awaited<ReturnType<typeof openSocket>>;

export function buildCameraSettings(passphrase = 'camera-passphrase'): CameraSettings {
  return {
    cameraName: 'Phone 1',
    showName: 'Sunday',
    resolution: '720p',
    fps: 30,
    srt: { host: '192.168.1.20', port: 9001, passphrase, latencyMs: 120 },
  };
}

export async function openSocket(serverUrl: string, query = '', options?: ClientOptions) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws${query}`, options);
  const events: SessionEvent[] = [];
  const returnedEvents = new Set<SessionEvent>();
  socket.on('message', (data) => events.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    socket,
    events,
    closeCode,
    sendMessage: (message: object) => socket.send(JSON.stringify(message)),
    /** Returns the first event of `type` that no earlier call has returned. */
    async waitForEvent<Type extends SessionEvent['type']>(type: Type) {
      for (;;) {
        const event = events.find((item) => item.type === type && !returnedEvents.has(item));
        if (event) {
          returnedEvents.add(event);
          return event as Extract<SessionEvent, { type: Type }>;
        }
        if (socket.readyState === WebSocket.CLOSED) {
          throw new Error(`The socket closed with code ${await closeCode} before event ${type}`);
        }
        await Promise.race([once(socket, 'message'), closeCode]);
      }
    },
  };
}

export async function resumeSession(serverUrl: string, token: string, options?: ClientOptions) {
  const client = await openSocket(serverUrl, '', options);
  client.sendMessage({ type: 'resume', token });
  return client;
}

export async function joinSession(serverUrl: string, code: string, options?: ClientOptions) {
  const client = await openSocket(serverUrl, `?code=${encodeURIComponent(code)}`, options);
  client.sendMessage({ type: 'join', name: 'Phone' });
  return client;
}

/** Creates a session and connects its operator. */
export async function startSession(serverUrl: string, headers: Record<string, string> = {}) {
  const response = await fetch(`${serverUrl}/sessions`, { method: 'POST', headers });
  const { code, operatorToken } = (await response.json()) as Record<
    'code' | 'operatorToken',
    string
  >;
  const operator = await resumeSession(serverUrl, operatorToken, { headers });
  await operator.waitForEvent('ready');

  /** Joins a phone, possibly on another instance, and accepts it. Consumes its pairing events. */
  async function pairPhone({ url = serverUrl, settings = buildCameraSettings() } = {}) {
    const phone = await joinSession(url, code, { headers });
    const { cameraId } = await phone.waitForEvent('pending');
    await phone.waitForEvent('join');
    await operator.waitForEvent('join');
    operator.sendMessage({ type: 'accept', cameraId, settings });
    const { token } = (await phone.waitForEvent('accept')) as CameraAcceptance;
    await phone.waitForEvent('tally');
    return { ...phone, cameraId, token };
  }

  return { code, operatorToken, operator, pairPhone };
}
