import type { PageQuery } from '@cotiza/domain';
import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { mapPage, readPage } from '../db/paging';
import { quotes } from '../quotes/tables';
import { requests } from '../requests/tables';
import { reports } from './tables';
import { reportView } from './views';

export async function listReports(
  db: Database,
  which: SQL | undefined,
  query: PageQuery,
) {
  const rows = await readPage(
    db
      .select({ report: reports, title: requests.title })
      .from(reports)
      .innerJoin(quotes, eq(quotes.id, reports.quoteId))
      .innerJoin(requests, eq(requests.id, quotes.requestId)),
    { where: which, seq: reports.seq, seqOf: row => row.report.seq },
    query,
  );
  return mapPage(rows, row => reportView(row.report, row.title));
}
