import {expect, test} from 'vitest';

import {computeHailProbability, PROJECTION_PARAMETERS} from './stormProbability';

test.each([
  {rule: "equals the storm's probability under a storm with 1 in hail", meshIn: 1, leadMinutes: 0, expected: 90},
  {rule: "never exceeds the storm's probability", meshIn: 4, leadMinutes: 0, expected: 90},
  {rule: 'halves at a lead of 45 minutes', meshIn: 4, leadMinutes: 45, expected: 45},
  {rule: 'halves at a MESH of 0.7 in', meshIn: 0.7, leadMinutes: 0, expected: 45},
  {rule: 'is zero at a MESH of 0.4 in', meshIn: 0.4, leadMinutes: 0, expected: 0},
  {rule: 'falls faster with the lead for marginal hail', meshIn: 1, leadMinutes: 20, expected: 35},
  {rule: 'is not lowered by an unknown MESH', meshIn: null, leadMinutes: 0, expected: 90},
])('the hail probability $rule', ({meshIn, leadMinutes, expected}) => {
  expect(computeHailProbability({hailProb: 90, meshIn}, leadMinutes, PROJECTION_PARAMETERS)).toBe(expected);
});
