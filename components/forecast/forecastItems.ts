import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';

import {HOUR_MS} from '@hail/common/durations';
import type {DailyForecast, Forecast, HourlyForecast} from '@hail/common/schemas/forecasts';
import {getCalendarDate} from 'utils/formatTime';

export type ForecastRange = 'hourly' | 'daily';

export type ForecastItem = {key: string; label: string} & (
  {type: 'heading'} | {type: 'hour'; hour: HourlyForecast} | {type: 'day'; day: DailyForecast}
);

/** Formats a calendar `date` such as "2027-05-20", which has no time zone. */
export function formatCalendarDate(date: string, pattern: string): string {
  return formatInTimeZone(`${date}T12:00:00Z`, 'UTC', pattern);
}

function buildHourlyItems(hours: HourlyForecast[], now: Date, timeZone: string): ForecastItem[] {
  const items: ForecastItem[] = [];
  let currentDate = getCalendarDate(now, timeZone);
  for (const hour of hours.filter(({time}) => Date.parse(time) + HOUR_MS > now.getTime())) {
    const date = getCalendarDate(hour.time, timeZone);
    if (date > currentDate) {
      items.push({type: 'heading', key: date, label: formatCalendarDate(date, 'EEEE, MMM d')});
      currentDate = date;
    }
    const label = new Date(hour.time) <= now ? 'Now' : formatInTimeZone(hour.time, timeZone, 'h a');
    items.push({type: 'hour', key: hour.time, label, hour});
  }
  return items;
}

function buildDailyItems(days: DailyForecast[], now: Date, timeZone: string): ForecastItem[] {
  const today = getCalendarDate(now, timeZone);
  return days
    .filter(({date}) => date >= today)
    .map(day => ({
      type: 'day',
      key: `day-${day.date}`,
      label: day.date === today ? 'Today' : formatCalendarDate(day.date, 'EEE'),
      day,
    }));
}

/** Returns the rows of `range` that have not elapsed at `now`. A heading precedes the first hour of each later day. */
export function buildForecastItems(
  forecast: Forecast,
  range: ForecastRange,
  now: Date,
  timeZone: string,
): ForecastItem[] {
  return range === 'hourly'
    ? buildHourlyItems(forecast.hourly, now, timeZone)
    : buildDailyItems(forecast.daily, now, timeZone);
}
