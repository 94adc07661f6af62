import {expect, test} from 'vitest';

import {isWithinQuietHours} from './quietHours';

test.each([
  ['22:00', '07:00', '2027-05-20T21:59:00-05:00', false],
  ['22:00', '07:00', '2027-05-20T22:00:00-05:00', true],
  ['22:00', '07:00', '2027-05-21T00:00:00-05:00', true],
  ['22:00', '07:00', '2027-05-21T07:00:00-05:00', false],
  ['13:00', '15:00', '2027-05-20T14:00:00-05:00', true],
  ['13:00', '15:00', '2027-05-20T23:00:00-05:00', false],
  ['13:00', '13:00', '2027-05-20T13:00:00-05:00', false],
  [null, null, '2027-05-20T23:00:00-05:00', false],
])('quiet hours from %s to %s in Chicago include %s: %s', (quietStart, quietEnd, time, expected) => {
  expect(isWithinQuietHours({quietStart, quietEnd}, 'America/Chicago', new Date(time))).toBe(expected);
});

test.each([
  ['2027-03-13T12:30:00Z', true],
  ['2027-03-14T12:30:00Z', false],
])('follows the clock change of March 14 at %s', (time, expected) => {
  expect(isWithinQuietHours({quietStart: '22:00', quietEnd: '07:00'}, 'America/Chicago', new Date(time))).toBe(
    expected,
  );
});
