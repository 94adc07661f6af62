import {polygonHull} from 'd3-polygon';

import type {Position, Ring} from '@hail/common/schemas/primitives';

// A storm's path is about 100 km long at most, so a flat plane around the storm is accurate enough.

/** `x` points east and `y` north, unless the vector has been rotated. */
export interface Vector {
  x: number;
  y: number;
}

const KM_PER_DEGREE = 111.2;
export const KM_PER_MINUTE_PER_METER_PER_SECOND = 0.06;

function computeKmPerLongitudeDegree({lat}: Position): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function computeOffsetKm(origin: Position, position: Position): Vector {
  return {
    x: (position.lon - origin.lon) * computeKmPerLongitudeDegree(origin),
    y: (position.lat - origin.lat) * KM_PER_DEGREE,
  };
}

/** The inverse of `computeOffsetKm`. */
export function translatePosition(origin: Position, offsetKm: Vector): Position {
  return {
    lat: origin.lat + offsetKm.y / KM_PER_DEGREE,
    lon: origin.lon + offsetKm.x / computeKmPerLongitudeDegree(origin),
  };
}

export function scaleVector({x, y}: Vector, factor: number): Vector {
  return {x: x * factor, y: y * factor};
}

/** Rotates counterclockwise. */
export function rotateVector({x, y}: Vector, radians: number): Vector {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

export function lengthenVector({x, y}: Vector, addedLength: number): Vector {
  return rotateVector({x: Math.hypot(x, y) + addedLength, y: 0}, Math.atan2(y, x));
}

/** Returns a closed ring. */
export function computeConvexHull(points: Ring): Ring {
  const hull = polygonHull(points) ?? points;
  return [...hull, ...hull.slice(0, 1)];
}
