import type { HostEngine } from '../../../dev/engine/host-engine';

const SIZE = { width: 320, height: 180 };
const HEADER_BYTE_COUNT = 12;
const MESSAGE_BYTE_COUNT = HEADER_BYTE_COUNT + SIZE.width * SIZE.height * 4;

/** Returns a function that reads the newest Program picture's RGB at fractions of its size. */
export function attachProgramMonitor(host: HostEngine) {
  let picture: Buffer = Buffer.alloc(MESSAGE_BYTE_COUNT);
  host.monitorStream.on('readable', () => {
    let message: Buffer | null;
    while ((message = host.monitorStream.read(MESSAGE_BYTE_COUNT))) {
      picture = message;
    }
  });
  host.sendLine(JSON.stringify({ type: 'attachMonitor', monitorId: 1, feed: 'program', ...SIZE }));

  return (x: number, y: number) => {
    const pixelIndex = Math.floor(y * SIZE.height) * SIZE.width + Math.floor(x * SIZE.width);
    const offset = HEADER_BYTE_COUNT + pixelIndex * 4;
    return [...picture.subarray(offset, offset + 3)];
  };
}
