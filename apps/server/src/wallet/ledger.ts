import { randomUUID } from 'node:crypto';
import { shortfallOf, toDop, type Centavos } from '@cotiza/domain';
import { eq, sql } from 'drizzle-orm';
import { providers, type ProviderRow } from '../providers/tables';
import { found, Refusal } from '../refusal';
import type { Tx } from '../services';
import { ledger, type LedgerRow } from './tables';

type Posting = Pick<LedgerRow, 'providerId' | 'reason' | 'causeId' | 'amount'> &
  Partial<Pick<LedgerRow, 'quoteId' | 'arithmetic' | 'paymentRef'>>;

export function announceRow(tx: Tx, { providerId, id, status }: LedgerRow) {
  tx.announce({ kind: 'walletChanged', providerId, transactionId: id, status });
}

/**
 * The only function that moves money. `pendingId` names a pending top-up to settle in place of a new
 * row. A cause that was already posted fails on the table's unique constraint.
 */
export async function post(tx: Tx, posting: Posting, pendingId?: string) {
  const { balanceAfter } = found(
    await tx.db
      .update(providers)
      .set({ balance: sql`${providers.balance} + ${posting.amount}` })
      .where(eq(providers.id, posting.providerId))
      .returning({ balanceAfter: providers.balance }),
  );
  const settled = {
    status: 'succeeded',
    balanceAfter,
    settledAt: tx.now,
  } as const;
  const row = found(
    await tx.db
      .insert(ledger)
      .values({
        ...posting,
        ...settled,
        id: pendingId ?? randomUUID(),
        createdAt: tx.now,
      })
      // A new place in the order, so that each row's balance follows from the one before.
      .onConflictDoUpdate({
        target: ledger.id,
        set: { ...settled, seq: sql`excluded.seq` },
      })
      .returning(),
  );
  announceRow(tx, row);
}

export function requireBalance({ balance }: ProviderRow, commission: Centavos) {
  const shortfall = shortfallOf(commission, balance);
  if (shortfall === 0) return;
  throw new Refusal('insufficient_balance', {
    commissionDop: toDop(commission),
    balanceDop: toDop(balance),
    shortfallDop: toDop(shortfall),
  });
}
