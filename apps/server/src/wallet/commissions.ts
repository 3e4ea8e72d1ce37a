import { commissionOn, toDop, type Centavos } from '@cotiza/domain';
import { eq } from 'drizzle-orm';
import { quotes, type QuoteRow } from '../quotes/tables';
import type { Tx } from '../services';
import { termsOf } from '../settings/settings';
import { post } from './ledger';

interface Cause<Reason> {
  reason: Reason;
  causeId: string;
}

/** Brings what a job has been charged up to the commission on its total, at the quote's own rate. */
export async function chargeCommission(
  tx: Tx,
  quote: QuoteRow,
  jobTotal: Centavos,
  cause: Cause<'acceptance' | 'extra'>,
) {
  const terms = termsOf(quote);
  const charged = commissionOn(jobTotal, terms);
  if (charged <= quote.charged) return;
  const arithmetic = {
    ...terms,
    totalDop: toDop(jobTotal),
    chargedBeforeDop: toDop(quote.charged),
  };
  await tx.db.update(quotes).set({ charged }).where(eq(quotes.id, quote.id));
  await post(tx, {
    ...cause,
    providerId: quote.providerId,
    quoteId: quote.id,
    amount: quote.charged - charged,
    arithmetic,
  });
}

export const refundable = (quote: QuoteRow): Centavos =>
  quote.charged - quote.refunded;

export async function refundCommission(
  tx: Tx,
  quote: QuoteRow,
  amount: Centavos,
  cause: Cause<'cancellation' | 'report' | 'void'>,
) {
  if (amount === 0) return;
  await tx.db
    .update(quotes)
    .set({ refunded: quote.refunded + amount })
    .where(eq(quotes.id, quote.id));
  await post(tx, {
    ...cause,
    providerId: quote.providerId,
    quoteId: quote.id,
    amount,
  });
}
