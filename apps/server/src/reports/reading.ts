import type { PageQuery } from '@cotiza/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { cutPage, mapPage, newestFirst } from '../db/paging';
import { quotes } from '../quotes/tables';
import { requests } from '../requests/tables';
import { reports } from './tables';
import { reportView } from './views';

export async function listReports(
  db: Database,
  which: SQL | undefined,
  query: PageQuery,
) {
  const { after, order, take } = newestFirst(reports.seq, query);
  const rows = await db
    .select({ report: reports, title: requests.title })
    .from(reports)
    .innerJoin(quotes, eq(quotes.id, reports.quoteId))
    .innerJoin(requests, eq(requests.id, quotes.requestId))
    .where(and(which, after))
    .orderBy(order)
    .limit(take);
  return mapPage(
    cutPage(rows, query, row => row.report.seq),
    row => reportView(row.report, row.title),
  );
}
