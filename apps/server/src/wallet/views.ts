import {
  maskContacts,
  toDop,
  type TransactionReason,
  type WalletTx,
} from '@cotiza/domain';
import type { LedgerRow } from './tables';

const TYPE_OF: Record<TransactionReason, WalletTx['type']> = {
  topup: 'topup',
  acceptance: 'commission',
  extra: 'commission',
  cancellation: 'refund',
  report: 'refund',
  void: 'refund',
  referral: 'referral_credit',
  referral_reversal: 'referral_credit',
};

// A repayment is posted only to a deleted account, which can no longer read its wallet.
const reasonOf = (row: LedgerRow) => row.reason as TransactionReason;

export const transactionView = (
  row: LedgerRow,
  requestTitle: string | null = null,
): WalletTx => ({
  id: row.id,
  providerId: row.providerId,
  type: TYPE_OF[reasonOf(row)],
  reason: reasonOf(row),
  status: row.status,
  amountDop: toDop(row.amount),
  balanceAfterDop: row.balanceAfter === null ? null : toDop(row.balanceAfter),
  quoteId: row.quoteId,
  requestTitle: requestTitle && maskContacts(requestTitle),
  arithmetic: row.arithmetic,
  paymentRef: row.paymentRef,
  createdAt: row.createdAt.toISOString(),
  settledAt: row.settledAt?.toISOString() ?? null,
});
