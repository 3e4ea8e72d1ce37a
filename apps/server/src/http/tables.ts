import { index, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** A provider's id, or `customer`. */
    owner: text().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    answer: json(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.owner, table.key] }),
    index().on(table.createdAt),
  ],
);
