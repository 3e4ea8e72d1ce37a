import { dopField, idField, TRANSACTION_STATES } from '@cotiza/domain/schemas';
import * as z from 'zod';

/** What a gateway says of a payment, in a callback or when asked. */
export const paymentReportSchema = z.object({
  transactionId: idField,
  outcome: z.enum(TRANSACTION_STATES),
  amountDop: dopField(),
});
export type PaymentReport = z.infer<typeof paymentReportSchema>;

export interface PaymentOrder {
  transactionId: string;
  amountDop: number;
}

export interface PaymentGateway {
  /** The same transaction always gets the same payment. `origin` is where the phone reached us. */
  start(
    order: PaymentOrder,
    origin: string,
  ): Promise<{ paymentRef: string; paymentUrl: string }>;
  ask(order: PaymentOrder): Promise<PaymentReport>;
}
