import { randomUUID } from 'node:crypto';
import {
  later,
  MINUTE_MS,
  toCentavos,
  toDop,
  type StartedTopUp,
  type WalletTx,
} from '@cotiza/domain';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { PaymentReport } from '../gateways/payments';
import { eachOf } from '../jobs/eachDue';
import { found, invalidField, refuseAs } from '../refusal';
import { transact, type Services, type Tx } from '../services';
import { announceRow, post } from './ledger';
import { ledger } from './tables';
import { transactionView } from './views';

const selectTopUp = (db: Database, id: string) =>
  db
    .select()
    .from(ledger)
    .where(and(eq(ledger.id, id), eq(ledger.reason, 'topup')));

export const findTopUp = async (db: Database, id: string) =>
  found(await selectTopUp(db, id));

export async function openTopUp(tx: Tx, providerId: string, amountDop: number) {
  const pending = {
    providerId,
    reason: 'topup',
    causeId: randomUUID(),
    status: 'pending',
    amount: toCentavos(amountDop),
  } as const;
  const row = found(
    await tx.db
      .insert(ledger)
      .values({
        ...pending,
        createdAt: tx.now,
        askGatewayAt: later(tx.now, MINUTE_MS),
      })
      .returning(),
  );
  announceRow(tx, row);
  return transactionView(row);
}

/** Outside any transaction, since the gateway may be slow. A retry of the same top-up resumes here. */
export async function attachPaymentPage(
  { db, payments }: Services,
  transaction: WalletTx,
  origin: string,
): Promise<StartedTopUp> {
  const { id, paymentRef, paymentUrl } = await findTopUp(db, transaction.id);
  if (paymentUrl)
    return { transaction: { ...transaction, paymentRef }, paymentUrl };
  const page = await payments
    .start({ transactionId: id, amountDop: transaction.amountDop }, origin)
    .catch(refuseAs('payment_unavailable'));
  await db
    .update(ledger)
    .set(page)
    .where(and(eq(ledger.id, id), eq(ledger.status, 'pending')));
  return {
    transaction: { ...transaction, paymentRef: page.paymentRef },
    paymentUrl: page.paymentUrl,
  };
}

/** Takes the gateway's word on a payment. Reports may repeat, race or come late. */
export async function settleTopUp(
  tx: Tx,
  { transactionId, outcome, amountDop }: PaymentReport,
) {
  const { id, providerId, causeId, amount, status, paymentRef } = found(
    await selectTopUp(tx.db, transactionId).for('update'),
  );
  if (toCentavos(amountDop) !== amount)
    throw invalidField('amountDop', 'invalid');
  const credit = { providerId, reason: 'topup', amount, paymentRef } as const;

  if (status === 'pending' && outcome === 'succeeded')
    await post(tx, { ...credit, causeId }, id);
  if (status === 'pending' && outcome === 'failed') {
    announceRow(
      tx,
      found(
        await tx.db
          .update(ledger)
          .set({ status: 'failed', settledAt: tx.now })
          .where(eq(ledger.id, id))
          .returning(),
      ),
    );
  }
  // The card was charged after all. The failed row stands, and one new row corrects it.
  if (status === 'failed' && outcome === 'succeeded') {
    const corrections = await tx.db.$count(
      ledger,
      and(eq(ledger.reason, 'topup'), eq(ledger.causeId, id)),
    );
    if (corrections === 0) await post(tx, { ...credit, causeId: id });
  }
}

/** Each wait is as long as the top-up is old, up to a day. Moving the time on claims the row for one server. */
export async function askAboutPendingTopUps(services: Services) {
  const now = services.clock.now();
  const nowSql = sql`${now.toISOString()}::timestamptz`;
  const due = await services.db
    .update(ledger)
    .set({
      askGatewayAt: sql`${nowSql} + least(${nowSql} - ${ledger.createdAt}, interval '1 day')`,
    })
    .where(and(eq(ledger.status, 'pending'), lte(ledger.askGatewayAt, now)))
    .returning();
  await eachOf(due, async ({ id, amount }) => {
    const report = await services.payments.ask({
      transactionId: id,
      amountDop: toDop(amount),
    });
    await transact(services, tx =>
      settleTopUp(tx, { ...report, transactionId: id }),
    );
  });
}
