import {expect, test} from 'vitest';

import {buildSquare, DENVER, NORMAN} from '@hail/dev/testing/positions';
import {containsPosition, createArea} from './area';

test('excludes a position in a hole', () => {
  const coordinates = [...buildSquare(NORMAN, 1).coordinates, ...buildSquare(NORMAN, 0.1).coordinates];
  expect(containsPosition(createArea({type: 'Polygon', coordinates}), NORMAN)).toBe(false);
});

test('includes a position in the second part of a MultiPolygon', () => {
  const coordinates = [buildSquare(DENVER).coordinates, buildSquare(NORMAN).coordinates];
  expect(containsPosition(createArea({type: 'MultiPolygon', coordinates}), NORMAN)).toBe(true);
});

test.each([
  [179.5, true],
  [-179.5, true],
  [-150, false],
])('for a polygon across the antimeridian, contains longitude %s: %s', (lon, expected) => {
  const area = createArea({
    type: 'Polygon',
    coordinates: [
      [
        [179, 51],
        [-179, 51],
        [-179, 53],
        [179, 53],
        [179, 51],
      ],
    ],
  });
  expect(containsPosition(area, {lat: 52, lon})).toBe(expected);
});

test('closes an open ring', () => {
  const area = createArea({
    type: 'Polygon',
    coordinates: [
      [
        [-98, 35],
        [-97, 34],
        [-96, 35],
        [-97, 36],
      ],
    ],
  });
  expect(containsPosition(area, NORMAN)).toBe(true);
});
