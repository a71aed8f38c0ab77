import type { EngineCommand, EngineEvent } from '../domain/engine/protocol';

export interface MediaEngine {
  sendCommand(command: EngineCommand): void;
  /** Returns a function that ends the subscription. */
  subscribeToEvents(listener: (event: EngineEvent) => void): () => void;
}
