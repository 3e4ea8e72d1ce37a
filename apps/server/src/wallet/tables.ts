import type { Arithmetic, TransactionReason, WalletTx } from '@cotiza/domain';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { centavos, instant, primaryId, sequence } from '../db/columns';
import { providers } from '../providers/tables';
import { quotes } from '../quotes/tables';

/** A trigger, in the migrations, refuses any change to a settled row. */
export const ledger = pgTable(
  'ledger',
  {
    id: primaryId(),
    seq: sequence(),
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    reason: text().$type<TransactionReason | 'repayment'>().notNull(),
    /** The quote, extra, report or payment that the reason refers to. */
    causeId: uuid().notNull(),
    status: text().$type<WalletTx['status']>().notNull(),
    amount: centavos().notNull(),
    balanceAfter: centavos(),
    quoteId: uuid().references(() => quotes.id),
    arithmetic: jsonb().$type<Arithmetic>(),
    paymentRef: text(),
    paymentUrl: text(),
    askGatewayAt: instant(),
    createdAt: instant().notNull(),
    settledAt: instant(),
  },
  table => [
    unique('ledger_one_posting_per_cause').on(table.reason, table.causeId),
    index().on(table.providerId, table.seq),
    index().on(table.quoteId),
    index('ledger_pending')
      .on(table.askGatewayAt)
      .where(sql`status = 'pending'`),
    check(
      'ledger_sign',
      sql`case when reason in ('acceptance', 'extra', 'referral_reversal', 'repayment') then amount < 0 else amount > 0 end`,
    ),
    check(
      'ledger_only_topups_wait',
      sql`status = 'succeeded' or (reason = 'topup' and status in ('pending', 'failed'))`,
    ),
    check(
      'ledger_balance_when_succeeded',
      sql`(status = 'succeeded') = (balance_after is not null)`,
    ),
  ],
);
export type LedgerRow = typeof ledger.$inferSelect;
