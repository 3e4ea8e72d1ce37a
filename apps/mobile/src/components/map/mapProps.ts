import type { GeoPoint } from '@cotiza/domain';

export interface MapProps {
  point: GeoPoint;
  /** With this the point is a pin that a tap moves; without, the centre of an approximate area. */
  onMove?: (point: GeoPoint) => void;
}

export const MAP_HEIGHT = 190;
/** Wide enough to hold any exact point that rounds to the public one. */
export const AREA_RADIUS_KM = 0.8;
