import {
  dayOf,
  daysAfter,
  isWon,
  jobPartsOf,
  jobTotal,
  maskTypedFields,
  toDop,
  type CustomerQuote,
  type ProviderQuote,
  type SharedQuote,
  type SiteVisit,
} from '@cotiza/domain';
import { extraView } from '../extras/views';
import { reviewView } from '../providers/reviews';
import { providerContactView, reputationView } from '../providers/views';
import { reportView } from '../reports/views';
import { publicRequestView, unmaskedRequestView } from '../requests/views';
import { termsOf } from '../settings/settings';
import type { QuoteRecord } from './records';

const isoOrNull = (instant: Date | null | undefined) =>
  instant?.toISOString() ?? null;

function visitView({ quote, visit }: QuoteRecord): SiteVisit | null {
  return (
    quote.offer.visit && {
      ...quote.offer.visit,
      status:
        visit?.status ?? (quote.status === 'sent' ? 'proposed' : 'cancelled'),
      startsAt: isoOrNull(visit?.startsAt),
      endsAt: isoOrNull(visit?.endsAt),
      findings: visit?.findings ?? null,
      photos: visit?.photos ?? [],
    }
  );
}

function sharedView(record: QuoteRecord): SharedQuote {
  const { quote } = record;
  const { warrantyDays } = quote.offer;
  const job = {
    ...quote.offer,
    totalDop: toDop(quote.total),
    visit: visitView(record),
    extras: record.extras.map(extraView),
  };
  return {
    id: quote.id,
    requestId: quote.requestId,
    providerId: quote.providerId,
    version: quote.version,
    status: quote.status,
    closedReason: quote.closedReason,
    ...job,
    jobTotalDop: toDop(jobTotal(jobPartsOf(job))),
    partial: quote.partial,
    coverage: quote.coverage,
    validUntil: quote.validUntil,
    chosenFulfilment: quote.chosenFulfilment,
    timeline: record.timeline.map(entry => ({
      ...entry,
      createdAt: new Date(entry.createdAt).toISOString(),
    })),
    warrantyUntil:
      warrantyDays && quote.completedAt && isWon(quote.status)
        ? daysAfter(dayOf(quote.completedAt), warrantyDays)
        : null,
    sentAt: quote.sentAt.toISOString(),
    acceptedAt: isoOrNull(quote.acceptedAt),
    completedAt: isoOrNull(quote.completedAt),
    confirmedAt: isoOrNull(quote.confirmedAt),
  };
}

export function providerQuoteView(
  record: QuoteRecord,
  now: Date,
): ProviderQuote {
  const { quote, request, report, review } = record;
  const won = isWon(quote.status);
  return {
    ...sharedView(record),
    ...termsOf(quote),
    request: won
      ? unmaskedRequestView(request, now)
      : publicRequestView(request, now),
    commissionDop: quote.acceptedAt && toDop(quote.charged),
    refundedDop: toDop(quote.refunded),
    customerContact: won ? request.contact : null,
    loss: quote.loss,
    report: report ? reportView(report, request.title) : null,
    review: review && reviewView(review),
  };
}

export function customerQuoteView(record: QuoteRecord): CustomerQuote {
  const quote = {
    ...sharedView(record),
    provider: reputationView(record.provider),
  };
  if (!isWon(quote.status)) return maskTypedFields(quote);
  return {
    ...quote,
    provider: { ...quote.provider, ...providerContactView(record.provider) },
  };
}
