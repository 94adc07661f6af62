import {fitViewport, toPosition, toScreenPoint, zoomViewport} from './viewport';

const BOUNDS = {west: -100, south: 35, east: -96, north: 36};
const viewport = fitViewport(BOUNDS, {width: 400, height: 600}, {top: 60, right: 20, bottom: 140, left: 10});

test('fits wide bounds between the left and right insets', () => {
  expect(toScreenPoint(viewport, {lat: 35, lon: BOUNDS.west}).x).toBeCloseTo(10);
  expect(toScreenPoint(viewport, {lat: 35, lon: BOUNDS.east}).x).toBeCloseTo(380);
});

test('keeps the position under the focal point while zooming', () => {
  const focalPoint = toScreenPoint(viewport, {lat: 35.2, lon: -97.4});

  expect(toPosition(zoomViewport(viewport, 3, focalPoint), focalPoint)).toEqual({
    lat: expect.closeTo(35.2),
    lon: expect.closeTo(-97.4),
  });
});
