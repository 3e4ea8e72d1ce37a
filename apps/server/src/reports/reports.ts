import {
  later,
  toCentavos,
  type NewReport,
  type Resolution,
} from '@cotiza/domain';
import { eq } from 'drizzle-orm';
import { claimPhotos } from '../photos/photos';
import { lockDeal, type Deal } from '../quotes/deals';
import { moveQuote } from '../quotes/moves';
import { voidJob } from '../quotes/undo';
import { found, invalidField, Refusal } from '../refusal';
import type { Tx } from '../services';
import { refundable, refundCommission } from '../wallet/commissions';
import { reports, type ReportRow } from './tables';
import { reportView } from './views';

export async function fileReport(tx: Tx, providerId: string, input: NewReport) {
  const { request, quote } = await lockDeal(tx, input.quoteId, providerId);
  await moveQuote(tx, quote, 'report');
  const [photoUrl] = await claimPhotos(
    tx,
    input.photoUrl ? [input.photoUrl] : [],
    { providerId, usedIn: 'report', field: 'photoUrl' },
  );
  const report = found(
    await tx.db
      .insert(reports)
      .values({
        ...input,
        photoUrl,
        providerId,
        status: 'open',
        createdAt: tx.now,
      })
      .returning(),
  );
  return reportView(report, request.title);
}

async function lockUnresolved(tx: Tx, reportId: string) {
  const read = async () =>
    found(await tx.db.select().from(reports).where(eq(reports.id, reportId)));
  const deal = await lockDeal(tx, (await read()).quoteId);
  const report = await read();
  if (report.status === 'resolved') throw new Refusal('wrong_state');
  return { deal, report };
}

async function updateReport(
  tx: Tx,
  { request }: Deal,
  reportId: string,
  changes: Partial<ReportRow>,
) {
  return reportView(
    found(
      await tx.db
        .update(reports)
        .set(changes)
        .where(eq(reports.id, reportId))
        .returning(),
    ),
    request.title,
  );
}

export async function reviewReport(tx: Tx, reportId: string) {
  const { deal } = await lockUnresolved(tx, reportId);
  return updateReport(tx, deal, reportId, { status: 'reviewing' });
}

/** The days that a report stood do not count toward confirming the job by itself. */
async function resumeJob(tx: Tx, { quote }: Deal, report: ReportRow) {
  if (!quote.autoConfirmAt) return moveQuote(tx, quote, 'resumeAccepted');
  const pausedMs = tx.now.getTime() - report.createdAt.getTime();
  return moveQuote(tx, quote, 'resumeCompleted', {
    autoConfirmAt: later(quote.autoConfirmAt, pausedMs),
  });
}

export async function resolveReport(
  tx: Tx,
  reportId: string,
  { outcome, refundDop, note }: Resolution,
) {
  const { deal, report } = await lockUnresolved(tx, reportId);
  if (toCentavos(refundDop) > refundable(deal.quote))
    throw invalidField('refundDop', 'above_charged');
  const refund =
    outcome === 'void' ? refundable(deal.quote) : toCentavos(refundDop);
  const cause = { reason: 'report', causeId: reportId } as const;
  if (outcome === 'void') await voidJob(tx, deal, cause);
  else
    await refundCommission(
      tx,
      await resumeJob(tx, deal, report),
      refund,
      cause,
    );
  return updateReport(tx, deal, reportId, {
    status: 'resolved',
    outcome,
    refund,
    note,
    resolvedAt: tx.now,
  });
}

export async function voidUnreportedJob(tx: Tx, quoteId: string) {
  const deal = await lockDeal(tx, quoteId);
  if (deal.quote.status === 'disputed')
    throw new Refusal('wrong_state', {
      message: 'This job has a report: resolve that with the outcome void',
    });
  await voidJob(tx, deal, { reason: 'void', causeId: quoteId });
}
