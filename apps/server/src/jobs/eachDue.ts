import { transact, type Services, type Tx } from '../services';

/** One item's failure does not hold up the rest; the failures are thrown together at the end. */
export async function eachOf<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<void>,
) {
  const failures: unknown[] = [];
  for (const item of items)
    await work(item).catch((error: unknown) => failures.push(error));
  if (failures.length > 0)
    throw new AggregateError(
      failures.slice(0, 3),
      `${failures.length} of ${items.length} failed`,
    );
}

/**
 * Handles each due row in a transaction of its own. `work` locks the row and looks again, so any
 * number of servers can run the same job at once, and a restart loses nothing.
 */
export async function eachDue(
  services: Services,
  due: Promise<{ id: string }[]>,
  work: (tx: Tx, id: string) => Promise<void>,
) {
  await eachOf(await due, ({ id }) => transact(services, tx => work(tx, id)));
}
