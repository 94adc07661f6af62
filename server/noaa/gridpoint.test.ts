import {addHours} from 'date-fns';
import {expect, test} from 'vitest';

import {buildGridpointResponse} from '@hail/dev/noaa/gridpointResponse';
import {NORMAN} from '@hail/dev/testing/positions';
import {getEpochHour} from '../forecasts/epochHours';
import {parseGridpoint} from './gridpoint';

const NOW = new Date('2027-05-20T20:00:00Z');

const buildLayer = (value, duration = 'PT1H') => ({
  values: [{validTime: `2027-05-20T20:00:00+00:00/${duration}`, value}],
});

/** Parses a gridpoint with `layers` replaced, and returns the series `name` from the current hour on. */
function parseSeries(name, layers) {
  const forecast = parseGridpoint(buildGridpointResponse(NORMAN, NOW, [], layers), NOW);
  return forecast[name].slice(getEpochHour(NOW) - forecast.firstHour);
}

test.each([
  {duration: 'PT3H', expectedCount: 3},
  {duration: 'P1D', expectedCount: 24},
  {duration: 'P4DT12H', expectedCount: 108},
])('expands the duration $duration to $expectedCount hours', ({duration, expectedCount}) => {
  expect(parseSeries('tempC', {temperature: buildLayer(21, duration)}).indexOf(null)).toBe(expectedCount);
});

test('clips an interval that starts before the series', () => {
  const temperature = {values: [{validTime: '2027-05-17T15:00:00-05:00/P3DT2H', value: 21}]};

  expect(parseSeries('tempC', {temperature}).slice(0, 3)).toEqual([21, 21, null]);
});

test('converts the wind speed from km/h to m/s', () => {
  expect(parseSeries('windMs', {windSpeed: buildLayer(18)})[0]).toBe(5);
});

test.each([
  {name: 'null', temperature: buildLayer(null)},
  {name: 'impossible', temperature: buildLayer(-9999)},
  {name: 'in another unit', temperature: {...buildLayer(50), uom: 'wmoUnit:degF'}},
])('leaves a temperature unknown when it is $name', ({temperature}) => {
  expect(parseSeries('tempC', {temperature})[0]).toBeNull();
});

test.each([
  {name: '0', probabilityOfThunder: buildLayer(0), expected: 0},
  {name: 'empty', probabilityOfThunder: {values: []}, expected: 60},
  {name: 'absent', probabilityOfThunder: undefined, expected: 60},
])(
  'gives thunderProb $expected at 60 % precipitation when the thunder layer is $name',
  ({probabilityOfThunder, expected}) => {
    expect(parseSeries('thunderProb', {probabilityOfThunder, probabilityOfPrecipitation: buildLayer(60)})[0]).toBe(
      expected,
    );
  },
);

test.each([
  {item: {weather: 'hail', attributes: []}, expected: true},
  {item: {weather: 'thunderstorms', attributes: ['small_hail']}, expected: true},
  {item: {weather: 'thunderstorms', attributes: ['damaging_wind', 'large_hail']}, expected: true},
  {item: {weather: 'thunderstorms', attributes: ['damaging_wind']}, expected: false},
])('gives mentionsHail $expected for $item.weather with $item.attributes', ({item, expected}) => {
  expect(parseSeries('mentionsHail', {weather: buildLayer([item])})[0]).toBe(expected);
});

test('rejects a body whose updateTime is more than 24 hours old', () => {
  expect(() => parseGridpoint(buildGridpointResponse(NORMAN, NOW), addHours(NOW, 25))).toThrow('updateTime');
});

test('rejects a body without any value', () => {
  expect(() => parseGridpoint({properties: {updateTime: NOW.toISOString()}}, NOW)).toThrow('no readable value');
});
