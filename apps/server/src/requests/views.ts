import { maskTypedFields, statusAt, type PostedRequest } from '@cotiza/domain';
import type { RequestRow } from './tables';

export const isOpen = (request: RequestRow, now: Date) =>
  statusAt(request, now) === 'open';

/** The request as the customer typed it, for the customer and for the provider who won it. */
export const unmaskedRequestView = (
  request: RequestRow,
  now: Date,
): PostedRequest => ({
  id: request.id,
  kind: request.kind,
  title: request.title,
  description: request.description,
  items: request.items,
  vehicle: request.vehicle,
  fulfilment: request.fulfilment,
  siteVisit: request.siteVisit,
  areaLat: request.areaLat,
  areaLng: request.areaLng,
  areaLabel: request.areaLabel,
  specialty: request.specialty,
  deadline: request.deadline,
  closesOn: request.closesOn,
  photos: request.photos,
  quoteCount: request.quoteCount,
  status: statusAt(request, now),
  createdAt: request.createdAt.toISOString(),
});

export const publicRequestView = (request: RequestRow, now: Date) =>
  maskTypedFields(unmaskedRequestView(request, now));
