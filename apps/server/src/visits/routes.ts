import {
  findingsSchema,
  providerQuoteSchema,
  visitWindowSchema,
} from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { actOnQuote } from '../quotes/routes';
import { finishVisit, recordNoShow, scheduleVisit } from './visits';

export function visitRoutes({ provider }: Api) {
  const returns = providerQuoteSchema;
  provider(
    'POST /quotes/:id/visit/schedule',
    {
      summary: 'Set or change the time of the visit',
      body: visitWindowSchema,
      returns,
    },
    actOnQuote(scheduleVisit),
  );
  provider(
    'POST /quotes/:id/visit/done',
    { summary: 'Record what the visit found', body: findingsSchema, returns },
    actOnQuote(finishVisit),
  );
  provider(
    'POST /quotes/:id/visit/no-show',
    { summary: 'Record that the customer was not there', returns },
    actOnQuote(recordNoShow),
  );
}
