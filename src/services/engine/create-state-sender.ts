import isEqual from 'fast-deep-equal';
import type { EngineCommand } from '../../domain/engine/protocol';
import type { MediaEngine } from '../../platform/media-engine';

/** Shared by an engine's senders, because a show and camera mode set the same states in turn. */
const lastCommandsByEngine = new WeakMap<MediaEngine, Map<string, EngineCommand>>();

/** Returns a function that sends a state command unless it equals the last one of its type. */
export function createStateSender(engine: MediaEngine): (command: EngineCommand) => void {
  const lastCommands = lastCommandsByEngine.get(engine) ?? new Map<string, EngineCommand>();
  lastCommandsByEngine.set(engine, lastCommands);
  return (command) => {
    if (!isEqual(command, lastCommands.get(command.type))) {
      lastCommands.set(command.type, command);
      engine.sendCommand(command);
    }
  };
}
