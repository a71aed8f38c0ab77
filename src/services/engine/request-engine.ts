import type { EngineCommand, EngineEvent } from '../../domain/engine/protocol';
import type { MediaEngine } from '../../platform/media-engine';

type EngineRequest = Extract<EngineCommand, { requestId: string }>;
type EngineResponse = Extract<EngineEvent, { requestId: string }>;

/** Sends `command` and resolves to the event of `responseType` that echoes its `requestId`. */
export function requestEngine<Type extends EngineResponse['type']>(
  engine: MediaEngine,
  command: EngineRequest,
  responseType: Type,
  timeoutMs: number,
): Promise<Extract<EngineResponse, { type: Type }>> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`No ${responseType} event within ${timeoutMs} ms`));
    }, timeoutMs);
    const unsubscribe = engine.subscribeToEvents((event) => {
      if (
        event.type === responseType &&
        'requestId' in event &&
        event.requestId === command.requestId
      ) {
        clearTimeout(timer);
        unsubscribe();
        resolve(event as Extract<EngineResponse, { type: Type }>);
      }
    });
    engine.sendCommand(command);
  });
}
