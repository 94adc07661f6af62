import {SHELTER_ADVICE} from '@hail/common/hailText';
import {getTestTime, TEST_NOW} from 'dev/app/testing/time';
import {buildActiveAlert, buildLocationStatus, buildStormRisk} from 'dev/app/testing/weatherBuilders';
import {listThreats} from './threats';

function buildAlertRisk(hailRisk, event, sizeIn) {
  return {
    hailRisk,
    hailReason: {source: 'alert', event, sizeIn, endsAt: getTestTime(40)},
    activeAlerts: [buildActiveAlert(event)],
  };
}

/** Returns the threats of the two locations "Home" and "Barn". */
function computeThreats(homeOverrides, barnOverrides) {
  const statuses = [buildLocationStatus(homeOverrides), buildLocationStatus({name: 'Barn', ...barnOverrides})];
  return listThreats(statuses, 'imperial', TEST_NOW);
}

const WATCH = buildAlertRisk('possible', 'Severe Thunderstorm Watch', null);
const HAIL_WARNING = buildAlertRisk('imminent', 'Severe Thunderstorm Warning', 2.75);

test.each([
  ['nothing in calm weather', {}, {}, []],
  ['possible hail', {}, WATCH, ['Hail is possible at Barn']],
  ['imminent hail instead of possible hail', WATCH, buildStormRisk(25), ['Hail may reach Barn in about 25 min']],
  ['the earliest arrival', buildStormRisk(40), buildStormRisk(15), ['Hail may reach Barn in about 15 min']],
  ['a passed arrival in the past tense', buildStormRisk(-15), {}, ['Hail may have reached Home']],
  [
    'a Tornado Warning before imminent hail',
    buildStormRisk(25),
    {activeAlerts: [buildActiveAlert('Tornado Warning', 'Extreme')]},
    ['Tornado Warning at Barn', 'Hail may reach Home in about 25 min'],
  ],
  [
    'a Tornado Warning instead of a less severe warning',
    HAIL_WARNING,
    {activeAlerts: [buildActiveAlert('Tornado Warning', 'Extreme')]},
    ['Tornado Warning at Barn', 'Hail may reach Home soon'],
  ],
  [
    'imminent hail before a Flood Warning',
    {activeAlerts: [buildActiveAlert('Flood Warning')]},
    buildStormRisk(25),
    ['Hail may reach Barn in about 25 min', 'Flood Warning at Home'],
  ],
  [
    'the hail of a second warning of the same event',
    buildAlertRisk('possible', 'Severe Thunderstorm Warning', null),
    HAIL_WARNING,
    ['Severe Thunderstorm Warning at Home', 'Hail may reach Barn soon'],
  ],
])('lists %s', (_title, home, barn, expectedTitles) => {
  expect(computeThreats(home, barn).map(({title}) => title)).toEqual(expectedTitles);
});

test('states a warning and its own hail as one threat', () => {
  expect(computeThreats(HAIL_WARNING, HAIL_WARNING)).toMatchObject([
    {details: [SHELTER_ADVICE, 'Hail up to baseball size (2.75 in).', 'Also affects Barn.']},
  ]);
});

test('the first detail of a Tornado Warning is to take shelter', () => {
  const [threat] = computeThreats(buildAlertRisk('imminent', 'Tornado Warning', 1), {});

  expect(threat.details[0]).toMatch(/^Take shelter now/);
});

test('advises shelter when any location with the hail risk is inside a warning', () => {
  const barn = {...buildStormRisk(40), activeAlerts: [buildActiveAlert('Tornado Warning', 'Extreme')]};

  const [, hailThreat] = computeThreats(buildStormRisk(25), barn);

  expect(hailThreat.details).toContain(SHELTER_ADVICE);
});
