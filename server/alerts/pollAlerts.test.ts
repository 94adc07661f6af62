import {addMinutes} from 'date-fns';
import fc from 'fast-check';
import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {buildAlertUpdate} from '@hail/dev/noaa/alertFeature';
import {
  buildHailWarning,
  buildNormanAlert,
  createMonitoredAccount,
  listPushTitles,
  publishAlerts,
} from '@hail/dev/testing/alertSteps';
import {generateMutatedJson} from '@hail/dev/testing/mutateJson';
import {test} from '@hail/dev/testing/serverTest';
import {TEST_START_TIME} from '@hail/dev/testing/testServer';
import {loadSourceStatuses} from '../noaa/sourceStatus';

const updated = TEST_START_TIME.toISOString();

test.for([
  ['a 403', {status: 403, body: '<html>Access denied</html>'}],
  ['a truncated body', {status: 200, body: '{"features": [{"id"'}],
  ['an empty feed', {status: 200, body: JSON.stringify({updated, features: []})}],
  ['a feed of only malformed alerts', {status: 200, body: JSON.stringify({updated, features: [{}]})}],
])('ends no alert after %s', async ([, response], {server}) => {
  const account = await createMonitoredAccount(server);
  await publishAlerts(server, buildNormanAlert(server));
  server.noaa.overrides.set('/alerts', response);

  await expect(publishAlerts(server)).rejects.toThrow();

  expect(await account.listAlerts()).toMatchObject([{isActive: true}]);
});

test('rejects a response whose updated time precedes the last accepted one', async ({server}) => {
  await publishAlerts(server);
  server.noaa.alerts.updatedAt = addMinutes(server.clock.now, -1);

  await expect(publishAlerts(server)).rejects.toThrow('precedes the accepted');
});

test('accepts a response after one that was dated in the future', async ({server}) => {
  await createMonitoredAccount(server);
  server.noaa.alerts.updatedAt = addMinutes(server.clock.now, 600);
  await publishAlerts(server);
  server.noaa.alerts.updatedAt = null;

  await publishAlerts(server, buildNormanAlert(server));

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('reports alerts as stale when every response has an outdated body', async ({server}) => {
  const account = await server.createAccount();
  server.noaa.alerts.updatedAt = server.clock.now;
  await publishAlerts(server);
  server.clock.advance(30 * MINUTE_MS);

  await publishAlerts(server);

  expect(await account.fetchJson('GET', '/alerts')).toMatchObject({isStale: true});
});

test('skips one malformed alert and delivers the others', async ({server}) => {
  await createMonitoredAccount(server);

  await publishAlerts(server, buildNormanAlert(server, {expires: 'soon'}), null, buildHailWarning(server, '1.00'));

  expect(listPushTitles(server)).toEqual(['Severe Thunderstorm Warning']);
});

test('keeps an alert active when the feed repeats it in malformed form', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const warning = buildNormanAlert(server);
  await publishAlerts(server, warning);

  await publishAlerts(server, {...warning, geometry: {}}, buildNormanAlert(server, {geometry: null}));

  expect(await account.listAlerts()).toMatchObject([{isActive: true}]);
});

test('sends one push for an id that a response holds twice', async ({server}) => {
  await createMonitoredAccount(server);
  const warning = buildNormanAlert(server);

  await publishAlerts(server, warning, warning);

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('does not change the stored version when the feed is unchanged', async ({server}) => {
  const warning = buildNormanAlert(server);
  await publishAlerts(server, warning);

  await publishAlerts(server, warning);

  expect((await loadSourceStatuses(server.context.database)).alerts.version).toBe(1);
});

test('logs an event that is missing from the catalog', async ({server}) => {
  await publishAlerts(server, buildNormanAlert(server, {event: 'Gas pipeline'}));

  expect(server.logLines).toContainEqual(expect.stringContaining('Gas pipeline'));
});

test('delivers a valid alert beside any mutated one', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const template = JSON.parse(
    JSON.stringify(buildAlertUpdate(server.clock.now, buildHailWarning(server, '1.00'), {id: 'ID'})),
  );

  const property = fc.asyncProperty(generateMutatedJson(template), fc.uuid(), async (mutatedFeature, id) => {
    const validWarning = buildNormanAlert(server);
    await publishAlerts(
      server,
      JSON.parse(JSON.stringify(mutatedFeature ?? null).replace('"ID"', `"${id}"`)),
      validWarning,
    );

    expect(server.pushSender.sentPushes.map(push => push.data.alertId)).toContain(validWarning.properties.id);
    expect((await account.sendRequest('GET', '/alerts')).statusCode).toBe(200);
  });
  await fc.assert(property, {seed: 1, numRuns: 60});
});

test('ends no alert after a response with an outdated body', async ({server}) => {
  const account = await createMonitoredAccount(server);
  server.noaa.alerts.updatedAt = server.clock.now;
  await publishAlerts(server, buildNormanAlert(server));
  server.clock.advance(30 * MINUTE_MS);

  await publishAlerts(server);

  expect(await account.listLocations()).toMatchObject([{activeAlertCount: 1}]);
});
