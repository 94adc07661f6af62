import {PNG} from 'pngjs';

import {DAY_MS, HOUR_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import {RADAR_COLORS, RADAR_TILE_SIZE} from '@hail/common/schemas/radar';
import {computeOffsetKm, rotateVector, scaleVector, type Vector} from '@hail/server/geometry/plane';
import type {BoundingBox} from '@hail/server/noaa/radarWms';
import {convertFromMercator} from '@hail/server/radar/tileGeometry';
import {computeStormCenter, getHeadingRadians, type FakeStorm} from './fakeStorm';

/** Gives the reflectivity at a position, in dBZ. */
type EchoField = (position: Position) => number;

/** In pixels. One sample per block keeps the drawing of a tile from stalling the development server. */
const BLOCK_SIZE = 2;
/** No echo of a storm is further from its centre than this, in radii east-west plus north-south. */
const MAX_ECHO_RADII = 9;
/** Keeps the arguments of Math.sin small, where it is fastest. */
const PATTERN_PERIOD_MS = 30 * DAY_MS;

const COLOR_BLOCKS = RADAR_COLORS.map(color => {
  const block = new PNG({width: BLOCK_SIZE, height: BLOCK_SIZE});
  block.data.fill(`${color.slice(1)}ff`, 'hex');
  return block;
});

/** A smooth, irregular pattern from about -1 to 1, whose largest features are a few units wide. */
function computeNoise({x, y}: Vector): number {
  return (
    0.55 * Math.sin(x + 1.7 * Math.sin(0.73 * y)) * Math.sin(1.1 * y + 1.3 * Math.sin(0.61 * x)) +
    0.3 * Math.sin(2.9 * x + Math.sin(2.3 * y)) * Math.sin(3.7 * y + Math.sin(1.9 * x)) +
    0.15 * Math.sin(8.3 * x + 2 * Math.sin(5.9 * y)) * Math.sin(9.7 * y + 2 * Math.sin(4.7 * x))
  );
}

/** Patches of light rain that drift east. */
function createRainField(time: Date): EchoField {
  const driftDegrees = (0.5 * (time.getTime() % PATTERN_PERIOD_MS)) / HOUR_MS;
  return ({lat, lon}) => {
    const x = lon - driftDegrees - 0.6 * lat;
    const dbz = 55 * computeNoise({x: x / 2, y: lat / 3}) - 12;
    return dbz > 0 ? dbz + 9 * computeNoise({x: x * 5, y: lat * 5}) : 0;
  };
}

/** A core whose strength follows the hail size, with a plume of rain ahead of it. */
function createStormField(storm: FakeStorm, time: Date): EchoField {
  const center = computeStormCenter(storm, time);
  const headingRadians = getHeadingRadians(storm);
  const peakDbz = Math.min(70, 48 + 8 * storm.sizeIn);
  const noisePhase = (2 * (time.getTime() % PATTERN_PERIOD_MS)) / HOUR_MS;
  return position => {
    const offset = scaleVector(computeOffsetKm(center, position), 1 / storm.radiusKm);
    if (Math.abs(offset.x) + Math.abs(offset.y) > MAX_ECHO_RADII) {
      return 0;
    }
    const {x, y} = rotateVector(offset, -headingRadians);
    const distortion = 1 + 0.4 * computeNoise({x: 1.5 * x + noisePhase, y: 1.5 * y + 2});
    const coreDbz = peakDbz - 19 * (distortion * Math.hypot(x, y)) ** 1.5;
    const plumeDbz = 43 - 15 * (distortion * Math.hypot((x - 1.1) / 1.7, y - 0.4)) ** 1.3;
    return Math.max(coreDbz, plumeDbz);
  };
}

/** Draws one tile in NOAA's colors. */
export function renderRadarImage([west, south, east, north]: BoundingBox, time: Date, storms: FakeStorm[]): Buffer {
  const fields = [createRainField(time), ...storms.map(storm => createStormField(storm, time))];
  const image = new PNG({width: RADAR_TILE_SIZE, height: RADAR_TILE_SIZE, fill: true});
  for (let row = 0; row < RADAR_TILE_SIZE; row += BLOCK_SIZE) {
    for (let column = 0; column < RADAR_TILE_SIZE; column += BLOCK_SIZE) {
      const position = convertFromMercator(
        west + ((column + BLOCK_SIZE / 2) / RADAR_TILE_SIZE) * (east - west),
        north - ((row + BLOCK_SIZE / 2) / RADAR_TILE_SIZE) * (north - south),
      );
      const dbz = fields.reduce((maxDbz, computeDbz) => Math.max(maxDbz, computeDbz(position)), 0);
      if (dbz >= 10) {
        const block = COLOR_BLOCKS[Math.floor((Math.min(dbz, 70) - 10) / 5)];
        block?.bitblt(image, 0, 0, BLOCK_SIZE, BLOCK_SIZE, column, row);
      }
    }
  }
  return PNG.sync.write(image, {filterType: 0, deflateLevel: 1, deflateStrategy: 0});
}
