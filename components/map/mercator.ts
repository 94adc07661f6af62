import type {Position} from '@hail/common/schemas/primitives';
import type {Point} from './types';

/** The width of the world in points at zoom 0. Each zoom level doubles it. */
export const WORLD_SIZE_AT_ZOOM_0 = 512;

/** Returns the equivalent of `lon` from -180 to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Returns Web Mercator coordinates from 0 to 1, with the origin in the north-west. */
export function projectPosition({lat, lon}: Position): Point {
  return {x: (lon + 180) / 360, y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)};
}
