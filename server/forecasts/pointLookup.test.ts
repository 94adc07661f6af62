import {expect} from 'vitest';

import {HOUR_MS} from '@hail/common/durations';
import {buildAlertFeature} from '@hail/dev/noaa/alertFeature';
import {getFakeZoneUrls} from '@hail/dev/noaa/pointResponse';
import {DENVER, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {lookUpPoint} from './pointLookup';
import {retryPointLookups} from './retryPointLookups';

const countPointRequests = server => server.noaa.requestedUrls.filter(url => url.startsWith('/points')).length;

test('stores the zone and time zone of a saved position', async ({server}) => {
  const account = await server.createAccount();

  const location = await account.addLocation(DENVER);

  expect(location).toMatchObject({nwsZone: getFakeZoneUrls(DENVER).forecastZone.slice(-6), timeZone: 'America/Denver'});
});

test('rounds the requested position to four decimals', async ({server}) => {
  const account = await server.createAccount();

  await account.addLocation({lat: 35.123456789, lon: -97.5});

  expect(server.noaa.requestedUrls).toContain('/points/35.1235,-97.5');
});

test('discards the response for the previous position of a moved location', async ({server}) => {
  const account = await server.createAccount();
  const {id} = await account.addLocation(DENVER);

  await lookUpPoint(server.context, {id, ...NORMAN});

  expect(await account.listLocations()).toMatchObject([{timeZone: 'America/Denver'}]);
});

test('does not repeat a successful lookup', async ({server}) => {
  const account = await server.createAccount();
  await account.addLocation();

  await retryPointLookups(server.context);

  expect(countPointRequests(server)).toBe(1);
});

test('sends an active zone alert as soon as a failed lookup succeeds', async ({server}) => {
  const affectedZones = [getFakeZoneUrls(NORMAN).county];
  server.noaa.alerts.features = [buildAlertFeature(server.clock.now, {event: 'Tornado Watch', affectedZones})];
  server.noaa.overrides.set('/points', {status: 403});
  const account = await server.createAccount();
  await account.registerDevice();
  await account.addLocation();
  await server.runCycle();
  server.noaa.overrides.clear();

  await retryPointLookups(server.context);
  await server.drainQueues();

  expect(server.pushSender.sentPushes).toMatchObject([{title: 'Tornado Watch'}]);
});

test.for([
  {elapsedMs: HOUR_MS - 1, expectedCount: 0},
  {elapsedMs: HOUR_MS, expectedCount: 1},
])('makes $expectedCount requests $elapsedMs ms after a 404', async ({elapsedMs, expectedCount}, {server}) => {
  server.noaa.overrides.set('/points', {status: 404});
  const account = await server.createAccount();
  await account.addLocation();
  await retryPointLookups(server.context);
  server.noaa.requestedUrls.length = 0;
  server.clock.advance(elapsedMs);

  await retryPointLookups(server.context);

  expect(countPointRequests(server)).toBe(expectedCount);
});
