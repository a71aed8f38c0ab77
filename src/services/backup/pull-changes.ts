import { createBackupRecord, hasLocalEdits } from '../../domain/backup/backup-record';
import type { ShowDocument } from '../../domain/document/document-schema';
import { parseDocument } from '../../domain/document/parse-document';
import type { ApiSchemas } from '../api/api-client';
import { getThumbnailPath } from '../library/storage-paths';
import {
  findOwnRecord,
  getOwnDocumentIds,
  isSessionCurrent,
  type SyncContext,
} from './sync-context';

/** Stores the server's version in place of `localDocument`, unless that is opened or edited. */
export async function downloadDocument(
  { api, ledger, library, platform, session, stores }: SyncContext,
  documentId: string,
  localDocument?: ShowDocument,
): Promise<void> {
  const backup = await api.getDocument(documentId);
  if (!backup) {
    return;
  }
  const result = parseDocument(backup.document);
  if (!('document' in result)) {
    stores.backup.setState((state) => ({ unreadableBackupCount: state.unreadableBackupCount + 1 }));
    return;
  }
  await ledger.claimDocuments([documentId], session.email);
  if (!(await library.applyRemoteSave(result.document, localDocument))) {
    return;
  }
  if (backup.thumbnail !== null) {
    await platform.fileSystem.writeBase64(getThumbnailPath(documentId), backup.thumbnail);
    library.markThumbnailChanged(documentId);
  }
  await ledger.updateRecord(documentId, {
    revision: backup.revision,
    updatedAt: result.document.updatedAt,
    thumbnailTimeMs: stores.library.getState().thumbnailTimesMs[documentId] ?? 0,
    unconfirmedUpdatedAt: null,
  });
}

async function applySummary(
  context: SyncContext,
  { id, revision, deleted }: ApiSchemas['DocumentSummary'],
): Promise<void> {
  const { ledger, library, session, stores } = context;
  const { documents, unreadableFiles } = stores.library.getState();
  const document = documents[id];
  const record = stores.backup.getState().records[id] ?? createBackupRecord(session.email);
  const isExcluded =
    record.ownerEmail !== session.email ||
    (record.isDeleted && !document) ||
    unreadableFiles.some(
      ({ documentId, errorCode }) => documentId === id && errorCode !== 'damaged',
    );
  // Local edits meet the other version when they are uploaded.
  if (
    isExcluded ||
    (document && (record.revision === revision || hasLocalEdits(document, record)))
  ) {
    return;
  }
  if (!deleted) {
    await downloadDocument(context, id, document);
  } else if (document && (await library.applyRemoteDeletion(document))) {
    await ledger.removeRecord(id);
  }
}

/** Restores missing and damaged shows, and applies other devices' saves and deletions to unedited ones. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const summaries = await context.api.listDocuments();
  context.stores.backup.setState({ unreadableBackupCount: 0 });
  for (const summary of summaries) {
    if (isSessionCurrent(context)) {
      await applySummary(context, summary);
    }
  }

  // A show that the list lacks is not known to be deleted, so it is backed up again.
  const listedIds = new Set(summaries.map(({ id }) => id));
  for (const documentId of getOwnDocumentIds(context)) {
    if (!listedIds.has(documentId) && findOwnRecord(context, documentId)?.revision !== 0) {
      await context.ledger.updateRecord(documentId, {
        revision: 0,
        updatedAt: null,
        thumbnailTimeMs: 0,
      });
    }
  }
}
