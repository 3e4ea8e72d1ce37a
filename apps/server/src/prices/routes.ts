import {
  pageOf,
  priceBookQuerySchema,
  rememberedPriceSchema,
} from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { readPriceBook } from './priceBook';

export function priceRoutes({ provider, services }: Api) {
  provider(
    'GET /price-book',
    {
      summary: 'Your last price for each item, latest first',
      query: priceBookQuerySchema,
      returns: pageOf(rememberedPriceSchema),
    },
    ({ providerId, query }) => readPriceBook(services.db, providerId, query),
  );
}
