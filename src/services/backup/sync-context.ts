import type { BackupRecord } from '../../domain/backup/backup-record';
import type { Session } from '../../stores/account-store';
import type { DocumentApi } from '../api/document-api';
import type { LibraryService } from '../library/library-service';
import type { ServiceContext } from '../service-context';
import type { BackupLedger } from './backup-ledger';

/** One synchronization. It keeps its own session, whoever signs in meanwhile. */
export interface SyncContext extends ServiceContext {
  api: DocumentApi;
  ledger: BackupLedger;
  library: LibraryService;
  session: Session;
}

export function isSessionCurrent({ stores, session }: SyncContext): boolean {
  return stores.account.getState().session === session;
}

/** Returns the show's record if the session's account owns it. */
export function findOwnRecord(
  { stores, session }: SyncContext,
  documentId: string,
): BackupRecord | undefined {
  const record = stores.backup.getState().records[documentId];
  return record?.ownerEmail === session.email ? record : undefined;
}

export function getOwnDocumentIds(context: SyncContext): string[] {
  return Object.keys(context.stores.backup.getState().records).filter((documentId) =>
    findOwnRecord(context, documentId),
  );
}
