import {
  allows,
  awaitsDiagnosis,
  dayOf,
  isUnderWay,
  isWork,
  LIMITS,
  QUOTE_TABS,
  VISIT_MOVES,
  type ProviderQuote,
  type QuoteState,
  type QuoteTab,
  type SiteVisit,
  type VisitMove,
  type VisitWindow,
} from '@cotiza/domain';
import { t } from 'i18next';
import { writeDay, writeWindow } from '../dates';
import { wordedFor } from '../wording';

export const QUOTE_TAB_NAMES = Object.keys(QUOTE_TABS) as QuoteTab[];

export const tabOf = (state: QuoteState) =>
  QUOTE_TAB_NAMES.find(tab => QUOTE_TABS[tab].some(other => other === state));

export const timeOf = (visit: SiteVisit | null): VisitWindow | null =>
  visit?.startsAt && visit.endsAt
    ? { startsAt: visit.startsAt, endsAt: visit.endsAt }
    : null;

export const isOver = (window: VisitWindow, now: Date) =>
  new Date(window.endsAt) <= now;

export const allowsOnVisit = (
  { status, visit }: ProviderQuote,
  move: VisitMove,
) =>
  isUnderWay(status) &&
  visit !== null &&
  allows(VISIT_MOVES[move], visit.status);

const pendingExtras = (quote: ProviderQuote) =>
  quote.extras.filter(extra => extra.status === 'pending');

export const takesExtras = (quote: ProviderQuote) =>
  isWork(quote.request.kind) && isUnderWay(quote.status);

export const needsPicking = (quote: ProviderQuote) =>
  !isWork(quote.request.kind) && tabOf(quote.status) === 'accepted';

export function whyNoExtraYet(quote: ProviderQuote) {
  if (awaitsDiagnosis(quote))
    return t('extras.visitFirst', wordedFor(quote.request));
  if (pendingExtras(quote).length >= LIMITS.pendingExtras)
    return t('failure.too_many_extras');
  return undefined;
}

/** What completing the job would withdraw or cancel. */
export function looseEnds(quote: ProviderQuote) {
  const pending = pendingExtras(quote);
  return [
    pending.length > 0 &&
      t('job.completeWithdraws', {
        count: pending.length,
        titles: pending.map(extra => extra.title).join(', '),
      }),
    allowsOnVisit(quote, 'cancel') && t('job.completeCancels'),
  ].filter(Boolean);
}

export function hasVisitToday(quote: ProviderQuote, now: Date) {
  const time = timeOf(quote.visit);
  return (
    allowsOnVisit(quote, 'noShow') &&
    time !== null &&
    dayOf(time.startsAt) === dayOf(now)
  );
}

function writeVisitFact(quote: ProviderQuote) {
  const time = timeOf(quote.visit);
  if (!allowsOnVisit(quote, 'cancel')) return undefined;
  if (quote.visit?.status === 'no_show') return t('event.visit_no_show');
  return time
    ? t('jobFacts.visitOn', { window: writeWindow(time) })
    : t('jobFacts.visitUntimed');
}

/** What a card says of a job beside its total. */
export function jobFacts(quote: ProviderQuote) {
  const { report, review, loss, warrantyUntil } = quote;
  const pending = pendingExtras(quote).length;
  return [
    report &&
      report.status !== 'resolved' &&
      t(`problem.standing.${report.status}`),
    writeVisitFact(quote),
    pending > 0 && t('jobFacts.pendingExtras', { count: pending }),
    review && t('job.stars', { count: review.stars }),
    warrantyUntil &&
      tabOf(quote.status) === 'completed' &&
      t('job.warrantyUntil', { day: writeDay(warrantyUntil, 'fullDate') }),
    loss && t('jobFacts.rank', loss),
  ].filter(fact => typeof fact === 'string');
}

/** The diagnosis stops being the whole job once a repair is approved. */
export const isOnlyDiagnosis = (quote: ProviderQuote) =>
  quote.basis === 'diagnosis' &&
  !quote.extras.some(extra => extra.status === 'approved');
