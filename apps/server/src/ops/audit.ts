import type { PageQuery } from '@cotiza/domain';
import type { Database } from '../db/database';
import { cutPage, mapPage, newestFirst } from '../db/paging';
import type { Tx } from '../services';
import { auditLog } from './tables';

export async function recordAudit(tx: Tx, action: string, details: object) {
  await tx.db.insert(auditLog).values({ action, details, createdAt: tx.now });
}

export async function readAudit(db: Database, query: PageQuery) {
  const { after, order, take } = newestFirst(auditLog.seq, query);
  const rows = await db
    .select()
    .from(auditLog)
    .where(after)
    .orderBy(order)
    .limit(take);
  return mapPage(
    cutPage(rows, query, row => row.seq),
    ({ action, details, createdAt }) => ({
      action,
      details,
      createdAt: createdAt.toISOString(),
    }),
  );
}
