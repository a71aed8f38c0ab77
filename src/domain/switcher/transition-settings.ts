import { clamp } from '../../utils/clamp';
import type { ShowDocument } from '../document/document-schema';
import type { Source } from '../source/source-schema';
import {
  MAX_TRANSITION_DURATION_MS,
  MIN_TRANSITION_DURATION_MS,
  TRANSITION_TYPES,
  type TransitionType,
} from './switcher-schema';

export const DURATION_STEP_MS = 100;

export function isWipeClip(source: Source): boolean {
  return source.kind === 'media' && source.hasAlpha;
}

export function isTransitionTypeAvailable(document: ShowDocument, type: TransitionType): boolean {
  return type !== 'videoWipe' || document.sources.some(isWipeClip);
}

/** A video wipe without a clip takes the show's first clip with alpha. Mutates `document`. */
export function setTransitionType(document: ShowDocument, type: TransitionType): void {
  if (!isTransitionTypeAvailable(document, type)) {
    return;
  }
  document.transition.type = type;
  if (type === 'videoWipe') {
    document.transition.wipeSourceId ??= document.sources.find(isWipeClip)?.id ?? null;
  }
}

export function getNextTransitionType(document: ShowDocument): TransitionType {
  const types = TRANSITION_TYPES.filter((type) => isTransitionTypeAvailable(document, type));
  return types[(types.indexOf(document.transition.type) + 1) % types.length] ?? 'cut';
}

/** Rounds `durationMs` and keeps it within the limits. Mutates `document`. */
export function setTransitionDuration(document: ShowDocument, durationMs: number): void {
  document.transition.durationMs = clamp(
    Math.round(durationMs),
    MIN_TRANSITION_DURATION_MS,
    MAX_TRANSITION_DURATION_MS,
  );
}

/** Mutates `document`. */
export function stepTransitionDuration(document: ShowDocument, stepCount: number): void {
  setTransitionDuration(document, document.transition.durationMs + stepCount * DURATION_STEP_MS);
}
