import { startEchoSessionServer } from '../../../../test/fakes/echo-session-server';
import { createFakeSockets } from '../../../../test/fakes/fake-sockets';
import { openNodeSocket } from '../../../../test/open-node-socket';
import { waitUntil } from '../../../../test/wait-until';
import type { OpenSocket } from '../../../platform/socket';
import { openSessionSocket, type SessionCredentials } from '../session-socket';

const TOKEN = { token: 'secret-token' };
const CODE = { code: '482137', name: 'Stage' };

function connect(openSocket: OpenSocket, serverUrl: string, credentials: SessionCredentials) {
  const listeners = { onEvent: jest.fn(), onInterrupted: jest.fn(), onEnded: jest.fn() };
  return {
    ...listeners,
    ...openSessionSocket(openSocket, { serverUrl, credentials, ...listeners }),
  };
}

describe('with the echo server', () => {
  async function connectToEchoServer(credentials: SessionCredentials) {
    const server = await startEchoSessionServer();
    const client = connect(openNodeSocket, server.url, credentials);
    await waitUntil(() => client.onEvent.mock.calls.length > 0);
    client.close();
    await server.close();
    return server;
  }

  it('joins with the code in the address', async () => {
    const server = await connectToEchoServer(CODE);
    expect(server.requestUrls).toEqual(['/ws?code=482137']);
    expect(server.receivedMessages).toEqual([{ type: 'join', name: 'Stage' }]);
  });

  it('keeps a token out of the address', async () => {
    const server = await connectToEchoServer(TOKEN);
    expect(server.requestUrls).toEqual(['/ws']);
    expect(server.receivedMessages).toEqual([{ type: 'resume', ...TOKEN }]);
  });
});

describe('in simulated time', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function connectToFake(credentials: SessionCredentials) {
    const { sockets, openSocket } = createFakeSockets();
    return { sockets, ...connect(openSocket, 'https://example.com', credentials) };
  }

  it('uses wss for an https server', () => {
    expect(connectToFake(TOKEN).sockets[0].url).toBe('wss://example.com/ws');
  });

  it('reconnects 5 s after a drop', () => {
    const { sockets } = connectToFake(TOKEN);
    sockets[0].drop();
    jest.advanceTimersByTime(4999);
    expect(sockets).toHaveLength(1);
    jest.advanceTimersByTime(1);
    expect(sockets).toHaveLength(2);
  });

  it('drops a connection that is silent for 15 s after its last heartbeat', () => {
    const { sockets, onInterrupted } = connectToFake(TOKEN);
    jest.advanceTimersByTime(10_000);
    sockets[0].receive({ type: 'heartbeat' });
    jest.advanceTimersByTime(14_999);
    expect(onInterrupted).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('stops when the token is revoked', () => {
    const { sockets, onEnded } = connectToFake(TOKEN);
    sockets[0].drop(4401);
    jest.advanceTimersByTime(60_000);
    expect(onEnded).toHaveBeenCalledWith('invalidToken');
    expect(sockets).toHaveLength(1);
  });

  it.each([
    [1006, 'unreachable'],
    [4404, 'invalidCode'],
    [4409, 'sessionFull'],
    [4429, 'rateLimited'],
  ])('ends a pairing attempt on close code %d as %s', (closeCode, expectedReason) => {
    const { sockets, onEnded } = connectToFake(CODE);
    sockets[0].drop(closeCode);
    expect(onEnded).toHaveBeenCalledWith(expectedReason);
  });

  it('does not reconnect after it was closed', () => {
    const { sockets, close } = connectToFake(TOKEN);
    close();
    sockets[0].drop();
    jest.advanceTimersByTime(60_000);
    expect(sockets).toHaveLength(1);
  });
});
