import {differenceInMinutes} from 'date-fns';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {
  buildParsedStormFile,
  buildStormObservation,
  getOffsetPosition,
  getStormTime,
} from '@hail/dev/noaa/stormObservation';
import {containsPosition, createArea} from '../../geometry/area';
import {createStormIndex, findStormThreats} from './stormThreat';
import {trackStorms} from './stormTracking';

const VALID_AT = getStormTime(0);
const STATIONARY = {publishedMotionMetersPerSecond: {x: 0, y: 0}};

function indexStorms(...stormOverrides) {
  const file = buildParsedStormFile(0, ...stormOverrides.map(buildStormObservation));
  return createStormIndex({validAt: VALID_AT, storms: trackStorms([], file)});
}

function findThreats(position, {now = VALID_AT, ...overrides} = {}) {
  return findStormThreats(indexStorms(overrides), position, now);
}

test('gives a position in the path a probability, an arrival time and a size', () => {
  const [threat] = findThreats(getOffsetPosition(37));

  expect(threat).toMatchObject({probability: 59, sizeIn: 2});
  expect(differenceInMinutes(threat.arrivalAt, VALID_AT)).toBe(30);
});

test('projects a northward motion to the north', () => {
  const northward = {publishedMotionMetersPerSecond: {x: 0, y: 15}};

  expect(findThreats(getOffsetPosition(0, 30), northward)).toHaveLength(1);
  expect(findThreats(getOffsetPosition(0, -30), northward)).toEqual([]);
});

test("gives a position under the storm the storm's probability and no lead", () => {
  expect(findThreats(getOffsetPosition(0))).toMatchObject([{probability: 90, arrivalAt: VALID_AT}]);
});

test('includes a position within the margin beside the outline', () => {
  expect(findThreats(getOffsetPosition(20, 6))).toHaveLength(1);
});

test('includes a position just inside the inner edge of a curved storm', () => {
  const outline = [
    [-10, 20],
    [10, 0],
    [-10, -20],
    [4, 0],
    [-10, 20],
  ]
    .map(([eastKm, northKm]) => getOffsetPosition(eastKm, northKm))
    .map(({lat, lon}) => [lon, lat]);

  expect(findThreats(getOffsetPosition(5), {outline})).toMatchObject([{probability: 90}]);
});

test.each([
  ['behind the storm', getOffsetPosition(-8)],
  ['beside the path', getOffsetPosition(20, 8)],
  ['more than 60 minutes ahead', getOffsetPosition(68)],
])('finds no threat %s', (_description, position) => {
  expect(findThreats(position)).toEqual([]);
});

test('ends the threat when the trailing edge has passed', () => {
  expect(findThreats(getOffsetPosition(10), {now: getStormTime(16)})).toHaveLength(1);
  expect(findThreats(getOffsetPosition(10), {now: getStormTime(17)})).toEqual([]);
});

test("ends a stationary storm's threat 60 minutes after the valid time", () => {
  expect(findThreats(getOffsetPosition(0), STATIONARY)).toMatchObject([{endsAt: getStormTime(60)}]);
});

test('does not project a stationary storm beyond its margin', () => {
  expect(findThreats(getOffsetPosition(8), STATIONARY)).toEqual([]);
});

test.each([
  [1.26, 1.5],
  [1.75, 1.75],
  [null, null],
])('reports a MESH of %j as the size %j', (meshIn, sizeIn) => {
  expect(findThreats(getOffsetPosition(0), {meshIn})).toMatchObject([{sizeIn}]);
});

test('orders the threats of several storms by arrival', () => {
  const index = indexStorms({id: '1', eastKm: -30, meshIn: 3}, {id: '2', eastKm: -15, meshIn: 1.5});

  expect(findStormThreats(index, getOffsetPosition(0), VALID_AT)).toMatchObject([{sizeIn: 1.5}, {sizeIn: 3}]);
});

test('finds no threat when no file is stored', () => {
  expect(findStormThreats(createStormIndex(null), getOffsetPosition(0), VALID_AT)).toEqual([]);
});

test('gives a storm below 25 % no risk area', () => {
  expect(indexStorms({hailProb: 24}).riskAreas).toEqual([]);
});

test('the risk area contains every position with a probability of at least 25 %', () => {
  const speed = fc.integer({min: -25, max: 25});
  const storm = fc.record({
    hailProb: fc.integer({min: 25, max: 100}),
    meshIn: fc.constantFrom(null, 0.8, 1, 1.5, 3),
    publishedMotionMetersPerSecond: fc.record({x: speed, y: speed}),
  });
  const offsetsKm = Array.from({length: 81}, (_, index) => 2.5 * index - 100);
  const positions = offsetsKm.flatMap(eastKm => offsetsKm.map(northKm => getOffsetPosition(eastKm, northKm)));

  fc.assert(
    fc.property(storm, overrides => {
      const index = indexStorms(overrides);
      const areas = index.riskAreas.map(({ring}) => createArea({type: 'Polygon', coordinates: [ring]}));

      const uncoveredPositions = positions
        .filter(position => findStormThreats(index, position, VALID_AT).some(({probability}) => probability >= 25))
        .filter(position => !areas.some(area => containsPosition(area, position)));

      expect(uncoveredPositions).toEqual([]);
    }),
    {seed: 1, numRuns: 50},
  );
});
