import {
  isWon,
  toCentavos,
  type Acceptance,
  type Fulfilment,
  type Offer,
} from '@cotiza/domain';
import { creditReferrer, lockWithReferrer } from '../referrals/credits';
import { invalidField, Refusal } from '../refusal';
import { endRequest } from '../requests/requests';
import { isOpen } from '../requests/views';
import type { Tx } from '../services';
import { openVisit } from '../visits/moves';
import { chargeCommission } from '../wallet/commissions';
import { lockDeal, quotesOn, requireVersion } from './deals';
import { expireIfOverdue } from './expiry';
import { moveQuote, requireMove } from './moves';
import type { QuoteRow } from './tables';

function chooseFulfilment(
  { fulfilment: offered }: Offer,
  asked: Fulfilment | undefined,
) {
  const chosen = asked ?? (offered.length === 1 ? offered[0] : undefined);
  if (!chosen) throw invalidField('fulfilment', 'required');
  if (!offered.includes(chosen))
    throw invalidField('fulfilment', 'not_offered');
  return chosen;
}

function chooseWindow({ visit }: Offer, index: number | undefined) {
  if (index === undefined) return null;
  const window = visit?.windows[index];
  if (!window) throw invalidField('windowIndex', 'not_offered');
  return window;
}

function withoutDelivery({ offer, total }: QuoteRow) {
  return {
    offer: { ...offer, deliveryFeeDop: 0 },
    total: total - toCentavos(offer.deliveryFeeDop),
  };
}

async function loseRivals(tx: Tx, winner: QuoteRow, others: QuoteRow[]) {
  const rivals: QuoteRow[] = [];
  for (const other of others) {
    if ((await expireIfOverdue(tx, other)).status === 'sent')
      rivals.push(other);
  }
  const totals = [winner, ...rivals].map(quote => quote.total);
  for (const rival of rivals) {
    const rank = totals.filter(total => total < rival.total).length + 1;
    await moveQuote(tx, rival, 'lose', {
      loss: { rank, of: totals.length, winnerComplete: !winner.partial },
    });
  }
}

export async function acceptQuote(
  tx: Tx,
  quoteId: string,
  { version, fulfilment, windowIndex }: Acceptance,
) {
  const { request, quote } = await lockDeal(tx, quoteId);
  if (isWon(quote.status)) return requireVersion(quote, version);
  requireMove(await expireIfOverdue(tx, quote), 'accept');
  requireVersion(quote, version);
  if (!isOpen(request, tx.now)) throw new Refusal('request_not_open');
  const chosenFulfilment = chooseFulfilment(quote.offer, fulfilment);
  const window = chooseWindow(quote.offer, windowIndex);
  const { provider, referrer } = await lockWithReferrer(tx, quote.providerId);
  if (provider.deletionRequestedAt) throw new Refusal('wrong_state');

  await endRequest(tx, request.id, 'awarded');
  const price = chosenFulfilment === 'delivery' ? {} : withoutDelivery(quote);
  const won = await moveQuote(tx, quote, 'accept', {
    ...price,
    chosenFulfilment,
    acceptedAt: tx.now,
  });
  if (request.quoteCount > 1)
    await loseRivals(
      tx,
      quote,
      (await quotesOn(tx, request.id)).filter(other => other.id !== quoteId),
    );
  if (won.offer.visit) await openVisit(tx, won, window);
  await chargeCommission(tx, won, won.total, {
    reason: 'acceptance',
    causeId: quoteId,
  });
  if (referrer) await creditReferrer(tx, { request, quote: won }, referrer);
}
