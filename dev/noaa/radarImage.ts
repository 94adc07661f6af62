import {PNG} from 'pngjs';

import {HOUR_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import {RADAR_COLORS, RADAR_TILE_SIZE} from '@hail/common/schemas/radar';
import {computeOffsetKm, rotateVector, type Vector} from '@hail/server/hail/storms/planeGeometry';
import type {BoundingBox} from '@hail/server/noaa/radarWms';
import {convertFromMercator} from '@hail/server/radar/tileGeometry';
import {computeStormCenter, getHeadingRadians, type FakeStorm} from './fakeStorm';

/** Gives the reflectivity at a position, in dBZ. */
type EchoField = (position: Position) => number;

const RGBA_COLORS = RADAR_COLORS.map(color => Number.parseInt(`${color.slice(1)}ff`, 16));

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
  const driftDegrees = (0.5 * time.getTime()) / HOUR_MS;
  return ({lat, lon}) => {
    const x = lon - driftDegrees - 0.6 * lat;
    return 60 * computeNoise({x: x / 3, y: lat / 4}) + 8 * computeNoise({x: x * 5, y: lat * 5}) - 16;
  };
}

/** A core whose strength follows the hail size, with a plume of rain ahead of it. */
function createStormField(storm: FakeStorm, time: Date): EchoField {
  const center = computeStormCenter(storm, time);
  const headingRadians = getHeadingRadians(storm);
  const peakDbz = Math.min(72, 50 + 8 * storm.sizeIn);
  const noisePhase = (3 * time.getTime()) / HOUR_MS;
  return position => {
    const offsetKm = rotateVector(computeOffsetKm(center, position), -headingRadians);
    const x = offsetKm.x / storm.radiusKm;
    const y = offsetKm.y / storm.radiusKm;
    const coreDbz = peakDbz - 24 * Math.hypot(x, y) ** 1.5;
    const plumeDbz = 40 - 16 * Math.hypot((x - 1.2) / 1.7, y - 0.3) ** 1.5;
    return Math.max(coreDbz, plumeDbz) + 7 * computeNoise({x: 1.5 * x + noisePhase, y: 1.5 * y});
  };
}

/** Draws one tile in NOAA's colors. */
export function renderRadarImage([west, south, east, north]: BoundingBox, time: Date, storms: FakeStorm[]): Buffer {
  const fields = [createRainField(time), ...storms.map(storm => createStormField(storm, time))];
  const image = new PNG({width: RADAR_TILE_SIZE, height: RADAR_TILE_SIZE, fill: true});
  for (let row = 0; row < RADAR_TILE_SIZE; row++) {
    for (let column = 0; column < RADAR_TILE_SIZE; column++) {
      const position = convertFromMercator(
        west + ((column + 0.5) / RADAR_TILE_SIZE) * (east - west),
        north - ((row + 0.5) / RADAR_TILE_SIZE) * (north - south),
      );
      const dbz = fields.reduce((maxDbz, computeDbz) => Math.max(maxDbz, computeDbz(position)), 0);
      const color = RGBA_COLORS[Math.floor((Math.min(dbz, 70) - 10) / 5)];
      if (color !== undefined) {
        image.data.writeUInt32BE(color, (row * RADAR_TILE_SIZE + column) * 4);
      }
    }
  }
  return PNG.sync.write(image, {filterType: 0, deflateLevel: 1, deflateStrategy: 0});
}
