import { dayOf, matchesFilter, type FeedQuery } from '@cotiza/domain';
import { and, eq, gte, inArray } from 'drizzle-orm';
import { cutPage, mapPage, newestFirst } from '../db/paging';
import type { Services } from '../services';
import { requests } from './tables';
import { publicRequestView } from './views';

/** Open requests that match, newest first. */
export async function readFeed({ db, clock }: Services, query: FeedQuery) {
  const now = clock.now();
  const { after, order, take } = newestFirst(requests.seq, query);
  const { id, areaLat, areaLng, fulfilment, specialty } = requests;
  const open = await db
    .select({ id, areaLat, areaLng, fulfilment, specialty })
    .from(requests)
    .where(
      and(
        eq(requests.status, 'open'),
        gte(requests.closesOn, dayOf(now)),
        after,
      ),
    )
    .orderBy(order);
  const ids = open
    .filter(request => matchesFilter(request, query))
    .slice(0, take)
    .map(request => request.id);
  const rows = await db
    .select()
    .from(requests)
    .where(inArray(requests.id, ids))
    .orderBy(order);
  return mapPage(
    cutPage(rows, query, row => row.seq),
    row => publicRequestView(row, now),
  );
}
