import {
  newTopUpSchema,
  okSchema,
  pageQuery,
  startedTopUpSchema,
  walletSchema,
} from '@cotiza/domain/schemas';
import { paymentReportSchema } from '../gateways/payments';
import { isFreshlySigned } from '../gateways/signatures';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import { readTogether } from '../services';
import { readWallet } from './reading';
import { recordRepayment, repaymentSchema } from './repayments';
import { attachPaymentPage, openTopUp, settleTopUp } from './topUps';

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
      const { config, clock } = services;
      if (!isFreshlySigned(config.PAYMENT_SECRET, request, clock.now()))
        throw new Refusal('unauthorized', {
          message: 'The signature is wrong or too old',
        });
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
