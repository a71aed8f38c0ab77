import isEqual from 'fast-deep-equal';
import { v5 } from 'uuid';
import type { BackupRecord } from '../../domain/backup/backup-record';
import type { ShowDocument } from '../../domain/document/document-schema';
import { fitName } from '../../domain/document/fields';
import { i18n } from '../../i18n';
import { hasErrorCode, type ApiSchemas } from '../api/api-client';
import { downloadDocument } from './pull-changes';
import type { SyncContext } from './sync-context';

/** The copy is made on the server first, which also keeps a version that this app cannot read. */
async function keepAsSeparateShow(
  context: SyncContext,
  { document, revision, thumbnail }: ApiSchemas['DocumentBackup'],
): Promise<void> {
  // A retry derives the same id, so it makes no second copy.
  const id = v5(String(revision), document.id);
  const name = fitName(document.name, i18n.t('backup.conflictSuffix'));
  try {
    await context.api.saveDocument({
      baseRevision: 0,
      document: { ...document, id, name },
      thumbnail,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'revisionConflict')) {
      throw error;
    }
  }
  await downloadDocument(context, id);
  context.stores.toasts
    .getState()
    .showToast({ tone: 'warning', message: i18n.t('backup.conflict', { name }) });
}

/** Keeps the other device's edits, and returns the revision that `document` may then replace. */
export async function resolveConflict(
  context: SyncContext,
  document: ShowDocument,
  record: BackupRecord,
): Promise<number> {
  const backup = await context.api.getDocument(document.id);
  if (!backup) {
    const summaries = await context.api.listDocuments();
    const deletion = summaries.find(({ id, deleted }) => id === document.id && deleted);
    return deletion?.revision ?? 0;
  }
  // A new thumbnail alone also raises the revision.
  if (backup.document.updatedAt !== record.updatedAt && !isEqual(backup.document, document)) {
    await keepAsSeparateShow(context, backup);
  }
  return backup.revision;
}
