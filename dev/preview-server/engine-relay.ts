import type { HttpServer } from 'vite';
import { WebSocketServer, type WebSocket } from 'ws';
import { startHostEngine } from '../engine/host-engine';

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
  socket.on('message', (data) => engine.sendLine(data.toString()));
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

/** Runs one real engine for each preview tab: text messages are JSON, binary ones are pictures. */
export function addEngineRelay(httpServer: HttpServer, origin: string): void {
  const webSockets = new WebSocketServer({ noServer: true });
  httpServer.on('upgrade', (request, socket, head) => {
    if (request.url !== '/dev/engine') {
      return;
    }
    if (request.headers.origin === origin) {
      webSockets.handleUpgrade(request, socket, head, relayEngine);
    } else {
      socket.destroy();
    }
  });
}
