import {
  acceptanceSchema,
  confirmationSchema,
  customerQuoteSchema,
  newQuoteSchema,
  pageOf,
  pageQuery,
  providerQuoteSchema,
  quoteEditSchema,
  quoteListQuerySchema,
} from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { readTogether, type Tx } from '../services';
import { acceptQuote } from './acceptance';
import { completeJob, confirmJob } from './completion';
import {
  listForCustomer,
  listForProvider,
  showToCustomer,
  showToProvider,
} from './reading';
import { editQuote, sendQuote, withdrawQuote } from './sending';

interface QuoteCall<Body> {
  providerId: string;
  params: { id: string };
  body: Body;
  change: <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;
}

/** The handler of a provider's action on their quote, which answers with the quote as it then stands. */
export const actOnQuote =
  <Body>(
    action: (
      tx: Tx,
      providerId: string,
      quoteId: string,
      body: Body,
    ) => Promise<void>,
  ) =>
  ({ providerId, params, body, change }: QuoteCall<Body>) =>
    change(async tx => {
      await action(tx, providerId, params.id, body);
      return showToProvider(tx, params.id);
    });

export function quoteRoutes({ provider, customer, services }: Api) {
  const { clock } = services;
  const returns = providerQuoteSchema;

  provider(
    'POST /quotes',
    { summary: 'Send a quote', body: newQuoteSchema, returns, creates: true },
    ({ providerId, body, change }) =>
      change(async tx =>
        showToProvider(tx, await sendQuote(tx, providerId, body)),
      ),
  );
  provider(
    'PATCH /quotes/:id',
    { summary: 'Edit a sent quote', body: quoteEditSchema, returns },
    actOnQuote(editQuote),
  );
  provider(
    'POST /quotes/:id/withdraw',
    { summary: 'Withdraw a sent quote', returns },
    actOnQuote(withdrawQuote),
  );
  provider(
    'POST /quotes/:id/complete',
    { summary: 'Mark the job complete', returns },
    actOnQuote(completeJob),
  );

  provider(
    'GET /quotes',
    {
      summary: 'Your quotes, newest first',
      query: quoteListQuerySchema,
      returns: pageOf(returns),
    },
    ({ providerId, query }) =>
      readTogether(services, db =>
        listForProvider({ db, now: clock.now() }, providerId, query),
      ),
  );

  provider(
    'GET /quotes/:id',
    { summary: 'One of your quotes', returns },
    ({ providerId, params }) =>
      readTogether(services, db =>
        showToProvider({ db, now: clock.now() }, params.id, providerId),
      ),
  );

  customer(
    'GET /customer/requests/:id/quotes',
    {
      summary: "A request's quotes, newest first",
      query: pageQuery,
      returns: pageOf(customerQuoteSchema),
    },
    ({ params, query }) =>
      readTogether(services, db => listForCustomer(db, params.id, query)),
  );

  customer(
    'POST /customer/quotes/:id/accept',
    {
      summary: 'Accept a quote, which charges its commission',
      body: acceptanceSchema,
      returns: customerQuoteSchema,
    },
    ({ params, body, change }) =>
      change(async tx => {
        await acceptQuote(tx, params.id, body);
        return showToCustomer(tx.db, params.id);
      }),
  );

  customer(
    'POST /customer/quotes/:id/confirm',
    {
      summary: 'Confirm a completed job, with a rating or without',
      body: confirmationSchema,
      returns: customerQuoteSchema,
    },
    ({ params, body, change }) =>
      change(async tx => {
        await confirmJob(tx, params.id, body);
        return showToCustomer(tx.db, params.id);
      }),
  );
}
