import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { centavos, instant, primaryId, sequence } from '../db/columns';
import { providers } from '../providers/tables';
import { quotes } from '../quotes/tables';

export const referrals = pgTable(
  'referrals',
  {
    id: primaryId(),
    seq: sequence(),
    referrerId: uuid()
      .notNull()
      .references(() => providers.id),
    inviteeId: uuid()
      .notNull()
      .unique()
      .references(() => providers.id),
    /** The acceptance that earned the credit; null until then, and again if it is undone. */
    earnedByQuoteId: uuid().references(() => quotes.id),
    credit: centavos().notNull().default(0),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.referrerId, table.seq)],
);
