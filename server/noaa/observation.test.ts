import {expect, test} from 'vitest';

import {buildObservationResponse} from '@hail/dev/noaa/stationResponses';
import {parseObservation} from './observation';

const OBSERVED_AT = new Date('2027-05-20T19:53:00Z');

test('keeps the other measurements when one is null', () => {
  const body = buildObservationResponse(OBSERVED_AT, {tempC: null, windKmh: 18, windDeg: 170});

  expect(parseObservation(body)).toEqual({time: OBSERVED_AT.toISOString(), tempC: null, windMs: 5, windDeg: 170});
});

test.each([
  {qualityControl: 'Z', expected: 22},
  {qualityControl: 'Q', expected: null},
  {qualityControl: 'X', expected: null},
  {qualityControl: 'B', expected: null},
])('gives tempC $expected for the quality control code $qualityControl', ({qualityControl, expected}) => {
  const body = buildObservationResponse(OBSERVED_AT, {tempC: 22, windKmh: 18, windDeg: 170}, qualityControl);

  expect(parseObservation(body).tempC).toBe(expected);
});
