import { clamp } from '../../utils/clamp';
import { parseNumber } from '../../utils/parse-number';
import type { ShowDocument } from '../document/document-schema';
import type { Source } from '../source/source-schema';
import {
  MAX_TRANSITION_DURATION_MS,
  MIN_TRANSITION_DURATION_MS,
  TRANSITION_TYPES,
  type TransitionType,
} from './switcher-schema';

const DURATION_STEP_MS = 100;

export function isWipeClip(source: Source): boolean {
  return source.kind === 'media' && source.hasAlpha;
}

export function isTransitionTypeAvailable(document: ShowDocument, type: TransitionType): boolean {
  return type !== 'videoWipe' || document.sources.some(isWipeClip);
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

/** Parses `750`, `750 ms` or `0,75 s`. Returns null for other text and outside the limits. */
export function parseTransitionDuration(text: string): number | null {
  const [, numberText = '', unit = 'ms'] = /^(.*?)(ms|s)?$/.exec(text.trim().toLowerCase()) ?? [];
  const durationMs = Math.round((parseNumber(numberText) ?? NaN) * (unit === 's' ? 1000 : 1));
  return durationMs >= MIN_TRANSITION_DURATION_MS && durationMs <= MAX_TRANSITION_DURATION_MS
    ? durationMs
    : null;
}
