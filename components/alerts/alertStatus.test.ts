import {SHELTER_ADVICE} from '@hail/common/hailText';
import {buildAlert} from 'dev/app/testing/builders';
import {getTestTime, TEST_NOW} from 'dev/app/testing/time';
import {buildStormReason} from 'dev/app/testing/weatherBuilders';
import {buildAlertListItems, describeAlertTiming, selectInstruction} from './alertStatus';

const COVER_ADVICE = 'Cover your vehicle now.';

test.each([
  ['an active alert', {}, 'Until 2:40 PM MDT'],
  ['a future onset', {onset: getTestTime(20)}, 'From 2:20 PM MDT until 2:40 PM MDT'],
  ['a cancelled alert', {isActive: false}, 'No longer in effect'],
  ['an alert that expired in the cache', {expires: getTestTime(0)}, 'No longer in effect'],
  ['a future arrival', {hailReason: buildStormReason(25)}, 'Storm arriving in about 25 min'],
  ['a storm overhead', {hailReason: buildStormReason(-5)}, 'Storm arriving now'],
  ['a passed arrival', {hailReason: buildStormReason(-15)}, 'Storm was expected at 1:45 PM MDT'],
])('describeAlertTiming describes %s', (_title, overrides, expected) => {
  expect(describeAlertTiming(buildAlert(overrides), 'imperial', TEST_NOW, 'America/Denver')).toContain(expected);
});

test.each([
  [25, COVER_ADVICE, COVER_ADVICE],
  [8, COVER_ADVICE, SHELTER_ADVICE],
  [25, SHELTER_ADVICE, SHELTER_ADVICE],
])('selectInstruction, %i minutes before arrival, maps "%s" to "%s"', (arrivalMinutes, instruction, expected) => {
  const alert = buildAlert({hailReason: buildStormReason(arrivalMinutes), instruction});

  expect(selectInstruction(alert, TEST_NOW)).toBe(expected);
});

describe('buildAlertListItems', () => {
  test('lists active alerts before ended ones, and keeps the order within a section', () => {
    const [ended, newer, older] = [
      buildAlert({id: 'a', isActive: false}),
      buildAlert({id: 'b'}),
      buildAlert({id: 'c'}),
    ];

    expect(buildAlertListItems([ended, newer, older], TEST_NOW)).toEqual([
      'Active',
      newer,
      older,
      'Last 48 hours',
      ended,
    ]);
  });

  test('omits a cached alert that expired 48 hours ago', () => {
    expect(buildAlertListItems([buildAlert({expires: getTestTime(-48 * 60)})], TEST_NOW)).toEqual([]);
  });
});
