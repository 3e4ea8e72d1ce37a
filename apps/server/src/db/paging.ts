import type { Page, PageQuery } from '@cotiza/domain';
import { desc, lt, type AnyColumn } from 'drizzle-orm';

/** The clauses of a newest-first page. It asks for one row more, to learn whether another follows. */
export const newestFirst = (seq: AnyColumn, { cursor, limit }: PageQuery) => ({
  after: cursor === undefined ? undefined : lt(seq, cursor),
  order: desc(seq),
  take: limit + 1,
});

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
