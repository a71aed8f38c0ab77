import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import type { EngineEvent } from '../../src/domain/engine/protocol';
import type { MediaEngine } from '../../src/platform/media-engine';
import { createEmitter } from '../../src/utils/emitter';

const HOST_PATH = path.resolve(__dirname, '../../engine/build/takedeck-host');
/** While more than this waits for the host, pushes are dropped instead of queued. */
const MAX_PENDING_PUSH_BYTE_COUNT = 32 * 1024 * 1024;

export interface PushedPicture {
  /** `rgba` and `bgra` have premultiplied alpha; `nv12` is BT.709 limited range. */
  format: 'nv12' | 'rgba' | 'bgra';
  width: number;
  height: number;
  /** The planes one after the other, without padding. */
  pixels: Uint8Array;
  /** The clockwise rotation that makes the picture upright. */
  rotationDegrees?: 0 | 90 | 180 | 270;
  /** Flips the upright picture left to right. */
  isMirrored?: boolean;
  /** The time of capture, on the same clock as the source's sound. */
  timestampUs: number;
}

export interface PushedAudio {
  /** Interleaved. */
  samples: Float32Array;
  channelCount: number;
  sampleRate: number;
  /** The time at which the first sample was captured. */
  timestampUs: number;
}

export interface HostEngine extends MediaEngine {
  process: ChildProcess;
  /** Sends one line as it is, which may be one of the host's own commands. */
  sendLine(line: string): void;
  /** The pictures of attached monitors, framed as engine/host/MonitorChannel.h describes. */
  monitorStream: Readable;
  /** Feeds the `pushed` source `sourceId`. */
  pushPicture(sourceId: string, picture: PushedPicture): void;
  /** Feeds every source that has a channel of the capture device `deviceId`. */
  pushAudio(deviceId: string, audio: PushedAudio): void;
  /** Lets the engine complete its files, and resolves when it has exited. */
  stop(): Promise<void>;
}

/** Starts the real engine's Linux executable. */
export function startHostEngine(environment: NodeJS.ProcessEnv = {}): HostEngine {
  const hostProcess = spawn(HOST_PATH, {
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit', 'pipe', 'pipe'],
  });
  const closed = once(hostProcess, 'close');
  const input = hostProcess.stdin as Writable;
  const pushChannel = hostProcess.stdio[4] as Writable;
  const events = createEmitter<EngineEvent>();
  createInterface(hostProcess.stdout as Readable).on('line', (line) =>
    events.emit(JSON.parse(line)),
  );
  input.on('error', (error) =>
    events.emit({ type: 'error', message: `The engine host is gone: ${error.message}` }),
  );
  // The host may exit with pushes unread. A host that is gone is reported through `input`.
  pushChannel.on('error', () => pushChannel.destroy());

  /** Frames a message as engine/host/PushChannel.h describes. */
  function pushMessage(header: object, payload: ArrayBufferView): void {
    if (!pushChannel.writable || pushChannel.writableLength > MAX_PENDING_PUSH_BYTE_COUNT) {
      return;
    }
    const headerBytes = Buffer.from(JSON.stringify(header));
    const sizes = Buffer.alloc(8);
    sizes.writeUInt32LE(headerBytes.length, 0);
    sizes.writeUInt32LE(payload.byteLength, 4);
    const payloadBytes = new Uint8Array(payload.buffer, payload.byteOffset, payload.byteLength);
    pushChannel.write(Buffer.concat([sizes, headerBytes, payloadBytes]));
  }

  function sendLine(line: string): void {
    if (input.writable) {
      input.write(`${line}\n`);
    }
  }

  return {
    process: hostProcess,
    monitorStream: hostProcess.stdio[3] as Readable,
    sendLine,
    sendCommand: (command) => sendLine(JSON.stringify(command)),
    subscribeToEvents: events.subscribe,
    pushPicture: (sourceId, { pixels, ...fields }) => pushMessage({ sourceId, ...fields }, pixels),
    pushAudio: (deviceId, { samples, ...fields }) => pushMessage({ deviceId, ...fields }, samples),
    async stop() {
      input.end();
      await closed;
    },
  };
}
