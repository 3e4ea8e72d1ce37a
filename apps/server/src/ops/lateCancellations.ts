import { toDop, type PageQuery } from '@cotiza/domain';
import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { mapPage, readPage } from '../db/paging';
import { providers } from '../providers/tables';
import { quotes } from '../quotes/tables';
import { requests } from '../requests/tables';

export async function listLateCancellations(db: Database, query: PageQuery) {
  const rows = await readPage(
    db
      .select({
        quote: quotes,
        businessName: providers.businessName,
        requestTitle: requests.title,
        providerCount: sql<number>`(
        select count(*)::int from quotes theirs
        where theirs.provider_id = ${providers.id} and theirs.late_cancellation is not null)`,
      })
      .from(quotes)
      .innerJoin(providers, eq(providers.id, quotes.providerId))
      .innerJoin(requests, eq(requests.id, quotes.requestId)),
    {
      where: isNotNull(quotes.lateCancellation),
      seq: quotes.seq,
      seqOf: row => row.quote.seq,
    },
    query,
  );
  return mapPage(rows, ({ quote, ...rest }) => ({
    ...rest,
    quoteId: quote.id,
    providerId: quote.providerId,
    reason: quote.lateCancellation!,
    refundedDop: toDop(quote.refunded),
    cancelledAt: quote.closedAt?.toISOString() ?? null,
  }));
}
