import {addHours} from 'date-fns';
import {expect, test} from 'vitest';

import {buildAlertText} from './alertText';

const NOW = new Date('2027-05-20T20:00:00Z');

function buildBody(alert, overrides) {
  const input = {
    alert: {
      event: 'Winter Storm Warning',
      hailRisk: 'none',
      maxHailSizeIn: null,
      startsAt: NOW,
      endsAt: addHours(NOW, 1),
      ...alert,
    },
    locationNames: ['Home'],
    otherLocationNames: [],
    hailAdvice: null,
    units: 'imperial',
    locationTimeZone: 'America/Chicago',
    deviceTimeZone: 'America/Chicago',
    ...overrides,
  };
  return buildAlertText(input, NOW).body;
}

test('gives the start and weekdays of an alert that begins tomorrow', () => {
  expect(buildBody({startsAt: addHours(NOW, 15), endsAt: addHours(NOW, 40)})).toBe(
    'Home: in effect from Fri 6:00 AM until Sat 7:00 AM.',
  );
});

test('names the time zone of a location in another zone than the device', () => {
  expect(buildBody({}, {locationTimeZone: 'America/Denver'})).toBe('Home: in effect until 3:00 PM MDT.');
});

test('gives the hail size in metric units', () => {
  expect(buildBody({maxHailSizeIn: 1}, {units: 'metric'})).toContain('quarter size (2.5 cm)');
});

test('does not mention hail for a size of 0', () => {
  expect(buildBody({event: 'Severe Thunderstorm Warning', maxHailSizeIn: 0})).not.toContain('hail');
});
