import type {AreaGeometry, Position, Ring} from '@hail/common/schemas/primitives';
import type {MapBounds} from './types';

const CONTIGUOUS_US_BOUNDS: MapBounds = {west: -125, south: 24.5, east: -66.9, north: 49.4};
const KILOMETERS_PER_DEGREE = 111.2;
/** The share of the bounds' width and height that is added on each side, so that a pin at the edge stays visible. */
const MARGIN_RATIO = 0.2;

export function listRings(geometry: AreaGeometry): Ring[] {
  return geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
}

export function listVertices(geometry: AreaGeometry): Position[] {
  return listRings(geometry).flatMap(ring => ring.map(([lon, lat]) => ({lat, lon})));
}

export function computeBounds(positions: Position[]): MapBounds {
  const lats = positions.map(({lat}) => lat);
  const lons = positions.map(({lon}) => lon);
  return {west: Math.min(...lons), south: Math.min(...lats), east: Math.max(...lons), north: Math.max(...lats)};
}

/** Returns bounds with at least `minMarginKm` around `positions`, or the contiguous US when there are none. */
export function framePositions(positions: Position[], minMarginKm: number): MapBounds {
  if (positions.length === 0) {
    return CONTIGUOUS_US_BOUNDS;
  }
  const {west, south, east, north} = computeBounds(positions);
  const minLatMargin = minMarginKm / KILOMETERS_PER_DEGREE;
  const latMargin = Math.max(minLatMargin, (north - south) * MARGIN_RATIO);
  const lonMargin = Math.max(minLatMargin / Math.cos((north * Math.PI) / 180), (east - west) * MARGIN_RATIO);
  return {
    west: Math.max(west - lonMargin, -180),
    south: Math.max(south - latMargin, -85),
    east: Math.min(east + lonMargin, 180),
    north: Math.min(north + latMargin, 85),
  };
}
