import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

import type {AreaGeometry, Position, Ring} from '@hail/common/schemas/primitives';

/** Longitudes are unwrapped; see `unwrapLongitude`. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** A geometry prepared for containment tests. */
export interface Area {
  type: 'MultiPolygon';
  coordinates: Ring[][];
  bbox: Bounds;
}

/** Shifts eastern longitudes (Guam, the western Aleutians) by -360, so that no US area crosses the antimeridian. */
export function unwrapLongitude(lon: number): number {
  return lon > 0 ? lon - 360 : lon;
}

export function computeBounds(points: [lon: number, lat: number][]): Bounds {
  return points.reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** Unwraps `ring` and repeats its first point, because the containment test throws on an open ring. */
function prepareRing(ring: Ring): Ring {
  return [...ring, ...ring.slice(0, 1)].map(([lon, lat]) => [unwrapLongitude(lon), lat]);
}

export function createArea(geometry: AreaGeometry): Area {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const coordinates = polygons.map(rings => rings.map(prepareRing));
  return {type: 'MultiPolygon', coordinates, bbox: computeBounds(coordinates.flat(2))};
}

/** A position on the boundary is inside; a position in a hole is not. */
export function containsPosition(area: Area, {lat, lon}: Position): boolean {
  return booleanPointInPolygon([unwrapLongitude(lon), lat], area);
}

export function convertBoundsToRing([west, south, east, north]: Bounds): Ring {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Returns the input syntax of PostgreSQL's polygon type. */
export function formatPolygon(ring: Ring): string {
  return ring.map(([lon, lat]) => `(${unwrapLongitude(lon)},${lat})`).join();
}

/** Returns the input syntax of PostgreSQL's box type. */
export function formatBox([west, south, east, north]: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}
