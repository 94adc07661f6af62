import {addMinutes} from 'date-fns';
import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {
  buildHailWarning,
  buildNormanAlert,
  createMonitoredAccount,
  listPushTitles,
  publishAlerts,
} from '@hail/dev/testing/alertSteps';
import {buildSquare, MOORE, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {pollAlerts} from '../alerts/pollAlerts';

test('acceptance check 4: sends one push whose alertId returns the full description', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const warning = buildNormanAlert(server);
  server.noaa.alerts.features = [warning];

  await server.runCycle();

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
  const alert = await account.fetchJson('GET', `/alerts/${server.pushSender.sentPushes[0].data.alertId}`);
  expect(alert).toMatchObject({description: warning.properties.description});
});

test('acceptance check 5: a second cycle sends no duplicate', async ({server}) => {
  await createMonitoredAccount(server);
  server.noaa.alerts.features = [buildNormanAlert(server)];
  await server.runCycle();
  server.clock.advance(5 * MINUTE_MS);

  await server.runCycle();

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('sends one push when two processes evaluate and send at once', async ({startServer}) => {
  const [first, second] = [await startServer(), await startServer()];
  const account = await createMonitoredAccount(first);
  await Promise.all(
    ['low', 'high', 'medium'].map(hailSensitivity =>
      account.fetchJson('PATCH', '/alert-preferences', {hailSensitivity}),
    ),
  );
  first.noaa.alerts.features = [buildHailWarning(first, '1.75')];
  await pollAlerts(first.context);

  await Promise.all([first.drainQueues(), second.drainQueues(), first.drainQueues(), second.drainQueues()]);

  expect([...listPushTitles(first), ...listPushTitles(second)]).toEqual(['Severe Thunderstorm Warning']);
});

test('puts the location, hail size and end time first in the body', async ({server}) => {
  await createMonitoredAccount(server);

  await publishAlerts(server, buildHailWarning(server, '1.75'));

  expect(server.pushSender.sentPushes).toMatchObject([
    {body: 'Home: hail up to golf ball size (1.75 in) until 3:45 PM. Stay indoors, away from windows.'},
  ]);
});

test('sends a warning as time-sensitive, expiring with the alert', async ({server}) => {
  await createMonitoredAccount(server);

  await publishAlerts(server, buildNormanAlert(server));

  expect(server.pushSender.sentPushes).toMatchObject([
    {isTimeSensitive: true, expiresAt: addMinutes(server.clock.now, 45)},
  ]);
});

test('sends one push that names each covered location', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await account.addLocation({name: 'Work', ...MOORE});

  await publishAlerts(server, buildNormanAlert(server, {geometry: buildSquare(NORMAN, 0.5)}));

  expect(server.pushSender.sentPushes).toMatchObject([{body: expect.stringMatching(/^Home and Work: /)}]);
});

test('records a delivery for each covered location', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await account.addLocation({name: 'Work'});

  await publishAlerts(server, buildNormanAlert(server));

  const deliveries = await server.context.database.selectFrom('deliveries').select('status').execute();
  expect(deliveries).toEqual([{status: 'sent'}, {status: 'sent'}]);
});

test('names the earlier location too when a location is saved inside the same alert', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await publishAlerts(server, buildNormanAlert(server));

  await account.addLocation({name: 'Work'});
  await server.drainQueues();

  expect(server.pushSender.sentPushes[1].body).toMatch(/^Work: .* Also covers Home\.$/);
});

test('sends nothing for a disabled type', async ({server}) => {
  await createMonitoredAccount(server);

  await publishAlerts(server, buildNormanAlert(server, {event: 'Heat Advisory'}));

  expect(listPushTitles(server)).toEqual([]);
});

test('sends an active alert when its type is enabled', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await publishAlerts(server, buildNormanAlert(server, {event: 'Gas pipeline'}));

  await account.fetchJson('PATCH', '/alert-preferences', {enableTypeCodes: ['other-emergency']});
  await server.drainQueues();

  expect(listPushTitles(server)).toEqual(['Gas pipeline']);
});

test.for([
  ['1.75', 1],
  ['1.50', 0],
])('with only hail-golf-ball enabled, a hail size of %s sends %s pushes', async ([size, expectedCount], {server}) => {
  await createMonitoredAccount(server, {enabledTypeCodes: ['hail-golf-ball'], earlyHailEnabled: false});

  await publishAlerts(server, buildHailWarning(server, size));

  expect(listPushTitles(server)).toHaveLength(expectedCount);
});

test('queues nothing for a lapsed subscriber', async ({server}) => {
  await createMonitoredAccount(server, {
    entitlement: 'subscriber',
    entitlementExpiresAt: addMinutes(server.clock.now, 1),
  });
  server.clock.advance(MINUTE_MS);

  await publishAlerts(server, buildHailWarning(server, '1.75'));

  expect(server.pushSender.attempts).toEqual([]);
});

test.for([
  ['Tornado Watch', false],
  ['Tornado Warning', true],
])('during quiet hours, sends a %s with sound %s', async ([event, sound], {server}) => {
  await createMonitoredAccount(server, {quietStart: '14:00', quietEnd: '16:00'});

  await publishAlerts(server, buildNormanAlert(server, {event}));

  expect(server.pushSender.sentPushes).toMatchObject([{sound}]);
});
