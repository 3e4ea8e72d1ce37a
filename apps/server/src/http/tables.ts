import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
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

export const callCounts = pgTable('call_counts', {
  /** A keyed hash of the route and the account or address. */
  key: text().primaryKey(),
  calls: integer().notNull(),
  endsAt: instant().notNull(),
});
