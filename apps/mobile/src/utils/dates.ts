import {
  DAY_MS,
  dayOf,
  daysBetween,
  HOUR_MS,
  instantOn,
  MINUTE_MS,
  wallClock,
  type Day,
  type Instant,
  type VisitWindow,
} from '@cotiza/domain';
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import i18next, { t } from 'i18next';

type DayStyle = 'shortDay' | 'weekday' | 'longDay' | 'fullDate';

/** Always Dominican time, whatever zone the phone is set to. */
const write = (instant: Instant, pattern: string) =>
  format(new UTCDateMini(wallClock(instant)), pattern, {
    locale: i18next.language === 'en' ? enUS : es,
  });

export const writeDay = (day: Day, style: DayStyle = 'shortDay') =>
  write(instantOn(day), t(`time.${style}`));

export const writeHour = (instant: Instant) => write(instant, 'h:mm aaaa');

export const writeMoment = (instant: Instant) =>
  `${writeDay(dayOf(instant))}, ${writeHour(instant)}`;

export function writeRelativeDay(day: Day, now: Instant) {
  const near = (['time.yesterday', 'time.today', 'time.tomorrow'] as const)[
    daysBetween(dayOf(now), day) + 1
  ];
  return near ? t(near) : writeDay(day, 'weekday');
}

/** `8–10 a.m.`, `10 a.m.–12 p.m.`. A line never breaks between an hour and its half of the day. */
export function writeHours({ startsAt, endsAt }: VisitWindow) {
  const [from, to] = [startsAt, endsAt].map(instant =>
    write(instant, 'h:mm').replace(':00', ''),
  );
  const [fromHalf, toHalf] = [startsAt, endsAt].map(instant =>
    write(instant, 'aaaa'),
  );
  return `${from}${fromHalf === toHalf ? '' : `\u00a0${fromHalf}`}–${to}\u00a0${toHalf}`;
}

export const writeWindow = (window: VisitWindow) =>
  `${writeDay(dayOf(window.startsAt), 'weekday')} · ${writeHours(window)}`;

export function writeAge(instant: Instant, now: Date) {
  const ms = now.getTime() - new Date(instant).getTime();
  if (ms < MINUTE_MS) return t('time.justNow');
  if (ms < HOUR_MS)
    return t('time.minutesAgo', { count: Math.floor(ms / MINUTE_MS) });
  if (ms < DAY_MS)
    return t('time.hoursAgo', { count: Math.floor(ms / HOUR_MS) });
  return t('time.daysAgo', { count: Math.floor(ms / DAY_MS) });
}
