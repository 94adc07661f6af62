import {SHELTER_ADVICE} from '@hail/common/hailText';
import {buildLocation} from 'dev/app/testing/builders';
import {getTestTime} from 'dev/app/testing/time';
import {buildActiveAlert, buildLocationStatus, buildStormRisk} from 'dev/app/testing/weatherBuilders';

describe('risk', () => {
  test('is none for a current response with no stale source', () => {
    expect(buildLocationStatus().risk).toBe('none');
  });

  test.each(['alerts', 'storms', 'outlook'])('is unknown instead of none when the source "%s" is stale', source => {
    expect(buildLocationStatus({staleSources: [source]}).risk).toBe('unknown');
  });

  test('is unknown instead of none when the response is not current', () => {
    expect(buildLocationStatus({}, {isResponseCurrent: false}).risk).toBe('unknown');
  });

  test('stays imminent when the response is not current', () => {
    expect(buildLocationStatus(buildStormRisk(25), {isResponseCurrent: false}).risk).toBe('imminent');
  });

  test('is unknown after the reason has ended', () => {
    expect(buildLocationStatus(buildStormRisk(-20))).toMatchObject({risk: 'unknown', reason: null});
  });
});

test('the explanation names alerts as the only source where hasHailForecast is false', () => {
  expect(buildLocationStatus({hasHailForecast: false}).explanation).toMatch(/^Based on official alerts only/);
});

test.each([
  ['no hazard', {}, null],
  ['a storm in 25 minutes', buildStormRisk(25), 'Cover your vehicle now.'],
  ['a storm in 8 minutes', buildStormRisk(8), SHELTER_ADVICE],
  [
    'a storm inside a warning',
    {...buildStormRisk(25), activeAlerts: [buildActiveAlert('Severe Thunderstorm Warning')]},
    SHELTER_ADVICE,
  ],
  ['a warning without hail', {activeAlerts: [buildActiveAlert('Extreme Wind Warning')]}, SHELTER_ADVICE],
])('selects the advice for %s', (_title, overrides, expected) => {
  expect(buildLocationStatus(overrides).advice).toBe(expected);
});

test('the advice of a Tornado Warning replaces that of any other hazard', () => {
  const activeAlerts = [buildActiveAlert('Severe Thunderstorm Warning'), buildActiveAlert('Tornado Warning')];

  expect(buildLocationStatus({...buildStormRisk(25), activeAlerts}).advice).toMatch(/^Take shelter now/);
});

describe('alerts', () => {
  test('omits an expired alert', () => {
    expect(buildLocationStatus({activeAlerts: [buildActiveAlert('Tornado Warning', 'Extreme', 0)]}).alerts).toEqual([]);
  });

  test('does not take a watch for a warning', () => {
    expect(buildLocationStatus({activeAlerts: [buildActiveAlert('Tornado Watch')]}).warning).toBeUndefined();
  });

  test('prefers the warning that requires shelter', () => {
    const activeAlerts = [buildActiveAlert('Flood Warning'), buildActiveAlert('Severe Thunderstorm Warning')];

    expect(buildLocationStatus({activeAlerts}).warning).toBe(activeAlerts[1]);
  });

  test.each([
    ['the alert source is stale', {staleSources: ['alerts']}, {}],
    ['the response is not current', {}, {isResponseCurrent: false}],
  ])('does not report a count of 0 when %s', (_title, overrides, options) => {
    expect(buildLocationStatus(overrides, options).alertCountText).toBe('Can’t check for alerts');
  });
});

test('omits conditions that are 3 hours old', () => {
  const conditions = {...buildLocation().conditions, time: getTestTime(-180)};

  expect(buildLocationStatus({conditions}).conditions).toBeNull();
});
