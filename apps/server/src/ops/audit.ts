import type { PageQuery } from '@cotiza/domain';
import type { Database } from '../db/database';
import { mapPage, readPage } from '../db/paging';
import type { Tx } from '../services';
import { auditLog } from './tables';

export async function recordAudit(tx: Tx, action: string, details: object) {
  await tx.db.insert(auditLog).values({ action, details, createdAt: tx.now });
}

export async function readAudit(db: Database, query: PageQuery) {
  const rows = await readPage(
    db.select().from(auditLog),
    { seq: auditLog.seq, seqOf: row => row.seq },
    query,
  );
  return mapPage(rows, ({ action, details, createdAt }) => ({
    action,
    details,
    createdAt: createdAt.toISOString(),
  }));
}
