import {framePositions} from './bounds';

test('frames the contiguous US when there are no positions', () => {
  expect(framePositions([], 60)).toEqual({west: -125, south: 24.5, east: -66.9, north: 49.4});
});

test('doubles the longitude margin at 60 degrees north', () => {
  const bounds = framePositions([{lat: 60, lon: -150}], 111.2);

  expect(bounds).toEqual({west: expect.closeTo(-152), south: 59, east: expect.closeTo(-148), north: 61});
});

test('adds 20 % on each side of distant positions', () => {
  const bounds = framePositions(
    [
      {lat: 30, lon: -100},
      {lat: 40, lon: -80},
    ],
    60,
  );

  expect(bounds).toEqual({west: -104, south: 28, east: -76, north: 42});
});

test('stays within valid longitudes for positions in Guam and Hawaii', () => {
  const bounds = framePositions(
    [
      {lat: 13.5, lon: 144.8},
      {lat: 19.7, lon: -155.1},
    ],
    60,
  );

  expect(bounds).toMatchObject({west: -180, east: 180});
});
