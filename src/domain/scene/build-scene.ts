import type { ShowDocument } from '../document/document-schema';
import type { Scene, SceneTransition } from '../engine/scene-protocol';
import { hasWatermark, type Entitlement } from '../entitlement/gates';
import type { Layout } from '../layout/layout-schema';
import { buildCompositions } from './build-compositions';
import { createFullFrameItem } from './draw-items';

export interface SceneInput {
  document: ShowDocument;
  transition: SceneTransition | null;
  isFadedToBlack: boolean;
  entitlement: Entitlement;
  /** The layout in the editor. */
  draftLayout?: Layout | null;
}

export function buildScene({
  document,
  transition,
  isFadedToBlack,
  entitlement,
  draftLayout = null,
}: SceneInput): Scene {
  return {
    compositions: buildCompositions(document, draftLayout),
    programId: document.programSourceId,
    previewId: document.previewSourceId,
    downstreamKey:
      document.dskOn && document.dskSourceId ? createFullFrameItem(document.dskSourceId) : null,
    hasWatermark: hasWatermark(entitlement),
    fadeToBlack: { isActive: isFadedToBlack, durationMs: document.transition.durationMs },
    transition,
    preloadedWipeSourceId: document.transition.wipeSourceId,
  };
}
