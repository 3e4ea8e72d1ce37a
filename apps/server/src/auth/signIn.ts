import type { NewBusiness, SignedIn, Verification } from '@cotiza/domain';
import { eq } from 'drizzle-orm';
import { providers } from '../providers/tables';
import { profileView } from '../providers/views';
import {
  findReferrer,
  newReferralCode,
  recordReferral,
} from '../referrals/referrals';
import { found, Refusal } from '../refusal';
import type { Tx } from '../services';
import { startSession } from './sessions';

export async function createProvider(
  tx: Tx,
  phone: string,
  { referralCode, ...business }: NewBusiness,
  freeSendRequestId?: string,
) {
  const referredBy = referralCode
    ? await findReferrer(tx.db, referralCode)
    : null;
  const provider = found(
    await tx.db
      .insert(providers)
      .values({
        ...business,
        phone,
        referredBy,
        freeSendRequestId,
        referralCode: await newReferralCode(tx.db),
        createdAt: tx.now,
        noticesReadAt: tx.now,
      })
      .returning(),
  );
  if (referredBy) await recordReferral(tx, referredBy, provider.id);
  return provider;
}

/** A known number signs in and keeps its profile; a new one becomes an account. */
export async function signIn(
  tx: Tx,
  { phone, business, requestId }: Verification,
): Promise<SignedIn> {
  // Shared, so that a deletion cannot slip between this check and the new session.
  const [known] = await tx.db
    .select()
    .from(providers)
    .where(eq(providers.phone, phone))
    .for('share');
  if (known?.deletionRequestedAt) throw new Refusal('account_deleted');
  const provider =
    known ??
    (business && (await createProvider(tx, phone, business, requestId)));
  if (!provider) throw new Refusal('business_required');
  return {
    token: await startSession(tx, provider.id),
    provider: profileView(provider),
  };
}
