import {addMinutes} from 'date-fns';
import {expect, test} from 'vitest';

import {describeHailReason, formatArrival, formatHailSize, getHailAdvice} from './hailText';

const NOW = new Date('2027-05-20T20:00:00Z');

function buildStormReason(arrivalMinutes) {
  return {source: 'storm', probability: 70, sizeIn: 1.75, arrivalAt: addMinutes(NOW, arrivalMinutes).toISOString()};
}

test.each([
  [0.25, 'imperial', 'pea size (0.25 in)'],
  [1, 'imperial', 'quarter size (1 in)'],
  [1.75, 'metric', 'golf ball size (4.4 cm)'],
  [3, 'imperial', 'baseball size (3 in)'],
])('formats %s in of hail in %s units as %s', (sizeIn, units, expected) => {
  expect(formatHailSize(sizeIn, units)).toBe(expected);
});

test.each([
  [-5, 'now'],
  [7, 'in about 7 min'],
  [23, 'in about 25 min'],
])('formats an arrival in %s minutes as "%s"', (minutes, expected) => {
  expect(formatArrival(buildStormReason(minutes).arrivalAt, NOW)).toBe(expected);
});

test.each([
  [buildStormReason(25), 'Storm arriving in about 25 min, hail up to golf ball size (1.75 in)'],
  [{source: 'alert', event: 'Tornado Watch', sizeIn: null}, 'Tornado Watch in effect'],
  [
    {source: 'outlook', probability: 45, windowHours: 2},
    'Outlook: 45% chance of hail within 25 miles in the next 2 hours',
  ],
])('describes a reason from source $source', (reason, expected) => {
  expect(describeHailReason(reason, 'imperial', NOW)).toBe(expected);
});

test.each([
  [11, false, 'Cover your vehicle now.'],
  [10, false, 'Stay indoors, away from windows.'],
  [30, true, 'Stay indoors, away from windows.'],
])('with arrival in %s minutes and isInsideWarning %s, advises "%s"', (minutes, isInsideWarning, expected) => {
  expect(getHailAdvice({risk: 'imminent', reason: buildStormReason(minutes), isInsideWarning}, NOW)).toBe(expected);
});
