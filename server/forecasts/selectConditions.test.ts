import {expect, test} from 'vitest';

import {selectConditions} from './selectConditions';

const NOW = new Date('2027-05-20T20:30:00Z');
const OBSERVATION = {time: '2027-05-20T19:53:00.000Z', tempC: 28, windMs: 6, windDeg: 180};
const FORECAST_HOUR = {tempC: 26, windMs: 4, windDeg: 200};
const UNKNOWN_VALUES = {tempC: null, windMs: null, windDeg: null};

test.each([
  {time: '2027-05-20T18:30:00.000Z', expectedSource: 'observation'},
  {time: '2027-05-20T18:29:00.000Z', expectedSource: 'forecast'},
  {time: '2027-05-21T20:30:00.000Z', expectedSource: 'forecast'},
])('uses the $expectedSource at 20:30 when the observation is dated $time', ({time, expectedSource}) => {
  expect(selectConditions({...OBSERVATION, time}, FORECAST_HOUR, NOW).source).toBe(expectedSource);
});

test('takes a missing temperature from the forecast', () => {
  expect(selectConditions({...OBSERVATION, tempC: null}, FORECAST_HOUR, NOW)).toMatchObject({tempC: 26, windMs: 6});
});

test('takes wind speed and direction together from the forecast when the speed is missing', () => {
  expect(selectConditions({...OBSERVATION, windMs: null}, FORECAST_HOUR, NOW)).toMatchObject({windMs: 4, windDeg: 200});
});

test('gives calm wind no direction', () => {
  expect(selectConditions({...OBSERVATION, windMs: 0, windDeg: 0}, FORECAST_HOUR, NOW).windDeg).toBeNull();
});

test('leaves a value null when both sources lack it', () => {
  expect(selectConditions({...OBSERVATION, tempC: null}, UNKNOWN_VALUES, NOW).tempC).toBeNull();
});

test('returns null when no value is known', () => {
  expect(selectConditions({...OBSERVATION, ...UNKNOWN_VALUES}, UNKNOWN_VALUES, NOW)).toBeNull();
});
