import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Layout } from '../domain/layout/layout-schema';
import type { DocumentStore } from './document-store';

export interface LayoutEditorState {
  /** The layout in the editor. Its name is empty until the operator types one. */
  draft: Layout | null;
  /** Oldest first, so the first entry is the layout as it was opened. */
  undoStack: Layout[];
  redoStack: Layout[];
  lastGestureId: string | undefined;
  openEditor(layout: Layout): void;
  closeEditor(): void;
  /** Consecutive edits with the same `gestureId`, such as the steps of a drag, are undone as one. */
  editDraft(edit: (draft: Layout) => Layout, gestureId?: string): void;
  undoEdit(): void;
  redoEdit(): void;
}

const CLOSED_STATE = { draft: null, undoStack: [], redoStack: [], lastGestureId: undefined };

export function hasDraftChanges({ draft, undoStack }: LayoutEditorState): boolean {
  return undoStack.length > 0 && !isEqual(draft, undoStack[0]);
}

/** The draft is no part of the show, so editing it changes nothing on air. The lock freezes it. */
export function createLayoutEditorStore(documentStore: DocumentStore): StoreApi<LayoutEditorState> {
  const { getEditableDocument } = documentStore.getState();

  const store = createStore<LayoutEditorState>()((set, get) => {
    function restoreDraft(from: 'undoStack' | 'redoStack', to: 'undoStack' | 'redoStack'): void {
      const state = get();
      const restoredDraft = state[from].at(-1);
      if (state.draft && restoredDraft && getEditableDocument()) {
        set({
          draft: restoredDraft,
          [from]: state[from].slice(0, -1),
          [to]: [...state[to], state.draft],
          lastGestureId: undefined,
        });
      }
    }

    return {
      ...CLOSED_STATE,
      openEditor(layout) {
        if (getEditableDocument()) {
          set({ ...CLOSED_STATE, draft: layout });
        }
      },
      closeEditor: () => set(CLOSED_STATE),
      editDraft(edit, gestureId) {
        const { draft, undoStack, lastGestureId } = get();
        if (!draft || !getEditableDocument()) {
          return;
        }
        const editedDraft = edit(draft);
        const isSameGesture = gestureId !== undefined && gestureId === lastGestureId;
        if (!isEqual(editedDraft, draft)) {
          set({
            draft: editedDraft,
            undoStack: isSameGesture ? undoStack : [...undoStack, draft],
            redoStack: [],
            lastGestureId: gestureId,
          });
        }
      },
      undoEdit: () => restoreDraft('undoStack', 'redoStack'),
      redoEdit: () => restoreDraft('redoStack', 'undoStack'),
    };
  });

  documentStore.subscribe(({ document }, previous) => {
    if (document?.id !== previous.document?.id) {
      store.setState(CLOSED_STATE);
    }
  });
  return store;
}
