import { DAY_MS, later } from '@cotiza/domain';
import { and, eq, lt } from 'drizzle-orm';
import { found, Refusal } from '../refusal';
import { digest } from '../secrets';
import type { Services, Tx } from '../services';
import { idempotencyKeys } from './tables';

const KEY_LIFE_DAYS = 30;

interface KeyedCall {
  owner: string;
  key: string;
  request: unknown;
}

/**
 * Runs `create` once for a key. The key is claimed in the same transaction, so a twin call waits
 * for the first, and a refusal gives the key back.
 */
export async function createOnce<Answer>(
  tx: Tx,
  { owner, key, request }: KeyedCall,
  create: () => Promise<Answer>,
) {
  const requestHash = digest(JSON.stringify(request));
  const thisKey = and(
    eq(idempotencyKeys.owner, owner),
    eq(idempotencyKeys.key, key),
  );
  const claimed = await tx.db
    .insert(idempotencyKeys)
    .values({ owner, key, requestHash, createdAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (claimed.length === 0) {
    const first = found(
      await tx.db.select().from(idempotencyKeys).where(thisKey),
    );
    if (first.requestHash !== requestHash)
      throw new Refusal('idempotency_mismatch');
    return first.answer as Answer;
  }
  const answer = await create();
  await tx.db.update(idempotencyKeys).set({ answer }).where(thisKey);
  return answer;
}

export async function forgetOldKeys({ db, clock }: Services) {
  await db
    .delete(idempotencyKeys)
    .where(
      lt(
        idempotencyKeys.createdAt,
        later(clock.now(), -KEY_LIFE_DAYS * DAY_MS),
      ),
    );
}
