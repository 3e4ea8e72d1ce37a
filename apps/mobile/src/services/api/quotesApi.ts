import {
  LIMITS,
  type ExtraWork,
  type NewExtra,
  type NewQuote,
  type Page,
  type ProviderQuote,
  type QuoteEdit,
  type QuoteListQuery,
  type QuoteState,
  type RememberedPrice,
} from '@cotiza/domain';
import { get, patch, post } from '../http';

export type QuoteSearch = Partial<Omit<QuoteListQuery, 'status' | 'cursor'>> & {
  status?: readonly QuoteState[];
};

export const quotesApi = {
  list: (search: QuoteSearch, cursor?: string) =>
    get<Page<ProviderQuote>>('/quotes', {
      ...search,
      status: search.status?.join(),
      cursor,
    }),
  one: (id: string) => get<ProviderQuote>(`/quotes/${id}`),
  send: (quote: NewQuote, key: string) =>
    post<ProviderQuote>('/quotes', quote, key),
  edit: (id: string, changes: QuoteEdit) =>
    patch<ProviderQuote>(`/quotes/${id}`, changes),
  withdraw: (id: string) => post<ProviderQuote>(`/quotes/${id}/withdraw`),
  proposeExtra: (id: string, extra: NewExtra, key: string) =>
    post<ExtraWork>(`/quotes/${id}/extras`, extra, key),
  priceBook: (cursor: string | undefined, latestOnly: boolean) =>
    get<Page<RememberedPrice>>('/price-book', {
      limit: latestOnly ? LIMITS.pageSize : LIMITS.priceBookPageSize,
      cursor,
    }),
};
