import {addHours} from 'date-fns';

import {getEpochHour} from '@hail/server/forecasts/epochHours';
import {getCellKey} from '@hail/server/hail/outlook/cellGrid';
import {createOutlookPeriod} from '@hail/server/hail/outlook/outlookPeriods';
import type {OutlookIndex} from '@hail/server/hail/outlook/outlookWindows';
import type {GridpointForecast, HourlySeries} from '@hail/server/noaa/gridpoint';
import type {Outlook} from '@hail/server/noaa/outlook';
import {buildOutlookAreas} from '../noaa/outlookResponse';
import {NORMAN} from './positions';

/** The start of the day 1 outlook and of every series that this module builds: 7 AM in Norman. */
export const FORECAST_START = new Date('2027-05-20T12:00:00Z');

/** Builds the parsed outlook of `day`, with `probability` at Norman. */
export function buildOutlook(day: number, probability: number, overrides: Partial<Outlook> = {}): Outlook {
  return {
    kind: day <= 2 ? 'hail' : 'anySevere',
    issuedAt: FORECAST_START,
    validAt: addHours(FORECAST_START, (day - 1) * 24),
    expiresAt: addHours(FORECAST_START, day * 24),
    areas: buildOutlookAreas(NORMAN, probability),
    isPredictable: true,
    ...overrides,
  };
}

/** Without `thunderProb`, Norman's cell has no data. */
export function buildOutlookIndex(outlooks: Outlook[], thunderProb?: HourlySeries): OutlookIndex {
  const cell = thunderProb && {firstHour: getEpochHour(FORECAST_START), thunderProb, fetchedAt: FORECAST_START};
  return {periods: outlooks.map(createOutlookPeriod), cellByKey: new Map(cell && [[getCellKey(NORMAN), cell]])};
}

/** Builds a parsed gridpoint in which everything but `series` is unknown. */
export function buildGridpointForecast(series: Partial<GridpointForecast> = {}): GridpointForecast {
  return {
    firstHour: getEpochHour(FORECAST_START),
    tempC: [],
    highC: [],
    lowC: [],
    windMs: [],
    windDeg: [],
    precipProb: [],
    thunderProb: [],
    mentionsHail: [],
    ...series,
  };
}
