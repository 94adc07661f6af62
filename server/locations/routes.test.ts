import {randomUUID} from 'node:crypto';

import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {buildOutlookAreas} from '@hail/dev/noaa/outlookResponse';
import {buildNormanAlert, createMonitoredAccount, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';
import {ANCHORAGE, DENVER, NORMAN, TORONTO} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

function postLocation(account, overrides) {
  return account.sendRequest('POST', '/locations', {id: randomUUID(), name: 'Home', ...NORMAN, ...overrides});
}

async function listNames(account) {
  return (await account.listLocations()).map(location => location.name);
}

test('acceptance check 2: saves 15 of 18 concurrent locations and returns 409 for the rest', async ({server}) => {
  const account = await server.createAccount();

  const responses = await Promise.all(Array.from({length: 18}, () => postLocation(account)));

  expect(responses.map(response => response.statusCode).sort()).toEqual([...Array(15).fill(201), 409, 409, 409]);
});

test('acceptance check 3: returns 422 and saves nothing outside coverage', async ({server}) => {
  const account = await server.createAccount();

  const response = await postLocation(account, TORONTO);

  expect([response.statusCode, response.json().message]).toEqual([422, 'Outside coverage']);
  expect(await account.listLocations()).toEqual([]);
});

test('returns 422 when a location is moved outside coverage', async ({server}) => {
  const account = await server.createAccount();
  const {id} = await account.addLocation();

  expect((await account.sendRequest('PATCH', `/locations/${id}`, TORONTO)).statusCode).toBe(422);
});

test('changes nothing when a POST is replayed after a rename', async ({server}) => {
  const account = await server.createAccount();
  const {id} = await account.addLocation();
  await account.fetchJson('PATCH', `/locations/${id}`, {name: 'Garage'});

  await account.addLocation({id});

  expect(await listNames(account)).toEqual(['Garage']);
});

test.for([
  ['  Lake   house ', 'Lake house'],
  ['🚗'.repeat(30), '🚗'.repeat(30)],
  ["<b>'; DROP--", "<b>'; DROP--"],
])('saves the name "%s" as "%s"', async ([name, expected], {server}) => {
  const account = await server.createAccount();

  expect((await account.addLocation({name})).name).toBe(expected);
});

test.for([{name: ' '}, {name: 'a'.repeat(31)}, {name: 'a\u0000'}, {lat: 91}, {lon: '-97'}, {id: 'home'}])(
  'returns 400 for %j',
  async (overrides, {server}) => {
    expect((await postLocation(await server.createAccount(), overrides)).statusCode).toBe(400);
  },
);

test('returns 404 for a POST with the id of a location of another account', async ({server}) => {
  const {id} = await (await server.createAccount()).addLocation();

  expect((await postLocation(await server.createAccount(), {id})).statusCode).toBe(404);
});

test('deletes a location', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const {id} = await account.addLocation({name: 'Work'});

  await account.fetchJson('DELETE', `/locations/${id}`);

  expect(await listNames(account)).toEqual(['Home']);
});

test('puts the listed locations first and ignores unknown ids', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const work = await account.addLocation({name: 'Work'});
  const barn = await account.addLocation({name: 'Barn'});

  await account.fetchJson('PUT', '/location-order', {locationIds: [barn.id, randomUUID(), work.id]});

  expect(await listNames(account)).toEqual(['Barn', 'Work', 'Home']);
});

test('sends an active alert when a location is moved into it', async ({server}) => {
  const account = await server.createAccount();
  await account.registerDevice();
  const {id} = await account.addLocation(DENVER);
  await publishAlerts(server, buildNormanAlert(server));

  await account.fetchJson('PATCH', `/locations/${id}`, NORMAN);
  await server.drainQueues();

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test.for([{status: 403}, 'hang'])(
  'saves a location and matches polygons while /points returns %j',
  async (override, {server}) => {
    server.noaa.overrides.set('/points', override);
    await publishAlerts(server, buildNormanAlert(server));

    await createMonitoredAccount(server);

    expect(listPushTitles(server)).toEqual(['Tornado Warning']);
  },
);

test('counts active events, enabled or not, and lists the most urgent first', async ({server}) => {
  const account = await createMonitoredAccount(server);
  const warning = buildNormanAlert(server);
  server.clock.advance(MINUTE_MS);

  await publishAlerts(server, buildNormanAlert(server, {event: 'Heat Advisory'}), warning);

  expect(await account.listLocations()).toMatchObject([
    {activeAlertCount: 2, activeAlerts: [{event: 'Tornado Warning'}, {event: 'Heat Advisory'}]},
  ]);
});

test.for([
  [29, []],
  [30, ['alerts', 'storms', 'outlook']],
])('%s minutes after the last fetch, reports stale sources %j', async ([minutes, staleSources], {server}) => {
  const account = await createMonitoredAccount(server);
  await server.runCycle();

  server.clock.advance(minutes * MINUTE_MS);

  expect(await account.listLocations()).toMatchObject([{staleSources}]);
});

test('uses only alerts as the risk source in Alaska', async ({server}) => {
  const account = await server.createAccount();
  await publishAlerts(server);

  expect(await account.addLocation(ANCHORAGE)).toMatchObject({hasHailForecast: false, staleSources: []});
});

test.for([
  [NORMAN, 204],
  [TORONTO, 422],
])('POST /coverage-check with %j returns %s', async ([position, expected], {server}) => {
  const account = await server.createAccount();

  expect((await account.sendRequest('POST', '/coverage-check', position)).statusCode).toBe(expected);
});

test('reports the outlook as stale when the gridpoint of its cell is unavailable', async ({server}) => {
  server.noaa.overrides.set('/gridpoints', {status: 403});
  const account = await createMonitoredAccount(server);
  server.noaa.spc.issueOutlooks(buildOutlookAreas(NORMAN, 45));

  await server.runCycle();

  expect(await account.listLocations()).toMatchObject([{staleSources: ['outlook']}]);
});
