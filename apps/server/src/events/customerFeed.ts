import type { CustomerEvent, PageQuery } from '@cotiza/domain';
import { gt, sql } from 'drizzle-orm';
import type { Tx } from '../services';
import { events } from './tables';

const NUMBERED_PER_READ = 1000;

/**
 * Sequence numbers are drawn before the commit, so a reader who followed them could pass an event
 * that commits late. Positions are given to committed events only, by one reader at a time.
 */
async function numberCommittedEvents({ db }: Tx) {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtext('customer event positions'))`,
  );
  await db.execute(sql`
    update events set position = next.position
    from (
      select seq, (select coalesce(max(position), 0) from events) + row_number() over (order by seq) as position
      from (select seq from events where position is null order by seq limit ${NUMBERED_PER_READ} for update) waiting
    ) next
    where events.seq = next.seq`);
}

export async function readCustomerEvents(
  tx: Tx,
  { cursor = 0, limit }: PageQuery,
) {
  await numberCommittedEvents(tx);
  const rows = await tx.db
    .select()
    .from(events)
    .where(gt(events.position, cursor))
    .orderBy(events.position)
    .limit(limit);
  const items = rows.map((row): CustomerEvent => ({
    id: String(row.position),
    type: row.type,
    requestId: row.requestId,
    quoteId: row.quoteId ?? undefined,
    extraId: row.extraId ?? undefined,
    createdAt: row.createdAt.toISOString(),
  }));
  return { items, nextCursor: items.at(-1)?.id ?? String(cursor) };
}
