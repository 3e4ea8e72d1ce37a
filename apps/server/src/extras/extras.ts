import {
  awaitsDiagnosis,
  DAY_MS,
  EXTRA_MOVES,
  isWork,
  jobPartsOf,
  later,
  LIMITS,
  POLICY,
  resolveWork,
  toCentavos,
  toDop,
  withExtra,
  type Centavos,
  type NewExtra,
} from '@cotiza/domain';
import { and, eq, lte } from 'drizzle-orm';
import { recordQuoteEvent } from '../events/record';
import { eachDue } from '../jobs/eachDue';
import { rememberPrices } from '../prices/priceBook';
import { lockActiveProvider } from '../providers/providers';
import { lockDeal, requireUnderWay } from '../quotes/deals';
import type { QuoteRow } from '../quotes/tables';
import { found, invalidField, Refusal, refuseProblems } from '../refusal';
import type { Services, Tx } from '../services';
import { termsOf } from '../settings/settings';
import { findVisit } from '../visits/moves';
import { chargeCommission } from '../wallet/commissions';
import { requireBalance } from '../wallet/ledger';
import { extrasOf, moveExtra } from './moves';
import { extras, type ExtraRow } from './tables';
import { extraView } from './views';

const isOverdue = (extra: ExtraRow, now: Date) =>
  extra.status === 'pending' && extra.expiresAt <= now;

/** The job's total and added commission if one more extra were approved. */
function afterApproving(
  quote: QuoteRow,
  others: ExtraRow[],
  extraTotal: Centavos,
) {
  const job = jobPartsOf({
    ...quote.offer,
    totalDop: toDop(quote.total),
    extras: others.map(extraView),
  });
  const after = withExtra(job, extraTotal, quote.charged, termsOf(quote));
  if (after.total > toCentavos(LIMITS.maxAmountDop))
    throw invalidField('jobTotalDop', 'total_too_large');
  return after;
}

export async function proposeExtra(
  tx: Tx,
  providerId: string,
  quoteId: string,
  { title, ...input }: NewExtra,
) {
  const { request, quote } = await lockDeal(tx, quoteId, providerId);
  requireUnderWay(quote);
  if (!isWork(request.kind))
    throw new Refusal('wrong_state', {
      message: 'Only repair and service jobs take extras',
    });
  if (
    awaitsDiagnosis({
      basis: quote.offer.basis,
      visit: (await findVisit(tx, quote)) ?? null,
    })
  )
    throw new Refusal('visit_not_done');
  const others = await extrasOf(tx, quote);
  const pending = others.filter(
    extra => extra.status === 'pending' && !isOverdue(extra, tx.now),
  );
  if (pending.length >= LIMITS.pendingExtras)
    throw new Refusal('too_many_extras');

  const { value: work, totals, problems } = resolveWork([], input);
  refuseProblems(problems);
  const provider = await lockActiveProvider(tx, providerId);
  const { commission } = afterApproving(quote, others, totals.total);
  if (commission > 0) requireBalance(provider, commission);

  const expiresAt = later(tx.now, POLICY.extraLifeDays * DAY_MS);
  const extra = found(
    await tx.db
      .insert(extras)
      .values({
        quoteId,
        status: 'pending',
        title,
        work,
        total: totals.total,
        partial: totals.partial,
        createdAt: tx.now,
        expiresAt,
      })
      .returning(),
  );
  await rememberPrices(tx, providerId, {
    items: work.addedItems,
    lines: work.lines,
    vehicle: request.vehicle,
  });
  await recordQuoteEvent(tx, quote, {
    event: 'extra_proposed',
    actor: 'provider',
    extraId: extra.id,
  });
  return extra;
}

async function lockExtra(tx: Tx, extraId: string, providerId?: string) {
  const { quoteId } = found(
    await tx.db
      .select({ quoteId: extras.quoteId })
      .from(extras)
      .where(eq(extras.id, extraId)),
  );
  const { quote } = await lockDeal(tx, quoteId, providerId);
  const all = await extrasOf(tx, quote);
  return { quote, all, extra: found(all.filter(({ id }) => id === extraId)) };
}

export async function decideExtra(
  tx: Tx,
  extraId: string,
  decision: 'approve' | 'decline',
) {
  const { quote, all, extra } = await lockExtra(tx, extraId);
  if (extra.status === EXTRA_MOVES[decision].to) return extra;
  requireUnderWay(quote);
  if (isOverdue(extra, tx.now))
    throw new Refusal('wrong_state', { message: 'The extra has expired' });
  const decided = await moveExtra(tx, quote, extra, decision);
  if (decision === 'approve')
    await chargeCommission(
      tx,
      quote,
      afterApproving(quote, all, extra.total).total,
      { reason: 'extra', causeId: extraId },
    );
  return decided;
}

export async function withdrawExtra(
  tx: Tx,
  providerId: string,
  extraId: string,
) {
  const { quote, extra } = await lockExtra(tx, extraId, providerId);
  requireUnderWay(quote);
  return moveExtra(tx, quote, extra, 'withdraw');
}

export function expireOverdueExtras(services: Services) {
  const overdue = and(
    eq(extras.status, 'pending'),
    lte(extras.expiresAt, services.clock.now()),
  );
  return eachDue(
    services,
    services.db.select({ id: extras.id }).from(extras).where(overdue),
    async (tx, id) => {
      const { quote, extra } = await lockExtra(tx, id);
      if (isOverdue(extra, tx.now)) await moveExtra(tx, quote, extra, 'expire');
    },
  );
}
