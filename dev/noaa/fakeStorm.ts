import {MINUTE_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import {
  KM_PER_MINUTE_PER_METER_PER_SECOND,
  rotateVector,
  scaleVector,
  translatePosition,
  type Vector,
} from '@hail/server/geometry/plane';

/** A round storm that moves in a straight line, with its centre passing over `target`. */
export interface FakeStorm {
  id: string;
  target: Position;
  /** When the leading edge reaches `target`. */
  arrivalAt: Date;
  hailProb: number;
  sizeIn: number;
  radiusKm: number;
  motionMetersPerSecond: Vector;
}

const VERTEX_COUNT = 16;

/** The default is a supercell with golf ball hail that moves northeast at 54 km/h. */
export function createFakeStorm(options: Pick<FakeStorm, 'target' | 'arrivalAt'> & Partial<FakeStorm>): FakeStorm {
  return {id: '1', hailProb: 90, sizeIn: 1.75, radiusKm: 11, motionMetersPerSecond: {x: 12, y: 9}, ...options};
}

/** Returns the direction of motion, counterclockwise from east. */
export function getHeadingRadians({motionMetersPerSecond: {x, y}}: FakeStorm): number {
  return Math.atan2(y, x);
}

export function computeStormCenter(storm: FakeStorm, time: Date): Position {
  const minutesSinceArrival = (time.getTime() - storm.arrivalAt.getTime()) / MINUTE_MS;
  const centerAtArrival = translatePosition(
    storm.target,
    rotateVector({x: -storm.radiusKm, y: 0}, getHeadingRadians(storm)),
  );
  return translatePosition(
    centerAtArrival,
    scaleVector(storm.motionMetersPerSecond, KM_PER_MINUTE_PER_METER_PER_SECOND * minutesSinceArrival),
  );
}

/** Example: "20270520_200000". */
export function formatProbSevereTime(time: Date): string {
  return time.toISOString().slice(0, 19).replace(/[-:]/g, '').replace('T', '_');
}

function buildStormFeature(storm: FakeStorm, validAt: Date): object {
  const center = computeStormCenter(storm, validAt);
  const ring = Array.from({length: VERTEX_COUNT + 1}, (_, index) => {
    const radians = getHeadingRadians(storm) + (2 * Math.PI * (index % VERTEX_COUNT)) / VERTEX_COUNT;
    const {lat, lon} = translatePosition(center, rotateVector({x: storm.radiusKm, y: 0}, radians));
    return [Number(lon.toFixed(3)), Number(lat.toFixed(3))];
  });
  return {
    type: 'Feature',
    geometry: {type: 'Polygon', coordinates: [ring]},
    models: {probhail: {PROB: String(storm.hailProb)}},
    properties: {
      ID: storm.id,
      MESH: String(storm.sizeIn),
      MOTION_EAST: String(storm.motionMetersPerSecond.x),
      MOTION_SOUTH: String(-storm.motionMetersPerSecond.y),
      ProbHail: String(storm.hailProb),
    },
  };
}

/** Builds a ProbSevere v3 file with the fields that the server reads. */
export function buildProbSevereFile(storms: FakeStorm[], validAt: Date): object {
  const time = `${formatProbSevereTime(validAt)} UTC`;
  return {
    product: 'ProbSevere 3.0',
    validTime: time,
    productionTime: time,
    type: 'FeatureCollection',
    features: storms.map(storm => buildStormFeature(storm, validAt)),
  };
}
