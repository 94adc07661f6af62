import type {Position} from '@hail/common/schemas/primitives';
import {RADAR_REGION_BOXES, RADAR_REGIONS, type BoundingBox, type RadarRegion} from '../noaa/radarWms';

/** An XYZ tile: `x` counts from the west and `y` from the north. */
export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

const EARTH_RADIUS_METERS = 6_378_137;
const HALF_WORLD_METERS = Math.PI * EARTH_RADIUS_METERS;

export function computeMercatorBox({z, x, y}: TileCoordinates): BoundingBox {
  const tileMeters = (2 * HALF_WORLD_METERS) / 2 ** z;
  const west = x * tileMeters - HALF_WORLD_METERS;
  const north = HALF_WORLD_METERS - y * tileMeters;
  return [west, north - tileMeters, west + tileMeters, north];
}

export function convertFromMercator(xMeters: number, yMeters: number): Position {
  return {
    lat: (Math.atan(Math.sinh(yMeters / EARTH_RADIUS_METERS)) * 180) / Math.PI,
    lon: (xMeters / HALF_WORLD_METERS) * 180,
  };
}

/** Returns the regions that intersect a rectangle, in drawing order. */
export function listRegions(southwest: Position, northeast: Position): RadarRegion[] {
  return RADAR_REGIONS.filter(region => {
    const [west, south, east, north] = RADAR_REGION_BOXES[region];
    return southwest.lon < east && west < northeast.lon && southwest.lat < north && south < northeast.lat;
  });
}

export function listTileRegions(tile: TileCoordinates): RadarRegion[] {
  const [west, south, east, north] = computeMercatorBox(tile);
  return listRegions(convertFromMercator(west, south), convertFromMercator(east, north));
}
