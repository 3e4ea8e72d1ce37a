import type {
  FeedFilter,
  Page,
  PostedRequest,
  ServiceSettings,
} from '@cotiza/domain';
import { get } from '../http';

export const requestsApi = {
  settings: () => get<ServiceSettings>('/settings'),
  feed: (
    { lat, lng, radius, fulfilment, specialty }: FeedFilter,
    cursor: string | undefined,
    signal: AbortSignal,
  ) =>
    get<Page<PostedRequest>>(
      '/requests',
      {
        lat,
        lng,
        radius,
        fulfilment: fulfilment.join(),
        specialty: specialty.join(),
        cursor,
      },
      signal,
    ),
  one: (id: string) => get<PostedRequest>(`/requests/${id}`),
};
