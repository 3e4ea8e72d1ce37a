import type { Page, PageQuery } from '@cotiza/domain';
import { and, desc, lt, type AnyColumn, type SQL } from 'drizzle-orm';

/** `rows` holds one more than the page takes, if another page follows. */
export function cutPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  seqOf: (row: Row) => number,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return {
    items,
    nextCursor: last && rows.length > limit ? String(seqOf(last)) : null,
  };
}

export const mapPage = <Row, Item>(
  page: Page<Row>,
  view: (row: Row) => Item,
): Page<Item> => ({ ...page, items: page.items.map(view) });

interface Select<Row> {
  where(which: SQL | undefined): {
    orderBy(order: SQL): { limit(rows: number): PromiseLike<Row[]> };
  };
}

interface Listing<Row> {
  where?: SQL | undefined;
  seq: AnyColumn;
  seqOf: (row: Row) => number;
}

/** One page of a select, newest first. */
export async function readPage<Row>(
  select: Select<Row>,
  { where, seq, seqOf }: Listing<NoInfer<Row>>,
  query: PageQuery,
) {
  const after = query.cursor === undefined ? undefined : lt(seq, query.cursor);
  const rows = await select
    .where(and(where, after))
    .orderBy(desc(seq))
    .limit(query.limit + 1);
  return cutPage(rows, query, seqOf);
}
