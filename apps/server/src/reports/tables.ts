import type { ProblemReport, ReportReason } from '@cotiza/domain';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { centavos, instant, primaryId, sequence } from '../db/columns';
import { providers } from '../providers/tables';
import { quotes } from '../quotes/tables';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    seq: sequence(),
    quoteId: uuid()
      .notNull()
      .references(() => quotes.id),
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    reason: text().$type<ReportReason>().notNull(),
    text: text().notNull(),
    photoUrl: text(),
    status: text().$type<ProblemReport['status']>().notNull(),
    outcome: text().$type<ProblemReport['outcome']>(),
    refund: centavos().notNull().default(0),
    note: text(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
  },
  table => [
    index().on(table.providerId, table.seq),
    index().on(table.quoteId),
    uniqueIndex('reports_one_open')
      .on(table.quoteId)
      .where(sql`status <> 'resolved'`),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
