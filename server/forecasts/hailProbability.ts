import type {DailyForecast} from '@hail/common/schemas/forecasts';
import type {Position} from '@hail/common/schemas/primitives';
import {hasHailForecast} from '../hail/hailRisk';
import {getCellKey, getThunderProb} from '../hail/outlook/cellGrid';
import {findDailyProbability} from '../hail/outlook/outlookPeriods';
import {computeHourlyProbability, type OutlookIndex} from '../hail/outlook/outlookWindows';
import type {StormThreat} from '../hail/storms/stormThreat';
import type {GridpointForecast} from '../noaa/gridpoint';
import {getOverlappedHours, includesHour} from './epochHours';
import {findMaximum} from './extremes';

/** Everything that is known about the coming weather at one position. */
export interface ForecastSources {
  position: Position;
  gridpoint: GridpointForecast;
  outlook: OutlookIndex;
  stormThreats: StormThreat[];
}

/** The least probability of an hour whose gridpoint weather names hail: SPC's lowest contour. */
const MENTIONED_HAIL_PROBABILITY = 5;

function computeOutlookProbability({position, gridpoint, outlook}: ForecastSources, hour: number): number | null {
  const periods = outlook.periods.filter(period => period.kind === 'hail' && includesHour(period, hour));
  const dailyProbability = findMaximum(periods.map(period => findDailyProbability(period, position)));
  // The badge takes its timing from the cell, so the cell comes first and the rows agree with the badge.
  const cell = outlook.cellByKey.get(getCellKey(position));
  return computeHourlyProbability(dailyProbability, getThunderProb(cell, hour) ?? getThunderProb(gridpoint, hour));
}

/** Returns the highest probability that the outlook, the gridpoint weather or a tracked storm gives to `hour`. */
export function computeHourlyHailProb(sources: ForecastSources, hour: number): number | null {
  const {position, gridpoint, stormThreats} = sources;
  if (!hasHailForecast(position)) {
    return null;
  }
  const threats = stormThreats.filter(threat =>
    includesHour(getOverlappedHours(threat.arrivalAt, threat.endsAt), hour),
  );
  return findMaximum([
    computeOutlookProbability(sources, hour),
    gridpoint.mentionsHail[hour - gridpoint.firstHour] ? MENTIONED_HAIL_PROBABILITY : null,
    ...threats.map(threat => threat.probability),
  ]);
}

/** Returns SPC's figure for `date`, unless one of its `remainingHours` has a higher hail probability. */
export function computeDailyHailProb(
  sources: ForecastSources,
  date: string,
  remainingHours: number[],
): Pick<DailyForecast, 'hailProb' | 'hailProbKind'> {
  const {position, outlook} = sources;
  const period = hasHailForecast(position) ? outlook.periods.find(candidate => candidate.date === date) : undefined;
  const dailyProbability = period ? findDailyProbability(period, position) : null;
  const hourlyMaximum = findMaximum(remainingHours.map(hour => computeHourlyHailProb(sources, hour))) ?? 0;
  return hourlyMaximum > (dailyProbability ?? 0)
    ? {hailProb: hourlyMaximum, hailProbKind: 'hail'}
    : {hailProb: dailyProbability, hailProbKind: period?.kind ?? 'hail'};
}
