import { hasStarted, type Findings, type VisitWindow } from '@cotiza/domain';
import { claimPhotos } from '../photos/photos';
import { lockDeal, requireUnderWay } from '../quotes/deals';
import { invalidField, Refusal } from '../refusal';
import type { Tx } from '../services';
import { findVisit, moveVisit, timesOf } from './moves';

async function lockVisit(tx: Tx, providerId: string, quoteId: string) {
  const { quote } = await lockDeal(tx, quoteId, providerId);
  requireUnderWay(quote);
  const visit = await findVisit(tx, quote);
  if (!visit)
    throw new Refusal('wrong_state', { message: 'This quote has no visit' });
  return { quote, visit };
}

export async function scheduleVisit(
  tx: Tx,
  providerId: string,
  quoteId: string,
  window: VisitWindow,
) {
  const { quote, visit } = await lockVisit(tx, providerId, quoteId);
  if (hasStarted(window, tx.now)) throw invalidField('startsAt', 'in_the_past');
  await moveVisit(
    tx,
    quote,
    visit,
    visit.status === 'proposed' ? 'schedule' : 'reschedule',
    timesOf(window),
  );
}

export async function finishVisit(
  tx: Tx,
  providerId: string,
  quoteId: string,
  { findings, photos }: Findings,
) {
  const { quote, visit } = await lockVisit(tx, providerId, quoteId);
  await moveVisit(tx, quote, visit, 'finish', {
    findings,
    photos: await claimPhotos(tx, photos, {
      providerId,
      usedIn: 'visit',
      field: 'photos',
    }),
  });
}

export async function recordNoShow(
  tx: Tx,
  providerId: string,
  quoteId: string,
) {
  const { quote, visit } = await lockVisit(tx, providerId, quoteId);
  await moveVisit(tx, quote, visit, 'noShow');
}
