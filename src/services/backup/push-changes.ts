import { hasLocalEdits, type BackupRecord } from '../../domain/backup/backup-record';
import type { ShowDocument } from '../../domain/document/document-schema';
import { i18n } from '../../i18n';
import { BACKUP_REFUSALS } from '../../stores/backup-store';
import { hasErrorCode } from '../api/api-client';
import { getThumbnailPath } from '../library/storage-paths';
import { downloadDocument } from './pull-changes';
import { resolveConflict } from './resolve-conflict';
import {
  findOwnRecord,
  getOwnDocumentIds,
  isSessionCurrent,
  type SyncContext,
} from './sync-context';

const MAX_THUMBNAIL_BASE64_LENGTH = Math.floor((512 * 1024) / 3) * 4;
const JPEG_BASE64_PREFIX = '/9j/';

/** Omits a thumbnail that the server would refuse, so that it cannot block the show's backup. */
async function readThumbnail(
  { platform }: SyncContext,
  documentId: string,
): Promise<string | undefined> {
  const base64 = await platform.fileSystem.readBase64(getThumbnailPath(documentId)).catch(() => '');
  return base64.startsWith(JPEG_BASE64_PREFIX) && base64.length <= MAX_THUMBNAIL_BASE64_LENGTH
    ? base64
    : undefined;
}

/** Learns whether an unanswered upload was stored. Otherwise the device conflicts with itself. */
async function confirmUpload(
  { api, ledger }: SyncContext,
  documentId: string,
  updatedAt: string,
): Promise<void> {
  const backup = await api.getDocument(documentId);
  const wasStored = backup?.document.updatedAt === updatedAt;
  await ledger.updateRecord(documentId, {
    unconfirmedUpdatedAt: null,
    ...(wasStored && { revision: backup.revision, updatedAt }),
  });
}

async function uploadDocument(
  context: SyncContext,
  document: ShowDocument,
  record: BackupRecord,
): Promise<void> {
  const { api, ledger, stores } = context;
  const { id, updatedAt } = document;
  const thumbnailTimeMs = stores.library.getState().thumbnailTimesMs[id] ?? 0;
  const hasNewThumbnail = thumbnailTimeMs > record.thumbnailTimeMs;
  const isEdited = hasLocalEdits(document, record);
  if (!isEdited && !hasNewThumbnail) {
    return;
  }

  async function saveDocument(baseRevision: number, sendsThumbnail: boolean): Promise<void> {
    const thumbnail = sendsThumbnail ? await readThumbnail(context, id) : undefined;
    const { revision } = await api.saveDocument({ baseRevision, document, thumbnail });
    await ledger.updateRecord(id, {
      revision,
      updatedAt,
      thumbnailTimeMs,
      unconfirmedUpdatedAt: null,
    });
  }

  await ledger.updateRecord(id, { unconfirmedUpdatedAt: updatedAt });
  try {
    await saveDocument(record.revision, hasNewThumbnail);
  } catch (error) {
    if (!hasErrorCode(error, 'revisionConflict')) {
      throw error;
    }
    if (isEdited) {
      await saveDocument(await resolveConflict(context, document, record), true);
    } else {
      // A thumbnail is no reason to overrule another device's edits. The next pull takes them.
      await ledger.updateRecord(id, { thumbnailTimeMs, unconfirmedUpdatedAt: null });
    }
  }
}

async function deleteBackup(
  context: SyncContext,
  documentId: string,
  { revision, updatedAt }: BackupRecord,
): Promise<void> {
  const { api, ledger, stores } = context;
  try {
    if (revision > 0) {
      await api.deleteDocument(documentId, revision);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'revisionConflict')) {
      throw error;
    }
    const backup = await api.getDocument(documentId);
    if (backup && backup.document.updatedAt !== updatedAt) {
      await ledger.removeRecord(documentId);
      await downloadDocument(context, documentId);
      const message = i18n.t('backup.deletionUndone', { name: backup.document.name });
      stores.toasts.getState().showToast({ tone: 'warning', message });
      return;
    }
    if (backup) {
      await api.deleteDocument(documentId, backup.revision);
    }
  }
  await ledger.removeRecord(documentId);
}

async function pushDocument(context: SyncContext, documentId: string): Promise<void> {
  const unconfirmedUpdatedAt = findOwnRecord(context, documentId)?.unconfirmedUpdatedAt;
  if (unconfirmedUpdatedAt) {
    await confirmUpload(context, documentId, unconfirmedUpdatedAt);
  }
  const record = findOwnRecord(context, documentId);
  const document = context.stores.library.getState().documents[documentId];
  if (record && document) {
    await uploadDocument(context, document, record);
  } else if (record?.isDeleted) {
    await deleteBackup(context, documentId, record);
  }
}

/** Sends the account's deletions, which free its quota, and then its saves. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { backup } = context.stores;
  const { records, refusals } = backup.getState();
  const ownIds = getOwnDocumentIds(context);
  const deletedIds = ownIds.filter((id) => records[id]?.isDeleted);
  const otherIds = ownIds.filter((id) => !records[id]?.isDeleted && !refusals[id]);

  for (const documentId of [...deletedIds, ...otherIds]) {
    if (!isSessionCurrent(context)) {
      return;
    }
    try {
      await pushDocument(context, documentId);
    } catch (error) {
      const refusal = BACKUP_REFUSALS.find((code) => hasErrorCode(error, code));
      if (!refusal) {
        throw error;
      }
      backup.setState((state) => ({ refusals: { ...state.refusals, [documentId]: refusal } }));
    }
  }
}
