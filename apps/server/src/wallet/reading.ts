import { toDop, type PageQuery, type WalletPage } from '@cotiza/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { cutPage, mapPage, newestFirst } from '../db/paging';
import { findProvider } from '../providers/providers';
import { quotes } from '../quotes/tables';
import { found } from '../refusal';
import { requests } from '../requests/tables';
import { ledger } from './tables';
import { transactionView } from './views';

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
