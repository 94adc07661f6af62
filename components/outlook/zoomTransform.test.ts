import {IDENTITY_TRANSFORM, panTransform, scaleTransform} from './zoomTransform';

const SIZE = {width: 400, height: 200};

test('keeps the top left corner in place when it is the focal point', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 2, {x: 0, y: 0}, SIZE)).toEqual({x: 200, y: 100, scale: 2});
});

test('limits the scale to 5', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 40, {x: 200, y: 100}, SIZE).scale).toBe(5);
});

test('centers the image when it is zoomed out fully', () => {
  expect(scaleTransform({x: 200, y: 100, scale: 2}, 0.1, {x: 300, y: 150}, SIZE)).toEqual(IDENTITY_TRANSFORM);
});

test('stops a pan at the image’s edge', () => {
  expect(panTransform({x: 0, y: 0, scale: 2}, {x: 900, y: -30}, SIZE)).toEqual({x: 200, y: -30, scale: 2});
});
