import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ShowDocument } from '../domain/document/document-schema';
import type { DocumentErrorCode } from '../domain/document/parse-document';

export interface UnreadableFile {
  /** The file's name without its extension. */
  documentId: string;
  /** `readFailed` is an I/O error, so the content may be intact. */
  errorCode: DocumentErrorCode | 'readFailed';
}

export interface LibraryState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Every show as it is stored, by id. */
  documents: Record<string, ShowDocument>;
  unreadableFiles: UnreadableFile[];
  /** When each thumbnail was written, by show id. Shows without one are absent. */
  thumbnailTimesMs: Record<string, number>;
}

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore<LibraryState>()(() => ({
    loadStatus: 'loading',
    documents: {},
    unreadableFiles: [],
    thumbnailTimesMs: {},
  }));
}
