import { z } from 'zod';
import type { ShowDocument } from '../document/document-schema';

/** What the server is known to hold of one show. The queue is every show that differs from it. */
export const backupRecordSchema = z.object({
  /** The only account that may receive the show. The address outlives a deleted account. */
  ownerEmail: z.string(),
  /** The last revision received; 0 if there is none. */
  revision: z.number(),
  /** The `updatedAt` of the show at `revision`. */
  updatedAt: z.string().nullable(),
  /** When the last thumbnail that was sent or received had been written. */
  thumbnailTimeMs: z.number(),
  /** The `updatedAt` of an upload without an answer, which the server may have stored. */
  unconfirmedUpdatedAt: z.string().nullable(),
  /** The operator deleted the show, and the server does not know yet. */
  isDeleted: z.boolean(),
});

export type BackupRecord = z.infer<typeof backupRecordSchema>;

export function createBackupRecord(ownerEmail: string): BackupRecord {
  return {
    ownerEmail,
    revision: 0,
    updatedAt: null,
    thumbnailTimeMs: 0,
    unconfirmedUpdatedAt: null,
    isDeleted: false,
  };
}

export function hasLocalEdits(document: ShowDocument, record: BackupRecord): boolean {
  return document.updatedAt !== record.updatedAt;
}
