import { isNotNull } from 'drizzle-orm';
import {
  bigserial,
  customType,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Ids are scoped to their account. A deleted document keeps its row, without name or content. */
export const documents = pgTable(
  'documents',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    /** From a sequence, so a document that is purged and created again repeats no revision. */
    revision: bigserial('revision', { mode: 'number' }),
    name: text('name').notNull(),
    /** Serialized JSON. jsonb would reject the escape \u0000, which is valid JSON. */
    content: text('content'),
    thumbnail: bytea('thumbnail'),
    savedAt: timestamp('saved_at', { withTimezone: true }).notNull().defaultNow(),
    deletedAt: timestamp('deleted_at', { withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);
