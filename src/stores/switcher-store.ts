import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ShowDocument } from '../domain/document/document-schema';
import { BLACK_SOURCE_ID } from '../domain/document/fields';
import type { SceneTransition } from '../domain/engine/scene-protocol';
import { findComposition, findSource } from '../domain/source/source-edits';
import {
  applyTake,
  createAutoTransition,
  createManualTransition,
} from '../domain/switcher/transitions';
import type { DocumentStore } from './document-store';

export interface SwitcherState {
  transition: SceneTransition | null;
  /** Progress of the T-bar's current move, from 0 to 1 in either direction. */
  tBarPosition: number;
  isTBarReversed: boolean;
  isFadedToBlack: boolean;
  selectPreview(compositionId: string): void;
  /** Cuts straight to Program, after completing a running transition. */
  takeToProgram(compositionId: string): void;
  cut(): void;
  startAuto(): void;
  moveTBar(position: number): void;
  /** Handles the engine's report. A stale `transitionId` is ignored. */
  completeTransition(transitionId: string): void;
  toggleFadeToBlack(): void;
}

export type SwitcherStore = StoreApi<SwitcherState>;

const IDLE_STATE = {
  transition: null,
  tBarPosition: 0,
  isTBarReversed: false,
  isFadedToBlack: false,
};

function replaceRemovedSources(
  transition: SceneTransition,
  document: ShowDocument,
): SceneTransition {
  const resolveId = (id: string): string => (findComposition(document, id) ? id : BLACK_SOURCE_ID);
  const fromId = resolveId(transition.fromId);
  const toId = resolveId(transition.toId);
  const wipeSourceId = findSource(document, transition.wipeSourceId)?.id ?? null;
  const updatedTransition = { ...transition, fromId, toId, wipeSourceId };
  return isEqual(updatedTransition, transition) ? transition : updatedTransition;
}

/** The switcher's state that is never saved. The buses themselves are in the document. */
export function createSwitcherStore(documentStore: DocumentStore): SwitcherStore {
  const { editDocument, forceEdit, getEditableDocument } = documentStore.getState();

  const store = createStore<SwitcherState>()((set, get) => {
    function finishTransition(): void {
      const { transition, tBarPosition, isTBarReversed } = get();
      if (transition) {
        // The buses change first: the transition still covers them, so no frame shows the old one.
        forceEdit((draft) => applyTake(draft, transition.toId));
        set({
          transition: null,
          tBarPosition: 0,
          isTBarReversed: tBarPosition > 0 ? !isTBarReversed : isTBarReversed,
        });
      }
    }

    return {
      ...IDLE_STATE,
      selectPreview(compositionId) {
        editDocument((draft) => {
          draft.previewSourceId = compositionId;
        });
      },
      takeToProgram(compositionId) {
        if (getEditableDocument()) {
          finishTransition();
          editDocument((draft) => applyTake(draft, compositionId));
        }
      },
      cut() {
        const document = getEditableDocument();
        if (document) {
          get().takeToProgram(get().transition?.toId ?? document.previewSourceId);
        }
      },
      startAuto() {
        const document = getEditableDocument();
        const { transition, tBarPosition } = get();
        if (!document || transition?.durationMs) {
          return;
        }
        const manualTransition = transition ?? createManualTransition(document, 0);
        if (manualTransition.type === 'cut') {
          get().cut();
        } else {
          set({
            transition: createAutoTransition(
              manualTransition,
              tBarPosition,
              document.transition.durationMs,
            ),
          });
        }
      },
      moveTBar(position) {
        const document = getEditableDocument();
        const { transition } = get();
        if (!document || transition?.durationMs) {
          return;
        }
        if (position <= 0) {
          set({ transition: null, tBarPosition: 0 });
          return;
        }
        const tBarPosition = Math.min(position, 1);
        set({
          transition: transition ?? createManualTransition(document, tBarPosition),
          tBarPosition,
        });
        if (tBarPosition === 1) {
          finishTransition();
        }
      },
      completeTransition(transitionId) {
        if (get().transition?.id === transitionId) {
          finishTransition();
        }
      },
      toggleFadeToBlack() {
        if (getEditableDocument()) {
          set({ isFadedToBlack: !get().isFadedToBlack });
        }
      },
    };
  });

  documentStore.subscribe(({ document }, previous) => {
    const { transition } = store.getState();
    if (document?.id !== previous.document?.id) {
      store.setState(IDLE_STATE);
    } else if (document && transition) {
      store.setState({ transition: replaceRemovedSources(transition, document) });
    }
  });
  return store;
}
