import {
  maskContacts,
  toDop,
  type PageQuery,
  type TransactionReason,
  type WalletPage,
  type WalletTx,
} from '@cotiza/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { cutPage, mapPage, newestFirst } from '../db/paging';
import { findProvider } from '../providers/providers';
import { quotes } from '../quotes/tables';
import { found } from '../refusal';
import { requests } from '../requests/tables';
import { ledger, type LedgerRow } from './tables';

const TYPE_OF: Record<TransactionReason, WalletTx['type']> = {
  topup: 'topup',
  acceptance: 'commission',
  extra: 'commission',
  cancellation: 'refund',
  report: 'refund',
  void: 'refund',
  referral: 'referral_credit',
  referral_reversal: 'referral_credit',
};

// A repayment is posted only to a deleted account, which can no longer read its wallet.
const reasonOf = (row: LedgerRow) => row.reason as TransactionReason;

export const transactionView = (
  row: LedgerRow,
  requestTitle: string | null = null,
): WalletTx => ({
  id: row.id,
  providerId: row.providerId,
  type: TYPE_OF[reasonOf(row)],
  reason: reasonOf(row),
  status: row.status,
  amountDop: toDop(row.amount),
  balanceAfterDop: row.balanceAfter === null ? null : toDop(row.balanceAfter),
  quoteId: row.quoteId,
  requestTitle: requestTitle && maskContacts(requestTitle),
  arithmetic: row.arithmetic,
  paymentRef: row.paymentRef,
  createdAt: row.createdAt.toISOString(),
  settledAt: row.settledAt?.toISOString() ?? null,
});

export async function readWallet(
  db: Database,
  providerId: string,
  query: PageQuery,
): Promise<WalletPage> {
  const { balance } = await findProvider(db, providerId);
  const { exposure, sentQuotes } = found(
    await db
      .select({
        exposure: sql`coalesce(sum(${quotes.commissionIfAccepted}), 0)`.mapWith(
          Number,
        ),
        sentQuotes: count(),
      })
      .from(quotes)
      .where(and(eq(quotes.providerId, providerId), eq(quotes.status, 'sent'))),
  );
  const { after, order, take } = newestFirst(ledger.seq, query);
  const rows = await db
    .select({ row: ledger, title: requests.title })
    .from(ledger)
    .leftJoin(quotes, eq(quotes.id, ledger.quoteId))
    .leftJoin(requests, eq(requests.id, quotes.requestId))
    .where(and(eq(ledger.providerId, providerId), after))
    .orderBy(order)
    .limit(take);
  const page = mapPage(
    cutPage(rows, query, ({ row }) => row.seq),
    ({ row, title }) => transactionView(row, title),
  );
  return {
    balanceDop: toDop(balance),
    exposureDop: toDop(exposure),
    sentQuotes,
    ...page,
  };
}
