import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';

import {HOUR_MS, IMMINENT_WINDOW_HOURS} from '@hail/common/durations';
import type {DailyForecast, Forecast, HourlyForecast} from '@hail/common/schemas/forecasts';
import {getCalendarDate} from 'utils/formatTime';

export type ForecastRange = 'hourly' | 'daily';

interface RowItem {
  key: string;
  label: string;
  /** The highest hail probability of the row's hours that overlap the Imminent window, or 0 when none does. */
  imminentHailProb: number;
}

export type HourItem = RowItem & {type: 'hour'; hour: HourlyForecast};
export type DayItem = RowItem & {type: 'day'; day: DailyForecast};
export type ForecastItem = HourItem | DayItem | {type: 'heading'; key: string; label: string};

/** Formats a calendar `date` such as "2027-05-20", which has no time zone. */
export function formatCalendarDate(date: string, pattern: string): string {
  return formatInTimeZone(`${date}T12:00:00Z`, 'UTC', pattern);
}

function findHighestHailProb(hours: HourlyForecast[]): number {
  return Math.max(0, ...hours.map(({hailProb}) => hailProb ?? 0));
}

function findImminentHailProb(hours: HourlyForecast[], now: Date): number {
  const windowEndMs = now.getTime() + IMMINENT_WINDOW_HOURS * HOUR_MS;
  return findHighestHailProb(hours.filter(({time}) => Date.parse(time) < windowEndMs));
}

/** Hail is precipitation, and the NWS `precipProb` can be hours older than a storm that is tracked in `hours`. */
function raisePrecipProb(precipProb: number | null, hours: HourlyForecast[]): number | null {
  return precipProb === null ? null : Math.max(precipProb, findHighestHailProb(hours));
}

function buildHourlyItems(hours: HourlyForecast[], now: Date, timeZone: string): ForecastItem[] {
  const items: ForecastItem[] = [];
  let currentDate = getCalendarDate(now, timeZone);
  for (const hour of hours) {
    const date = getCalendarDate(hour.time, timeZone);
    if (date > currentDate) {
      items.push({type: 'heading', key: date, label: formatCalendarDate(date, 'EEEE, MMM d')});
      currentDate = date;
    }
    items.push({
      type: 'hour',
      key: hour.time,
      label: new Date(hour.time) <= now ? 'Now' : formatInTimeZone(hour.time, timeZone, 'h a'),
      hour: {...hour, precipProb: raisePrecipProb(hour.precipProb, [hour])},
      imminentHailProb: findImminentHailProb([hour], now),
    });
  }
  return items;
}

function buildDailyItems(days: DailyForecast[], hours: HourlyForecast[], now: Date, timeZone: string): ForecastItem[] {
  const today = getCalendarDate(now, timeZone);
  return days
    .filter(({date}) => date >= today)
    .map(day => {
      const hailHours = hours.filter(({hailProb, time}) => hailProb && getCalendarDate(time, timeZone) === day.date);
      return {
        type: 'day',
        key: `day-${day.date}`,
        label: day.date === today ? 'Today' : formatCalendarDate(day.date, 'EEE'),
        day: {...day, precipProb: raisePrecipProb(day.precipProb, hailHours)},
        imminentHailProb: findImminentHailProb(hailHours, now),
      };
    });
}

/** Returns the rows of `range` that have not elapsed at `now`. A heading precedes the first hour of each later day. */
export function buildForecastItems(
  forecast: Forecast,
  range: ForecastRange,
  now: Date,
  timeZone: string,
): ForecastItem[] {
  const hours = forecast.hourly.filter(({time}) => Date.parse(time) + HOUR_MS > now.getTime());
  return range === 'hourly'
    ? buildHourlyItems(hours, now, timeZone)
    : buildDailyItems(forecast.daily, hours, now, timeZone);
}
