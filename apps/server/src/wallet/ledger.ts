import { randomUUID } from 'node:crypto';
import { shortfallOf, toDop, type Centavos } from '@cotiza/domain';
import { eq, sql } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import { providers, type ProviderRow } from '../providers/tables';
import { found, Refusal } from '../refusal';
import type { Tx } from '../services';
import { ledger, type LedgerRow } from './tables';

type Posting = Pick<LedgerRow, 'providerId' | 'reason' | 'causeId' | 'amount'> &
  Partial<Pick<LedgerRow, 'quoteId' | 'arithmetic' | 'paymentRef'>>;

export function announceRow(
  tx: Tx,
  { providerId, id, status }: Pick<LedgerRow, 'providerId' | 'id' | 'status'>,
) {
  tx.announce({ kind: 'walletChanged', providerId, transactionId: id, status });
}

const addToBalance = builtOnce(
  (db, { providerId, amount }: Pick<Posting, 'providerId' | 'amount'>) =>
    db
      .update(providers)
      .set({ balance: sql`${providers.balance} + ${amount}` })
      .where(eq(providers.id, providerId))
      .returning({ balanceAfter: providers.balance }),
);

const settleRow = builtOnce((db, row: typeof ledger.$inferInsert) => {
  const { status, balanceAfter, settledAt } = row;
  // A pending row takes a new place in the order, so that each row's balance follows from the one before.
  const set = { status, balanceAfter, settledAt, seq: sql`excluded.seq` };
  return db
    .insert(ledger)
    .values(row)
    .onConflictDoUpdate({ target: ledger.id, set });
});

/**
 * The only function that moves money. `pendingId` names a pending top-up to settle in place of a new
 * row. A cause that was already posted fails on the table's unique constraint.
 */
export async function post(tx: Tx, posting: Posting, pendingId?: string) {
  const { providerId, amount } = posting;
  const { balanceAfter } = found(
    await addToBalance(tx.db, { providerId, amount }),
  );
  const row = {
    ...posting,
    id: pendingId ?? randomUUID(),
    status: 'succeeded',
    balanceAfter,
    createdAt: tx.now,
    settledAt: tx.now,
  } as const;
  await settleRow(tx.db, row);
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
