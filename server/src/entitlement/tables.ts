import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';

/** One row per store subscription. The primary key binds it to one account. */
export const purchases = pgTable(
  'purchases',
  {
    store: text('store').notNull(),
    purchaseIdHash: text('purchase_id_hash').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purchasedAt: timestamp('purchased_at', { withTimezone: true }).notNull(),
    reportedAt: timestamp('reported_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }),
    isReplaced: boolean('is_replaced').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseIdHash] }),
    index().on(table.userId),
  ],
);
