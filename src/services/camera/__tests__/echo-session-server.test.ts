import {
  startEchoSessionServer,
  type EchoSessionServer,
} from '../../../../test/fakes/echo-session-server';
import { openNodeSocket } from '../../../../test/open-node-socket';
import { waitUntil } from '../../../../test/wait-until';
import { openSessionSocket } from '../session-socket';

let server: EchoSessionServer;
const sockets: { close(): void }[] = [];

beforeEach(async () => {
  server = await startEchoSessionServer();
});

afterEach(async () => {
  sockets.splice(0).forEach((socket) => socket.close());
  await server.close();
});

/** Resolves when the client's own handshake has come back. */
async function connectClient() {
  const listeners = { onEvent: jest.fn(), onInterrupted: jest.fn(), onEnded: jest.fn() };
  const socket = openSessionSocket(openNodeSocket, {
    serverUrl: server.url,
    credentials: { token: 'token' },
    ...listeners,
  });
  sockets.push(socket);
  await waitForCall(listeners.onEvent);
  listeners.onEvent.mockClear();
  return { ...socket, ...listeners };
}

/** Resolves to the first argument of the first call. */
async function waitForCall(listener: jest.Mock) {
  const [argument] = await waitUntil(() => listener.mock.calls[0]);
  return argument;
}

it("echoes one client's message to another", async () => {
  const phone = await connectClient();
  const tablet = await connectClient();
  phone.sendMessage({ type: 'leave' });
  expect(await waitForCall(tablet.onEvent)).toEqual({ type: 'leave' });
});

it('sends a scripted event', async () => {
  const phone = await connectClient();
  server.sendEvent({ type: 'heartbeat' });
  expect(await waitForCall(phone.onEvent)).toEqual({ type: 'heartbeat' });
});

it('closes a socket with a close code', async () => {
  const phone = await connectClient();
  server.closeSockets(4403);
  expect(await waitForCall(phone.onEnded)).toBe('removed');
});

it('drops a socket without a close code', async () => {
  const phone = await connectClient();
  server.closeSockets();
  await waitForCall(phone.onInterrupted);
  expect(phone.onEnded).not.toHaveBeenCalled();
});
