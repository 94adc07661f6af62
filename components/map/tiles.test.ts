import {buildTileUrl, findCenterTile} from './tiles';

const NORMAN = {lat: 35.2226, lon: -97.4395};

test('finds the tile one level deeper than the camera zoom', () => {
  expect(findCenterTile({center: NORMAN, zoom: 6})).toEqual({z: 7, x: 29, y: 50});
});

test('finds no tile deeper than the server’s maximum zoom', () => {
  expect(findCenterTile({center: NORMAN, zoom: 15})).toEqual({z: 9, x: 117, y: 202});
});

test('finds the last column at longitude 180', () => {
  expect(findCenterTile({center: {lat: 52, lon: 180}, zoom: 2})).toMatchObject({z: 3, x: 7});
});

test('fills a URL template in z, x, y order', () => {
  expect(buildTileUrl('https://example.com/{z}/{x}/{y}.png', {z: 7, x: 29, y: 50})).toBe(
    'https://example.com/7/29/50.png',
  );
});
