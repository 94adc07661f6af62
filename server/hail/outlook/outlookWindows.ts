import {addHours} from 'date-fns';

import {HOUR_MS, IMMINENT_WINDOW_HOURS, POSSIBLE_WINDOW_HOURS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import {getEpochHour, includesHour} from '../../forecasts/epochHours';
import {isStale} from '../../noaa/sourceStatus';
import {CELL_REFRESH_INTERVAL_HOURS, getCellKey, getThunderProb, type OutlookCell} from './cellGrid';
import {findAreaProbability, type OutlookPeriod} from './outlookPeriods';

export interface OutlookIndex {
  periods: OutlookPeriod[];
  cellByKey: Map<number, OutlookCell>;
}

/** The highest hourly hail probability of each window; null when it is unknown or the outlook is below every threshold. */
export interface OutlookWindows {
  imminentWindowProb: number | null;
  possibleWindowProb: number | null;
}

/** Hail needs a thunderstorm, so an hour's probability is the lower of the two. Null when either is unknown. */
export function computeHourlyProbability(dailyProbability: number | null, thunderProb: number | null): number | null {
  return dailyProbability === null || thunderProb === null ? null : Math.min(dailyProbability, thunderProb);
}

/** A window takes the highest hour that it overlaps. */
export function computeOutlookWindows(index: OutlookIndex, position: Position, now: Date): OutlookWindows {
  const windows: OutlookWindows = {imminentWindowProb: null, possibleWindowProb: null};
  for (const period of index.periods) {
    const dailyProbability = findAreaProbability(period.riskAreas, position);
    if (dailyProbability === undefined) {
      continue;
    }
    const cell = index.cellByKey.get(getCellKey(position));
    const fractionalHour = now.getTime() / HOUR_MS;
    const endHour = Math.min(period.endHour, fractionalHour + POSSIBLE_WINDOW_HOURS);
    for (let hour = Math.max(period.firstHour, getEpochHour(now)); hour < endHour; hour++) {
      const probability = computeHourlyProbability(dailyProbability, getThunderProb(cell, hour));
      // Without gridpoint data the timing is unknown, so the daily figure counts for the 12-hour window only.
      windows.possibleWindowProb = Math.max(windows.possibleWindowProb ?? 0, probability ?? dailyProbability);
      if (probability !== null && hour < fractionalHour + IMMINENT_WINDOW_HOURS) {
        windows.imminentWindowProb = Math.max(windows.imminentWindowProb ?? 0, probability);
      }
    }
  }
  return windows;
}

/** True when the risk at `position` depends on a cell that is missing, or whose refresh has failed for 30 minutes. */
export function hasStaleOutlookCell(index: OutlookIndex, position: Position, now: Date): boolean {
  if (index.periods.every(period => findAreaProbability(period.riskAreas, position) === undefined)) {
    return false;
  }
  const cell = index.cellByKey.get(getCellKey(position));
  return cell === undefined || isStale(addHours(cell.fetchedAt, CELL_REFRESH_INTERVAL_HOURS), now);
}

/** False after a first start between 06:00 and 12:00 UTC, when SPC serves only the periods that begin at 12:00. */
export function hasCurrentHailOutlook({periods}: OutlookIndex, now: Date): boolean {
  const hour = getEpochHour(now);
  return periods.some(period => period.kind === 'hail' && includesHour(period, hour));
}
