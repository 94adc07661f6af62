import {addHours, addMinutes} from 'date-fns';
import {describe, expect, test} from 'vitest';

import {buildOutlook, buildOutlookIndex, FORECAST_START} from '@hail/dev/testing/forecastBuilders';
import {buildSquare, DENVER, NORMAN} from '@hail/dev/testing/positions';
import {computeOutlookWindows, hasStaleOutlookCell} from './outlookWindows';

const UNKNOWN_WINDOWS = {imminentWindowProb: null, possibleWindowProb: null};

const buildThunderSeries = (hourIndex, probability) => new Array(72).fill(0).with(hourIndex, probability);

describe('computeOutlookWindows', () => {
  test.each([
    {thunderProb: 70, expected: 45},
    {thunderProb: 20, expected: 20},
  ])('gives $expected for a 45 % outlook and $thunderProb % thunder', ({thunderProb, expected}) => {
    const index = buildOutlookIndex([buildOutlook(1, 45)], buildThunderSeries(0, thunderProb));

    expect(computeOutlookWindows(index, NORMAN, FORECAST_START).imminentWindowProb).toBe(expected);
  });

  test.each([
    {hourIndex: 0, elapsedMinutes: 59, expected: {imminentWindowProb: 45, possibleWindowProb: 45}},
    {hourIndex: 0, elapsedMinutes: 60, expected: {imminentWindowProb: 0, possibleWindowProb: 0}},
    {hourIndex: 2, elapsedMinutes: 0, expected: {imminentWindowProb: 0, possibleWindowProb: 45}},
    {hourIndex: 2, elapsedMinutes: 1, expected: {imminentWindowProb: 45, possibleWindowProb: 45}},
    {hourIndex: 12, elapsedMinutes: 0, expected: {imminentWindowProb: 0, possibleWindowProb: 0}},
    {hourIndex: 12, elapsedMinutes: 1, expected: {imminentWindowProb: 0, possibleWindowProb: 45}},
  ])(
    'counts hour $hourIndex at minute $elapsedMinutes in the windows that overlap it',
    ({hourIndex, elapsedMinutes, expected}) => {
      const index = buildOutlookIndex([buildOutlook(1, 45)], buildThunderSeries(hourIndex, 70));

      expect(computeOutlookWindows(index, NORMAN, addMinutes(FORECAST_START, elapsedMinutes))).toEqual(expected);
    },
  );

  test('gives each hour the figure of its own outlook when a window spans two', () => {
    const index = buildOutlookIndex([buildOutlook(1, 30), buildOutlook(2, 60)], new Array(72).fill(80));

    expect(computeOutlookWindows(index, NORMAN, addHours(FORECAST_START, 18))).toEqual({
      imminentWindowProb: 30,
      possibleWindowProb: 60,
    });
  });

  test.each([
    {name: 'is missing', thunderProb: undefined},
    {name: 'has no values', thunderProb: []},
  ])('counts the daily figure for the 12-hour window only when the cell $name', ({thunderProb}) => {
    const index = buildOutlookIndex([buildOutlook(1, 45)], thunderProb);

    expect(computeOutlookWindows(index, NORMAN, FORECAST_START)).toEqual({
      imminentWindowProb: null,
      possibleWindowProb: 45,
    });
  });

  test.each([
    {name: 'starts after the 12-hour window', outlook: buildOutlook(2, 45)},
    {name: 'has expired', outlook: buildOutlook(0, 45)},
    {name: 'gives an any-severe probability', outlook: buildOutlook(1, 45, {kind: 'anySevere'})},
  ])('ignores an outlook that $name', ({outlook}) => {
    expect(computeOutlookWindows(buildOutlookIndex([outlook]), NORMAN, FORECAST_START)).toEqual(UNKNOWN_WINDOWS);
  });

  test('ignores an area whose hole contains the position', () => {
    const coordinates = [...buildSquare(NORMAN, 2).coordinates, ...buildSquare(NORMAN, 1).coordinates];
    const outlook = buildOutlook(1, 45, {areas: [{probability: 45, geometry: {type: 'Polygon', coordinates}}]});

    expect(computeOutlookWindows(buildOutlookIndex([outlook]), NORMAN, FORECAST_START)).toEqual(UNKNOWN_WINDOWS);
  });
});

describe('hasStaleOutlookCell', () => {
  test.each([
    {ageMinutes: 89, expected: false},
    {ageMinutes: 90, expected: true},
  ])('returns $expected for a cell fetched $ageMinutes minutes ago', ({ageMinutes, expected}) => {
    const index = buildOutlookIndex([buildOutlook(1, 45)], [0]);

    expect(hasStaleOutlookCell(index, NORMAN, addMinutes(FORECAST_START, ageMinutes))).toBe(expected);
  });

  test('returns true inside a risk area without a cell', () => {
    expect(hasStaleOutlookCell(buildOutlookIndex([buildOutlook(1, 45)]), NORMAN, FORECAST_START)).toBe(true);
  });

  test('returns false outside every risk area', () => {
    expect(hasStaleOutlookCell(buildOutlookIndex([buildOutlook(1, 45)]), DENVER, FORECAST_START)).toBe(false);
  });
});
