import {
  applyChanges,
  commissionOn,
  DEFAULTS,
  resolveOffer,
  RETRACTED_STATES,
  validUntilFor,
  type NewQuote,
  type OfferInput,
  type QuoteEdit,
  type VisitWindow,
} from '@cotiza/domain';
import { and, eq, notInArray } from 'drizzle-orm';
import { recordQuoteEvent } from '../events/record';
import { rememberPrices } from '../prices/priceBook';
import { lockActiveProvider, updateProvider } from '../providers/providers';
import { found, Refusal, refuseProblems } from '../refusal';
import { countQuotes, lockRequest } from '../requests/requests';
import type { RequestRow } from '../requests/tables';
import { isOpen } from '../requests/views';
import type { Tx } from '../services';
import { currentTerms, storedTerms } from '../settings/settings';
import { requireBalance } from '../wallet/ledger';
import { lockDeal, requireVersion } from './deals';
import { expireIfOverdue } from './expiry';
import { moveQuote, requireMove } from './moves';
import { quotes, quoteVersions, type QuoteRow } from './tables';

/** Checks and totals an offer, and fixes on it the commission terms now in force. */
async function priceOffer(
  tx: Tx,
  request: RequestRow,
  input: OfferInput,
  windowsSetBefore?: VisitWindow[],
) {
  const {
    value: offer,
    totals,
    problems,
  } = resolveOffer(request, input, tx.now, windowsSetBefore);
  refuseProblems(problems);
  const terms = await currentTerms(tx.db);
  const { total, partial, coverage } = totals;
  return {
    offer,
    total,
    partial,
    coverage,
    ...storedTerms(terms),
    commissionIfAccepted: commissionOn(total, terms),
  };
}

async function keepVersion(tx: Tx, request: RequestRow, quote: QuoteRow) {
  const {
    version,
    offer,
    total,
    commissionPercent,
    minCommission,
    validUntil,
  } = quote;
  await tx.db.insert(quoteVersions).values({
    quoteId: quote.id,
    version,
    offer,
    total,
    commissionPercent,
    minCommission,
    validUntil,
    createdAt: tx.now,
  });
  await rememberPrices(tx, quote.providerId, {
    items: [...request.items, ...offer.addedItems],
    lines: offer.lines,
    vehicle: request.vehicle,
  });
}

async function refuseSecondQuote(
  tx: Tx,
  requestId: string,
  providerId: string,
) {
  const active = and(
    eq(quotes.requestId, requestId),
    eq(quotes.providerId, providerId),
    notInArray(quotes.status, [...RETRACTED_STATES]),
  );
  const [first] = await tx.db.select().from(quotes).where(active);
  if (first && (await expireIfOverdue(tx, first)).status === 'sent') {
    throw new Refusal('already_quoted', {
      quoteId: first.id,
      version: first.version,
    });
  }
}

export async function sendQuote(
  tx: Tx,
  providerId: string,
  { requestId, validityDays = DEFAULTS.validityDays, ...input }: NewQuote,
) {
  const request = await lockRequest(tx, requestId);
  if (!isOpen(request, tx.now)) throw new Refusal('request_not_open');
  await refuseSecondQuote(tx, requestId, providerId);
  const provider = await lockActiveProvider(tx, providerId);
  if (provider.phone === request.contact?.phone)
    throw new Refusal('own_request');
  const priced = await priceOffer(tx, request, input);

  // A new account holds nothing, so the one send that caused it goes out unchecked.
  if (provider.freeSendRequestId === requestId)
    await updateProvider(tx, providerId, { freeSendRequestId: null });
  else requireBalance(provider, priced.commissionIfAccepted);

  const validUntil = validUntilFor(validityDays, request.closesOn, tx.now);
  const quote = found(
    await tx.db
      .insert(quotes)
      .values({
        ...priced,
        requestId,
        providerId,
        status: 'sent',
        version: 1,
        validUntil,
        sentAt: tx.now,
      })
      .returning(),
  );
  await countQuotes(tx, requestId, 1);
  await keepVersion(tx, request, quote);
  await recordQuoteEvent(tx, quote, { event: 'quote_sent', actor: 'provider' });
  return quote.id;
}

export async function editQuote(
  tx: Tx,
  providerId: string,
  quoteId: string,
  { version, validityDays, ...changes }: QuoteEdit,
) {
  const { request, quote } = await lockDeal(tx, quoteId, providerId);
  requireMove(await expireIfOverdue(tx, quote), 'edit');
  requireVersion(quote, version);
  const provider = await lockActiveProvider(tx, providerId);
  const priced = await priceOffer(
    tx,
    request,
    applyChanges(quote.offer, changes),
    quote.offer.visit?.windows,
  );
  if (priced.commissionIfAccepted > quote.commissionIfAccepted)
    requireBalance(provider, priced.commissionIfAccepted);

  const validUntil = validityDays
    ? validUntilFor(validityDays, request.closesOn, tx.now)
    : quote.validUntil;
  await keepVersion(
    tx,
    request,
    await moveQuote(tx, quote, 'edit', {
      ...priced,
      validUntil,
      version: version + 1,
    }),
  );
}

export async function withdrawQuote(
  tx: Tx,
  providerId: string,
  quoteId: string,
) {
  await moveQuote(
    tx,
    (await lockDeal(tx, quoteId, providerId)).quote,
    'withdraw',
  );
}
