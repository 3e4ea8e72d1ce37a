import {
  isWork,
  REQUEST_KINDS,
  type PageQuery,
  type QuoteListQuery,
} from '@cotiza/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import { mapPage } from '../db/paging';
import { findRequest } from '../requests/requests';
import { requests } from '../requests/tables';
import type { Tx } from '../services';
import { visits } from '../visits/tables';
import { readQuoteRecord, readQuoteRecords } from './records';
import { quotes } from './tables';
import { customerQuoteView, providerQuoteView } from './views';

type Reader = Pick<Tx, 'db' | 'now'>;

export const showToProvider = async (
  { db, now }: Reader,
  quoteId: string,
  providerId?: string,
) => providerQuoteView(await readQuoteRecord(db, quoteId, providerId), now);

export const showToCustomer = async (db: Database, quoteId: string) =>
  customerQuoteView(await readQuoteRecord(db, quoteId));

export async function listForProvider(
  { db, now }: Reader,
  providerId: string,
  query: QuoteListQuery,
) {
  const which = and(
    eq(quotes.providerId, providerId),
    query.status.length > 0 ? inArray(quotes.status, query.status) : undefined,
    query.requestId ? eq(quotes.requestId, query.requestId) : undefined,
    query.visit && eq(visits.status, query.visit),
    query.kind && inArray(requests.kind, REQUEST_KINDS.filter(isWork)),
  );
  return mapPage(await readQuoteRecords(db, which, query), record =>
    providerQuoteView(record, now),
  );
}

export async function listForCustomer(
  db: Database,
  requestId: string,
  query: PageQuery,
) {
  await findRequest(db, requestId);
  return mapPage(
    await readQuoteRecords(db, eq(quotes.requestId, requestId), query),
    customerQuoteView,
  );
}
