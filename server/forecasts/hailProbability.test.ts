import {addMinutes} from 'date-fns';
import {describe, expect, test} from 'vitest';

import {
  buildGridpointForecast,
  buildOutlook,
  buildOutlookIndex,
  FORECAST_START,
} from '@hail/dev/testing/forecastBuilders';
import {ANCHORAGE, NORMAN} from '@hail/dev/testing/positions';
import {getEpochHour} from './epochHours';
import {computeDailyHailProb, computeHourlyHailProb} from './hailProbability';

const HOURS = [0, 1, 2].map(index => getEpochHour(FORECAST_START) + index);
const STORM_THREAT = {
  probability: 64,
  arrivalAt: addMinutes(FORECAST_START, 50),
  endsAt: addMinutes(FORECAST_START, 70),
  sizeIn: 1.75,
};

function buildSources({position = NORMAN, outlooks = [buildOutlook(1, 15)], series = {}, stormThreats = []} = {}) {
  const gridpoint = buildGridpointForecast({thunderProb: [0, 10, 80], ...series});
  return {position, gridpoint, outlook: buildOutlookIndex(outlooks), stormThreats};
}

describe('computeHourlyHailProb', () => {
  const computeHours = options => HOURS.map(hour => computeHourlyHailProb(buildSources(options), hour));

  test('takes the lower of the outlook and the thunder probability', () => {
    expect(computeHours()).toEqual([0, 10, 15]);
  });

  test('gives an hour whose weather names hail at least 5 %', () => {
    expect(computeHours({series: {mentionsHail: [true, true, false]}})).toEqual([5, 10, 15]);
  });

  test('gives the probability of a tracked storm to each hour that it overlaps', () => {
    expect(computeHours({stormThreats: [STORM_THREAT]})).toEqual([64, 64, 15]);
  });

  test('keeps the outlook probability when a tracked storm has a lower one', () => {
    expect(computeHours({stormThreats: [{...STORM_THREAT, probability: 8}]})).toEqual([8, 10, 15]);
  });

  test.each([
    {name: 'without an outlook', options: {outlooks: []}},
    {name: 'in an any-severe outlook', options: {outlooks: [buildOutlook(1, 15, {kind: 'anySevere'})]}},
    {name: 'without a thunder probability', options: {series: {thunderProb: []}}},
    {name: 'outside the contiguous US', options: {position: ANCHORAGE}},
  ])('returns null $name', ({options}) => {
    expect(computeHours(options)).toEqual([null, null, null]);
  });
});

describe('computeDailyHailProb', () => {
  const computeDay = options => computeDailyHailProb(buildSources(options), '2027-05-20', HOURS).hailProb;

  test("returns SPC's figure on a day without thunder", () => {
    expect(computeDay({series: {thunderProb: [0, 0, 0]}})).toBe(15);
  });

  test("returns the probability of a tracked storm that exceeds SPC's figure", () => {
    expect(computeDay({stormThreats: [STORM_THREAT]})).toBe(64);
  });

  test('returns null outside the contiguous US', () => {
    expect(computeDay({position: ANCHORAGE})).toBeNull();
  });

  test('returns null for a date without an outlook whose known hours are 0', () => {
    expect(computeDailyHailProb(buildSources(), '2027-05-21', HOURS.slice(0, 1)).hailProb).toBeNull();
  });
});
