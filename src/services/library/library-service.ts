import { copyDocument, createDocument } from '../../domain/document/create-document';
import type { ShowDocument } from '../../domain/document/document-schema';
import { createUniqueName, fitName } from '../../domain/document/fields';
import { i18n } from '../../i18n';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { omitKey } from '../../utils/omit-key';
import { copyDocumentSecrets, deleteDocumentSecrets } from '../document-secrets';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';
import { deleteUnusedMedia } from './delete-unused-media';
import { readLibrary } from './read-library';
import { getDocumentPath, getThumbnailPath } from './storage-paths';

/** The shows on this device. The library store changes only after the disk has. */
export interface LibraryService {
  loadLibrary(): Promise<void>;
  /** Writes `document` with the current time as `updatedAt`. */
  saveDocument(document: ShowDocument): Promise<void>;
  createShow(name: string): Promise<ShowDocument>;
  duplicateShow(document: ShowDocument): Promise<void>;
  deleteShow(documentId: string): Promise<void>;
  /** Records that a show's thumbnail file has been written. */
  markThumbnailChanged(documentId: string): void;
}

export function createLibraryService(context: ServiceContext): LibraryService {
  const { fileSystem, secureStorage } = context.platform;
  const { library, preferences } = context.stores;
  const enqueue = createSerialQueue();

  const service: LibraryService = {
    loadLibrary: () =>
      enqueue(async () => {
        try {
          library.setState(await readLibrary(fileSystem));
        } catch {
          library.setState({ loadStatus: 'failed' });
          return;
        }
        await deleteUnusedMedia(context).catch(console.warn);
      }),

    saveDocument: (document) =>
      enqueue(async () => {
        const savedDocument = { ...document, updatedAt: new Date().toISOString() };
        await fileSystem
          .writeTextAtomically(getDocumentPath(document.id), JSON.stringify(savedDocument))
          .catch(() => {
            throw new UserError(i18n.t('errors.saveFailed', { name: document.name }));
          });
        library.setState(({ documents }) => ({
          documents: { ...documents, [document.id]: savedDocument },
        }));
      }),

    async createShow(name) {
      const document = createDocument(
        name,
        preferences.getState().defaultVideoSettings,
        i18n.t('outputs.kinds.record'),
      );
      await service.saveDocument(document);
      return document;
    },

    async duplicateShow(document) {
      const { documents, thumbnailTimesMs } = library.getState();
      const name = fitName(document.name, i18n.t('documents.copySuffix'));
      const copy = copyDocument(document, createUniqueName(name, Object.values(documents)));
      await service.saveDocument(copy);
      await copyDocumentSecrets(secureStorage, document.id, copy.id);
      if (document.id in thumbnailTimesMs) {
        await fileSystem.copyFile(getThumbnailPath(document.id), getThumbnailPath(copy.id));
        service.markThumbnailChanged(copy.id);
      }
    },

    deleteShow: (documentId) =>
      enqueue(async () => {
        await deleteDocumentSecrets(secureStorage, documentId);
        await fileSystem.deleteFile(getDocumentPath(documentId));
        library.setState(({ documents, thumbnailTimesMs }) => ({
          documents: omitKey(documents, documentId),
          thumbnailTimesMs: omitKey(thumbnailTimesMs, documentId),
        }));
        await fileSystem.deleteFile(getThumbnailPath(documentId));
        await deleteUnusedMedia(context);
      }),

    markThumbnailChanged(documentId) {
      library.setState(({ thumbnailTimesMs }) => ({
        thumbnailTimesMs: { ...thumbnailTimesMs, [documentId]: Date.now() },
      }));
    },
  };
  return service;
}
