import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  distanceKm,
  isInCountry,
  matchesFilter,
  nearestPlace,
  PLACES,
  publicPoint,
} from '../src';
import { forAll } from './property';

const PROVINCES =
  `Azua, Bahoruco, Barahona, Dajabón, Distrito Nacional, Duarte, El Seibo, Elías Piña,
  Espaillat, Hato Mayor, Hermanas Mirabal, Independencia, La Altagracia, La Romana, La Vega,
  María Trinidad Sánchez, Monseñor Nouel, Monte Cristi, Monte Plata, Pedernales, Peravia, Puerto Plata,
  Samaná, San Cristóbal, San José de Ocoa, San Juan, San Pedro de Macorís, Sánchez Ramírez, Santiago,
  Santiago Rodríguez, Santo Domingo, Valverde`.split(/,\s+/);

const points = fc.record({
  lat: fc.double({ min: 17.4, max: 20.1, noNaN: true }),
  lng: fc.double({ min: -72.1, max: -68.2, noNaN: true }),
});

test('the picker has a place in each of the 32 provinces, each once and in the country', () => {
  expect(PROVINCES).toHaveLength(32);
  expect(PLACES.map(place => place.region)).toEqual(
    expect.arrayContaining(PROVINCES),
  );
  expect(PLACES.filter(place => !isInCountry(place))).toEqual([]);
  const labels = PLACES.map(({ name, region }) => `${name}, ${region}`);
  expect(labels.filter((label, at) => labels.indexOf(label) < at)).toEqual([]);
});

test('a point in the capital is named for its sector', () => {
  expect(nearestPlace({ lat: 18.4712, lng: -69.9384 }).name).toBe('Piantini');
});

test('distance agrees with the chord between the two points', () => {
  const vector = ({ lat, lng }) => {
    const [north, east] = [lat, lng].map(degrees => (degrees * Math.PI) / 180);
    return [
      Math.cos(north) * Math.cos(east),
      Math.cos(north) * Math.sin(east),
      Math.sin(north),
    ];
  };
  forAll(points, points, (a, b) => {
    const chord = Math.hypot(
      ...vector(a).map((part, at) => part - vector(b)[at]),
    );
    expect(distanceKm(a, b)).toBeCloseTo(2 * 6371 * Math.asin(chord / 2), 6);
  });
});

test('the public point has two decimals and is within a kilometre', () => {
  forAll(points, point => {
    const shown = publicPoint(point);
    expect(`${shown.lat} ${shown.lng}`).not.toMatch(/\.\d{3}/);
    expect(distanceKm(point, shown)).toBeLessThan(1);
  });
});

test('the radius includes its edge', () => {
  forAll(points, points, (from, to) => {
    const request = {
      areaLat: to.lat,
      areaLng: to.lng,
      fulfilment: ['pickup'],
      specialty: 'tools',
    };
    const filter = { ...from, fulfilment: [], specialty: [] };
    const radius = distanceKm(from, to);
    expect(matchesFilter(request, { ...filter, radius })).toBe(true);
    expect(matchesFilter(request, { ...filter, radius: radius - 0.001 })).toBe(
      false,
    );
  });
});
