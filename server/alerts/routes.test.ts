import {expect} from 'vitest';

import {DEFAULT_TYPE_CODES} from '@hail/common/alertCatalog';
import {MINUTE_MS} from '@hail/common/durations';
import {buildAlertUpdate} from '@hail/dev/noaa/alertFeature';
import {buildNormanAlert, createMonitoredAccount, publishAlerts, publishUpdate} from '@hail/dev/testing/alertSteps';
import {buildSquare, DENVER} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

test('lists an updated event once, with its newest text', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const warning = buildNormanAlert(server);
  await publishAlerts(server, warning);

  await publishUpdate(server, warning, {description: 'Newest text'});

  expect(await account.listAlerts()).toMatchObject([{description: 'Newest text'}]);
});

test('lists alerts newest first, whether or not their type is enabled', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const warning = buildNormanAlert(server);
  server.clock.advance(MINUTE_MS);

  await publishAlerts(server, warning, buildNormanAlert(server, {event: 'Heat Advisory'}));

  expect(await account.listAlerts()).toMatchObject([{event: 'Heat Advisory'}, {event: 'Tornado Warning'}]);
});

test('returns the current text for the id of an earlier message', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const warning = buildNormanAlert(server);
  await publishAlerts(server, warning);
  await publishUpdate(server, warning, {description: 'Newest text'});

  const alert = await account.fetchJson('GET', `/alerts/${encodeURIComponent(warning.properties.id)}`);

  expect(alert.description).toBe('Newest text');
});

test('returns the requested segment of an event that has several', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await account.addLocation({name: 'Cabin', ...DENVER});
  const homeSegment = buildNormanAlert(server, {id: 'home', description: 'Home text'});
  server.clock.advance(MINUTE_MS);
  const cabinSegment = buildAlertUpdate(server.clock.now, homeSegment, {
    references: [],
    geometry: buildSquare(DENVER),
    description: 'Cabin text',
  });

  await publishAlerts(server, homeSegment, cabinSegment);

  expect(await account.fetchJson('GET', '/alerts/home')).toMatchObject({description: 'Home text'});
});

test('returns 404 for an alert that covers no location of the account', async ({server}) => {
  const account = await createMonitoredAccount(server);
  await publishAlerts(server, buildNormanAlert(server, {id: 'denver', geometry: buildSquare(DENVER)}));

  expect((await account.sendRequest('GET', '/alerts/denver')).statusCode).toBe(404);
});

test('keeps every one of several concurrent preference changes', async ({server}) => {
  const account = await server.createAccount();

  await Promise.all(
    DEFAULT_TYPE_CODES.slice(1).map(code =>
      account.fetchJson('PATCH', '/alert-preferences', {disableTypeCodes: [code]}),
    ),
  );

  expect((await account.fetchJson('GET', '/alert-preferences')).enabledTypeCodes).toEqual([DEFAULT_TYPE_CODES[0]]);
});

test('changes only the preferences that the request names', async ({server}) => {
  const account = await server.createAccount();

  const preferences = await account.fetchJson('PATCH', '/alert-preferences', {hailSensitivity: 'high'});

  expect(preferences).toEqual({enabledTypeCodes: DEFAULT_TYPE_CODES, earlyHailEnabled: true, hailSensitivity: 'high'});
});

test('returns 400 for an unknown type code', async ({server}) => {
  const account = await server.createAccount();

  const response = await account.sendRequest('PATCH', '/alert-preferences', {enabledTypeCodes: ['meteor-warning']});

  expect(response.json()).toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining('Unknown alert type'),
  });
});
