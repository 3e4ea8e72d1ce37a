import { randomInt } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  later,
  MINUTE_MS,
  POLICY,
  type CodeSent,
  type RefusalCode,
} from '@cotiza/domain';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import { found, Refusal, refuseAs } from '../refusal';
import { isSameSecret, sign } from '../secrets';
import { transact, type Services, type Tx } from '../services';
import { smsChallenges, smsMessages } from './tables';

const SEND_LIMITS = [
  { most: POLICY.messagesPerDay, withinMs: DAY_MS, code: 'too_many_messages' },
  {
    most: POLICY.messagesPerHour,
    withinMs: HOUR_MS,
    code: 'too_many_messages',
  },
  {
    most: 1,
    withinMs: POLICY.codeResendSeconds * 1000,
    code: 'resend_too_soon',
  },
] as const;

const hashCode = ({ config }: Services, phone: string, code: string) =>
  sign(config.CODE_SECRET, `${phone}:${code}`);

function refuseUntil(
  code: RefusalCode,
  until: Date | null | undefined,
  now: Date,
) {
  if (until && until > now)
    throw new Refusal(code, {
      retryAfterSeconds: Math.ceil((until.getTime() - now.getTime()) / 1000),
    });
}

/** Holds the number's row, so that guesses and sends made at once are counted one by one. */
async function lockChallenge(tx: Tx, phone: string) {
  const touched = { touchedAt: tx.now };
  const challenge = found(
    await tx.db
      .insert(smsChallenges)
      .values({ phone, ...touched })
      .onConflictDoUpdate({ target: smsChallenges.phone, set: touched })
      .returning(),
  );
  refuseUntil('too_many_attempts', challenge.lockedUntil, tx.now);
  return challenge;
}

const updateChallenge = (
  tx: Tx,
  phone: string,
  changes: Partial<typeof smsChallenges.$inferInsert>,
) =>
  tx.db
    .update(smsChallenges)
    .set(changes)
    .where(eq(smsChallenges.phone, phone));

async function checkSendLimits(tx: Tx, phone: string, dailyBudget: number) {
  const today = gt(smsMessages.sentAt, later(tx.now, -DAY_MS));
  const sent = await tx.db
    .select()
    .from(smsMessages)
    .where(and(eq(smsMessages.phone, phone), today))
    .orderBy(desc(smsMessages.sentAt));
  for (const { most, withinMs, code } of SEND_LIMITS) {
    const oldestCounted = sent[most - 1];
    refuseUntil(
      code,
      oldestCounted && later(oldestCounted.sentAt, withinMs),
      tx.now,
    );
  }
  if ((await tx.db.$count(smsMessages, today)) >= dailyBudget)
    refuseUntil('too_many_messages', later(tx.now, HOUR_MS), tx.now);
}

export async function sendCode(
  services: Services,
  phone: string,
): Promise<CodeSent> {
  const code = String(randomInt(10 ** POLICY.codeLength)).padStart(
    POLICY.codeLength,
    '0',
  );
  await transact(services, async tx => {
    await lockChallenge(tx, phone);
    await checkSendLimits(tx, phone, services.config.SMS_DAILY_BUDGET);
    await tx.db.insert(smsMessages).values({ phone, sentAt: tx.now });
    await updateChallenge(tx, phone, {
      codeHash: hashCode(services, phone, code),
      expiresAt: later(tx.now, POLICY.codeLifeMinutes * MINUTE_MS),
    });
  });
  // A failed send still counts and its code still works: the message may have gone out after all.
  await services.sms
    .send({
      phone,
      code,
      text: `Tu código de Cotiza es ${code}. No lo compartas.`,
    })
    .catch(refuseAs('sms_unavailable'));
  return { phone, resendAfterSeconds: POLICY.codeResendSeconds };
}

/** Runs `use` if the code is right. A refusal from `use` leaves the code usable. */
export async function redeemCode<Result>(
  services: Services,
  phone: string,
  code: string,
  use: (tx: Tx) => Promise<Result>,
) {
  const outcome = await transact(services, async tx => {
    const { codeHash, expiresAt, wrongCodes } = await lockChallenge(tx, phone);
    if (
      codeHash &&
      expiresAt &&
      expiresAt > tx.now &&
      isSameSecret(hashCode(services, phone, code), codeHash)
    ) {
      await updateChallenge(tx, phone, { codeHash: null, wrongCodes: 0 });
      return use(tx);
    }
    const attemptsLeft = POLICY.codeAttempts - wrongCodes - 1;
    const lock = {
      codeHash: null,
      wrongCodes: 0,
      lockedUntil: later(tx.now, POLICY.codeLockMinutes * MINUTE_MS),
    };
    await updateChallenge(
      tx,
      phone,
      attemptsLeft > 0 ? { wrongCodes: wrongCodes + 1 } : lock,
    );
    // Returned, not thrown: the wrong guess has to be committed.
    return new Refusal('wrong_code', { attemptsLeft });
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export async function forgetOldCodes({ db, clock }: Services) {
  const yesterday = later(clock.now(), -DAY_MS);
  await db.delete(smsMessages).where(lt(smsMessages.sentAt, yesterday));
  await db.delete(smsChallenges).where(lt(smsChallenges.touchedAt, yesterday));
}
