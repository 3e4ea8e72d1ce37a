import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dayOf,
  daysAfter,
  daysBetween,
  hasPassed,
  instantOn,
  lastOpenDay,
  overlaps,
  validUntilFor,
} from '../src';
import { forAll } from './property';

const instants = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2060-01-01'),
  noInvalidDate: true,
});

test('a quote sent late on 10 March is valid through the 13th, Dominican time', () => {
  const validUntil = validUntilFor(3, '2027-04-01', '2027-03-10T21:30-04:00');
  expect(validUntil).toBe('2027-03-13');
  expect(hasPassed(validUntil, '2027-03-14T03:59:59.999Z')).toBe(false);
  expect(hasPassed(validUntil, '2027-03-14T04:00:00Z')).toBe(true);
});

test('a request lasts to its deadline or 30 days, and caps its quotes', () => {
  const now = '2027-03-10T12:00Z';
  expect(lastOpenDay(null, now)).toBe('2027-04-09');
  expect(validUntilFor(14, lastOpenDay('2027-03-11', now), now)).toBe(
    '2027-03-11',
  );
});

test('days agree with the time zone database', () => {
  const dominican = new Intl.DateTimeFormat('sv', {
    timeZone: 'America/Santo_Domingo',
  });
  forAll(instants, instant => {
    expect(dayOf(instant)).toBe(dominican.format(instant));
  });
});

test('counting days forth and back agrees, and a day ends at its midnight', () => {
  forAll(instants, fc.integer({ min: -400, max: 4000 }), (instant, days) => {
    const day = dayOf(instant);
    expect(daysBetween(day, daysAfter(day, days))).toBe(days);
    expect(hasPassed(day, instantOn(day, 24) - 1)).toBe(false);
    expect(hasPassed(day, instantOn(day, 24))).toBe(true);
  });
});

test('visits that only touch do not clash', () => {
  const span = (from, to) => ({
    startsAt: instantOn('2027-03-10', from).toISOString(),
    endsAt: instantOn('2027-03-10', to).toISOString(),
  });
  expect(overlaps(span(8, 10), span(10, 12))).toBe(false);
  expect(overlaps(span(8, 12), span(9, 10))).toBe(true);
});
