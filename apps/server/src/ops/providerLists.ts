import { parsePhone, type PageQuery } from '@cotiza/domain';
import { idField } from '@cotiza/domain/schemas';
import {
  and,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../db/database';
import { cutPage, mapPage } from '../db/paging';
import { isLiveJob, summariseDeletion } from '../providers/deletion';
import { providers } from '../providers/tables';
import { profileView } from '../providers/views';
import { quotes } from '../quotes/tables';

/** Providers have no sequence of their own, so the cursor counts the rows already seen. */
async function listProviders(
  db: Database,
  where: SQL | undefined,
  order: SQL,
  query: PageQuery,
) {
  const seen = query.cursor ?? 0;
  const rows = await db
    .select()
    .from(providers)
    .where(where)
    .orderBy(order, providers.id)
    .offset(seen)
    .limit(query.limit + 1);
  return mapPage(
    cutPage(rows, query, () => seen + query.limit),
    profileView,
  );
}

const folded = (text: unknown) =>
  sql`lower(translate(${text}, 'ÁÉÍÓÚÜÑáéíóúüñ', 'aeiouunaeiouun'))`;

function matching(search: string) {
  const typed = parsePhone(search);
  if (typed.ok) return eq(providers.phone, typed.phone);
  if (idField.safeParse(search).success) return eq(providers.id, search);
  return and(
    isNull(providers.purgedAt),
    sql`strpos(${folded(providers.businessName)}, ${folded(search.normalize())}) > 0`,
  );
}

export const findProviders = (
  db: Database,
  query: PageQuery & { search: string },
) =>
  listProviders(
    db,
    matching(query.search),
    folded(providers.businessName),
    query,
  );

export const listDebtors = (db: Database, query: PageQuery) =>
  listProviders(db, lt(providers.balance, 0), sql`${providers.balance}`, query);

/** Deleted accounts that left money or a live job behind. The purge settles neither, so they stay listed after it. */
export async function listUnsettledDeletions(
  db: Database,
  query: PageQuery,
  now: Date,
) {
  const unsettled = and(
    isNotNull(providers.deletionRequestedAt),
    or(
      gt(providers.balance, 0),
      inArray(
        providers.id,
        db.select({ id: quotes.providerId }).from(quotes).where(isLiveJob),
      ),
    ),
  );
  const page = await listProviders(
    db,
    unsettled,
    sql`${providers.deletionRequestedAt} desc`,
    query,
  );
  const items = [];
  for (const { id, businessName, phone, balanceDop } of page.items) {
    const live = await db
      .select({ id: quotes.id })
      .from(quotes)
      .where(and(eq(quotes.providerId, id), isLiveJob));
    const { purgeAt } = await summariseDeletion(db, id, now);
    items.push({
      providerId: id,
      businessName,
      phone,
      balanceDop,
      purgeAt,
      liveQuoteIds: live.map(quote => quote.id),
    });
  }
  return { ...page, items };
}
