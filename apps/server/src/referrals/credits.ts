import { POLICY, toCentavos } from '@cotiza/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { findProvider, lockProviders } from '../providers/providers';
import type { ProviderRow } from '../providers/tables';
import type { Deal } from '../quotes/deals';
import { found } from '../refusal';
import type { Tx } from '../services';
import { post } from '../wallet/ledger';
import { referrals } from './tables';

/** Locks a provider together with whoever invited them, since either balance may move. */
export async function lockWithReferrer(tx: Tx, providerId: string) {
  const { referredBy } = await findProvider(tx.db, providerId);
  const locked = await lockProviders(
    tx,
    referredBy ? [providerId, referredBy] : [providerId],
  );
  return {
    provider: found(locked.filter(({ id }) => id === providerId)),
    referrer: locked.find(({ id }) => id === referredBy),
  };
}

export async function creditReferrer(
  tx: Tx,
  { request, quote }: Deal,
  referrer: ProviderRow,
) {
  if (referrer.deletionRequestedAt || referrer.phone === request.contact?.phone)
    return;
  const credit = toCentavos(POLICY.referralCreditDop);
  const earned = await tx.db
    .update(referrals)
    .set({ earnedByQuoteId: quote.id, credit })
    .where(
      and(
        eq(referrals.inviteeId, quote.providerId),
        isNull(referrals.earnedByQuoteId),
      ),
    )
    .returning();
  if (earned.length > 0)
    await post(tx, {
      providerId: referrer.id,
      reason: 'referral',
      causeId: quote.id,
      amount: credit,
    });
}

/** When the job that earned a credit is undone, the invitee's next acceptance earns it again. */
export async function reverseReferralCredit(tx: Tx, { quote }: Deal) {
  const earnedHere = and(
    eq(referrals.inviteeId, quote.providerId),
    eq(referrals.earnedByQuoteId, quote.id),
  );
  const [referral] = await tx.db.select().from(referrals).where(earnedHere);
  if (!referral) return;
  await tx.db
    .update(referrals)
    .set({ earnedByQuoteId: null, credit: 0 })
    .where(earnedHere);
  await post(tx, {
    providerId: referral.referrerId,
    reason: 'referral_reversal',
    causeId: quote.id,
    amount: -referral.credit,
  });
}
