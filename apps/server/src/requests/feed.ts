import { dayOf, type FeedQuery, type Page } from '@cotiza/domain';
import { cutPage } from '../db/paging';
import type { Services } from '../services';
import type { FeedEntry } from './feedGrid';

const PAGE_START = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');

/** Open requests that match, newest first. */
export async function readFeed({ feed, clock }: Services, query: FeedQuery) {
  const grid = await feed.current();
  const entries = grid.newest(query, dayOf(clock.now()), query.limit + 1);
  return cutPage(entries, query, entry => entry.seq);
}

export function feedJson({ items, nextCursor }: Page<FeedEntry>) {
  const parts: Uint8Array[] = [PAGE_START];
  for (const { card } of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(card);
  }
  parts.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
  return Buffer.concat(parts);
}

/** As a job, it loads the index at start and keeps a server with no readers from falling far behind. */
export async function refreshFeed({ feed }: Services) {
  await feed.current();
}
