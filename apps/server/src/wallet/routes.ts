import {
  newTopUpSchema,
  okSchema,
  pageQuery,
  startedTopUpSchema,
  walletSchema,
} from '@cotiza/domain';
import type { FastifyRequest } from 'fastify';
import {
  paymentReportSchema,
  SIGNATURE_HEADER,
  signCallback,
  TIMESTAMP_HEADER,
} from '../gateways/payments';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import { isSameSecret } from '../secrets';
import { readTogether, type Services } from '../services';
import { recordRepayment, repaymentSchema } from './repayments';
import { attachPaymentPage, openTopUp, settleTopUp } from './topUps';
import { readWallet } from './views';

const CALLBACK_TOLERANCE_SECONDS = 300;

function checkSignature(
  { config, clock }: Services,
  { headers, rawBody }: FastifyRequest,
) {
  const timestamp = String(headers[TIMESTAMP_HEADER]);
  const isFresh =
    Math.abs(clock.now().getTime() / 1000 - Number(timestamp)) <=
    CALLBACK_TOLERANCE_SECONDS;
  const isSigned = isSameSecret(
    String(headers[SIGNATURE_HEADER]),
    signCallback(config.PAYMENT_SECRET, timestamp, rawBody),
  );
  if (!isFresh || !isSigned)
    throw new Refusal('unauthorized', {
      message: 'The signature is wrong or too old',
    });
}

export function walletRoutes({ anyone, provider, operations, services }: Api) {
  provider(
    'GET /wallet',
    {
      summary: 'The balance and its history, newest first',
      query: pageQuery,
      returns: walletSchema,
    },
    ({ providerId, query }) =>
      readTogether(services, db => readWallet(db, providerId, query)),
  );

  provider(
    'POST /wallet/topups',
    {
      summary: 'Start a card top-up',
      body: newTopUpSchema,
      returns: startedTopUpSchema,
      creates: true,
    },
    async ({ providerId, body, change, request }) => {
      const transaction = await change(tx =>
        openTopUp(tx, providerId, body.amountDop),
      );
      return attachPaymentPage(
        services,
        transaction,
        `${request.protocol}://${request.host}`,
      );
    },
  );

  anyone(
    'POST /payments/callback',
    {
      summary: "The card gateway's signed report of a payment",
      body: paymentReportSchema,
      returns: okSchema,
    },
    async ({ body, request, change }) => {
      checkSignature(services, request);
      await change(tx => settleTopUp(tx, body));
      return { ok: true };
    },
  );

  operations(
    'POST /ops/providers/:id/repay',
    {
      summary: "Record that a deleted account's balance was paid back",
      body: repaymentSchema,
      returns: okSchema,
    },
    async ({ params, body, change }) => {
      await change(tx => recordRepayment(tx, params.id, body));
      return { ok: true };
    },
  );
}
