import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DragMode } from '../domain/layout/layer-drag';
import type { LayoutEditorState } from './layout-editor-store';

export interface DragModeState {
  /** What dragging a layer does, in the editor and on the Preview monitor. */
  dragMode: DragMode;
}

/** Returns to moving whenever the editor opens or closes. */
export function createDragModeStore(
  editorStore: StoreApi<LayoutEditorState>,
): StoreApi<DragModeState> {
  const store = createStore<DragModeState>()(() => ({ dragMode: 'move' }));
  editorStore.subscribe(({ draft }, previous) => {
    if (draft?.id !== previous.draft?.id) {
      store.setState({ dragMode: 'move' });
    }
  });
  return store;
}
