import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { isSecureUrl, type ProductionConfig } from '../config';
import { systemClock } from './clock';
import { paymentReportSchema, type PaymentGateway } from './payments';
import { signedHeaders } from './signatures';
import type { SmsGateway } from './sms';

const paymentPageSchema = z.object({
  paymentRef: z.string().regex(/^[ -~]{1,200}$/),
  paymentUrl: z
    .string()
    .regex(/^[!-~]{1,2000}$/)
    .refine(isSecureUrl),
});

/** The gateways of docs/gateways.md. Nothing is retried here: a second SMS costs money, and a job follows up on payments. */
export function connectGateways(config: ProductionConfig) {
  async function postSigned(url: string, secret: string, message: object) {
    const body = JSON.stringify(message);
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: signedHeaders(secret, body, systemClock.now()),
      redirect: 'error',
      signal: AbortSignal.timeout(config.GATEWAY_TIMEOUT_MS),
    });
    const answer = await response.text();
    if (!response.ok)
      throw new Error(`The gateway answered ${response.status}`);
    return answer;
  }

  async function callCardGateway(path: string, message: object) {
    const url = config.PAYMENT_URL + path;
    const answer = await postSigned(url, config.PAYMENT_SECRET, message);
    return JSON.parse(answer) as unknown;
  }

  const sms: SmsGateway = {
    async send({ phone, text }) {
      const message = { messageId: randomUUID(), to: phone, text };
      await postSigned(config.SMS_URL, config.SMS_SECRET, message);
    },
  };

  const payments: PaymentGateway = {
    start: async order =>
      paymentPageSchema.parse(
        await callCardGateway('/start', {
          ...order,
          callbackUrl: `${config.PUBLIC_URL}/payments/callback`,
        }),
      ),
    ask: async ({ transactionId, amountDop }) =>
      paymentReportSchema
        .extend({ transactionId: z.literal(transactionId) })
        .parse(await callCardGateway('/status', { transactionId, amountDop })),
  };

  return { sms, payments, clock: systemClock };
}
