import {expect, test} from 'vitest';

import {computeHailRisk} from './hailRisk';

const NOW = new Date('2027-05-20T20:00:00Z');
const NO_EVIDENCE = {alerts: [], stormThreats: [], outlook: {imminentWindowProb: null, possibleWindowProb: null}};
const WARNING = {event: 'Severe Thunderstorm Warning', hailRisk: 'imminent', maxHailSizeIn: 1, endsAt: NOW};
const WATCH = {event: 'Tornado Watch', hailRisk: 'possible', maxHailSizeIn: null, endsAt: NOW};

function buildThreat(probability) {
  return {probability, sizeIn: 1, arrivalAt: NOW, endsAt: NOW};
}

function computeRisk(evidence, sensitivity = 'medium') {
  return computeHailRisk({...NO_EVIDENCE, ...evidence}, sensitivity, NOW);
}

test('returns null without evidence', () => {
  expect(computeRisk({})).toBeNull();
});

const THRESHOLDS = [
  ['low', 60],
  ['medium', 40],
  ['high', 25],
];

test.each(THRESHOLDS)('at sensitivity %s, %s percent within 2 hours is Imminent', (sensitivity, threshold) => {
  expect(computeRisk({outlook: {imminentWindowProb: threshold, possibleWindowProb: threshold}}, sensitivity).risk).toBe(
    'imminent',
  );
});

test.each(THRESHOLDS)('at sensitivity %s, a storm of %s percent is Imminent', (sensitivity, threshold) => {
  expect(computeRisk({stormThreats: [buildThreat(threshold)]}, sensitivity).risk).toBe('imminent');
});

test.each(THRESHOLDS)('at sensitivity %s, less than %s percent is no risk', (sensitivity, threshold) => {
  const probability = threshold - 1;
  const evidence = {
    stormThreats: [buildThreat(probability)],
    outlook: {imminentWindowProb: probability, possibleWindowProb: probability},
  };
  expect(computeRisk(evidence, sensitivity)).toBeNull();
});

test('is Possible when only the 12-hour window reaches the threshold', () => {
  expect(computeRisk({outlook: {imminentWindowProb: 5, possibleWindowProb: 45}})).toMatchObject({
    risk: 'possible',
    reason: {windowHours: 12},
  });
});

test('is Possible under a watch', () => {
  expect(computeRisk({alerts: [WATCH]}, 'low')).toMatchObject({risk: 'possible', reason: {event: 'Tornado Watch'}});
});

test('gives the warning with the largest hail as the reason', () => {
  expect(computeRisk({alerts: [WATCH, WARNING, {...WARNING, maxHailSizeIn: 2}]}).reason.sizeIn).toBe(2);
});

test('prefers a tracked storm to a warning as the reason', () => {
  expect(computeRisk({alerts: [WARNING], stormThreats: [buildThreat(70)]}).reason.source).toBe('storm');
});

test('skips an earlier storm that is below the threshold', () => {
  expect(computeRisk({stormThreats: [buildThreat(30), buildThreat(70)]}).reason.probability).toBe(70);
});
