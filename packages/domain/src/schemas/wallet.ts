import * as z from 'zod';
import { REQUEST_KINDS, SPECIALTIES } from '../catalog';
import { LIMITS } from '../limits';
import { dopField, idField, instantField, pageOf } from './fields';

export const TRANSACTION_TYPES = [
  'topup',
  'commission',
  'referral_credit',
  'refund',
] as const;
export const TRANSACTION_STATES = ['pending', 'succeeded', 'failed'] as const;
export const TRANSACTION_REASONS = [
  'topup',
  'acceptance',
  'extra',
  'cancellation',
  'report',
  'void',
  'referral',
  'referral_reversal',
] as const;
export type TransactionReason = (typeof TRANSACTION_REASONS)[number];

/** The sum behind a commission: the rate on the total, at least the minimum, less what was paid. */
const arithmeticSchema = z.object({
  totalDop: z.number(),
  commissionPercent: z.number(),
  minCommissionDop: z.number(),
  chargedBeforeDop: z.number(),
});
export type Arithmetic = z.infer<typeof arithmeticSchema>;

export const walletTxSchema = z
  .object({
    id: idField,
    providerId: idField,
    type: z.enum(TRANSACTION_TYPES),
    reason: z.enum(TRANSACTION_REASONS),
    status: z.enum(TRANSACTION_STATES),
    amountDop: z.number(),
    balanceAfterDop: z.number().nullable(),
    quoteId: idField.nullable(),
    requestTitle: z.string().nullable(),
    arithmetic: arithmeticSchema.nullable(),
    paymentRef: z.string().nullable(),
    createdAt: instantField,
    settledAt: instantField.nullable(),
  })
  .meta({ id: 'WalletTx' });
export type WalletTx = z.infer<typeof walletTxSchema>;

export const walletSchema = pageOf(walletTxSchema).extend({
  balanceDop: z.number(),
  exposureDop: z
    .number()
    .describe('What the sent quotes would cost if all were accepted'),
  sentQuotes: z.int(),
});
export type WalletPage = z.infer<typeof walletSchema>;

export const newTopUpSchema = z.object({
  amountDop: dopField(LIMITS.minTopUpDop, LIMITS.maxTopUpDop),
});

export const startedTopUpSchema = z.object({
  transaction: walletTxSchema,
  paymentUrl: z.string(),
});
export type StartedTopUp = z.infer<typeof startedTopUpSchema>;

export const commissionTermsSchema = z.object({
  commissionPercent: dopField(0, 100),
  minCommissionDop: dopField(0, LIMITS.maxTopUpDop),
});

export const serviceSettingsSchema = commissionTermsSchema.extend({
  now: instantField,
  mode: z.enum(['demo', 'production']),
  referralCreditDop: z.number(),
  specialties: z.array(
    z.object({ id: z.enum(SPECIALTIES), category: z.enum(REQUEST_KINDS) }),
  ),
});
export type ServiceSettings = z.infer<typeof serviceSettingsSchema>;
