import type { EngineCommand, EngineEvent } from '../../../src/domain/engine/protocol';

export type CommandOfType<Type> = Extract<EngineCommand, { type: Type }>;

/** What the parts of the stand-in engine share. */
export interface StandInContext {
  audioContext: AudioContext;
  emitEvent(event: EngineEvent): void;
  onCommand<Type extends EngineCommand['type']>(
    type: Type,
    handler: (command: CommandOfType<Type>) => void,
  ): void;
  /** Calls `listener` 30 times a second. Returns a function that ends the subscription. */
  onFrame(listener: () => void): () => void;
}

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  return Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
  ) as CanvasRenderingContext2D;
}
