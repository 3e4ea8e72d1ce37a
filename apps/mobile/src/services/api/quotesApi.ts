import {
  LIMITS,
  type ExtraWork,
  type Findings,
  type NewExtra,
  type NewReport,
  type ProblemReport,
  type VisitWindow,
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
  complete: (id: string) => post<ProviderQuote>(`/quotes/${id}/complete`),
  scheduleVisit: (id: string, window: VisitWindow) =>
    post<ProviderQuote>(`/quotes/${id}/visit/schedule`, window),
  finishVisit: (id: string, findings: Findings) =>
    post<ProviderQuote>(`/quotes/${id}/visit/done`, findings),
  recordNoShow: (id: string) =>
    post<ProviderQuote>(`/quotes/${id}/visit/no-show`),
  report: (report: NewReport, key: string) =>
    post<ProblemReport>('/reports', report, key),
  withdrawExtra: (extraId: string) =>
    post<ExtraWork>(`/extras/${extraId}/withdraw`),
  proposeExtra: (id: string, extra: NewExtra, key: string) =>
    post<ExtraWork>(`/quotes/${id}/extras`, extra, key),
  priceBook: (cursor: string | undefined, latestOnly: boolean) =>
    get<Page<RememberedPrice>>('/price-book', {
      limit: latestOnly ? LIMITS.pageSize : LIMITS.priceBookPageSize,
      cursor,
    }),
};
