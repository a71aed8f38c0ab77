import NativeMediaEngine from '../../../specs/NativeMediaEngine';
import type { EngineEvent } from '../../domain/engine/protocol';
import { createEmitter } from '../../utils/emitter';
import type { MediaEngine } from '../media-engine';

export function createDeviceEngine(): MediaEngine {
  const events = createEmitter<EngineEvent>();
  NativeMediaEngine.onEvent((eventJson) => events.emit(JSON.parse(eventJson)));
  return {
    sendCommand: (command) => NativeMediaEngine.sendCommand(JSON.stringify(command)),
    subscribeToEvents: events.subscribe,
  };
}
