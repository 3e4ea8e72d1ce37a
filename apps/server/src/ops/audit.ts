import type { Tx } from '../services';
import { auditLog } from './tables';

export async function recordAudit(tx: Tx, action: string, details: object) {
  await tx.db.insert(auditLog).values({ action, details, createdAt: tx.now });
}
