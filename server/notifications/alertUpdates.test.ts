import {expect} from 'vitest';

import {
  buildHailWarning,
  buildNormanAlert,
  createMonitoredAccount,
  listPushTitles,
  publishAlerts,
  publishUpdate,
} from '@hail/dev/testing/alertSteps';
import {buildSquare, DENVER, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

async function publishWithUpdate(server, firstMessage, updateOptions) {
  await createMonitoredAccount(server);
  await publishAlerts(server, firstMessage);
  await publishUpdate(server, firstMessage, updateOptions);
  return server.pushSender.sentPushes;
}

test('starts the title of an update with "Updated:"', async ({server}) => {
  await publishWithUpdate(server, buildNormanAlert(server));

  expect(listPushTitles(server)).toEqual(['Tornado Warning', 'Updated: Tornado Warning']);
});

test('sends an update with the collapse id of the first push', async ({server}) => {
  const [first, update] = await publishWithUpdate(server, buildNormanAlert(server));

  expect(update.collapseId).toBe(first.collapseId);
});

test('sends two events with different collapse ids', async ({server}) => {
  await createMonitoredAccount(server);

  await publishAlerts(server, buildNormanAlert(server), buildNormanAlert(server));

  expect(new Set(server.pushSender.sentPushes.map(push => push.collapseId)).size).toBe(2);
});

test.for([
  [{maxHailSize: ['1.00']}, false],
  [{maxHailSize: ['0.75']}, false],
  [{maxHailSize: ['1.25']}, true],
  [{thunderstormDamageThreat: ['CONSIDERABLE']}, true],
])('sends an update from 1.00 in of hail to %j with sound %s', async ([parameters, expected], {server}) => {
  const [, update] = await publishWithUpdate(server, buildHailWarning(server, '1.00'), {parameters});

  expect(update.sound).toBe(expected);
});

test('sends each update of a Tornado Warning with sound', async ({server}) => {
  const [, update] = await publishWithUpdate(server, buildNormanAlert(server));

  expect(update.sound).toBe(true);
});

test('sends a first notification to a location that an update newly covers', async ({server}) => {
  await publishWithUpdate(server, buildNormanAlert(server, {geometry: buildSquare(DENVER)}), {
    geometry: buildSquare(NORMAN),
  });

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('sends an update as the only first notification when the first send failed', async ({server}) => {
  server.pushSender.nextResults.push({status: 'failed', reason: 'ServiceUnavailable'});

  const pushes = await publishWithUpdate(server, buildHailWarning(server, '1.00'), {id: 'update'});

  expect(pushes).toMatchObject([{title: 'Severe Thunderstorm Warning', sound: true, data: {alertId: 'update'}}]);
});

test('sends an update as a first notification when the first send was rejected', async ({server}) => {
  server.pushSender.nextResults.push({status: 'rejected', reason: 'BadTopic'});

  const pushes = await publishWithUpdate(server, buildHailWarning(server, '1.00'), {id: 'update'});

  expect(pushes).toMatchObject([{title: 'Severe Thunderstorm Warning', sound: true}]);
});
