import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import type { EngineEvent } from '../../src/domain/engine/protocol';
import type { MediaEngine } from '../../src/platform/media-engine';
import { createEmitter } from '../../src/utils/emitter';

const HOST_PATH = path.resolve(__dirname, '../../engine/build/takedeck-host');

export interface HostEngine extends MediaEngine {
  process: ChildProcess;
  /** Sends one line as it is, which may be one of the host's own commands. */
  sendLine(line: string): void;
  /** The pictures of attached monitors, framed as engine/host/MonitorChannel.h describes. */
  monitorStream: Readable;
  /** Lets the engine complete its files, and resolves when it has exited. */
  stop(): Promise<void>;
}

/** Starts the real engine's Linux executable. */
export function startHostEngine(environment: NodeJS.ProcessEnv = {}): HostEngine {
  const hostProcess = spawn(HOST_PATH, {
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit', 'pipe'],
  });
  const closed = once(hostProcess, 'close');
  const input = hostProcess.stdin as Writable;
  const events = createEmitter<EngineEvent>();
  createInterface(hostProcess.stdout as Readable).on('line', (line) =>
    events.emit(JSON.parse(line)),
  );
  input.on('error', (error) =>
    events.emit({ type: 'error', message: `The engine host is gone: ${error.message}` }),
  );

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
    async stop() {
      input.end();
      await closed;
    },
  };
}
