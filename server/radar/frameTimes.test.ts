import {pairs, range} from 'd3-array';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {appendNewestScan, findFrameScan, selectFrameTimes} from './frameTimes';

function createTime(minutes) {
  return new Date(minutes * MINUTE_MS);
}

function listTimes(firstMinute, lastMinute, stepMinutes) {
  return range(firstMinute, lastMinute + 1, stepMinutes).map(createTime);
}

test('counts back from the newest scan in 10-minute steps when there are no frames', () => {
  expect(selectFrameTimes([], listTimes(0, 118, 2))).toEqual(listTimes(8, 118, 10));
});

test('keeps the frames while the newest scan is less than a step after them', () => {
  expect(selectFrameTimes(listTimes(8, 118, 10), listTimes(8, 126, 2))).toEqual(listTimes(8, 118, 10));
});

test('replaces an unlisted frame by a new one without moving the others', () => {
  expect(selectFrameTimes(listTimes(8, 118, 10), listTimes(10, 128, 2))).toEqual(listTimes(18, 128, 10));
});

test('fills in the frames of a polling outage', () => {
  expect(selectFrameTimes(listTimes(8, 118, 10), listTimes(44, 162, 2))).toEqual(listTimes(48, 158, 10));
});

test('selects no frame inside a gap of the scans', () => {
  const scanTimes = [...listTimes(0, 10, 2), ...listTimes(50, 60, 2)];

  expect(selectFrameTimes([], scanTimes)).toEqual([0, 10, 50, 60].map(createTime));
});

test('keeps the frames 9 to 11 minutes apart when the scans are irregular', () => {
  const jitters = fc.array(fc.integer({min: -25, max: 25}), {minLength: 90, maxLength: 90});
  fc.assert(
    fc.property(jitters, jitterSeconds => {
      const scanTimes = jitterSeconds.map((seconds, index) => createTime(2 * index + seconds / 60));
      const listings = range(30).map(index => scanTimes.slice(index, index + 60));

      const stepsMs = pairs(listings.reduce(selectFrameTimes, []), (a, b) => b - a);

      expect(stepsMs.filter(stepMs => Math.abs(stepMs - 10 * MINUTE_MS) <= MINUTE_MS)).toHaveLength(11);
    }),
    {seed: 1, numRuns: 20},
  );
});

test("finds a region's scan nearest to the frame time", () => {
  expect(findFrameScan([7, 9, 12].map(createTime), createTime(10), createTime(20))).toEqual(createTime(9));
});

test('finds no scan more than 5 minutes from the frame time', () => {
  expect(findFrameScan([4, 16].map(createTime), createTime(10), createTime(20))).toBeUndefined();
});

test('finds no scan older than 118 minutes', () => {
  expect(findFrameScan([createTime(10)], createTime(10), createTime(129))).toBeUndefined();
});

test.each([
  [10, [0, 10]],
  [14, [0, 14]],
  [16, [0, 10, 16]],
])('with the newest scan at minute %s, lists the frames %j', (newestMinute, expectedMinutes) => {
  expect(appendNewestScan(listTimes(0, 10, 10), listTimes(0, newestMinute, 2))).toEqual(
    expectedMinutes.map(createTime),
  );
});
