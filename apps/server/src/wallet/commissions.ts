import { commissionOn, toDop, type Centavos } from '@cotiza/domain';
import { eq } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import { quotes, type QuoteRow } from '../quotes/tables';
import type { Tx } from '../services';
import { termsOf } from '../settings/settings';
import { post } from './ledger';

interface Cause<Reason> {
  reason: Reason;
  causeId: string;
}

const updateTally = builtOnce(
  (
    db,
    { id, ...tally }: { id: string; charged?: Centavos; refunded?: Centavos },
  ) => db.update(quotes).set(tally).where(eq(quotes.id, id)),
);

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
  await updateTally(tx.db, { id: quote.id, charged });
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
  await updateTally(tx.db, { id: quote.id, refunded: quote.refunded + amount });
  await post(tx, {
    ...cause,
    providerId: quote.providerId,
    quoteId: quote.id,
    amount,
  });
}
