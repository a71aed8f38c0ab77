import type { EngineCommand, EngineEvent } from '../../src/domain/engine/protocol';
import type { MediaErrorCode, MediaInfo } from '../../src/domain/engine/source-protocol';
import { createEmitter } from '../../src/utils/emitter';

export const CLIP_INFO: MediaInfo = {
  width: 1280,
  height: 720,
  frameRate: 30,
  durationUs: 10_000_000,
  hasAudio: true,
  hasAlpha: false,
};

/** Records commands and answers requests. Tests emit every other event themselves. */
export function createFakeEngine() {
  const events = createEmitter<EngineEvent>();
  const commands: EngineCommand[] = [];
  const responses = {
    probe: { info: CLIP_INFO } as { info: MediaInfo } | { errorCode: MediaErrorCode },
    isThumbnailSaved: false,
  };

  function getCommands<Type extends EngineCommand['type']>(type: Type) {
    return commands.filter(
      (command): command is Extract<EngineCommand, { type: Type }> => command.type === type,
    );
  }

  return {
    commands,
    responses,
    getCommands,
    getLastCommand: <Type extends EngineCommand['type']>(type: Type) => getCommands(type).at(-1),
    emitEvent: events.emit,
    subscribeToEvents: events.subscribe,
    sendCommand(command: EngineCommand) {
      commands.push(command);
      if (command.type === 'probeMedia') {
        events.emit({ type: 'mediaProbed', requestId: command.requestId, ...responses.probe });
      } else if (command.type === 'captureThumbnail') {
        events.emit({
          type: 'thumbnailCaptured',
          requestId: command.requestId,
          isSaved: responses.isThumbnailSaved,
        });
      }
    },
  };
}
