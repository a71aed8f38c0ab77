import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import type { Store } from './receipt-verifier.js';

/** One row per store subscription. The primary key binds it to one account. */
export const purchases = pgTable(
  'purchases',
  {
    store: text('store').$type<Store>().notNull(),
    purchaseIdHash: text('purchase_id_hash').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** For asking the store again. Null once the store no longer accepts it. */
    encryptedReceipt: text('encrypted_receipt'),
    reportedAt: timestamp('reported_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }),
    isReplaced: boolean('is_replaced').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseIdHash] }),
    index().on(table.userId),
  ],
);
