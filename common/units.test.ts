import {expect, test} from 'vitest';

import {formatTemperature, formatWindSpeed, getCompassPoint} from './units';

test.each([
  [21.1, 'imperial', '70°F'],
  [21.6, 'metric', '22°C'],
  [-0.2, 'metric', '0°C'],
])('formats %s degrees Celsius in %s units as %s', (tempC, units, expected) => {
  expect(formatTemperature(tempC, units)).toBe(expected);
});

test.each([
  ['imperial', '22 mph'],
  ['metric', '36 km/h'],
])('formats 10 m/s in %s units as %s', (units, expected) => {
  expect(formatWindSpeed(10, units)).toBe(expected);
});

test.each([
  [0, 'N'],
  [12, 'NNE'],
  [225, 'SW'],
  [350, 'N'],
  [360, 'N'],
])('maps %s degrees to %s', (degrees, expected) => {
  expect(getCompassPoint(degrees)).toBe(expected);
});
