import {expect} from 'vitest';

import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import {buildAlertUpdate} from '@hail/dev/noaa/alertFeature';
import {
  buildNormanAlert,
  createMonitoredAccount,
  listPushTitles,
  publishAlerts,
  publishUpdate,
} from '@hail/dev/testing/alertSteps';
import {buildSquare, DENVER} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {purgeAlerts} from './purgeAlerts';

async function publishWarning(server, options) {
  const account = await createMonitoredAccount(server);
  const warning = buildNormanAlert(server, options);
  await publishAlerts(server, warning);
  return {account, warning};
}

test.for([
  ['a Cancel message', {messageType: 'Cancel'}],
  ['VTEC action CAN', {messageType: 'Alert', vtecAction: 'CAN'}],
  ['VTEC action UPG', {messageType: 'Alert', vtecAction: 'UPG'}],
  ['an update that no longer covers the location', {geometry: buildSquare(DENVER)}],
])('moves an alert to recent without a push after %s', async ([, options], {server}) => {
  const {account, warning} = await publishWarning(server);

  await publishUpdate(server, warning, options);

  expect(await account.listAlerts()).toMatchObject([{id: warning.properties.id, isActive: false}]);
  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test.for([
  ['with an area', {}],
  ['without an area', {geometry: null}],
])('ends an alert that stays in the feed beside its Cancel message %s', async ([, options], {server}) => {
  const {account, warning} = await publishWarning(server);
  server.clock.advance(MINUTE_MS);

  await publishAlerts(
    server,
    warning,
    buildAlertUpdate(server.clock.now, warning, {messageType: 'Cancel', ...options}),
  );

  expect(await account.listAlerts()).toMatchObject([{isActive: false}]);
});

test('moves an alert that is absent from the feed to recent', async ({server}) => {
  const {account} = await publishWarning(server);

  await publishAlerts(server);

  expect(await account.listAlerts()).toMatchObject([{isActive: false}]);
});

test('moves an alert to recent at its end without another poll', async ({server}) => {
  const {account} = await publishWarning(server);

  server.clock.advance(45 * MINUTE_MS);

  expect(await account.listAlerts()).toMatchObject([{isActive: false}]);
});

test('reactivates an alert that returns to the feed without a push', async ({server}) => {
  const {account, warning} = await publishWarning(server);
  await publishAlerts(server);

  await publishAlerts(server, warning);

  expect(await account.listAlerts()).toMatchObject([{isActive: true}]);
  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('keeps an alert active without a push after VTEC action EXP', async ({server}) => {
  const {account, warning} = await publishWarning(server);

  await publishUpdate(server, warning, {vtecAction: 'EXP'});

  expect(await account.listAlerts()).toMatchObject([{isActive: true}]);
  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('keeps the continued part of a partly cancelled event active', async ({server}) => {
  const {account, warning} = await publishWarning(server);
  server.clock.advance(MINUTE_MS);
  const cancellation = buildAlertUpdate(server.clock.now, warning, {id: 'z', messageType: 'Cancel', vtecAction: 'CAN'});
  const continuation = buildAlertUpdate(server.clock.now, warning, {id: 'a'});

  await publishAlerts(server, cancellation, continuation);

  expect(await account.listAlerts()).toMatchObject([{id: 'a', isActive: true}]);
});

test('sends nothing for an alert that is first seen after its end', async ({server}) => {
  await publishWarning(server, {durationMinutes: -1});

  expect(listPushTitles(server)).toEqual([]);
});

test.for([
  [47, 1],
  [48, 0],
])('%s hours after an alert left the feed, lists %s alerts', async ([hours, expectedCount], {server}) => {
  const {account} = await publishWarning(server);
  await publishAlerts(server);

  server.clock.advance(hours * HOUR_MS);

  expect(await account.listAlerts()).toHaveLength(expectedCount);
});

test.for(['alertMessages', 'deliveries'])('purges %s 48 hours after the end of the event', async (table, {server}) => {
  await publishWarning(server);
  server.clock.advance(49 * HOUR_MS);

  await purgeAlerts(server.context);

  expect(await server.context.database.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('does not repeat the push of an alert that lasts longer than 48 hours', async ({server}) => {
  await publishWarning(server, {event: 'Flood Warning', durationMinutes: 100 * 60});
  server.clock.advance(60 * HOUR_MS);

  await purgeAlerts(server.context);
  await server.runCycle();

  expect(listPushTitles(server)).toEqual(['Flood Warning']);
});
