import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to `targetUrl`, so that a test can cut the link to a service. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isInterrupted = false;

  const server = createServer((socket) => {
    if (isInterrupted) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    // Of the proxied protocols, only PostgreSQL's URL can omit its port.
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function interrupt() {
    isInterrupted = true;
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    interrupt();
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    interrupt,
    /** Stops forwarding on the open connections without closing them. */
    stall: () => sockets.forEach((socket) => socket.unpipe()),
    restore() {
      isInterrupted = false;
    },
  };
}
