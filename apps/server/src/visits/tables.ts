import type { VisitState } from '@cotiza/domain';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { quotes } from '../quotes/tables';

/** Made at acceptance. Until then a visit is only an offer in its quote. */
export const visits = pgTable('visits', {
  quoteId: uuid()
    .primaryKey()
    .references(() => quotes.id),
  status: text().$type<VisitState>().notNull(),
  startsAt: instant(),
  endsAt: instant(),
  findings: text(),
  photos: text().array().notNull().default([]),
});
export type VisitRow = typeof visits.$inferSelect;
