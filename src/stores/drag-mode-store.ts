import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DragMode } from '../domain/layout/layer-drag';

export interface DragModeState {
  /** What dragging a layer does, in the editor and on the Preview monitor. */
  dragMode: DragMode;
}

export function createDragModeStore(): StoreApi<DragModeState> {
  return createStore<DragModeState>()(() => ({ dragMode: 'move' }));
}
