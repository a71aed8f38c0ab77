import { copyDocument, createDocument } from '../../domain/document/create-document';
import type { ShowDocument } from '../../domain/document/document-schema';
import { createUniqueName, fitName } from '../../domain/document/fields';
import { i18n } from '../../i18n';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { omitKey } from '../../utils/omit-key';
import type { TokenRevoker } from '../account/token-revoker';
import type { BackupLedger } from '../backup/backup-ledger';
import { copyDocumentSecrets } from '../document-secrets';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';
import { deleteUnusedMedia } from './delete-unused-media';
import { deleteUnusedSecrets } from './delete-unused-secrets';
import { readLibrary } from './read-library';
import { getDamagedCopyPath, getDocumentPath, getThumbnailPath } from './storage-paths';

/** The shows on this device. The library store changes only after the disk has. */
export interface LibraryService {
  loadLibrary(): Promise<void>;
  /** Writes `document` with the current time as `updatedAt`. */
  saveDocument(document: ShowDocument): Promise<void>;
  createShow(name: string): Promise<ShowDocument>;
  renameShow(documentId: string, name: string): Promise<void>;
  duplicateShow(document: ShowDocument): Promise<void>;
  deleteShow(documentId: string): Promise<void>;
  /** Deletes the show files that are reported as damaged. Their backups stay. */
  deleteDamagedFiles(): Promise<void>;
  /** Deletes the media and secrets that no show uses. It never rejects. */
  deleteUnusedData(): Promise<void>;
  /**
   * Stores another device's `document` in place of `expected`, which is absent for a new show.
   * A damaged file in its place is kept under another name.
   * Returns false, with nothing changed, if the show is open or no longer equals `expected`.
   */
  applyRemoteSave(document: ShowDocument, expected?: ShowDocument): Promise<boolean>;
  /** Deletes a show that another device deleted, under the conditions of `applyRemoteSave`. */
  applyRemoteDeletion(expected: ShowDocument): Promise<boolean>;
  /** Records that a show's thumbnail file has been written. */
  markThumbnailChanged(documentId: string): void;
}

/** The backup tells versions apart by `updatedAt`, so two saves never share one. */
function createUpdatedAt(previousUpdatedAt: string | undefined): string {
  const nowMs = Date.now();
  const isTaken = previousUpdatedAt !== undefined && Date.parse(previousUpdatedAt) === nowMs;
  return new Date(isTaken ? nowMs + 1 : nowMs).toISOString();
}

export function createLibraryService(
  context: ServiceContext,
  ledger: BackupLedger,
  revoker: TokenRevoker,
): LibraryService {
  const { fileSystem, secureStorage } = context.platform;
  const { library, preferences } = context.stores;
  const enqueue = createSerialQueue();

  function findDocument(documentId: string): ShowDocument | undefined {
    return library.getState().documents[documentId];
  }

  function isOpen(documentId: string): boolean {
    return context.stores.document.getState().document?.id === documentId;
  }

  async function writeDocument(document: ShowDocument): Promise<void> {
    await fileSystem
      .writeTextAtomically(getDocumentPath(document.id), JSON.stringify(document))
      .catch(() => {
        throw new UserError(i18n.t('errors.saveFailed', { name: document.name }));
      });
    library.setState(({ documents, unreadableFiles }) => ({
      documents: { ...documents, [document.id]: document },
      unreadableFiles: unreadableFiles.filter(({ documentId }) => documentId !== document.id),
    }));
  }

  function writeEdit(document: ShowDocument): Promise<void> {
    const updatedAt = createUpdatedAt(findDocument(document.id)?.updatedAt);
    return writeDocument({ ...document, updatedAt });
  }

  async function deleteDocument(documentId: string): Promise<void> {
    await fileSystem.deleteFile(getDocumentPath(documentId));
    library.setState(({ documents, unreadableFiles }) => ({
      documents: omitKey(documents, documentId),
      unreadableFiles: unreadableFiles.filter((file) => file.documentId !== documentId),
    }));
  }

  async function deleteThumbnail(documentId: string): Promise<void> {
    library.setState(({ thumbnailTimesMs }) => ({
      thumbnailTimesMs: omitKey(thumbnailTimesMs, documentId),
    }));
    await fileSystem.deleteFile(getThumbnailPath(documentId));
  }

  /** What a failure leaves behind is deleted by the next call, at the latest at launch. */
  async function deleteUnusedData(): Promise<void> {
    await deleteUnusedMedia(context).catch(console.warn);
    await deleteUnusedSecrets(context, revoker).catch(console.warn);
  }

  async function restoreDocument(document: ShowDocument): Promise<void> {
    const { id, name } = document;
    const isDamaged = library
      .getState()
      .unreadableFiles.some(({ documentId }) => documentId === id);
    if (isDamaged) {
      await fileSystem.copyFile(getDocumentPath(id), getDamagedCopyPath(id, Date.now()));
    }
    await writeDocument(document);
    if (isDamaged) {
      const message = i18n.t('backup.damagedRestored', { name });
      context.stores.toasts.getState().showToast({ tone: 'warning', message });
    }
  }

  /** If the operator opens the show while `applyChange` runs, the version they opened is kept. */
  function applyRemoteChange(
    documentId: string,
    expected: ShowDocument | undefined,
    applyChange: () => Promise<void>,
  ): Promise<boolean> {
    return enqueue(async () => {
      if (findDocument(documentId) !== expected || isOpen(documentId)) {
        return false;
      }
      await applyChange();
      if (expected && isOpen(documentId)) {
        await writeDocument(expected);
        return false;
      }
      return true;
    });
  }

  const service: LibraryService = {
    loadLibrary: () =>
      enqueue(async () => {
        try {
          library.setState(await readLibrary(fileSystem));
        } catch {
          library.setState({ loadStatus: 'failed' });
          return;
        }
        await deleteUnusedData();
      }),

    saveDocument: (document) => enqueue(() => writeEdit(document)),

    async createShow(name) {
      const document = createDocument(
        name,
        preferences.getState().defaultVideoSettings,
        i18n.t('outputs.kinds.record'),
      );
      await service.saveDocument(document);
      return document;
    },

    renameShow: (documentId, name) =>
      enqueue(async () => {
        const document = findDocument(documentId);
        if (document) {
          await writeEdit({ ...document, name });
        }
      }),

    async duplicateShow(document) {
      const { documents, thumbnailTimesMs } = library.getState();
      const name = fitName(document.name, i18n.t('documents.copySuffix'));
      const copy = copyDocument(document, createUniqueName(name, Object.values(documents)));
      await ledger.copyOwner(document.id, copy.id);
      await service.saveDocument(copy);
      await copyDocumentSecrets(secureStorage, document.id, copy.id);
      if (document.id in thumbnailTimesMs) {
        await fileSystem.copyFile(getThumbnailPath(document.id), getThumbnailPath(copy.id));
        service.markThumbnailChanged(copy.id);
      }
    },

    deleteShow: (documentId) =>
      enqueue(async () => {
        // A full disk must not prevent the deletion that would free it.
        await ledger.updateRecord(documentId, { isDeleted: true }).catch(console.warn);
        await deleteDocument(documentId);
        await deleteThumbnail(documentId);
        await deleteUnusedData();
      }),

    deleteDamagedFiles: () =>
      enqueue(async () => {
        for (const { documentId, errorCode } of library.getState().unreadableFiles) {
          if (errorCode === 'damaged') {
            await deleteDocument(documentId);
            await deleteThumbnail(documentId);
          }
        }
        await deleteUnusedData();
      }),

    deleteUnusedData,

    applyRemoteSave: (document, expected) =>
      applyRemoteChange(document.id, expected, () => restoreDocument(document)),

    async applyRemoteDeletion(expected) {
      const isDeleted = await applyRemoteChange(expected.id, expected, () =>
        deleteDocument(expected.id),
      );
      // Only the document can be written back, so the rest waits until the deletion is certain.
      if (isDeleted) {
        await deleteThumbnail(expected.id);
        await deleteUnusedData();
      }
      return isDeleted;
    },

    markThumbnailChanged(documentId) {
      library.setState(({ thumbnailTimesMs }) => ({
        thumbnailTimesMs: { ...thumbnailTimesMs, [documentId]: Date.now() },
      }));
    },
  };
  return service;
}
