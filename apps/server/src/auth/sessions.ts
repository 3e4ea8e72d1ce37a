import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, later, POLICY } from '@cotiza/domain';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import { digest } from '../secrets';
import { transact, type Services, type Tx } from '../services';
import { sessions } from './tables';

export interface Session {
  providerId: string;
  tokenHash: string;
}

const idleSince = (now: Date) => later(now, -POLICY.sessionIdleDays * DAY_MS);

export async function startSession(tx: Tx, providerId: string) {
  const token = randomBytes(32).toString('base64url');
  await tx.db
    .insert(sessions)
    .values({ tokenHash: digest(token), providerId, lastUsedAt: tx.now });
  return token;
}

const selectSession = builtOnce(
  (db, { tokenHash, usedAfter }: { tokenHash: string; usedAfter: Date }) =>
    db
      .select()
      .from(sessions)
      .where(
        and(
          eq(sessions.tokenHash, tokenHash),
          gt(sessions.lastUsedAt, usedAfter),
        ),
      ),
);

export async function findSession(
  { db, clock }: Services,
  token: string,
): Promise<Session | null> {
  const now = clock.now();
  const tokenHash = digest(token);
  const [session] = await selectSession(db, {
    tokenHash,
    usedAfter: idleSince(now),
  });
  if (!session) return null;
  // Hourly is exact enough for 90 days, and spares most calls a write.
  if (session.lastUsedAt < later(now, -HOUR_MS))
    await db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  return { providerId: session.providerId, tokenHash };
}

async function endSessions(tx: Tx, which: SQL) {
  const ended = await tx.db.delete(sessions).where(which).returning();
  for (const { tokenHash } of ended)
    tx.announce({ kind: 'sessionEnded', tokenHash });
}

export const endSession = (tx: Tx, tokenHash: string) =>
  endSessions(tx, eq(sessions.tokenHash, tokenHash));

export const endAllSessions = (tx: Tx, providerId: string) =>
  endSessions(tx, eq(sessions.providerId, providerId));

export const endIdleSessions = (services: Services) =>
  transact(services, tx =>
    endSessions(tx, lte(sessions.lastUsedAt, idleSince(tx.now))),
  );
