import type { ExtraState, Work } from '@cotiza/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { centavos, instant, primaryId, sequence } from '../db/columns';
import { quotes } from '../quotes/tables';

export const extras = pgTable(
  'extras',
  {
    id: primaryId(),
    seq: sequence(),
    quoteId: uuid()
      .notNull()
      .references(() => quotes.id),
    status: text().$type<ExtraState>().notNull(),
    title: text().notNull(),
    work: jsonb().$type<Work>().notNull(),
    total: centavos().notNull(),
    partial: boolean().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    decidedAt: instant(),
  },
  table => [
    index().on(table.quoteId),
    index('extras_expiring')
      .on(table.expiresAt)
      .where(sql`status = 'pending'`),
    check('extras_total_positive', sql`total > 0`),
  ],
);
export type ExtraRow = typeof extras.$inferSelect;
