import { distanceKm, type GeoPoint } from '../geo';
import { SECTORS } from './sectors';
import towns from './towns.generated.json';

export interface Place extends GeoPoint {
  name: string;
  /** The city of a sector, or the province of a town. */
  region: string;
}

export const SANTO_DOMINGO: Place = {
  name: 'Santo Domingo',
  region: 'Distrito Nacional',
  lat: 18.472,
  lng: -69.93,
};

const sectors = Object.entries(SECTORS).flatMap(([region, rows]) =>
  rows.map(([name, lat, lng]) => ({ name, region, lat, lng })),
);

export const PLACES: readonly Place[] = [SANTO_DOMINGO, ...sectors, ...towns];

// A point in the capital is named for its sector, never for the whole city.
const LABELS = [...sectors, ...towns];

export function nearestPlace(point: GeoPoint): Place {
  let nearest = SANTO_DOMINGO;
  let nearestKm = Infinity;
  for (const place of LABELS) {
    const km = distanceKm(point, place);
    if (km < nearestKm) [nearest, nearestKm] = [place, km];
  }
  return nearest;
}
