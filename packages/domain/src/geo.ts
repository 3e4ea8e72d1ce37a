export interface GeoPoint {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Haversine. */
export function distanceKm(a: GeoPoint, b: GeoPoint) {
  const chord =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** About a kilometre coarse: the only point of a customer that is shown before acceptance. */
export const publicPoint = ({ lat, lng }: GeoPoint): GeoPoint => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});

export const COUNTRY_BOUNDS = {
  south: 17.4,
  north: 20.1,
  west: -72.1,
  east: -68.2,
} as const;

export const isInCountry = ({ lat, lng }: GeoPoint) =>
  lat >= COUNTRY_BOUNDS.south &&
  lat <= COUNTRY_BOUNDS.north &&
  lng >= COUNTRY_BOUNDS.west &&
  lng <= COUNTRY_BOUNDS.east;
