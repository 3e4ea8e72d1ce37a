import { toDop, type PageQuery, type WalletPage } from '@cotiza/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { mapPage, readPage } from '../db/paging';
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
  const rows = await readPage(
    db
      .select({ row: ledger, title: requests.title })
      .from(ledger)
      .leftJoin(quotes, eq(quotes.id, ledger.quoteId))
      .leftJoin(requests, eq(requests.id, quotes.requestId)),
    {
      where: eq(ledger.providerId, providerId),
      seq: ledger.seq,
      seqOf: ({ row }) => row.seq,
    },
    query,
  );
  const page = mapPage(rows, ({ row, title }) => transactionView(row, title));
  return {
    balanceDop: toDop(balance),
    exposureDop: toDop(exposure),
    sentQuotes,
    ...page,
  };
}
