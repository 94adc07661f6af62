import {expect, test} from 'vitest';

import {computeMercatorBox, listTileRegions} from './tileGeometry';

test('computes the Web Mercator box of the northwestern quarter of the world', () => {
  expect(computeMercatorBox({z: 1, x: 0, y: 0}).map(Math.round)).toEqual([-20037508, 0, 0, 20037508]);
});

test.each([
  ['Norman', {z: 7, x: 29, y: 50}, ['conus']],
  ['Anchorage', {z: 7, x: 10, y: 36}, ['alaska']],
  ['Honolulu', {z: 7, x: 7, y: 56}, ['hawaii']],
  ['San Juan', {z: 7, x: 40, y: 57}, ['carib']],
  ['Guam', {z: 7, x: 115, y: 59}, ['guam']],
  ['Key West', {z: 7, x: 34, y: 54}, ['carib', 'conus']],
  ['London', {z: 7, x: 63, y: 42}, []],
  ['the world', {z: 0, x: 0, y: 0}, ['hawaii', 'alaska', 'carib', 'guam', 'conus']],
])('lists the regions of the tile over %s', (_name, tile, expectedRegions) => {
  expect(listTileRegions(tile)).toEqual(expectedRegions);
});
