import { and, eq, gt, sql } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import type { Database } from '../db/database';
import { found } from '../refusal';
import { FeedGrid } from './feedGrid';
import { requests, type RequestRow } from './tables';
import { publicRequestView } from './views';

/** How late another server's write may show. */
const MAX_LAG_MS = 500;
const ROWS_PER_LOAD = 1000;

/** Which transactions had committed, and since when the database had been running. */
type Moment = Record<'snapshot' | 'startedAt', string>;

const encoder = new TextEncoder();

function place(grid: FeedGrid, row: RequestRow) {
  if (row.status !== 'open') return grid.set(row, null);
  const { seq, areaLat, areaLng, fulfilment, specialty, closesOn } = row;
  // Drawn as on the day it was posted, since the feed shows it only while it is open.
  const view = publicRequestView(row, row.createdAt);
  grid.set(row, {
    seq,
    areaLat,
    areaLng,
    fulfilment,
    specialty,
    closesOn,
    postedAtMs: row.createdAt.getTime(),
    card: encoder.encode(JSON.stringify(view)),
  });
}

async function loadOpenRequests(db: Database) {
  const grid = new FeedGrid();
  let rows: RequestRow[] = [];
  do {
    const after = gt(requests.seq, rows.at(-1)?.seq ?? 0);
    rows = await db
      .select()
      .from(requests)
      .where(and(eq(requests.status, 'open'), after))
      .orderBy(requests.seq)
      .limit(ROWS_PER_LOAD);
    for (const row of rows) place(grid, row);
  } while (rows.length === ROWS_PER_LOAD);
  return grid;
}

/**
 * Rows whose last writer had not committed at that moment, so a slow transaction is never passed
 * over. The upper bound leaves out numbers that a restored backup brought from another database.
 */
const changedSince = (snapshot: string | null) => sql`
  ${requests.changedIn} >= pg_snapshot_xmin(${snapshot})
  and ${requests.changedIn} < pg_snapshot_xmax(pg_current_snapshot())
  and not pg_visible_in_snapshot(${requests.changedIn}, ${snapshot})`;

/** The present moment comes with the changes, even with none, so that readers wait for one trip. */
const selectChanges = builtOnce((db, { since }: { since: string | null }) =>
  db
    .select({
      snapshot: sql<string>`pg_current_snapshot()::text`,
      startedAt: sql<string>`pg_postmaster_start_time()::text`,
      row: requests,
    })
    .from(sql`(select) as present`)
    .leftJoin(requests, changedSince(since)),
);

/**
 * This process's copy of the open requests. It asks the database what changed and relies on no
 * message, so a server that dies after a commit leaves no other server behind.
 */
export class FeedIndex {
  private grid = new FeedGrid();
  private seen: Moment | null = null;
  private askedAtMs = -Infinity;
  private committedAtMs = -Infinity;
  private catchingUp: Promise<void> | null = null;

  constructor(private readonly db: Database) {}

  /** Makes the next reader wait for what this server has just committed. */
  noteCommit() {
    this.committedAtMs = performance.now();
  }

  /** Readers who arrive together share one catch-up, and fail with it: none gets a stale page. */
  async current() {
    const dueMs = Math.max(this.committedAtMs, performance.now() - MAX_LAG_MS);
    while (this.askedAtMs <= dueMs) {
      this.catchingUp ??= this.catchUp().finally(() => {
        this.catchingUp = null;
      });
      await this.catchingUp;
    }
    return this.grid;
  }

  private async catchUp() {
    const askedAtMs = performance.now();
    const { db, seen } = this;
    // After a failure or a restart the database may be a standby or a backup, so all is read again.
    this.seen = null;
    const changes = await selectChanges(db, {
      since: seen?.snapshot ?? null,
    });
    const { snapshot, startedAt } = found(changes);
    if (seen?.startedAt !== startedAt) this.grid = await loadOpenRequests(db);
    else for (const { row } of changes) if (row) place(this.grid, row);
    this.seen = { snapshot, startedAt };
    this.askedAtMs = askedAtMs;
  }
}
