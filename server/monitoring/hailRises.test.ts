import {expect} from 'vitest';

import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import {
  buildHailWarning,
  buildNormanAlert,
  createMonitoredAccount,
  listPushTitles,
  publishAlerts,
  publishUpdate,
} from '@hail/dev/testing/alertSteps';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

const POSSIBLE_TITLE = 'Hail is possible at Home';
const IMMINENT_TITLE = 'Hail may reach Home soon';
/** With no alert type enabled, an NWS alert changes only the hail risk. */
const EARLY_HAIL_ONLY = {enabledTypeCodes: []};
const FAILURE = {status: 'failed', reason: 'ServiceUnavailable'};

function buildWatch(server) {
  return buildNormanAlert(server, {event: 'Severe Thunderstorm Watch', durationMinutes: 8 * 60});
}

async function raiseRiskAgain(server) {
  await publishAlerts(server);
  await publishAlerts(server, buildWatch(server));
}

test('sends a push for each rise of the risk', async ({server}) => {
  await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  const watch = buildWatch(server);

  await publishAlerts(server, watch);
  await publishAlerts(server, watch, buildHailWarning(server, '1.00'));

  expect(listPushTitles(server)).toEqual([POSSIBLE_TITLE, IMMINENT_TITLE]);
});

test('sends nothing when the risk falls from Imminent to Possible', async ({server}) => {
  await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  await publishAlerts(server, buildHailWarning(server, '1.00'));

  await publishAlerts(server, buildWatch(server));

  expect(listPushTitles(server)).toEqual([IMMINENT_TITLE]);
});

test('does not repeat a level that holds for more than 3 hours', async ({server}) => {
  await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  await publishAlerts(server, buildWatch(server));
  server.clock.advance(4 * HOUR_MS);

  await server.runCycle();

  expect(listPushTitles(server)).toEqual([POSSIBLE_TITLE]);
});

test.for([
  [179, 1],
  [180, 2],
])('a second rise after %s minutes makes %s pushes in all', async ([minutes, expectedCount], {server}) => {
  await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  await publishAlerts(server, buildWatch(server));
  server.clock.advance(minutes * MINUTE_MS);

  await raiseRiskAgain(server);

  expect(listPushTitles(server)).toHaveLength(expectedCount);
});

test('sends a suppressed rise that still holds when the 3 hours end', async ({server}) => {
  await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  await publishAlerts(server, buildWatch(server));
  await raiseRiskAgain(server);
  server.clock.advance(3 * HOUR_MS);

  await server.runCycle();

  expect(listPushTitles(server)).toEqual([POSSIBLE_TITLE, POSSIBLE_TITLE]);
});

test('does not start the 3 hours with a failed send', async ({server}) => {
  await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  server.pushSender.nextResults.push({status: 'rejected', reason: 'BadTopic'});
  await publishAlerts(server, buildWatch(server));

  await raiseRiskAgain(server);

  expect(listPushTitles(server)).toEqual([POSSIBLE_TITLE]);
});

test.for([
  ['restarts the 3 hours when the location moves', {...NORMAN, lat: NORMAN.lat + 0.01}, 2],
  ['keeps the 3 hours when the same position is saved', NORMAN, 1],
])('%s', async ([, position, expectedCount], {server}) => {
  const account = await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  await publishAlerts(server, buildWatch(server));
  const [home] = await account.listLocations();

  await account.fetchJson('PATCH', `/locations/${home.id}`, position);
  await server.runCycle();

  expect(listPushTitles(server)).toHaveLength(expectedCount);
});

test('shows the risk but sends nothing with early hail off', async ({server}) => {
  const account = await createMonitoredAccount(server, {...EARLY_HAIL_ONLY, earlyHailEnabled: false});

  await publishAlerts(server, buildWatch(server));

  expect(await account.listLocations()).toMatchObject([{hailRisk: 'possible'}]);
  expect(listPushTitles(server)).toEqual([]);
});

test('counts a pushed alert that raises the risk as the early-hail notification', async ({server}) => {
  await createMonitoredAccount(server, {enabledTypeCodes: ['tornado-watch']});
  await publishAlerts(server, buildNormanAlert(server, {event: 'Tornado Watch'}));

  await raiseRiskAgain(server);

  expect(server.pushSender.sentPushes).toMatchObject([
    {title: 'Tornado Watch', body: 'Home: hail is possible until 3:45 PM. Be ready to cover your vehicle.'},
  ]);
});

test('sends an update that raises the risk with sound', async ({server}) => {
  await createMonitoredAccount(server);
  const warning = buildHailWarning(server, '0.00');
  await publishAlerts(server, warning);

  await publishUpdate(server, warning, {parameters: {maxHailSize: ['Up to .75']}});

  expect(server.pushSender.sentPushes.map(push => push.sound)).toEqual([true, true]);
});

test('sends the remaining Possible risk when an Imminent push expired unsent', async ({server}) => {
  await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  server.pushSender.nextResults.push(FAILURE);
  await publishAlerts(server, buildWatch(server), buildHailWarning(server, '1.00'));
  server.clock.advance(HOUR_MS);

  await server.runCycle();

  expect(listPushTitles(server)).toEqual([POSSIBLE_TITLE]);
});

test('sends a tracked storm when the warning that was to announce the rise ended unsent', async ({server}) => {
  await createMonitoredAccount(server);
  server.pushSender.nextResults.push(FAILURE);
  await publishAlerts(server, buildHailWarning(server, '1.00'));
  server.noaa.alerts.features = [];
  server.clock.advance(MINUTE_MS);
  server.noaa.probSevere.addStorm({target: NORMAN});

  await server.runCycle();

  expect(listPushTitles(server)).toEqual(['Hail may reach Home in about 25 min']);
});

test('sends no early-hail push when an update replaced the unsent warning that raised the risk', async ({server}) => {
  await createMonitoredAccount(server);
  const warning = buildHailWarning(server, '1.00');
  server.pushSender.nextResults.push(FAILURE);
  await publishAlerts(server, warning);

  await publishUpdate(server, warning);

  expect(listPushTitles(server)).toEqual(['Severe Thunderstorm Warning']);
});

test('sends nothing for a fall to Possible when the Imminent push reached one of two devices', async ({server}) => {
  const account = await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  await account.registerDevice();
  server.pushSender.nextResults.push(FAILURE);
  await publishAlerts(server, buildWatch(server), buildHailWarning(server, '1.00'));
  server.clock.advance(HOUR_MS);

  await server.runCycle();

  expect(listPushTitles(server)).toEqual([IMMINENT_TITLE]);
});

test('does not repeat a level whose first push awaits its retry', async ({server}) => {
  await createMonitoredAccount(server, EARLY_HAIL_ONLY);
  server.pushSender.nextResults.push(FAILURE);
  await publishAlerts(server, buildWatch(server));
  await raiseRiskAgain(server);
  server.clock.advance(MINUTE_MS);

  await server.drainQueues();

  expect(listPushTitles(server)).toEqual([POSSIBLE_TITLE]);
});
