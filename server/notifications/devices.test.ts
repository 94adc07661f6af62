import {addMinutes} from 'date-fns';
import {expect} from 'vitest';

import {buildNormanAlert, createMonitoredAccount, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';
import {test} from '@hail/dev/testing/serverTest';
import {MAX_DEVICE_COUNT} from './devices';

function listDevices(server) {
  return server.context.database.selectFrom('devices').selectAll().execute();
}

test('sends an alert to each device of the account', async ({server}) => {
  const account = await server.createAccount();
  const tokens = [await account.registerDevice(), await account.registerDevice({platform: 'android'})];
  await account.addLocation();

  await publishAlerts(server, buildNormanAlert(server));

  expect(server.pushSender.sentPushes.map(push => push.token).sort()).toEqual(tokens.sort());
});

test('sends an active alert to a device that registers after the location was saved', async ({server}) => {
  const account = await server.createAccount();
  await account.addLocation();
  await publishAlerts(server, buildNormanAlert(server));

  await account.registerDevice();
  await server.drainQueues();

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test.for([
  ['a rotated token', 'second-token', 'first-id'],
  ['a new installation id', 'first-token', 'second-id'],
])('does not repeat an alert to a device with %s', async ([, pushToken, installationId], {server}) => {
  const account = await server.createAccount();
  await account.registerDevice({pushToken: 'first-token'}, 'first-id');
  await account.addLocation();
  await publishAlerts(server, buildNormanAlert(server));

  await account.registerDevice({pushToken}, installationId);
  await server.runCycle();

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('moves a token to the account that registered it last', async ({server}) => {
  const [first, second] = [await server.createAccount(), await server.createAccount()];
  const pushToken = await first.registerDevice();

  await second.registerDevice({pushToken});

  expect(await listDevices(server)).toMatchObject([{userId: second.userId}]);
});

test('keeps the device of another account that has the same installation id', async ({server}) => {
  const [first, second] = [await server.createAccount(), await server.createAccount()];
  await first.registerDevice({}, 'same-id');

  await second.registerDevice({}, 'same-id');

  expect(await listDevices(server)).toHaveLength(2);
});

test('replaces the oldest device past MAX_DEVICE_COUNT', async ({server}) => {
  const account = await server.createAccount();
  const tokens = [];
  for (let index = 0; index <= MAX_DEVICE_COUNT; index++) {
    tokens.push(await account.registerDevice());
  }

  expect((await listDevices(server)).map(device => device.pushToken).sort()).toEqual(tokens.slice(1).sort());
});

test('deletes a device whose token is unregistered', async ({server}) => {
  await createMonitoredAccount(server);
  server.pushSender.nextResults.push({status: 'unregistered'});

  await publishAlerts(server, buildNormanAlert(server));

  expect(await listDevices(server)).toEqual([]);
});

test('keeps a device that registered after its token became unregistered', async ({server}) => {
  await createMonitoredAccount(server);
  server.pushSender.nextResults.push({status: 'unregistered', unregisteredAt: addMinutes(server.clock.now, -1)});

  await publishAlerts(server, buildNormanAlert(server));

  expect(await listDevices(server)).toHaveLength(1);
});

test.for([{timeZone: 'Central'}, {pushToken: '../other/path'}, {platform: 'web'}])(
  'rejects a registration with %j',
  async (overrides, {server}) => {
    const account = await server.createAccount();

    await expect(account.registerDevice(overrides)).rejects.toThrow('returned 400');
  },
);

test('sends a test notification with sound during quiet hours', async ({server}) => {
  const account = await createMonitoredAccount(server, {quietStart: '14:00', quietEnd: '16:00'});

  await account.fetchJson('POST', '/test-notification');
  await server.drainQueues();

  expect(server.pushSender.sentPushes).toMatchObject([{title: 'Test alert', sound: true}]);
});

test('returns 409 for a test notification without a device', async ({server}) => {
  const account = await server.createAccount();

  expect((await account.sendRequest('POST', '/test-notification')).json().code).toBe('no_registered_device');
});
