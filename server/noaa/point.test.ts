import {expect, test} from 'vitest';

import {buildPointResponse} from '@hail/dev/noaa/pointResponse';
import {NORMAN} from '@hail/dev/testing/positions';
import {parsePoint} from './point';

const parseProperties = overrides => parsePoint(buildPointResponse(NORMAN, overrides));

test('returns the key of each zone and of the state', () => {
  const {zoneKeys} = parseProperties({
    forecastZone: 'https://api.weather.gov/zones/forecast/NYZ072',
    county: 'https://api.weather.gov/zones/county/NYC061',
    fireWeatherZone: 'https://api.weather.gov/zones/fire/NYZ212',
  });

  expect(zoneKeys).toEqual(['forecast/NYZ072', 'county/NYC061', 'fire/NYZ212', 'state/NY']);
});

test('takes the gridpoint id from the path of forecastGridData', () => {
  expect(parseProperties({forecastGridData: 'https://api.weather.gov/gridpoints/AER/143,236'}).gridpointId).toBe(
    'AER/143,236',
  );
});

test('accepts a marine point without a county, fire zone or grid', () => {
  const forecastZone = 'https://api.weather.gov/zones/forecast/GMZ335';

  const point = parseProperties({forecastZone, county: null, fireWeatherZone: undefined, forecastGridData: null});

  expect(point).toMatchObject({zoneKeys: ['forecast/GMZ335'], gridpointId: null});
});

test('replaces an unknown time zone with null', () => {
  expect(parseProperties({timeZone: 'America/Unknown'}).timeZone).toBeNull();
});

test('rejects a point whose county is unreadable', () => {
  expect(() => parseProperties({county: 'N/A'})).toThrow('Expected a zone URL');
});
