import {addHours} from 'date-fns';

import {HOUR_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import {getEpochHour} from '../../forecasts/epochHours';
import {isStale} from '../../noaa/sourceStatus';
import {CELL_REFRESH_INTERVAL_HOURS, getCellKey, getThunderProb, type OutlookCell} from './cellGrid';
import {findAreaProbability, type OutlookPeriod} from './outlookPeriods';

export interface OutlookIndex {
  periods: OutlookPeriod[];
  cellByKey: Map<number, OutlookCell>;
}

/** The highest hourly hail probability of each window; null when it is unknown or the outlook is below every threshold. */
export interface OutlookWindows {
  next2Hours: number | null;
  next12Hours: number | null;
}

/** Hail needs a thunderstorm, so an hour's probability is the lower of the two. Null when either is unknown. */
export function computeHourlyProbability(dailyProbability: number | null, thunderProb: number | null): number | null {
  return dailyProbability === null || thunderProb === null ? null : Math.min(dailyProbability, thunderProb);
}

/** A window takes the highest hour that it overlaps. */
export function computeOutlookWindows(index: OutlookIndex, position: Position, now: Date): OutlookWindows {
  const windows: OutlookWindows = {next2Hours: null, next12Hours: null};
  for (const period of index.periods) {
    const dailyProbability = findAreaProbability(period.riskAreas, position);
    if (dailyProbability === undefined) {
      continue;
    }
    const cell = index.cellByKey.get(getCellKey(position));
    const fractionalHour = now.getTime() / HOUR_MS;
    const endHour = Math.min(period.endHour, fractionalHour + 12);
    for (let hour = Math.max(period.firstHour, getEpochHour(now)); hour < endHour; hour++) {
      const probability = computeHourlyProbability(dailyProbability, getThunderProb(cell, hour));
      // Without gridpoint data the timing is unknown, so the daily figure counts for the 12-hour window only.
      windows.next12Hours = Math.max(windows.next12Hours ?? 0, probability ?? dailyProbability);
      if (probability !== null && hour < fractionalHour + 2) {
        windows.next2Hours = Math.max(windows.next2Hours ?? 0, probability);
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
  return periods.some(({kind, firstHour, endHour}) => kind === 'hail' && firstHour <= hour && hour < endHour);
}
