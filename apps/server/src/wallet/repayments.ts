import { randomUUID } from 'node:crypto';
import { formatCentavos, toCentavos } from '@cotiza/domain';
import { dopField, textField } from '@cotiza/domain/schemas';
import * as z from 'zod';
import { lockProvider } from '../providers/providers';
import { Refusal } from '../refusal';
import type { Tx } from '../services';
import { post } from './ledger';

export const repaymentSchema = z.object({
  amountDop: dopField(0.01).describe('The whole balance'),
  reference: textField(200, 1).describe("The bank's or the card gateway's"),
});

/**
 * Records that a deleted account's money went back to its owner, outside Cotiza. The amount must
 * be the whole balance, so a repeated call, or money that arrived meanwhile, is refused.
 */
export async function recordRepayment(
  tx: Tx,
  providerId: string,
  { amountDop, reference }: z.infer<typeof repaymentSchema>,
) {
  const { balance, deletionRequestedAt } = await lockProvider(tx, providerId);
  if (!deletionRequestedAt)
    throw new Refusal('wrong_state', {
      message: 'Only a deleted account is repaid',
    });
  if (toCentavos(amountDop) !== balance)
    throw new Refusal('wrong_state', {
      message: `The amount must be the whole balance, which is ${formatCentavos(balance)}`,
    });
  await post(tx, {
    providerId,
    reason: 'repayment',
    causeId: randomUUID(),
    amount: -balance,
    paymentRef: reference,
  });
}
