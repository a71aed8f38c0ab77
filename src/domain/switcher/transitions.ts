import { createId } from '../../utils/create-id';
import type { ShowDocument } from '../document/document-schema';
import type { SceneTransition } from '../engine/scene-protocol';

/** Starts a transition from Program to Preview that the T-bar moves. */
export function createManualTransition(document: ShowDocument, position: number): SceneTransition {
  return {
    id: createId(),
    type: document.transition.type,
    fromId: document.programSourceId,
    toId: document.previewSourceId,
    startPosition: position,
    durationMs: null,
    wipeSourceId: document.transition.wipeSourceId,
  };
}

/** Hands `transition` to the engine's clock, for the share of `fullDurationMs` that remains. */
export function createAutoTransition(
  transition: SceneTransition,
  position: number,
  fullDurationMs: number,
): SceneTransition {
  const durationMs = Math.max(1, Math.round(fullDurationMs * (1 - position)));
  return { ...transition, id: createId(), startPosition: position, durationMs };
}

/** Puts `incomingId` on Program and swaps, unless another Preview was selected. Mutates `document`. */
export function applyTake(document: ShowDocument, incomingId: string): void {
  if (document.previewSourceId === incomingId) {
    document.previewSourceId = document.programSourceId;
  }
  document.programSourceId = incomingId;
}
