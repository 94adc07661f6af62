import {buildAlert, buildStorm} from 'dev/app/testing/builders';
import {getTestTime, TEST_NOW} from 'dev/app/testing/time';
import {LIGHT_COLORS} from 'theme/colors';
import {buildAlertAreas, buildStormAreas, listCurrentStorms} from './radarAreas';

test('draws an active alert in its severity color', () => {
  const alert = buildAlert({severity: 'Severe'});

  expect(buildAlertAreas([alert], LIGHT_COLORS.severity, TEST_NOW)).toMatchObject([
    {geometry: alert.geometry, color: '#CF1322'},
  ]);
});

test.each([{isActive: false}, {expires: getTestTime(0)}, {geometry: null}, {source: 'earlyHail'}])(
  'draws no area for an alert with %j',
  overrides => {
    expect(buildAlertAreas([buildAlert(overrides)], LIGHT_COLORS.severity, TEST_NOW)).toEqual([]);
  },
);

test('draws a storm’s solid outline above its dashed path', () => {
  const storm = buildStorm();

  expect(buildStormAreas([storm])).toMatchObject([
    {geometry: storm.projectedPath, isDashed: true},
    {geometry: storm.outline, isDashed: false},
  ]);
});

test('lists no storms once their file has ended', () => {
  const stormList = {storms: [buildStorm()], validAt: getTestTime(-60), endsAt: getTestTime(0), isStale: false};

  expect(listCurrentStorms(stormList, TEST_NOW)).toEqual([]);
});
