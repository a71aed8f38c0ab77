import { and, eq, gt, inArray, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { lockAccount } from '../auth/tokens.js';
import { getOnlyRow, runTransaction, type QueryRunner } from '../db/database.js';
import { DAY_SECONDS, getPastTime, NOW } from '../db/time.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/responses.js';
import type { DocumentBackup, DocumentPage, DocumentSummary, ListQuery } from './schemas.js';
import { documents } from './tables.js';
import type { DocumentColumns } from './upload.js';

const MAX_DOCUMENTS_PER_ACCOUNT = 1000;
const DELETED_ROW_RETENTION_SECONDS = 30 * DAY_SECONDS;
const PURGE_BATCH_SIZE = 100;

interface DocumentKey {
  userId: string;
  id: string;
}

type DocumentSaver = (
  key: DocumentKey,
  baseRevision: number,
  columns: DocumentColumns,
) => Promise<DocumentSummary>;

const SUMMARY_COLUMNS = {
  id: documents.id,
  name: documents.name,
  revision: documents.revision,
  savedAt: sql`${documents.savedAt}`.mapWith((time: string) => new Date(time).toISOString()),
  deleted: isNotNull(documents.deletedAt).mapWith(Boolean),
};

const NEXT_REVISION = { revision: sql`default`, savedAt: NOW };
const IS_LIVE = isNull(documents.deletedAt);

function matchDocument({ userId, id }: DocumentKey): SQL | undefined {
  return and(eq(documents.userId, userId), eq(documents.id, id));
}

function createConflictError(baseRevision: number | undefined, revision: number): ApiError {
  const message = `baseRevision is ${baseRevision}, but the current revision is ${revision}`;
  return new ApiError(409, 'revisionConflict', message);
}

function createNotFoundError(): ApiError {
  return new ApiError(404, 'notFound', 'No such document');
}

/** Pages by id, which a concurrent save does not change. */
export async function listDocuments(
  runner: QueryRunner,
  userId: string,
  { cursor, limit }: ListQuery,
): Promise<DocumentPage> {
  const rows = await runner
    .select(SUMMARY_COLUMNS)
    .from(documents)
    .where(and(eq(documents.userId, userId), cursor ? gt(documents.id, cursor) : undefined))
    .orderBy(documents.id)
    .limit(limit + 1);
  const page = rows.slice(0, limit);
  return { documents: page, nextCursor: rows.length > limit ? (page.at(-1)?.id ?? null) : null };
}

export async function getDocument(runner: QueryRunner, key: DocumentKey): Promise<DocumentBackup> {
  const [row] = await runner.select().from(documents).where(matchDocument(key));
  if (!row?.content) {
    throw createNotFoundError();
  }
  return {
    revision: row.revision,
    savedAt: row.savedAt.toISOString(),
    document: JSON.parse(row.content),
    thumbnail: row.thumbnail?.toString('base64') ?? null,
  };
}

export function createDocumentSaver(dependencies: Dependencies): DocumentSaver {
  // The usual autosave is this one prepared compare-and-swap statement.
  const replaceRevision = dependencies.database
    .update(documents)
    .set({
      name: sql`${sql.placeholder('name')}`,
      content: sql`${sql.placeholder('content')}`,
      thumbnail: sql`case when ${sql.placeholder('shouldKeepThumbnail')}
        then ${documents.thumbnail} else ${sql.placeholder('thumbnail')} end`,
      ...NEXT_REVISION,
    })
    .where(
      and(
        eq(documents.userId, sql.placeholder('userId')),
        eq(documents.id, sql.placeholder('id')),
        eq(documents.revision, sql.placeholder('baseRevision')),
        IS_LIVE,
      ),
    )
    .returning(SUMMARY_COLUMNS)
    .prepare('replace_document_revision');

  return async (key, baseRevision, columns) => {
    const shouldKeepThumbnail = columns.thumbnail === undefined;
    const [summary] = await replaceRevision.execute({
      ...key,
      ...columns,
      baseRevision,
      shouldKeepThumbnail,
    });
    return summary ?? createDocument(dependencies, key, baseRevision, columns);
  };
}

/** Creates the document or restores its deleted row, unless another save came first. */
function createDocument(
  { database, rateLimiter }: Dependencies,
  key: DocumentKey,
  baseRevision: number,
  columns: DocumentColumns,
): Promise<DocumentSummary> {
  return runTransaction(database, async (transaction) => {
    await lockAccount(transaction, key.userId);
    const [current] = await transaction
      .select({ summary: SUMMARY_COLUMNS, isSameContent: eq(documents.content, columns.content) })
      .from(documents)
      .where(matchDocument(key));
    if (current?.isSameContent) {
      // A retry of a save whose response was lost.
      return current.summary;
    }
    if (current && !(current.summary.deleted && current.summary.revision === baseRevision)) {
      throw createConflictError(baseRevision, current.summary.revision);
    }

    const documentCount = await transaction.$count(
      documents,
      and(eq(documents.userId, key.userId), IS_LIVE),
    );
    if (documentCount >= MAX_DOCUMENTS_PER_ACCOUNT) {
      const message = `An account holds at most ${MAX_DOCUMENTS_PER_ACCOUNT} documents`;
      throw new ApiError(403, 'documentLimitReached', message);
    }
    // This bounds the number of deleted rows too.
    await rateLimiter.consumeQuota(transaction, 'newDocumentsPerAccount', key.userId);

    const rows = await transaction
      .insert(documents)
      .values({ ...key, ...columns })
      .onConflictDoUpdate({
        target: [documents.userId, documents.id],
        set: { ...columns, ...NEXT_REVISION, deletedAt: null },
      })
      .returning(SUMMARY_COLUMNS);
    return getOnlyRow(rows);
  });
}

export async function deleteDocument(
  runner: QueryRunner,
  key: DocumentKey,
  baseRevision: number | undefined,
): Promise<DocumentSummary> {
  const hasBaseRevision =
    baseRevision === undefined ? undefined : eq(documents.revision, baseRevision);
  const [summary] = await runner
    .update(documents)
    .set({ name: '', content: null, thumbnail: null, deletedAt: NOW, ...NEXT_REVISION })
    .where(and(matchDocument(key), hasBaseRevision, IS_LIVE))
    .returning(SUMMARY_COLUMNS);
  if (summary) {
    return summary;
  }

  const [current] = await runner.select(SUMMARY_COLUMNS).from(documents).where(matchDocument(key));
  if (!current) {
    throw createNotFoundError();
  }
  if (!current.deleted) {
    throw createConflictError(baseRevision, current.revision);
  }
  return current;
}

/** Works in batches, because a full account holds 1.5 GB and could exceed the query timeout. */
export async function purgeAccountDocuments(runner: QueryRunner, userId: string): Promise<void> {
  const hasUserId = eq(documents.userId, userId);
  const batchIds = runner
    .select({ id: documents.id })
    .from(documents)
    .where(hasUserId)
    .limit(PURGE_BATCH_SIZE);
  let rowCount: number | null;
  do {
    ({ rowCount } = await runner
      .delete(documents)
      .where(and(hasUserId, inArray(documents.id, batchIds))));
  } while (rowCount === PURGE_BATCH_SIZE);
}

export async function purgeDeletedDocuments(runner: QueryRunner): Promise<void> {
  await runner
    .delete(documents)
    .where(lte(documents.deletedAt, getPastTime(DELETED_ROW_RETENTION_SECONDS)));
}
