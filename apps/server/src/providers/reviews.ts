import {
  CUSTOMER_BADGES,
  POLICY,
  type Confirmation,
  type PageQuery,
  type Review,
} from '@cotiza/domain';
import { and, arrayContains, countDistinct, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { mapPage, readPage } from '../db/paging';
import { reviews, type QuoteRow, type ReviewRow } from '../quotes/tables';
import { found } from '../refusal';
import { digest } from '../secrets';
import type { Tx } from '../services';
import { lockProvider, updateProvider } from './providers';
import type { ProviderRow } from './tables';

export const reviewView = ({
  id,
  quoteId,
  providerId,
  stars,
  text,
  badges,
  createdAt,
}: ReviewRow): Review => ({
  id,
  quoteId,
  providerId,
  stars,
  text,
  badges,
  createdAt: createdAt.toISOString(),
});

/** A badge that is held is not counted again, so a long history costs nothing. */
async function badgesAfter(
  db: Database,
  { id, earnedBadges }: ProviderRow,
  votes: Review['badges'],
) {
  const earned = new Set(earnedBadges);
  for (const badge of votes.filter(vote => !earned.has(vote))) {
    const { voters } = found(
      await db
        .select({ voters: countDistinct(reviews.customerHash) })
        .from(reviews)
        .where(
          and(
            eq(reviews.providerId, id),
            arrayContains(reviews.badges, [badge]),
          ),
        ),
    );
    if (voters >= POLICY.votesForBadge) earned.add(badge);
  }
  return CUSTOMER_BADGES.filter(badge => earned.has(badge));
}

export async function addReview(
  tx: Tx,
  quote: QuoteRow,
  customerPhone: string | undefined,
  { stars, text, badges }: Confirmation,
) {
  const provider = await lockProvider(tx, quote.providerId);
  if (stars === undefined || provider.purgedAt) return;
  const customerHash = digest(`${provider.id}:${customerPhone}`);
  await tx.db.insert(reviews).values({
    quoteId: quote.id,
    providerId: provider.id,
    customerHash,
    stars,
    text,
    badges,
    createdAt: tx.now,
  });
  await updateProvider(tx, provider.id, {
    starsTotal: provider.starsTotal + stars,
    ratingCount: provider.ratingCount + 1,
    earnedBadges: await badgesAfter(tx.db, provider, badges),
  });
}

export async function listReviews(
  db: Database,
  providerId: string,
  query: PageQuery,
) {
  const rows = await readPage(
    db.select().from(reviews),
    {
      where: eq(reviews.providerId, providerId),
      seq: reviews.seq,
      seqOf: row => row.seq,
    },
    query,
  );
  return mapPage(rows, reviewView);
}
