import {
  customerEventSchema,
  noticePageSchema,
  noticesReadSchema,
  okSchema,
  pageOf,
  pageQuery,
} from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { readCustomerEvents } from './customerFeed';
import { listNotices, markNoticesRead } from './notices';

export function eventRoutes({ provider, customer, services }: Api) {
  provider(
    'GET /notifications',
    {
      summary: 'What happened to your quotes, newest first',
      query: pageQuery,
      returns: noticePageSchema,
    },
    ({ providerId, query }) => listNotices(services, providerId, query),
  );

  provider(
    'POST /notifications/read',
    {
      summary: 'Mark notifications read',
      body: noticesReadSchema,
      returns: okSchema,
    },
    async ({ providerId, body, change }) => {
      await change(tx => markNoticesRead(tx, providerId, body));
      return { ok: true };
    },
  );

  customer(
    'GET /customer/events',
    {
      summary: 'Every event after the cursor, in order',
      query: pageQuery,
      returns: pageOf(customerEventSchema),
    },
    ({ query, change }) => change(tx => readCustomerEvents(tx, query)),
  );
}
