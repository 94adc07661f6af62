import {DAY_MS} from '@hail/common/durations';
import {HAIL_THRESHOLD_BY_SENSITIVITY} from '@hail/common/schemas/preferences';
import type {Position} from '@hail/common/schemas/primitives';
import {getOverlappedHours, type HourRange} from '../../forecasts/epochHours';
import {containsPosition, createArea, type Area} from '../../geometry/area';
import type {Outlook} from '../../noaa/outlook';

export interface ProbabilityArea extends Area {
  probability: number;
}

/** An outlook prepared for lookups. */
export interface OutlookPeriod extends HourRange, Pick<Outlook, 'kind' | 'isPredictable'> {
  /** The calendar date on whose morning the period starts, in all contiguous US time zones. */
  date: string;
  /** Highest probability first. */
  areas: ProbabilityArea[];
  /** The `areas` that can raise the hail risk at some sensitivity. */
  riskAreas: ProbabilityArea[];
}

export function createOutlookPeriod({kind, isPredictable, validAt, expiresAt, ...outlook}: Outlook): OutlookPeriod {
  const areas = outlook.areas
    .map(({probability, geometry}) => ({...createArea(geometry), probability}))
    .sort((a, b) => b.probability - a.probability);
  return {
    kind,
    isPredictable,
    ...getOverlappedHours(validAt, expiresAt),
    date: new Date(expiresAt.getTime() - DAY_MS).toISOString().slice(0, 10),
    areas,
    riskAreas: areas.filter(({probability}) => kind === 'hail' && probability >= HAIL_THRESHOLD_BY_SENSITIVITY.high),
  };
}

export function listRiskAreas(outlooks: Outlook[]): ProbabilityArea[] {
  return outlooks.flatMap(outlook => createOutlookPeriod(outlook).riskAreas);
}

/** Returns the probability of the first of `areas` that contains `position`. */
export function findAreaProbability(areas: ProbabilityArea[], position: Position): number | undefined {
  return areas.find(area => containsPosition(area, position))?.probability;
}

/** Returns SPC's figure at a position in the contiguous US: 0 outside every area, null when SPC gives no forecast. */
export function findDailyProbability(period: OutlookPeriod, position: Position): number | null {
  return findAreaProbability(period.areas, position) ?? (period.isPredictable ? 0 : null);
}
