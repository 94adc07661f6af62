import type {Position} from '@hail/common/schemas/primitives';
import type {Bounds} from '../../geometry/area';
import type {GridpointForecast} from '../../noaa/gridpoint';

// An outlook says where hail may fall, but not when. The timing comes from one NWS gridpoint per 0.25-degree cell, so
// that requests grow with the outlook's area and not with the number of locations.

export const CELLS_PER_DEGREE = 4;
/** NWS caches its forecasts for an hour. */
export const CELL_REFRESH_INTERVAL_HOURS = 1;

export type ThunderForecast = Pick<GridpointForecast, 'firstHour' | 'thunderProb'>;

export interface OutlookCell extends ThunderForecast {
  fetchedAt: Date;
}

export function getThunderProb(forecast: ThunderForecast | undefined, hour: number): number | null {
  return forecast?.thunderProb[hour - forecast.firstHour] ?? null;
}

export function getCellKey({lat, lon}: Position): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * 360 * CELLS_PER_DEGREE + Math.floor(lon * CELLS_PER_DEGREE);
}

export function getCellBounds({lat, lon}: Position): Bounds {
  const west = Math.floor(lon * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const south = Math.floor(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return [west, south, west + 1 / CELLS_PER_DEGREE, south + 1 / CELLS_PER_DEGREE];
}
