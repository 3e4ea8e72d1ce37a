import type { Badge, FeedFilter, ProfileChanges } from '@cotiza/domain';
import { eq } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import type { Database } from '../db/database';
import { found, Refusal } from '../refusal';
import type { Tx } from '../services';
import { providers, type ProviderRow } from './tables';

const selectProvider = (db: Database, { id }: { id: string }) =>
  db.select().from(providers).where(eq(providers.id, id));
const readRow = builtOnce(selectProvider);
const lockRow = builtOnce((db, which: { id: string }) =>
  selectProvider(db, which).for('no key update'),
);

export const findProvider = async (db: Database, id: string) =>
  found(await readRow(db, { id }));

/** Locks come in one order everywhere: the request, its quotes, then providers by id, all at once. */
export const lockProvider = async (tx: Tx, id: string) =>
  found(await lockRow(tx.db, { id }));

/** For what a provider does: their session may have ended since it was checked. */
export async function lockActiveProvider(tx: Tx, id: string) {
  const provider = await lockProvider(tx, id);
  if (provider.deletionRequestedAt) throw new Refusal('unauthorized');
  return provider;
}

export const updateProvider = async (
  tx: Tx,
  id: string,
  changes: Partial<Omit<ProviderRow, 'balance'>>,
) =>
  found(
    await tx.db
      .update(providers)
      .set(changes)
      .where(eq(providers.id, id))
      .returning(),
  );

/** The new requests that a provider wants to hear of, if any. */
export function alertsOf({
  notifyNewRequests,
  lat,
  lng,
  notifyRadiusKm,
  specialties,
}: ProviderRow): FeedFilter | null {
  return notifyNewRequests
    ? {
        lat,
        lng,
        radius: notifyRadiusKm,
        fulfilment: [],
        specialty: specialties,
      }
    : null;
}

export async function editProfile(
  tx: Tx,
  providerId: string,
  changes: ProfileChanges,
) {
  const before = await lockActiveProvider(tx, providerId);
  if (Object.keys(changes).length === 0) return before;
  const provider = await updateProvider(tx, providerId, changes);
  tx.announce({
    kind: 'alertsChanged',
    providerId,
    alerts: alertsOf(provider),
  });
  return provider;
}

export async function ruleOnBadge(
  tx: Tx,
  providerId: string,
  badge: Badge,
  shown: boolean,
) {
  const { badgeRulings } = await lockProvider(tx, providerId);
  return updateProvider(tx, providerId, {
    badgeRulings: { ...badgeRulings, [badge]: shown },
  });
}
