import {
  maskContacts,
  pairLines,
  priceKey,
  maskTypedFields,
  type ListItem,
  type PageQuery,
  type PricedLine,
  type Vehicle,
} from '@cotiza/domain';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { mapPage, readPage } from '../db/paging';
import { digest } from '../secrets';
import type { Tx } from '../services';
import { priceBook } from './tables';

interface PricedList {
  items: readonly ListItem[];
  lines: readonly PricedLine[];
  vehicle: Vehicle | null;
}

/** The caller holds the provider's lock, so two lists never wait on each other's rows. */
export async function rememberPrices(
  tx: Tx,
  providerId: string,
  list: PricedList,
) {
  const vehicle = maskTypedFields(list.vehicle);
  const pricedAt = tx.now.toISOString();
  const rows = new Map<string, typeof priceBook.$inferInsert>();
  for (const { item, line } of pairLines(list.items, list.lines)) {
    const { unitPriceDop, brand, substitute, condition } = line;
    if (unitPriceDop === null) continue;
    const key = priceKey(item, vehicle);
    const price = {
      key,
      name: maskContacts(item.name),
      unit: maskContacts(item.unit),
      vehicle,
      unitPriceDop,
      brand,
      substitute,
      condition,
      pricedAt,
    };
    rows.set(key, { providerId, keyHash: digest(key), price });
  }
  if (rows.size === 0) return;
  await tx.db
    .insert(priceBook)
    .values([...rows.values()])
    .onConflictDoUpdate({
      target: [priceBook.providerId, priceBook.keyHash],
      set: { price: sql`excluded.price`, seq: sql`excluded.seq` },
    });
}

export async function readPriceBook(
  db: Database,
  providerId: string,
  query: PageQuery,
) {
  const rows = await readPage(
    db.select({ seq: priceBook.seq, price: priceBook.price }).from(priceBook),
    {
      where: eq(priceBook.providerId, providerId),
      seq: priceBook.seq,
      seqOf: row => row.seq,
    },
    query,
  );
  return mapPage(rows, row => row.price);
}
