import {
  feedQuerySchema,
  newRequestSchema,
  pageOf,
  postedRequestSchema,
} from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { cancelRequest } from '../quotes/undo';
import { feedJson, readFeed } from './feed';
import { findRequest, postRequest } from './requests';
import { publicRequestView } from './views';

export function requestRoutes({ anyone, customer, services }: Api) {
  anyone(
    'GET /requests',
    {
      summary: 'Open requests nearby, newest first',
      query: feedQuerySchema,
      returns: pageOf(postedRequestSchema),
    },
    async ({ query, reply }) => {
      const page = await readFeed(services, query);
      reply.type('application/json; charset=utf-8');
      return feedJson(page);
    },
  );

  anyone(
    'GET /requests/:id',
    {
      summary: 'One request, without its customer',
      returns: postedRequestSchema,
    },
    async ({ params }) =>
      publicRequestView(
        await findRequest(services.db, params.id),
        services.clock.now(),
      ),
  );

  customer(
    'POST /customer/requests',
    {
      summary: 'Post a request',
      body: newRequestSchema,
      returns: postedRequestSchema,
      creates: true,
    },
    ({ body, change }) => change(tx => postRequest(tx, body)),
  );

  customer(
    'POST /customer/requests/:id/cancel',
    {
      summary: 'Cancel a request and refund its commission',
      returns: postedRequestSchema,
    },
    ({ params, change }) =>
      change(async tx =>
        publicRequestView(await cancelRequest(tx, params.id), tx.now),
      ),
  );
}
