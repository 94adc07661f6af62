import {expect, test} from 'vitest';

import {buildParsedStormFile, buildStormObservation, getOffsetPosition} from '@hail/dev/noaa/stormObservation';
import {estimateVelocityKmPerMinute, trackStorms} from './stormTracking';

/** Tracks one storm through files 2 minutes apart. */
function trackStorm(eastOffsetsKm, overrides) {
  return eastOffsetsKm
    .map((eastKm, index) => buildParsedStormFile(2 * index, buildStormObservation({eastKm, ...overrides})))
    .reduce(trackStorms, [])[0];
}

function estimateEastwardSpeed(eastOffsetsKm, overrides) {
  return estimateVelocityKmPerMinute(trackStorm(eastOffsetsKm, overrides)).x;
}

test('starts a new track for a new storm id', () => {
  const [storm] = trackStorms([trackStorm([0, 2])], buildParsedStormFile(4, buildStormObservation({id: '2'})));

  expect(storm.track).toHaveLength(1);
});

test('keeps the track points of the last 30 minutes', () => {
  expect(trackStorm(Array(30).fill(0)).track).toHaveLength(16);
});

test('finds the centre of a self-intersecting outline', () => {
  const [a, b, c, d] = buildStormObservation().outline;
  const {lat, lon} = getOffsetPosition(0);

  expect(trackStorm([0], {outline: [a, c, b, d, a]}).center).toEqual({
    lat: expect.closeTo(lat),
    lon: expect.closeTo(lon),
  });
});

test('uses the published motion alone while the track has fewer than 4 points', () => {
  expect(estimateEastwardSpeed([0, 4, 8])).toBeCloseTo(1);
});

test('averages the published motion with the track velocity', () => {
  expect(estimateEastwardSpeed([0, 4, 8, 12])).toBeCloseTo(1.5);
});

test('ignores one outlying centre', () => {
  expect(estimateEastwardSpeed([0, 2, 4, 6, 8, 30])).toBeCloseTo(1);
});

test('ignores a track velocity above 40 m/s', () => {
  expect(estimateEastwardSpeed([0, 2, 40, 42])).toBeCloseTo(1);
});

test('uses the track alone when the published motion is unknown', () => {
  expect(estimateEastwardSpeed([0, 4, 8, 12], {publishedMotionMetersPerSecond: null})).toBeCloseTo(2);
});

test('returns zero velocity without a track or a published motion', () => {
  expect(estimateVelocityKmPerMinute(trackStorm([0], {publishedMotionMetersPerSecond: null}))).toEqual({x: 0, y: 0});
});
