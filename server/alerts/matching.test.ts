import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {buildAlertFeature, buildAlertUpdate} from '@hail/dev/noaa/alertFeature';
import {getFakeZoneUrls} from '@hail/dev/noaa/pointResponse';
import {createMonitoredAccount, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';
import {buildSquare, DENVER, MOORE, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

const HOME_ZONES = getFakeZoneUrls(NORMAN);
const DENVER_ZONES = getFakeZoneUrls(DENVER);
const HOME_SAME_CODE = `040${HOME_ZONES.county.slice(-3)}`;
/** Norman is inside the bounds of this triangle, but outside the triangle. */
const TRIANGLE = {
  type: 'Polygon',
  coordinates: [
    [
      [-97.5, 35.5],
      [-97, 35.5],
      [-97, 35],
      [-97.5, 35.5],
    ],
  ],
};

test.for([
  ['polygon', {geometry: buildSquare(NORMAN)}],
  ['forecast zone', {affectedZones: [HOME_ZONES.forecastZone]}],
  ['county', {affectedZones: [HOME_ZONES.county]}],
  ['fire zone', {affectedZones: [HOME_ZONES.fireWeatherZone]}],
  ['county and forecast zone together', {affectedZones: [HOME_ZONES.county, HOME_ZONES.forecastZone]}],
  ['SAME county code', {geocode: {SAME: [HOME_SAME_CODE]}}],
  ['SAME code of the whole state', {geocode: {SAME: ['040000']}}],
])('sends one push for an alert that covers the location by %s', async ([, area], {server}) => {
  await createMonitoredAccount(server);

  await publishAlerts(server, buildAlertFeature(server.clock.now, area));

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test.for([
  [
    'the county is listed but the polygon excludes the location',
    {geometry: buildSquare(MOORE, 0.05), affectedZones: [HOME_ZONES.county]},
  ],
  ['only the bounds of the polygon contain the location', {geometry: TRIANGLE}],
  [
    'the SAME code matches but the listed zones do not',
    {affectedZones: [DENVER_ZONES.forecastZone], geocode: {SAME: [HOME_SAME_CODE]}},
  ],
])('sends nothing when %s', async ([, area], {server}) => {
  await createMonitoredAccount(server);
  server.noaa.alerts.features = [buildAlertFeature(server.clock.now, area)];

  await server.runCycle();

  expect(listPushTitles(server)).toEqual([]);
});

test('matches a polygon in Guam, whose longitude is positive', async ({server}) => {
  const guam = {lat: 13.4745, lon: 144.7504};
  const account = await createMonitoredAccount(server);
  await account.addLocation({name: 'Guam', ...guam});
  await server.drainQueues();

  await publishAlerts(server, buildAlertFeature(server.clock.now, {geometry: buildSquare(guam)}));

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
  expect(await account.listAlerts()).toHaveLength(1);
});

test('ends a watch only in the county that a cancellation lists', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await account.addLocation({name: 'Cabin', ...DENVER});
  const watch = buildAlertFeature(server.clock.now, {
    event: 'Tornado Watch',
    affectedZones: [HOME_ZONES.county, DENVER_ZONES.county],
  });
  server.clock.advance(MINUTE_MS);
  const cancellation = buildAlertUpdate(server.clock.now, watch, {
    vtecAction: 'CAN',
    affectedZones: [DENVER_ZONES.county],
  });

  await publishAlerts(server, watch, cancellation);

  expect(await account.listLocations()).toMatchObject([{activeAlertCount: 1}, {activeAlertCount: 0}]);
});
