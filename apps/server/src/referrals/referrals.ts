import { randomInt } from 'node:crypto';
import {
  maskContacts,
  toDop,
  type PageQuery,
  type Referral,
} from '@cotiza/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { mapPage, readPage } from '../db/paging';
import { providers } from '../providers/tables';
import { invalidField } from '../refusal';
import type { Tx } from '../services';
import { referrals } from './tables';

// No 0, O, 1, I or L: codes are read out and copied by hand.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;

export async function newReferralCode(db: Database): Promise<string> {
  const code = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
  return (await db.$count(providers, eq(providers.referralCode, code))) === 0
    ? code
    : newReferralCode(db);
}

export async function findReferrer(db: Database, code: string) {
  const [referrer] = await db
    .select()
    .from(providers)
    .where(
      and(
        eq(providers.referralCode, code),
        isNull(providers.deletionRequestedAt),
      ),
    );
  if (!referrer)
    throw invalidField('business.referralCode', 'unknown_referral_code');
  return referrer.id;
}

export async function recordReferral(
  tx: Tx,
  referrerId: string,
  inviteeId: string,
) {
  await tx.db
    .insert(referrals)
    .values({ referrerId, inviteeId, createdAt: tx.now });
}

export async function listReferrals(
  db: Database,
  referrerId: string,
  query: PageQuery,
) {
  const rows = await readPage(
    db
      .select({ referral: referrals, businessName: providers.businessName })
      .from(referrals)
      .innerJoin(providers, eq(providers.id, referrals.inviteeId)),
    {
      where: eq(referrals.referrerId, referrerId),
      seq: referrals.seq,
      seqOf: row => row.referral.seq,
    },
    query,
  );
  return mapPage(rows, ({ referral, businessName }): Referral => ({
    id: referral.id,
    referrerId,
    inviteeId: referral.inviteeId,
    businessName: maskContacts(businessName),
    status: referral.earnedByQuoteId ? 'qualified' : 'signed_up',
    creditDop: toDop(referral.credit),
    createdAt: referral.createdAt.toISOString(),
  }));
}
