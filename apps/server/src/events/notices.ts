import {
  LIMITS,
  maskContacts,
  type NoticePage,
  type NoticesRead,
  type PageQuery,
} from '@cotiza/domain';
import { and, eq, lte, not, sql } from 'drizzle-orm';
import { mapPage, readPage } from '../db/paging';
import { alertsOf, findProvider, updateProvider } from '../providers/providers';
import { quotes } from '../quotes/tables';
import { readFeed } from '../requests/feed';
import { requests } from '../requests/tables';
import type { Services, Tx } from '../services';
import { events } from './tables';

const unreadBy = (providerId: string) =>
  and(eq(events.notifyId, providerId), not(events.read));

async function countNewRequests(services: Services, providerId: string) {
  const provider = await findProvider(services.db, providerId);
  const alerts = alertsOf(provider);
  if (!alerts) return 0;
  const { items } = await readFeed(services, {
    ...alerts,
    limit: LIMITS.pageSize,
  });
  return items.filter(
    request => request.postedAtMs > provider.noticesReadAt.getTime(),
  ).length;
}

export async function listNotices(
  services: Services,
  providerId: string,
  query: PageQuery,
): Promise<NoticePage> {
  const rows = await readPage(
    services.db
      .select({ event: events, quoteId: quotes.id, title: requests.title })
      .from(events)
      .innerJoin(quotes, eq(quotes.id, events.quoteId))
      .innerJoin(requests, eq(requests.id, events.requestId)),
    {
      where: eq(events.notifyId, providerId),
      seq: events.seq,
      seqOf: row => row.event.seq,
    },
    query,
  );
  const page = mapPage(rows, ({ event, quoteId, title }) => ({
    id: String(event.seq),
    type: event.type,
    requestId: event.requestId,
    quoteId,
    requestTitle: maskContacts(title),
    read: event.read,
    createdAt: event.createdAt.toISOString(),
  }));
  return {
    ...page,
    unreadCount: await services.db.$count(events, unreadBy(providerId)),
    newRequestCount: await countNewRequests(services, providerId),
  };
}

export async function markNoticesRead(
  tx: Tx,
  providerId: string,
  { quoteId, upToId }: NoticesRead,
) {
  const chosen = and(
    unreadBy(providerId),
    quoteId ? eq(events.quoteId, quoteId) : undefined,
    upToId ? lte(events.seq, Number(upToId)) : undefined,
  );
  if (!quoteId) await updateProvider(tx, providerId, { noticesReadAt: tx.now });
  // In sequence order, as the customer's feed takes them, so that the two cannot deadlock.
  const locked = tx.db
    .select({ seq: events.seq })
    .from(events)
    .where(chosen)
    .orderBy(events.seq)
    .for('no key update');
  await tx.db
    .update(events)
    .set({ read: true })
    // With `in`, the planner expects many rows for a busy provider and reads the whole table.
    .where(sql`${events.seq} = any(array(${locked}))`);
}
