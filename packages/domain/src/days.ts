import { POLICY } from './limits';
import type { PostedRequest } from './schemas/request';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// America/Santo_Domingo keeps UTC−4 all year, and phones' own zone data cannot be relied on.
const DOMINICAN_OFFSET_MS = -4 * HOUR_MS;

/** A Dominican calendar day, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
export type Instant = Date | string | number;

export const later = (instant: Instant, ms: number) =>
  new Date(new Date(instant).getTime() + ms);

/** A date whose UTC fields read as a Dominican wall clock does at that instant. */
export const wallClock = (instant: Instant) =>
  later(instant, DOMINICAN_OFFSET_MS);

export const dayOf = (instant: Instant): Day =>
  wallClock(instant).toISOString().slice(0, 10);

export const instantOn = (day: Day, hour = 0) =>
  later(`${day}T00:00:00Z`, hour * HOUR_MS - DOMINICAN_OFFSET_MS);

export const daysAfter = (day: Day, days: number): Day =>
  dayOf(instantOn(day, days * 24));

export const daysBetween = (from: Day, to: Day) =>
  (instantOn(to).getTime() - instantOn(from).getTime()) / DAY_MS;

/** The last day is included. */
export const hasPassed = (lastDay: Day, now: Instant) => dayOf(now) > lastDay;

/** A request closes with its last day, whether or not its stored status says so yet. */
export const statusAt = (
  { status, closesOn }: Pick<PostedRequest, 'status' | 'closesOn'>,
  now: Instant,
) => (status === 'open' && hasPassed(closesOn, now) ? 'closed' : status);

export const lastOpenDay = (deadline: Day | null, postedAt: Instant): Day =>
  deadline ?? daysAfter(dayOf(postedAt), POLICY.requestLifeDays);

export function validUntilFor(
  validityDays: number,
  requestClosesOn: Day,
  now: Instant,
): Day {
  const wanted = daysAfter(dayOf(now), validityDays);
  return wanted < requestClosesOn ? wanted : requestClosesOn;
}

interface Span {
  startsAt: string;
  endsAt: string;
}

export const overlaps = (a: Span, b: Span) =>
  Date.parse(a.startsAt) < Date.parse(b.endsAt) &&
  Date.parse(b.startsAt) < Date.parse(a.endsAt);

export const hasStarted = (span: Span, now: Instant) =>
  new Date(span.startsAt) <= new Date(now);
