import { POLICY, toCentavos } from '@cotiza/domain';
import { and, eq, isNull, or } from 'drizzle-orm';
import { builtOnce } from '../db/builtOnce';
import { providers, type ProviderRow } from '../providers/tables';
import type { Deal } from '../quotes/deals';
import { found } from '../refusal';
import type { Tx } from '../services';
import { post } from '../wallet/ledger';
import { referrals } from './tables';

const lockPair = builtOnce((db, { providerId }: { providerId: string }) => {
  const { id, referredBy, phone, deletionRequestedAt } = providers;
  const isInvitee = eq(id, providerId);
  const inviter = db.select({ referredBy }).from(providers).where(isInvitee);
  return db
    .select({ id, phone, deletionRequestedAt })
    .from(providers)
    .where(or(isInvitee, eq(id, inviter)))
    .orderBy(id)
    .for('no key update');
});

/** Locks a provider together with whoever invited them, since either balance may move. */
export async function lockWithReferrer(tx: Tx, providerId: string) {
  const locked = await lockPair(tx.db, { providerId });
  return {
    provider: found(locked.filter(({ id }) => id === providerId)),
    referrer: locked.find(({ id }) => id !== providerId),
  };
}

export async function creditReferrer(
  tx: Tx,
  { request, quote }: Deal,
  referrer: Pick<ProviderRow, 'id' | 'phone' | 'deletionRequestedAt'>,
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
