import type { Fulfilment, Specialty } from './catalog';
import { distanceKm, type GeoPoint } from './geo';

/** An empty list of fulfilments or specialties means all of them. */
export interface FeedFilter extends GeoPoint {
  radius: number;
  fulfilment: readonly Fulfilment[];
  specialty: readonly Specialty[];
}

export interface Filterable {
  areaLat: number;
  areaLng: number;
  fulfilment: readonly Fulfilment[];
  specialty: Specialty;
}

export const distanceToRequest = (
  from: GeoPoint,
  request: Pick<Filterable, 'areaLat' | 'areaLng'>,
) => distanceKm(from, { lat: request.areaLat, lng: request.areaLng });

export const matchesFilter = (request: Filterable, filter: FeedFilter) =>
  (filter.specialty.length === 0 ||
    filter.specialty.includes(request.specialty)) &&
  (filter.fulfilment.length === 0 ||
    filter.fulfilment.some(way => request.fulfilment.includes(way))) &&
  distanceToRequest(filter, request) <= filter.radius;
