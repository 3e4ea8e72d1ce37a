import { DAY_MS, later, POLICY, type Work } from '@cotiza/domain';
import { and, eq, inArray, isNotNull, lte, or, sql } from 'drizzle-orm';
import { smsChallenges, smsMessages } from '../auth/tables';
import { extras } from '../extras/tables';
import { idempotencyKeys } from '../http/tables';
import { eachDue } from '../jobs/eachDue';
import { auditLog } from '../ops/tables';
import { photos } from '../photos/tables';
import { priceBook } from '../prices/tables';
import { quotes, quoteVersions, reviews } from '../quotes/tables';
import { reports } from '../reports/tables';
import { requests } from '../requests/tables';
import type { Services, Tx } from '../services';
import { visits } from '../visits/tables';
import { isLeaving } from './deletion';
import { findProvider, lockProvider, updateProvider } from './providers';
import { providers } from './tables';

const ERASED = '—';

/** Keeps the amounts, which the books need, and drops every word that was typed. */
const withoutWords = <Typed extends Work>(work: Typed): Typed => ({
  ...work,
  addedItems: work.addedItems.map(item => ({
    ...item,
    name: ERASED,
    unit: ERASED,
  })),
  labourTasks: work.labourTasks.map(task => ({ ...task, name: ERASED })),
  lines: work.lines.map(line => ({ ...line, brand: null })),
});

const quoteIdsOf = ({ db }: Tx, providerId: string) =>
  db
    .select({ id: quotes.id })
    .from(quotes)
    .where(eq(quotes.providerId, providerId));

async function eraseQuotes(tx: Tx, providerId: string) {
  const { db } = tx;
  const quoteIds = quoteIdsOf(tx, providerId);
  const theirQuotes = await db
    .select({ id: quotes.id, offer: quotes.offer })
    .from(quotes)
    .where(eq(quotes.providerId, providerId));
  for (const { id, offer } of theirQuotes)
    await db
      .update(quotes)
      .set({ offer: { ...withoutWords(offer), note: '' } })
      .where(eq(quotes.id, id));

  const theirExtras = await db
    .select()
    .from(extras)
    .where(inArray(extras.quoteId, quoteIds));
  for (const { id, work } of theirExtras)
    await db
      .update(extras)
      .set({ title: ERASED, work: withoutWords(work) })
      .where(eq(extras.id, id));

  await db
    .delete(quoteVersions)
    .where(inArray(quoteVersions.quoteId, quoteIds));
  await db
    .update(visits)
    .set({ findings: null, photos: [] })
    .where(inArray(visits.quoteId, quoteIds));
}

/** Their reports, and what operations wrote about those and their jobs. */
async function eraseReports(tx: Tx, providerId: string) {
  const { db } = tx;
  const theirs = eq(reports.providerId, providerId);
  await db
    .update(reports)
    .set({ text: '', photoUrl: null, note: null })
    .where(theirs);

  const reportIds = db.select({ id: reports.id }).from(reports).where(theirs);
  const subject = sql`(${auditLog.details} ->> 'id')::uuid`;
  await db
    .update(auditLog)
    .set({ details: sql`${auditLog.details} - 'note'` })
    .where(
      or(
        inArray(subject, quoteIdsOf(tx, providerId)),
        inArray(subject, reportIds),
      ),
    );
}

async function purgeProvider(tx: Tx, providerId: string) {
  const { db } = tx;
  // The request's lock is what guards its quotes.
  const theirRequests = db
    .select({ id: quotes.requestId })
    .from(quotes)
    .where(eq(quotes.providerId, providerId));
  await db
    .select({ id: requests.id })
    .from(requests)
    .where(inArray(requests.id, theirRequests))
    .orderBy(requests.id)
    .for('no key update');
  const { phone } = await findProvider(db, providerId);
  if (!phone) return;
  // Before the provider's lock, as sign-in takes them; the other order deadlocks.
  for (const table of [smsChallenges, smsMessages])
    await db.delete(table).where(eq(table.phone, phone));
  if ((await lockProvider(tx, providerId)).purgedAt) return;

  const won = db
    .select({ id: quotes.requestId })
    .from(quotes)
    .where(
      and(eq(quotes.providerId, providerId), isNotNull(quotes.acceptedAt)),
    );
  await db
    .update(requests)
    .set({ contact: null })
    .where(inArray(requests.id, won));
  await eraseQuotes(tx, providerId);
  await eraseReports(tx, providerId);
  for (const table of [reviews, photos, priceBook])
    await db.delete(table).where(eq(table.providerId, providerId));
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.owner, providerId));
  await updateProvider(tx, providerId, {
    phone: null,
    businessName: ERASED,
    specialties: [],
    lat: 0,
    lng: 0,
    referralCode: providerId,
    purgedAt: tx.now,
  });
}

export function purgeDeletedAccounts(services: Services) {
  const cutOff = later(services.clock.now(), -POLICY.purgeAfterDays * DAY_MS);
  const due = services.db
    .select({ id: providers.id })
    .from(providers)
    .where(and(isLeaving, lte(providers.deletionRequestedAt, cutOff)));
  return eachDue(services, due, purgeProvider);
}
