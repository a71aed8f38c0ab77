import type { HttpServer } from 'vite';
import { WebSocketServer, type WebSocket } from 'ws';
import { startHostEngine, type HostEngine } from '../engine/host-engine';
import { PUSH_HEADER_BYTE_COUNT, type PushHeader, type RelayCommand } from '../relay-protocol';
import { relayMonitors } from './monitor-relay';
import { startSimulatedCapture } from './simulated-capture';
import { relayWebPage } from './web-page-relay';

function pushPicture(engine: HostEngine, message: Buffer): void {
  const { sourceId, ...size }: PushHeader = JSON.parse(
    message.toString('utf8', 0, PUSH_HEADER_BYTE_COUNT),
  );
  engine.pushPicture(sourceId, {
    format: 'rgba',
    ...size,
    pixels: message.subarray(PUSH_HEADER_BYTE_COUNT),
    timestampUs: Date.now() * 1000,
  });
}

function relayEngine(socket: WebSocket): void {
  const engine = startHostEngine();
  const monitors = relayMonitors(engine.monitorStream, (message) => socket.send(message));
  let stopCapture: (() => void) | null = null;

  function runCommand(line: string): void {
    const command: RelayCommand = JSON.parse(line);
    if (command.type === 'simulateCapture') {
      stopCapture?.();
      stopCapture = command.device && startSimulatedCapture(engine, command.device);
    } else if (command.type === 'acknowledgePicture') {
      monitors.acknowledgePicture(command.monitorId);
    } else {
      engine.sendLine(line);
    }
  }

  engine.subscribeToEvents((event) => socket.send(JSON.stringify(event)));
  socket.on('message', (data: Buffer, isBinary) =>
    isBinary ? pushPicture(engine, data) : runCommand(data.toString()),
  );
  socket.on('close', () => {
    stopCapture?.();
    void engine.stop();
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
