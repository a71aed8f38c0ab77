import { once } from 'node:events';
import WebSocket from 'ws';
import { startEchoSessionServer, type EchoSessionServer } from '../echo-session-server';

let server: EchoSessionServer;

beforeEach(async () => {
  server = await startEchoSessionServer();
});

afterEach(() => server.close());

async function openSocket() {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws?code=123456`);
  await once(socket, 'open');
  return socket;
}

it("echoes one socket's event to another", async () => {
  const [operator, phone] = [await openSocket(), await openSocket()];
  operator.send(JSON.stringify({ type: 'tally', state: 'program' }));
  const [data] = await once(phone, 'message');
  expect(JSON.parse(String(data))).toEqual({ type: 'tally', state: 'program' });
});

it('closes sockets with the given code', async () => {
  const phone = await openSocket();
  server.closeSockets(4403);
  expect((await once(phone, 'close'))[0]).toBe(4403);
});
