import type { Readable } from 'node:stream';
import { MONITOR_HEADER_BYTE_COUNT } from '../relay-protocol';

/** Splits the host's monitor stream into messages that each hold one picture with its header. */
function readMonitorPictures(
  stream: Readable,
  onPicture: (monitorId: number, message: Buffer) => void,
): void {
  let header: Buffer | null = null;
  stream.on('readable', () => {
    while ((header ??= stream.read(MONITOR_HEADER_BYTE_COUNT))) {
      const pixels: Buffer | null = stream.read(header.readInt32LE(4) * header.readInt32LE(8) * 4);
      if (!pixels) {
        return;
      }
      onPicture(header.readInt32LE(0), Buffer.concat([header, pixels]));
      header = null;
    }
  });
}

export interface MonitorRelay {
  /** The tab has drawn the last picture of `monitorId` and can take another. */
  acknowledgePicture(monitorId: number): void;
}

/**
 * Sends each monitor's newest picture once the tab has drawn the one before. A browser queues
 * WebSocket messages without a limit, so a slow tab would otherwise run out of memory.
 */
export function relayMonitors(
  stream: Readable,
  sendMessage: (message: Buffer) => void,
): MonitorRelay {
  const unacknowledgedIds = new Set<number>();
  const pendingMessages = new Map<number, Buffer>();

  function sendPendingMessage(monitorId: number): void {
    const message = pendingMessages.get(monitorId);
    if (message && !unacknowledgedIds.has(monitorId)) {
      pendingMessages.delete(monitorId);
      unacknowledgedIds.add(monitorId);
      sendMessage(message);
    }
  }

  readMonitorPictures(stream, (monitorId, message) => {
    pendingMessages.set(monitorId, message);
    sendPendingMessage(monitorId);
  });
  return {
    acknowledgePicture(monitorId) {
      unacknowledgedIds.delete(monitorId);
      sendPendingMessage(monitorId);
    },
  };
}
