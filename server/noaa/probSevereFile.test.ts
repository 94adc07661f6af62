import fc from 'fast-check';
import {expect, test} from 'vitest';

import {buildProbSevereFile, createFakeStorm} from '@hail/dev/noaa/fakeStorm';
import {generateMutatedJson} from '@hail/dev/testing/mutateJson';
import {NORMAN} from '@hail/dev/testing/positions';
import {createStormIndex} from '../hail/storms/stormThreat';
import {trackStorms} from '../hail/storms/stormTracking';
import {parseProbSevereFile} from './probSevereFile';

const OPEN_RING = [
  [-97.5, 35],
  [-97.4, 35],
  [-97.4, 35.1],
  [-97.5, 35.1],
];
const CLOSED_RING = [...OPEN_RING, OPEN_RING[0]];

function buildFeature({ring = CLOSED_RING, PROB = '84', ...properties} = {}) {
  return {
    geometry: {type: 'Polygon', coordinates: [ring]},
    models: {probhail: {PROB}},
    properties: {ID: '7', MESH: '1.38', MOTION_EAST: '11.246', MOTION_SOUTH: '-4', ...properties},
  };
}

function buildFile(...features) {
  return {validTime: '20270520_235841 UTC', productionTime: '20270521_000005 UTC', features};
}

function parseStorm(overrides) {
  return parseProbSevereFile(buildFile(buildFeature(overrides))).storms[0];
}

test('reads the valid and production times as UTC', () => {
  expect(parseProbSevereFile(buildFile())).toMatchObject({
    validAt: new Date('2027-05-20T23:58:41Z'),
    producedAt: new Date('2027-05-21T00:00:05Z'),
  });
});

test('reads a v2 storm, which has no ProbHail property', () => {
  expect(parseStorm({PS: '99'})).toMatchObject({id: '7', hailProb: 84, meshIn: 1.38, outline: CLOSED_RING});
});

test('reads a v3 storm', () => {
  const validAt = new Date('2027-05-20T20:00:00Z');
  const file = buildProbSevereFile([createFakeStorm({target: NORMAN, arrivalAt: validAt, hailProb: 67})], validAt);

  expect(parseProbSevereFile(file).storms).toMatchObject([{hailProb: 67}]);
});

test('negates MOTION_SOUTH for the northward speed', () => {
  expect(parseStorm().publishedMotionMetersPerSecond).toEqual({x: 11.246, y: 4});
});

test.each(['N/A', '', '-999', undefined])('keeps a storm with MESH %j, with an unknown size', MESH => {
  expect(parseStorm({MESH}).meshIn).toBeNull();
});

test.each(['N/A', '', '-999', undefined])('keeps a storm with MOTION_EAST %j, with an unknown motion', MOTION_EAST => {
  expect(parseStorm({MOTION_EAST}).publishedMotionMetersPerSecond).toBeNull();
});

test('closes an open outline', () => {
  expect(parseStorm({ring: OPEN_RING}).outline).toEqual(CLOSED_RING);
});

test('accepts a file without features', () => {
  expect(parseProbSevereFile(buildFile())).toMatchObject({storms: [], malformedCount: 0});
});

test.each([
  ['an empty probability', {PROB: ''}],
  ['a probability above 100', {PROB: '101'}],
  ['a vertex outside the radar mosaic', {ring: [...OPEN_RING, [0, 0]]}],
  ['an outline without area', {ring: Array(4).fill([-97.5, 35])}],
  ['a NUL character in its id', {ID: '\0'}],
])('skips only the feature with %s', (_description, overrides) => {
  const file = parseProbSevereFile(buildFile(buildFeature(overrides), buildFeature({ID: '8'})));

  expect(file).toMatchObject({storms: [{id: '8'}], malformedCount: 1});
});

test('throws when every feature is malformed', () => {
  expect(() => parseProbSevereFile(buildFile({}, {}))).toThrow('All 2 features');
});

test('throws for a truncated body', () => {
  expect(() => parseProbSevereFile('{"validTime":"2027')).toThrow();
});

test('throws for an unparsable validTime', () => {
  expect(() => parseProbSevereFile({...buildFile(), validTime: '20271345_250000 UTC'})).toThrow();
});

test('rejects a mutated file or returns storms whose paths have finite bounds', () => {
  function parseInputOrSkipCase(body) {
    try {
      return parseProbSevereFile(body);
    } catch {
      return fc.pre(false);
    }
  }
  fc.assert(
    fc.property(generateMutatedJson(buildFile(buildFeature(), buildFeature({ID: '8'}))), body => {
      const file = parseInputOrSkipCase(body);

      const {riskAreas} = createStormIndex({validAt: file.validAt, storms: trackStorms([], file)});

      expect(riskAreas.flatMap(area => area.bounds).every(Number.isFinite)).toBe(true);
    }),
    {seed: 1, numRuns: 1000},
  );
});
