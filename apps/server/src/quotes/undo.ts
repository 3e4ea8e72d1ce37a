import { HOUR_MS, isWon, later, POLICY } from '@cotiza/domain';
import { extrasOf } from '../extras/moves';
import { lockWithReferrer, reverseReferralCredit } from '../referrals/credits';
import { Refusal } from '../refusal';
import { endRequest, findRequest, lockRequest } from '../requests/requests';
import { isOpen } from '../requests/views';
import type { Tx } from '../services';
import { findVisit } from '../visits/moves';
import { refundable, refundCommission } from '../wallet/commissions';
import { endLooseWork } from './completion';
import { quotesOn, type Deal } from './deals';
import { expireIfOverdue } from './expiry';
import { moveQuote } from './moves';
import type { QuoteRow } from './tables';

type RefundCause = Parameters<typeof refundCommission>[3];

async function giveBack(tx: Tx, deal: Deal, cause: RefundCause) {
  await endLooseWork(tx, deal.quote);
  await lockWithReferrer(tx, deal.quote.providerId);
  await refundCommission(tx, deal.quote, refundable(deal.quote), cause);
  await reverseReferralCredit(tx, deal);
}

/** Signs that the work may have gone ahead outside the app, which operations look into. */
async function whyLate(
  tx: Tx,
  quote: QuoteRow,
): Promise<QuoteRow['lateCancellation']> {
  if ((await extrasOf(tx, quote)).some(extra => extra.status === 'approved'))
    return 'extra_approved';
  if ((await findVisit(tx, quote))?.status === 'done') return 'visit_done';
  return quote.acceptedAt &&
    later(quote.acceptedAt, POLICY.lateCancellationHours * HOUR_MS) <= tx.now
    ? 'hours_passed'
    : null;
}

export async function cancelRequest(tx: Tx, requestId: string) {
  const request = await lockRequest(tx, requestId);
  if (request.status === 'cancelled') return request;
  if (request.status !== 'awarded' && !isOpen(request, tx.now))
    throw new Refusal('request_not_open');
  for (const quote of await quotesOn(tx, requestId)) {
    if (isWon(quote.status)) {
      const cancelled = await moveQuote(tx, quote, 'cancel', {
        lateCancellation: await whyLate(tx, quote),
      });
      await giveBack(
        tx,
        { request, quote: cancelled },
        { reason: 'cancellation', causeId: quote.id },
      );
    } else if ((await expireIfOverdue(tx, quote)).status === 'sent') {
      await moveQuote(tx, quote, 'cancel');
    }
  }
  await endRequest(tx, requestId, 'cancelled');
  return findRequest(tx.db, requestId);
}

export async function voidJob(
  tx: Tx,
  { request, quote }: Deal,
  cause: RefundCause,
) {
  await giveBack(
    tx,
    { request, quote: await moveQuote(tx, quote, 'void') },
    cause,
  );
  await endRequest(tx, request.id, 'closed');
}
