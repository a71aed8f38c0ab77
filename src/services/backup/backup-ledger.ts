import {
  backupRecordSchema,
  createBackupRecord,
  type BackupRecord,
} from '../../domain/backup/backup-record';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { forEachConcurrently } from '../../utils/for-each-concurrently';
import { omitKey } from '../../utils/omit-key';
import { parseJson } from '../../utils/parse-json';
import type { ServiceContext } from '../service-context';

const RECORD_DIRECTORY = 'backups';

/** Matches no account, so a show whose record is damaged is uploaded to none. */
const UNKNOWN_OWNER = '';

/** The backup records, in the backup store and as one file per show. */
export interface BackupLedger {
  /** Gives each of `documentIds` that has no owner to `ownerEmail`. */
  claimDocuments(documentIds: string[], ownerEmail: string): Promise<void>;
  /** Makes a duplicate belong to the owner of its original, if that has one. */
  copyOwner(documentId: string, copyId: string): Promise<void>;
  /** Does nothing for a show without a record. */
  updateRecord(documentId: string, changes: Partial<BackupRecord>): Promise<void>;
  removeRecord(documentId: string): Promise<void>;
}

function getRecordPath(documentId: string): string {
  return `${RECORD_DIRECTORY}/${documentId}.json`;
}

function parseRecord(text: string): BackupRecord {
  return backupRecordSchema.safeParse(parseJson(text)).data ?? createBackupRecord(UNKNOWN_OWNER);
}

export function createBackupLedger({ platform, stores }: ServiceContext): BackupLedger {
  const { fileSystem } = platform;
  const enqueue = createSerialQueue();
  let isLoaded = false;

  async function readRecords(): Promise<void> {
    await fileSystem.ensureDirectory(RECORD_DIRECTORY);
    const records: Record<string, BackupRecord> = {};
    await forEachConcurrently(await fileSystem.listFiles(RECORD_DIRECTORY), async ({ name }) => {
      if (name.endsWith('.json')) {
        const documentId = name.replace(/\.json$/, '');
        records[documentId] = parseRecord(await fileSystem.readText(getRecordPath(documentId)));
      }
    });
    stores.backup.setState({ records });
    isLoaded = true;
  }

  /** Runs `task` after the files are loaded and all earlier tasks have ended. */
  function enqueueTask(
    task: (records: Record<string, BackupRecord>) => Promise<void>,
  ): Promise<void> {
    return enqueue(async () => {
      if (!isLoaded) {
        await readRecords();
      }
      await task(stores.backup.getState().records);
    });
  }

  /** The store changes first, so that a full disk does not lose an owner or a deletion at once. */
  async function writeRecords(documentIds: string[], record: BackupRecord): Promise<void> {
    if (documentIds.length === 0) {
      return;
    }
    const changedRecords = Object.fromEntries(documentIds.map((id) => [id, record]));
    stores.backup.setState(({ records }) => ({ records: { ...records, ...changedRecords } }));
    for (const documentId of documentIds) {
      await fileSystem.writeTextAtomically(getRecordPath(documentId), JSON.stringify(record));
    }
  }

  // Screens read the records while signed out too. After a failure, the next task loads them.
  enqueue(readRecords).catch(() => undefined);

  return {
    claimDocuments: (documentIds, ownerEmail) =>
      enqueueTask((records) =>
        writeRecords(
          documentIds.filter((id) => !records[id]),
          createBackupRecord(ownerEmail),
        ),
      ),
    copyOwner: (documentId, copyId) =>
      enqueueTask(async ({ [documentId]: record }) => {
        if (record) {
          await writeRecords([copyId], createBackupRecord(record.ownerEmail));
        }
      }),
    updateRecord: (documentId, changes) =>
      enqueueTask(async ({ [documentId]: record }) => {
        if (record) {
          await writeRecords([documentId], { ...record, ...changes });
        }
      }),
    removeRecord: (documentId) =>
      enqueueTask(async (records) => {
        await fileSystem.deleteFile(getRecordPath(documentId));
        stores.backup.setState({ records: omitKey(records, documentId) });
      }),
  };
}
