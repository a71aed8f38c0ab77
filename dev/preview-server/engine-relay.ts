import type { HttpServer } from 'vite';
import { WebSocketServer, type WebSocket } from 'ws';
import { startHostEngine } from '../engine/host-engine';
import { PUSH_HEADER_BYTE_COUNT, type PushHeader } from '../push-message';
import { relayWebPage } from './web-page-relay';

const PICTURE_HEADER_BYTE_COUNT = 12;
const MAX_BUFFERED_BYTE_COUNT = 8_000_000;

/** Returns the length of the first picture in `bytes`, or Infinity if its header is incomplete. */
function getPictureByteCount(bytes: Buffer): number {
  return bytes.length < PICTURE_HEADER_BYTE_COUNT
    ? Infinity
    : PICTURE_HEADER_BYTE_COUNT + bytes.readInt32LE(4) * bytes.readInt32LE(8) * 4;
}

function relayEngine(socket: WebSocket): void {
  const engine = startHostEngine();
  engine.subscribeToEvents((event) => socket.send(JSON.stringify(event)));
  socket.on('message', (data: Buffer, isBinary) => {
    if (!isBinary) {
      engine.sendLine(data.toString());
      return;
    }
    const { sourceId, ...size }: PushHeader = JSON.parse(
      data.toString('utf8', 0, PUSH_HEADER_BYTE_COUNT),
    );
    const pixels = data.subarray(PUSH_HEADER_BYTE_COUNT);
    engine.pushPicture(sourceId, {
      format: 'rgba',
      ...size,
      pixels,
      timestampUs: Date.now() * 1000,
    });
  });
  socket.on('close', engine.stop);

  let pendingBytes = Buffer.alloc(0);
  engine.monitorStream.on('data', (chunk: Buffer) => {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    while (pendingBytes.length >= getPictureByteCount(pendingBytes)) {
      const byteCount = getPictureByteCount(pendingBytes);
      socket.send(pendingBytes.subarray(0, byteCount), () => engine.monitorStream.resume());
      pendingBytes = pendingBytes.subarray(byteCount);
    }
    if (socket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT) {
      engine.monitorStream.pause();
    }
  });
}

/**
 * Runs one real engine for each preview tab, and one page for each web source. Text messages are
 * JSON, and binary ones are pictures.
 */
export function addEngineRelay(httpServer: HttpServer, origin: string): void {
  const webSockets = new WebSocketServer({ noServer: true });
  httpServer.on('upgrade', (request, socket, head) => {
    const [route, query = ''] = (request.url ?? '').split('?');
    if (route !== '/dev/engine' && route !== '/dev/web-page') {
      return;
    }
    if (request.headers.origin !== origin) {
      socket.destroy();
    } else if (route === '/dev/engine') {
      webSockets.handleUpgrade(request, socket, head, relayEngine);
    } else {
      webSockets.handleUpgrade(request, socket, head, (webSocket) =>
        relayWebPage(webSocket, query),
      );
    }
  });
}
