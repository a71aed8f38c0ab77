import isEqual from 'fast-deep-equal';
import type { EngineCommand } from '../../domain/engine/protocol';
import type { MediaEngine } from '../../platform/media-engine';

/** Returns a function that sends a state command unless it equals the last one of its type. */
export function createStateSender(engine: MediaEngine): (command: EngineCommand) => void {
  const lastCommands = new Map<string, EngineCommand>();
  return (command) => {
    if (!isEqual(command, lastCommands.get(command.type))) {
      lastCommands.set(command.type, command);
      engine.sendCommand(command);
    }
  };
}
