import {clamp} from 'react-native-reanimated';

import {RADAR_MAX_ZOOM, RADAR_MIN_ZOOM} from '@hail/common/schemas/radar';
import {projectPosition} from './mercator';
import type {MapCamera} from './types';

export interface Tile {
  x: number;
  y: number;
  z: number;
}

/** Returns the level of the radar tiles that a map loads at `cameraZoom`. A 256-point tile is one level deeper. */
export function getTileZoom(cameraZoom: number): number {
  return clamp(Math.round(cameraZoom + 1), RADAR_MIN_ZOOM, RADAR_MAX_ZOOM);
}

export function findCenterTile({center, zoom}: MapCamera): Tile {
  const z = getTileZoom(zoom);
  const toTileIndex = (fraction: number): number => clamp(Math.floor(fraction * 2 ** z), 0, 2 ** z - 1);
  const {x, y} = projectPosition(center);
  return {x: toTileIndex(x), y: toTileIndex(y), z};
}

export function buildTileUrl(tileUrlTemplate: string, {x, y, z}: Tile): string {
  return tileUrlTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}
