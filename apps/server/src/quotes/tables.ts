import type {
  ClosedReason,
  Coverage,
  Fulfilment,
  Offer,
  ProviderQuote,
  QuoteState,
  Review,
} from '@cotiza/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { centavos, instant, primaryId, sequence } from '../db/columns';
import { providers } from '../providers/tables';
import { requests } from '../requests/tables';

/** What each send or edit fixes. */
const versionColumns = () => ({
  version: integer().notNull(),
  offer: jsonb().$type<Offer>().notNull(),
  total: centavos().notNull(),
  commissionPercent: numeric({
    precision: 5,
    scale: 2,
    mode: 'number',
  }).notNull(),
  minCommission: centavos().notNull(),
  validUntil: date().notNull(),
});

export const quotes = pgTable(
  'quotes',
  {
    id: primaryId(),
    seq: sequence(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    status: text().$type<QuoteState>().notNull(),
    closedReason: text().$type<ClosedReason>(),
    ...versionColumns(),
    partial: boolean().notNull(),
    coverage: jsonb().$type<Coverage>().notNull(),
    commissionIfAccepted: centavos().notNull(),
    /** `charged` and `refunded` are written by wallet/commissions.ts alone. */
    charged: centavos().notNull().default(0),
    refunded: centavos().notNull().default(0),
    chosenFulfilment: text().$type<Fulfilment>(),
    loss: jsonb().$type<ProviderQuote['loss']>(),
    lateCancellation: text().$type<
      'visit_done' | 'extra_approved' | 'hours_passed'
    >(),
    sentAt: instant().notNull(),
    acceptedAt: instant(),
    completedAt: instant(),
    autoConfirmAt: instant(),
    confirmedAt: instant(),
    closedAt: instant(),
  },
  table => [
    index().on(table.providerId, table.seq),
    index().on(table.providerId, table.status, table.seq),
    index().on(table.requestId),
    uniqueIndex('quotes_one_active')
      .on(table.requestId, table.providerId)
      .where(sql`status not in ('withdrawn', 'expired')`),
    uniqueIndex('quotes_one_winner')
      .on(table.requestId)
      .where(sql`accepted_at is not null`),
    // The wallet sums these from the index alone.
    index('quotes_exposure')
      .on(table.providerId, table.commissionIfAccepted)
      .where(sql`status = 'sent'`),
    index('quotes_expiring')
      .on(table.validUntil)
      .where(sql`status = 'sent'`),
    index('quotes_unconfirmed')
      .on(table.autoConfirmAt)
      .where(sql`status = 'completed'`),
    index('quotes_cancelled_late')
      .on(table.seq)
      .where(sql`late_cancellation is not null`),
    check('quotes_total_positive', sql`total > 0`),
    check('quotes_refunds_within_charges', sql`refunded between 0 and charged`),
  ],
);
export type QuoteRow = typeof quotes.$inferSelect;

export const quoteVersions = pgTable(
  'quote_versions',
  {
    quoteId: uuid()
      .notNull()
      .references(() => quotes.id),
    ...versionColumns(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.quoteId, table.version] })],
);

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    seq: sequence(),
    quoteId: uuid()
      .notNull()
      .unique()
      .references(() => quotes.id),
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    /** Tells customers apart, so that one who comes back votes for a badge once. */
    customerHash: text().notNull(),
    stars: integer().notNull(),
    text: text().notNull(),
    badges: text().array().$type<Review['badges']>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.providerId, table.seq),
    check('reviews_stars', sql`stars between 1 and 5`),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;
