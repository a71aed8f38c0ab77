import { produce } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ShowDocument } from '../domain/document/document-schema';

export type SaveStatus = 'saved' | 'pending' | 'failed';
export type DocumentEdit = (draft: ShowDocument) => void;

export interface DocumentState {
  /** The open show. */
  document: ShowDocument | null;
  saveStatus: SaveStatus;
  /** Applies an operator's edit. The lock refuses it. */
  editDocument(edit: DocumentEdit): void;
  /** Applies an edit in spite of the lock, such as the end of a transition or unlocking. */
  forceEdit(edit: DocumentEdit): void;
  /** Returns the open show, or null if there is none or it is locked. */
  getEditableDocument(): ShowDocument | null;
}

export type DocumentStore = StoreApi<DocumentState>;

export function createDocumentStore(): DocumentStore {
  return createStore<DocumentState>()((set, get) => ({
    document: null,
    saveStatus: 'saved',
    editDocument(edit) {
      if (get().getEditableDocument()) {
        get().forceEdit(edit);
      }
    },
    forceEdit(edit) {
      const { document } = get();
      if (document) {
        set({ document: produce(document, (draft) => void edit(draft)) });
      }
    },
    getEditableDocument() {
      const { document } = get();
      return document && !document.locked ? document : null;
    },
  }));
}
