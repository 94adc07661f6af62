import {addSeconds} from 'date-fns';
import {expect} from 'vitest';

import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import {buildNormanAlert, createMonitoredAccount, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';
import {DENVER} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {pollAlerts} from '../alerts/pollAlerts';
import {processNextEvaluation} from '../monitoring/evaluationWorker';
import {claimPushes, LEASE_MS} from './claimPushes';
import {sendNextPushBatch} from './pushWorker';

const FAILURE = {status: 'failed', reason: 'ServiceUnavailable'};

async function advanceClockAndSendPushes(server, durationMs) {
  server.clock.advance(durationMs);
  await server.drainQueues();
}

/** Leaves one push in the outbox, whose first attempt ended with `result`. */
async function failFirstAttempt(server, result = FAILURE) {
  server.pushSender.nextResults.push(result);

  await publishAlerts(server, buildNormanAlert(server));
}

async function enqueueAlertPushes(server, ...features) {
  server.noaa.alerts.features = features;
  await pollAlerts(server.context);
  while (await processNextEvaluation(server.context));
}

test.for([
  [MINUTE_MS - 1, 0],
  [MINUTE_MS, 1],
])('%s ms after a failed send, has sent %s pushes', async ([delayMs, expectedCount], {server}) => {
  await createMonitoredAccount(server);
  await failFirstAttempt(server);

  await advanceClockAndSendPushes(server, delayMs);

  expect(server.pushSender.sentPushes).toHaveLength(expectedCount);
});

test('marks the delivery as failed when the one retry fails', async ({server}) => {
  await createMonitoredAccount(server);
  await failFirstAttempt(server);
  server.pushSender.nextResults.push(FAILURE);

  await advanceClockAndSendPushes(server, MINUTE_MS);
  await advanceClockAndSendPushes(server, MINUTE_MS);

  expect(server.pushSender.attempts).toHaveLength(2);
  expect(await server.context.database.selectFrom('deliveries').select('status').execute()).toEqual([
    {status: 'failed'},
  ]);
});

test('waits for a Retry-After of more than a minute', async ({server}) => {
  await createMonitoredAccount(server);
  await failFirstAttempt(server, {...FAILURE, retryAfterMs: 2 * MINUTE_MS});

  await advanceClockAndSendPushes(server, MINUTE_MS);

  expect(server.pushSender.attempts).toHaveLength(1);
});

test('does not retry a rejected push', async ({server}) => {
  await createMonitoredAccount(server);
  await failFirstAttempt(server, {status: 'rejected', reason: 'BadDeviceToken'});

  await advanceClockAndSendPushes(server, MINUTE_MS);

  expect(server.pushSender.attempts).toHaveLength(1);
});

test('retries only the device whose send failed', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await account.registerDevice();
  await failFirstAttempt(server);

  await advanceClockAndSendPushes(server, MINUTE_MS);

  const [failedToken, otherToken] = server.pushSender.attempts.map(push => push.token);
  expect(server.pushSender.sentPushes.map(push => push.token)).toEqual([otherToken, failedToken]);
});

test('sends a push that a crashed process claimed when its lease ends', async ({server}) => {
  await createMonitoredAccount(server);
  await enqueueAlertPushes(server, buildNormanAlert(server));
  await claimPushes(server.context.database, 'ios', server.clock.now);

  await advanceClockAndSendPushes(server, LEASE_MS - 1);
  expect(listPushTitles(server)).toEqual([]);
  await advanceClockAndSendPushes(server, 1);
  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('sends queued pushes in order of priority, not of age', async ({server}) => {
  await createMonitoredAccount(server);
  const watch = buildNormanAlert(server, {event: 'Tornado Watch'});
  const winterWarning = buildNormanAlert(server, {event: 'Winter Storm Warning', urgency: 'Expected'});
  const stormWarning = buildNormanAlert(server, {event: 'Severe Thunderstorm Warning'});
  await enqueueAlertPushes(server, watch);
  await enqueueAlertPushes(server, watch, winterWarning);
  await enqueueAlertPushes(server, watch, winterWarning, stormWarning);

  await publishAlerts(server, watch, winterWarning, stormWarning, buildNormanAlert(server));

  expect(listPushTitles(server)).toEqual([
    'Tornado Warning',
    'Severe Thunderstorm Warning',
    'Winter Storm Warning',
    'Tornado Watch',
  ]);
});

test('does not send a queued push after its alert expired', async ({server}) => {
  await createMonitoredAccount(server);
  await enqueueAlertPushes(server, buildNormanAlert(server));

  await advanceClockAndSendPushes(server, HOUR_MS);

  expect(listPushTitles(server)).toEqual([]);
});

test('does not send a queued push after the entitlement lapsed', async ({server}) => {
  await createMonitoredAccount(server, {
    entitlement: 'subscriber',
    entitlementExpiresAt: addSeconds(server.clock.now, 30),
  });
  await enqueueAlertPushes(server, buildNormanAlert(server));

  await advanceClockAndSendPushes(server, MINUTE_MS);

  expect(listPushTitles(server)).toEqual([]);
});

test.for([
  ['the location was deleted', id => ['DELETE', `/locations/${id}`]],
  ['the location moved out of the alert', id => ['PATCH', `/locations/${id}`, DENVER]],
  ['the type was disabled', () => ['PATCH', '/alert-preferences', {enabledTypeCodes: []}]],
])('does not send a queued push after %s', async ([, buildRequest], {server}) => {
  const account = await createMonitoredAccount(server);
  await enqueueAlertPushes(server, buildNormanAlert(server));
  const [home] = await account.listLocations();

  await account.fetchJson(...buildRequest(home.id));
  await server.drainQueues();

  expect(listPushTitles(server)).toEqual([]);
});

test('sends a discarded push when its alert returns to the feed', async ({server}) => {
  await createMonitoredAccount(server);
  const warning = buildNormanAlert(server);
  await enqueueAlertPushes(server, warning);
  await publishAlerts(server);

  await publishAlerts(server, warning);

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('puts no push of another platform in a batch', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const androidToken = await account.registerDevice({platform: 'android'});
  await enqueueAlertPushes(server, buildNormanAlert(server));

  await sendNextPushBatch(server.context, 'android');

  expect(server.pushSender.attempts).toMatchObject([{token: androidToken}]);
});

test('sends the rest of a batch once when the content of one push throws', async ({server}) => {
  const {userId} = await createMonitoredAccount(server);
  await server.context.database
    .updateTable('locations')
    .set({timeZone: 'Unknown/Zone'})
    .where('userId', '=', userId)
    .execute();
  await createMonitoredAccount(server);

  await publishAlerts(server, buildNormanAlert(server));
  await advanceClockAndSendPushes(server, LEASE_MS);

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});
