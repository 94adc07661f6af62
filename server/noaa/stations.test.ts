import {expect, test} from 'vitest';

import {buildStationListResponse} from '@hail/dev/noaa/stationResponses';
import {NORMAN} from '@hail/dev/testing/positions';
import {parseStations} from './stations';

test('skips a station whose identifier is not a single path segment', () => {
  const station = {id: 'KOUN', ...NORMAN};

  expect(parseStations(buildStationListResponse([{...station, id: 'N/A'}, station]))).toEqual([station]);
});

test('accepts an empty list', () => {
  expect(parseStations(buildStationListResponse([]))).toEqual([]);
});
