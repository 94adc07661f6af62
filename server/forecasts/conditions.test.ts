import {subHours} from 'date-fns';
import {expect} from 'vitest';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import {getFakeGridpointId} from '@hail/dev/noaa/pointResponse';
import {buildObservationResponse, buildStationListResponse} from '@hail/dev/noaa/stationResponses';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {purgeForecasts} from './purgeForecasts';

const STATION_LIST_PATH = `/gridpoints/${getFakeGridpointId(NORMAN)}/stations`;

const countRequests = (server, pattern) => server.noaa.requestedUrls.filter(url => pattern.test(url)).length;

/** Gives Norman's gridpoint these stations, each `distanceKm` to the north. */
function setStations(server, stations) {
  const setBody = (path, body) => server.noaa.overrides.set(path, {status: 200, body: JSON.stringify(body)});
  const positions = stations.map(({id, distanceKm}) => ({id, lat: NORMAN.lat + distanceKm / 111, lon: NORMAN.lon}));
  setBody(STATION_LIST_PATH, buildStationListResponse(positions));
  for (const {id, tempC, ageHours = 0} of stations) {
    const observedAt = subHours(server.clock.now, ageHours);
    setBody(`/stations/${id}`, buildObservationResponse(observedAt, {tempC, windKmh: 36, windDeg: 270}));
  }
}

async function createAccountInNorman(server) {
  const account = await server.createAccount();
  await account.addLocation(NORMAN);
  await server.context.backgroundTasks.waitUntilIdle();
  return account;
}

const fetchConditions = async account => (await account.listLocations())[0].conditions;

test('returns the observation of the nearest station in metric units', async ({server}) => {
  setStations(server, [
    {id: 'KOKC', distanceKm: 25, tempC: 20},
    {id: 'KOUN', distanceKm: 3, tempC: 28.5},
  ]);
  const account = await createAccountInNorman(server);

  expect(await fetchConditions(account)).toEqual({
    time: server.clock.now.toISOString(),
    source: 'observation',
    tempC: 28.5,
    windMs: 10,
    windDeg: 270,
  });
});

test('includes conditions in the response to a save', async ({server}) => {
  const account = await server.createAccount();

  expect((await account.addLocation()).conditions).toMatchObject({source: 'observation'});
});

test('uses the next station when the nearest last reported 3 hours ago', async ({server}) => {
  setStations(server, [
    {id: 'KOUN', distanceKm: 3, tempC: 28.5, ageHours: 3},
    {id: 'KOKC', distanceKm: 25, tempC: 20},
  ]);
  const account = await createAccountInNorman(server);

  expect(await fetchConditions(account)).toMatchObject({tempC: 20});
});

test('uses the grid when the nearest station is more than 40 km away', async ({server}) => {
  setStations(server, [{id: 'KGOK', distanceKm: 45, tempC: 20}]);
  const account = await createAccountInNorman(server);

  expect(await fetchConditions(account)).toMatchObject({source: 'forecast'});
});

test.for([STATION_LIST_PATH, '/stations'])('uses the grid when %s fails', async (path, {server}) => {
  server.noaa.overrides.set(path, {status: 403});
  const account = await createAccountInNorman(server);

  expect(await fetchConditions(account)).toMatchObject({source: 'forecast'});
});

test('uses the observation when the gridpoint fails', async ({server}) => {
  setStations(server, [{id: 'KOUN', distanceKm: 3, tempC: 28.5}]);
  server.noaa.overrides.set('/gridpoints', {status: 403});
  const account = await createAccountInNorman(server);

  expect(await fetchConditions(account)).toMatchObject({tempC: 28.5});
});

test('returns the current hour of the stored grid while NWS does not respond', async ({server}) => {
  const account = await createAccountInNorman(server);
  const [{id}] = await account.listLocations();
  const {time, tempC, windMs, windDeg} = (await account.fetchJson('GET', `/locations/${id}/forecast`)).hourly[5];
  server.noaa.overrides.set('/', 'hang');
  server.clock.advance(5 * HOUR_MS);

  expect(await fetchConditions(account)).toEqual({source: 'forecast', time, tempC, windMs, windDeg});
});

test('shares one gridpoint request between accounts', async ({server}) => {
  await createAccountInNorman(server);
  await createAccountInNorman(server);

  expect(countRequests(server, /^\/gridpoints.*\d$/)).toBe(1);
});

test('shares one observation request between the gridpoints of a station', async ({server}) => {
  const account = await createAccountInNorman(server);

  await account.addLocation({...NORMAN, lat: NORMAN.lat + 0.05});
  await server.context.backgroundTasks.waitUntilIdle();

  expect(countRequests(server, /^\/stations/)).toBe(1);
});

test.for([
  {elapsedMinutes: 14, expectedCount: 1},
  {elapsedMinutes: 15, expectedCount: 2},
])(
  'has made $expectedCount observation requests after a read at minute $elapsedMinutes',
  async ({elapsedMinutes, expectedCount}, {server}) => {
    const account = await createAccountInNorman(server);
    server.clock.advance(elapsedMinutes * MINUTE_MS);

    await account.listLocations();
    await server.context.backgroundTasks.waitUntilIdle();

    expect(countRequests(server, /^\/stations/)).toBe(expectedCount);
  },
);

test.for([
  {table: 'gridpoints', elapsedDays: 8, expectedCount: 1},
  {table: 'gridpoints', elapsedDays: 9, expectedCount: 0},
  {table: 'stations', elapsedDays: 9, expectedCount: 0},
])(
  'keeps $expectedCount $table rows after $elapsedDays days without a read',
  async ({table, elapsedDays, expectedCount}, {server}) => {
    await createAccountInNorman(server);
    server.clock.advance(elapsedDays * DAY_MS);

    await purgeForecasts(server.context);

    expect(await server.context.database.selectFrom(table).select('id').execute()).toHaveLength(expectedCount);
  },
);
