import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {enUS} from 'date-fns/locale/en-US';

import {DAY_MS} from '@hail/common/durations';

type Instant = Date | string | number;

/** Example: "3:42 PM". */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'h:mm a');
}

/** Example: "2026-05-01". */
export function getCalendarDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Example: "May 1, 2026". */
export function formatDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'MMM d, yyyy');
}

/** Returns "3:42 PM" on the date of `now`, "Tue 3:42 PM" within 6 days of it, and otherwise "May 1, 3:42 PM". */
export function formatTimeWithDay(instant: Instant, now: Date, timeZone: string): string {
  const time = formatTime(instant, timeZone);
  if (getCalendarDate(instant, timeZone) === getCalendarDate(now, timeZone)) {
    return time;
  }
  const isWeekdayUnambiguous = Math.abs(new Date(instant).getTime() - now.getTime()) < 6 * DAY_MS;
  return `${formatInTimeZone(instant, timeZone, isWeekdayUnambiguous ? 'EEE' : 'MMM d,')} ${time}`;
}

/** Example: "CDT". In another device locale, Hermes shortens the name "GMT-5" to "GMT". */
export function formatTimeZoneName(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'zzz', {locale: enUS});
}

/** `formatTimeWithDay` for a `timeZone` that need not be the device's. Example: "Tue 3:42 PM CDT". */
export function formatZonedTime(instant: Instant, now: Date, timeZone: string): string {
  return `${formatTimeWithDay(instant, now, timeZone)} ${formatTimeZoneName(instant, timeZone)}`;
}
