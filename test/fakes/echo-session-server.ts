import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import type { components } from '../../src/services/api/schema.generated';

type Schemas = components['schemas'];
type ClientMessage = Schemas['HandshakeMessage' | 'CameraMessage' | 'OperatorMessage'];
type ServerEvent = Schemas['CameraEvent' | 'OperatorEvent'];

export interface EchoSessionServer {
  /** The server address as the app stores it, such as `http://127.0.0.1:40000`. */
  url: string;
  /** The path and query of each connection so far. */
  requestUrls: string[];
  receivedMessages: ClientMessage[];
  /** Sends `event` to every open socket. */
  sendEvent(event: ServerEvent): void;
  /** Closes every socket with `closeCode`, or drops it without a close frame if that is omitted. */
  closeSockets(closeCode?: number): void;
  close(): Promise<void>;
}

/**
 * Starts a loopback WebSocket server that echoes each message to every socket, the sender's
 * included. It applies none of the real server's rules; a test scripts those with `sendEvent`.
 */
export async function startEchoSessionServer(): Promise<EchoSessionServer> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/ws' });
  const requestUrls: string[] = [];
  const receivedMessages: ClientMessage[] = [];

  function broadcastText(text: string): void {
    server.clients.forEach((socket) => socket.send(text));
  }

  function closeSockets(closeCode?: number): void {
    server.clients.forEach((socket) => (closeCode ? socket.close(closeCode) : socket.terminate()));
  }

  server.on('connection', (socket, request) => {
    requestUrls.push(request.url ?? '');
    socket.on('message', (data) => {
      receivedMessages.push(JSON.parse(data.toString()));
      broadcastText(data.toString());
    });
  });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestUrls,
    receivedMessages,
    sendEvent: (event) => broadcastText(JSON.stringify(event)),
    closeSockets,
    async close() {
      closeSockets();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
