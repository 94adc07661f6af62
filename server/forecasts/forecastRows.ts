import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';

import {DAY_MS} from '@hail/common/durations';
import type {DailyForecast, HourlyForecast} from '@hail/common/schemas/forecasts';
import type {HourlySeries} from '../noaa/gridpoint';
import {formatEpochHour, getEpochHour} from './epochHours';
import {findMaximum, findMinimum} from './extremes';
import {computeDailyHailProb, computeHourlyHailProb, type ForecastSources} from './hailProbability';

const HOURLY_ROW_COUNT = 48;
const DAILY_ROW_COUNT = 7;

function listHours(firstHour: number, lastHour: number): number[] {
  return Array.from({length: lastHour - firstHour + 1}, (_, index) => firstHour + index);
}

export function buildHourlyRow(sources: ForecastSources, hour: number): HourlyForecast {
  const {firstHour, tempC, precipProb, windMs, windDeg} = sources.gridpoint;
  const index = hour - firstHour;
  return {
    time: formatEpochHour(hour),
    tempC: tempC[index] ?? null,
    precipProb: precipProb[index] ?? null,
    windMs: windMs[index] ?? null,
    windDeg: windDeg[index] ?? null,
    hailProb: computeHourlyHailProb(sources, hour),
  };
}

/** The first row is the current hour. */
export function buildHourlyRows(sources: ForecastSources, now: Date): HourlyForecast[] {
  return Array.from({length: HOURLY_ROW_COUNT}, (_, index) => buildHourlyRow(sources, getEpochHour(now) + index));
}

/** The high and low cover the whole calendar day. The other values cover the hours that have not passed at `now`. */
function buildDailyRow(sources: ForecastSources, date: string, timeZone: string, now: Date): DailyForecast {
  const {firstHour, tempC, highC, lowC, precipProb, windMs} = sources.gridpoint;
  const getLocalHour = (time: string): number => getEpochHour(fromZonedTime(`${date}T${time}`, timeZone));
  const listValues = (series: HourlySeries, hours: number[]): HourlySeries =>
    hours.map(hour => series[hour - firstHour] ?? null);

  const allHours = listHours(getLocalHour('00:00'), getLocalHour('23:00'));
  const remainingHours = allHours.filter(hour => hour >= getEpochHour(now));
  return {
    date,
    // NWS's high and low can lie between two hourly values, or before the first one. A night's low counts for its morning.
    maxC: findMaximum([...listValues(tempC, allHours), ...listValues(highC, allHours)]),
    minC: findMinimum([...listValues(tempC, allHours), ...listValues(lowC, allHours.slice(0, 12))]),
    precipProb: findMaximum(listValues(precipProb, remainingHours)),
    windMs: findMaximum(listValues(windMs, remainingHours)),
    ...computeDailyHailProb(sources, date, remainingHours),
  };
}

/** The first row is the current calendar day in `timeZone`. */
export function buildDailyRows(sources: ForecastSources, timeZone: string, now: Date): DailyForecast[] {
  const firstDateMs = Date.parse(formatInTimeZone(now, timeZone, 'yyyy-MM-dd'));
  return Array.from({length: DAILY_ROW_COUNT}, (_, index) => {
    const date = new Date(firstDateMs + index * DAY_MS).toISOString().slice(0, 10);
    return buildDailyRow(sources, date, timeZone, now);
  });
}
