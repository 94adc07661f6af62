import {addHours} from 'date-fns';
import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {buildOutlookAreas} from '@hail/dev/noaa/outlookResponse';
import {buildHailWarning, buildNormanAlert, createMonitoredAccount, listPushTitles} from '@hail/dev/testing/alertSteps';
import {DENVER, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

async function publishStorm(server, options) {
  server.noaa.probSevere.addStorm({target: NORMAN, ...options});
  await server.runCycle();
}

async function publishOutlook(server, probability) {
  const {now} = server.clock;
  server.noaa.spc.issueOutlooks(buildOutlookAreas(NORMAN, probability));
  server.noaa.forecasts.thunderstorms = [{startsAt: now, endsAt: addHours(now, 4), probability: 70}];
  await server.runCycle();
  server.clock.advance(10 * MINUTE_MS);
}

test('sends the arrival time, size and advice for a tracked storm', async ({server}) => {
  await createMonitoredAccount(server);

  await publishStorm(server);

  expect(server.pushSender.sentPushes).toMatchObject([
    {title: 'Hail may reach Home in about 25 min', body: 'Up to golf ball size (1.75 in). Cover your vehicle now.'},
  ]);
});

test('advises staying indoors when the location is inside a warning', async ({server}) => {
  await createMonitoredAccount(server, {enabledTypeCodes: []});
  server.noaa.alerts.features = [buildNormanAlert(server)];

  await publishStorm(server);

  expect(server.pushSender.sentPushes).toMatchObject([{body: expect.stringContaining('Stay indoors')}]);
});

test('sends Imminent hail as time-sensitive and with sound during quiet hours', async ({server}) => {
  await createMonitoredAccount(server, {quietStart: '14:00', quietEnd: '16:00'});

  await publishStorm(server);

  expect(server.pushSender.sentPushes).toMatchObject([{sound: true, isTimeSensitive: true}]);
});

test('sends one push for two locations, titled with the earlier arrival', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await account.addLocation({name: 'Cabin', ...DENVER});
  server.noaa.probSevere.addStorm({target: DENVER, arrivalMinutes: 15});

  await publishStorm(server);

  expect(server.pushSender.sentPushes).toMatchObject([
    {title: 'Hail may reach Cabin in about 15 min', body: expect.stringContaining('Home in about 25 min')},
  ]);
});

test('sends one update with sound when a storm follows an Imminent push from the outlook', async ({server}) => {
  await createMonitoredAccount(server);
  await publishOutlook(server, 45);

  await publishStorm(server);
  server.clock.advance(5 * MINUTE_MS);
  await server.runCycle();

  const [{collapseId}, ...laterPushes] = server.pushSender.sentPushes;
  expect(laterPushes).toMatchObject([{title: 'Updated: Hail may reach Home in about 25 min', sound: true, collapseId}]);
});

test('opens the storm update with the id of the outlook alert', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await publishOutlook(server, 45);
  await publishStorm(server);

  const alert = await account.fetchJson('GET', `/alerts/${server.pushSender.sentPushes[0].data.alertId}`);

  expect(alert.hailReason.source).toBe('storm');
});

test('evaluates a higher sensitivity at once', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await publishOutlook(server, 30);

  await account.fetchJson('PATCH', '/alert-preferences', {hailSensitivity: 'high'});
  await server.drainQueues();

  expect(listPushTitles(server)).toEqual(['Hail may reach Home soon']);
});

test('labels the alert of an early-hail push as an estimate', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await publishStorm(server);

  const alert = await account.fetchJson('GET', `/alerts/${server.pushSender.sentPushes[0].data.alertId}`);

  expect(alert).toMatchObject({
    source: 'earlyHail',
    isActive: true,
    description: expect.stringContaining('not an official warning'),
  });
});

test('moves an early-hail alert to recent when the storm is gone', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await publishStorm(server);

  server.noaa.probSevere.clearStorms();
  await server.runCycle();

  expect(await account.listAlerts()).toMatchObject([{source: 'earlyHail', isActive: false}]);
});

test('returns 404 for the early-hail alert of another account', async ({server}) => {
  await createMonitoredAccount(server);
  await publishStorm(server);
  const neighbor = await createMonitoredAccount(server);

  const response = await neighbor.sendRequest('GET', `/alerts/${server.pushSender.sentPushes[0].data.alertId}`);

  expect(response.statusCode).toBe(404);
});

test('moves the alert of a storm to recent when only a warning keeps the risk Imminent', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await publishStorm(server);

  server.noaa.probSevere.clearStorms();
  server.noaa.alerts.features = [buildHailWarning(server, '1.00')];
  await server.runCycle();

  expect(await account.listAlerts()).toContainEqual(expect.objectContaining({source: 'earlyHail', isActive: false}));
});
