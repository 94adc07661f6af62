import {addHours} from 'date-fns';
import {expect, test} from 'vitest';

import {buildGridpointForecast, buildOutlookIndex, FORECAST_START} from '@hail/dev/testing/forecastBuilders';
import {NORMAN} from '@hail/dev/testing/positions';
import {getEpochHour} from './epochHours';
import {buildDailyRows, buildHourlyRows} from './forecastRows';

const TIME_ZONE = 'America/Chicago';

function buildSources(series) {
  return {
    position: NORMAN,
    gridpoint: buildGridpointForecast(series),
    outlook: buildOutlookIndex([]),
    stormThreats: [],
  };
}

const buildRisingSeries = length => Array.from({length}, (_, index) => index);
const repeatValue = (value, count) => new Array(count).fill(value);

test('starts the hourly rows at the current hour and leaves unknown values null', () => {
  const rows = buildHourlyRows(buildSources({tempC: [20, 21, 22]}), addHours(FORECAST_START, 1.5));

  expect(rows.slice(0, 3).map(row => row.tempC)).toEqual([21, 22, null]);
});

test.each([
  {timeZone: 'Pacific/Honolulu', now: '2027-05-21T08:00:00Z', expectedDate: '2027-05-20'},
  {timeZone: 'Pacific/Guam', now: '2027-05-20T15:00:00Z', expectedDate: '2027-05-21'},
])('starts the daily rows at $expectedDate in $timeZone at $now', ({timeZone, now, expectedDate}) => {
  expect(buildDailyRows(buildSources(), timeZone, new Date(now))[0].date).toBe(expectedDate);
});

test.each([
  {midnight: '2027-05-20T05:00:00Z', hourCount: 24},
  {midnight: '2027-03-14T06:00:00Z', hourCount: 23},
  {midnight: '2027-11-07T05:00:00Z', hourCount: 25},
])('gives $hourCount hours to the local day that starts at $midnight', ({midnight, hourCount}) => {
  const now = new Date(midnight);
  const sources = buildSources({firstHour: getEpochHour(now), tempC: buildRisingSeries(48)});

  const rows = buildDailyRows(sources, TIME_ZONE, now);

  expect(rows.slice(0, 2)).toMatchObject([{minC: 0, maxC: hourCount - 1}, {minC: hourCount}]);
});

test("uses NWS's high when it exceeds the hourly temperatures", () => {
  const rows = buildDailyRows(buildSources({tempC: [30, 29], highC: [33, 33]}), TIME_ZONE, FORECAST_START);

  expect(rows[0].maxC).toBe(33);
});

test("counts a night's low for the date of its morning", () => {
  const lowC = [...repeatValue(null, 13), ...repeatValue(11, 14)];

  const rows = buildDailyRows(buildSources({tempC: [18], lowC}), TIME_ZONE, FORECAST_START);

  expect(rows.slice(0, 2).map(row => row.minC)).toEqual([18, 11]);
});

test("leaves elapsed hours out of today's precipitation and wind", () => {
  const sources = buildSources({precipProb: [90, 20, 30], windMs: [15, 5, 4]});

  const rows = buildDailyRows(sources, TIME_ZONE, addHours(FORECAST_START, 1));

  expect(rows[0]).toMatchObject({precipProb: 30, windMs: 5});
});
