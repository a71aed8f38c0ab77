import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { addCleanup } from './cleanup';

/** Forwards loopback connections to `targetPort`, and imitates a bad network on request. */
export async function startTcpProxy(targetPort: number) {
  const clients = new Set<Socket>();
  const chunks: Buffer[] = [];
  let forwardedByteCount = 0;
  let byteLimit = Infinity;

  const server = createServer((client) => {
    const target = connect(targetPort, '127.0.0.1');
    clients.add(client);
    target.pipe(client);
    client.on('data', (chunk: Buffer) => {
      chunks.push(chunk);
      target.write(chunk);
      forwardedByteCount += chunk.length;
      if (forwardedByteCount > byteLimit) {
        client.pause();
      }
    });
    client.on('close', () => {
      clients.delete(client);
      target.end();
    });
    client.on('error', () => target.destroy());
    target.on('error', () => client.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const dropConnections = () => clients.forEach((client) => client.destroy());
  addCleanup(() => {
    dropConnections();
    return once(server.close(), 'close');
  });

  return {
    port: (server.address() as AddressInfo).port,
    dropConnections,
    getSentBytes: () => Buffer.concat(chunks),
    /** Stops reading from clients once they have sent more than `byteCount` further bytes. */
    stallAfter(byteCount: number) {
      byteLimit = forwardedByteCount + byteCount;
    },
    resume() {
      byteLimit = Infinity;
      clients.forEach((client) => client.resume());
    },
  };
}
