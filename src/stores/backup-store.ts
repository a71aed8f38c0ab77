import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasLocalEdits, type BackupRecord } from '../domain/backup/backup-record';
import type { ShowDocument } from '../domain/document/document-schema';

export const BACKUP_REFUSALS = [
  'payloadTooLarge',
  'documentLimitReached',
  'invalidRequest',
] as const;

export type BackupRefusal = (typeof BACKUP_REFUSALS)[number];
export type BackupStatus = 'backedUp' | 'uploading' | 'waiting' | 'otherAccount' | BackupRefusal;

export interface BackupState {
  /** By show id, for every account that has used this device. */
  records: Record<string, BackupRecord>;
  /** Why the server declined a show, by its id. The next full synchronization tries again. */
  refusals: Record<string, BackupRefusal>;
  isSyncing: boolean;
  /** The last attempt failed, and another is scheduled. */
  isWaiting: boolean;
  /** The time of the session's last success. */
  syncedAtMs: number | null;
  /** Backups that this version of the app cannot read. */
  unreadableBackupCount: number;
}

export function getBackupStatus(
  { records, refusals, isWaiting }: BackupState,
  document: ShowDocument,
  email: string,
): BackupStatus {
  const record = records[document.id];
  if (record && record.ownerEmail !== email) {
    return 'otherAccount';
  }
  if (record && !hasLocalEdits(document, record)) {
    return 'backedUp';
  }
  return refusals[document.id] ?? (isWaiting ? 'waiting' : 'uploading');
}

export function createBackupStore(): StoreApi<BackupState> {
  return createStore<BackupState>()(() => ({
    records: {},
    refusals: {},
    isSyncing: false,
    isWaiting: false,
    syncedAtMs: null,
    unreadableBackupCount: 0,
  }));
}
