import type {AreaGeometry, Position} from '@hail/common/schemas/primitives';

export const NORMAN: Position = {lat: 35.2226, lon: -97.4395};
/** 14 km north of Norman. */
export const MOORE: Position = {lat: 35.3395, lon: -97.4867};
export const DENVER: Position = {lat: 39.7392, lon: -104.9903};
export const ANCHORAGE: Position = {lat: 61.2181, lon: -149.9003};
/** Outside coverage. */
export const TORONTO: Position = {lat: 43.6532, lon: -79.3832};

export function buildSquare({lat, lon}: Position, halfWidthDegrees = 0.1): AreaGeometry {
  const [west, south, east, north] = [
    lon - halfWidthDegrees,
    lat - halfWidthDegrees,
    lon + halfWidthDegrees,
    lat + halfWidthDegrees,
  ];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}
