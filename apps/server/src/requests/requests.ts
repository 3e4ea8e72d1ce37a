import { randomUUID } from 'node:crypto';
import {
  dayOf,
  hasPassed,
  lastOpenDay,
  nearestPlace,
  publicPoint,
  type NewRequest,
  type RequestState,
} from '@cotiza/domain';
import { and, eq, lt, sql } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import type { Database } from '../db/database';
import { recordRequestEvent } from '../events/record';
import { eachDue } from '../jobs/eachDue';
import { claimPhotos } from '../photos/photos';
import { found, invalidField } from '../refusal';
import type { Services, Tx } from '../services';
import { requests, type RequestRow } from './tables';
import { publicRequestView } from './views';

const selectRequest = (db: Database, { id }: { id: string }) =>
  db.select().from(requests).where(eq(requests.id, id));
const readRow = builtOnce(selectRequest);
const lockRow = builtOnce((db, which: { id: string }) =>
  selectRequest(db, which).for('no key update'),
);

const insertRow = builtOnce((db, row: typeof requests.$inferInsert) =>
  db.insert(requests).values(row).returning(),
);

const setStatus = builtOnce(
  (db, { id, status }: Pick<RequestRow, 'id' | 'status'>) =>
    db.update(requests).set({ status }).where(eq(requests.id, id)),
);

export const findRequest = async (db: Database, id: string) =>
  found(await readRow(db, { id }));

/** The first lock of any change to a request or to its quotes. */
export const lockRequest = async (tx: Tx, id: string) =>
  found(await lockRow(tx.db, { id }));

export async function postRequest(tx: Tx, input: NewRequest) {
  if (input.deadline && hasPassed(input.deadline, tx.now))
    throw invalidField('deadline', 'in_the_past');
  const area = publicPoint(input.contact);
  const request = found(
    await insertRow(tx.db, {
      ...input,
      status: 'open',
      items: input.items.map(item => ({ id: randomUUID(), ...item })),
      photos: await claimPhotos(tx, input.photos, {
        providerId: null,
        usedIn: 'request',
        field: 'photos',
      }),
      areaLat: area.lat,
      areaLng: area.lng,
      areaLabel: nearestPlace(area).name,
      closesOn: lastOpenDay(input.deadline, tx.now),
      createdAt: tx.now,
    }),
  );
  const view = publicRequestView(request, tx.now);
  tx.announce({ kind: 'requestPosted', request: view });
  return view;
}

export async function endRequest(
  tx: Tx,
  id: string,
  status: Exclude<RequestState, 'open'>,
) {
  await setStatus(tx.db, { id, status });
  if (status === 'cancelled')
    await recordRequestEvent(tx, id, 'request_cancelled', 'customer');
  if (status === 'closed')
    await recordRequestEvent(tx, id, 'request_closed', 'system');
}

export async function countQuotes(tx: Tx, id: string, change: 1 | -1) {
  await tx.db
    .update(requests)
    .set({ quoteCount: sql`${requests.quoteCount} + ${change}` })
    .where(eq(requests.id, id));
}

export function closeOverdueRequests(services: Services) {
  const overdue = and(
    eq(requests.status, 'open'),
    lt(requests.closesOn, dayOf(services.clock.now())),
  );
  return eachDue(
    services,
    services.db.select({ id: requests.id }).from(requests).where(overdue),
    async (tx, id) => {
      if ((await lockRequest(tx, id)).status === 'open')
        await endRequest(tx, id, 'closed');
    },
  );
}
