import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bus, Selection } from '../domain/switcher/selection';
import type { DocumentStore } from './document-store';

export interface SelectionState extends Selection {
  selectBus(bus: Bus): void;
  selectLayer(layerId: string | null): void;
  selectChannel(channelIndex: number | null): void;
}

const PREVIEW_SELECTION: Selection = { bus: 'preview', layerId: null, channelIndex: null };

/** Returns to Preview whenever a bus changes, so Program is only ever controlled by choice. */
export function createSelectionStore(documentStore: DocumentStore): StoreApi<SelectionState> {
  const store = createStore<SelectionState>()((set) => {
    function changeSelection(changes: Partial<Selection>): void {
      if (documentStore.getState().getEditableDocument()) {
        set(changes);
      }
    }
    return {
      ...PREVIEW_SELECTION,
      selectBus: (bus) => changeSelection({ ...PREVIEW_SELECTION, bus }),
      selectLayer: (layerId) => changeSelection({ layerId, channelIndex: null }),
      selectChannel: (channelIndex) => changeSelection({ channelIndex }),
    };
  });

  documentStore.subscribe(({ document }, { document: previous }) => {
    if (
      document?.programSourceId !== previous?.programSourceId ||
      document?.previewSourceId !== previous?.previewSourceId
    ) {
      store.setState(PREVIEW_SELECTION);
    }
  });
  return store;
}
