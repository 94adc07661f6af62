import {addHours} from 'date-fns';
import {expect, test} from 'vitest';

import {buildOutlook, FORECAST_START} from '@hail/dev/testing/forecastBuilders';
import {mergeOutlooks} from './mergeOutlooks';

const morningOutlook = buildOutlook(1, 15);
const afternoonOutlook = buildOutlook(1, 45, {
  issuedAt: addHours(FORECAST_START, 7.8),
  validAt: addHours(FORECAST_START, 8),
});

test('keeps the newest issuance of a period', () => {
  const outlooks = mergeOutlooks([morningOutlook, afternoonOutlook], afternoonOutlook.issuedAt);

  expect(outlooks).toMatchObject([{areas: afternoonOutlook.areas}]);
});

test('leaves no gap between the issue time and the start of an update', () => {
  const outlooks = mergeOutlooks([afternoonOutlook, morningOutlook], afternoonOutlook.issuedAt);

  expect(outlooks).toMatchObject([{validAt: morningOutlook.validAt}]);
});

test('keeps the overnight outlook after the day 1 file has advanced to the next period', () => {
  const nextOutlook = buildOutlook(2, 5, {issuedAt: addHours(FORECAST_START, 18)});

  expect(mergeOutlooks([nextOutlook, morningOutlook], nextOutlook.issuedAt)).toEqual([morningOutlook, nextOutlook]);
});

test('drops a period at its end', () => {
  expect(mergeOutlooks([morningOutlook], morningOutlook.expiresAt)).toEqual([]);
});
