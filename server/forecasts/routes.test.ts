import {addHours, subDays} from 'date-fns';
import {expect} from 'vitest';

import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import {buildOutlookAreas} from '@hail/dev/noaa/outlookResponse';
import {buildPointResponse, getFakeGridpointId} from '@hail/dev/noaa/pointResponse';
import {DENVER, MOORE, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {retryPointLookups} from './retryPointLookups';

const NORMAN_GRIDPOINT_PATH = `/gridpoints/${getFakeGridpointId(NORMAN)}`;

/** Saves `position` for a new account and returns a function that requests its forecast. */
async function setUpLocation(server, position = NORMAN) {
  const account = await server.createAccount();
  const {id} = await account.addLocation(position);
  await server.context.backgroundTasks.waitUntilIdle();
  return () => account.fetchJson('GET', `/locations/${id}/forecast`);
}

test('returns 48 hourly rows from the current hour and 7 daily rows from the current date', async ({server}) => {
  const fetchForecast = await setUpLocation(server);

  const {hourly, daily} = await fetchForecast();

  expect([hourly.length, hourly[0].time]).toEqual([48, '2027-05-20T20:00:00.000Z']);
  expect([daily.length, daily[0].date]).toEqual([7, '2027-05-20']);
});

test('gives the hail probability of the outlook to the hours with thunderstorms', async ({server}) => {
  const fetchForecast = await setUpLocation(server);
  const {now} = server.clock;
  server.noaa.spc.issueOutlooks(buildOutlookAreas(NORMAN, 45));
  server.noaa.forecasts.thunderstorms = [{startsAt: addHours(now, 1), endsAt: addHours(now, 3), probability: 70}];
  await server.runCycle();

  const {hourly} = await fetchForecast();

  expect(hourly.slice(0, 4).map(row => row.hailProb)).toEqual([0, 45, 45, 0]);
});

test("gives the current hour the probability that a tracked storm gives the location's badge", async ({server}) => {
  const account = await server.createAccount();
  await account.addLocation(NORMAN);
  server.noaa.probSevere.addStorm({target: NORMAN});
  await server.runCycle();
  const [{id, hailReason}] = await account.listLocations();

  const {hourly} = await account.fetchJson('GET', `/locations/${id}/forecast`);

  expect(hourly[0].hailProb).toBe(hailReason.probability);
});

test('gives each daily row the figure and kind of its SPC outlook', async ({server}) => {
  const fetchForecast = await setUpLocation(server);
  server.noaa.spc.issueOutlooks([
    ...buildOutlookAreas(NORMAN, 5, 2),
    ...buildOutlookAreas(NORMAN, 30, 3),
    ...buildOutlookAreas(NORMAN, 15, 5),
  ]);
  await server.runCycle();

  const {daily} = await fetchForecast();

  expect(daily.map(row => [row.hailProb, row.hailProbKind])).toEqual([
    [0, 'hail'],
    [5, 'hail'],
    [30, 'anySevere'],
    [0, 'anySevere'],
    [15, 'anySevere'],
    [0, 'anySevere'],
    [null, 'anySevere'],
  ]);
});

test("returns 404 for another account's location", async ({server}) => {
  const {id} = await (await server.createAccount()).addLocation();
  const otherAccount = await server.createAccount();

  expect((await otherAccount.sendRequest('GET', `/locations/${id}/forecast`)).statusCode).toBe(404);
});

test('waits for the refresh of a stale forecast', async ({server}) => {
  const fetchForecast = await setUpLocation(server);
  server.clock.advance(HOUR_MS);

  expect(await fetchForecast()).toMatchObject({fetchedAt: server.clock.now.toISOString(), isStale: false});
});

test('returns the stored rows as stale when the refresh fails', async ({server}) => {
  const fetchForecast = await setUpLocation(server);
  const {hourly, fetchedAt} = await fetchForecast();
  server.noaa.overrides.set('/gridpoints', {status: 403});
  server.clock.advance(HOUR_MS);

  expect(await fetchForecast()).toMatchObject({
    hourly: expect.arrayContaining(hourly.slice(1)),
    fetchedAt,
    isStale: true,
  });
});

test('counts a 200 with a body that is two days old as a failure', async ({server}) => {
  const fetchForecast = await setUpLocation(server);
  server.noaa.forecasts.updatedAt = subDays(server.clock.now, 2);
  server.clock.advance(HOUR_MS);

  expect(await fetchForecast()).toMatchObject({isStale: true});
});

test.for([
  {elapsedMs: MINUTE_MS - 1, expectedCount: 1},
  {elapsedMs: MINUTE_MS, expectedCount: 2},
])(
  'has made $expectedCount requests after a read $elapsedMs ms after a failure',
  async ({elapsedMs, expectedCount}, {server}) => {
    server.noaa.overrides.set('/gridpoints', {status: 403});
    const fetchForecast = await setUpLocation(server);
    server.clock.advance(elapsedMs);

    await fetchForecast();

    expect(server.noaa.requestedUrls.filter(url => url === NORMAN_GRIDPOINT_PATH)).toHaveLength(expectedCount);
  },
);

test('refreshes a forecast while the request for another gridpoint hangs', async ({server}) => {
  const fetchNormanForecast = await setUpLocation(server, NORMAN);
  const fetchDenverForecast = await setUpLocation(server, DENVER);
  server.noaa.overrides.set(NORMAN_GRIDPOINT_PATH, 'hang');
  server.clock.advance(20 * MINUTE_MS);
  await fetchNormanForecast();
  server.clock.advance(20 * MINUTE_MS);

  expect(await fetchDenverForecast()).toMatchObject({fetchedAt: server.clock.now.toISOString()});
});

test('moves to the new gridpoint after the stored one returns 404', async ({server}) => {
  server.noaa.overrides.set(NORMAN_GRIDPOINT_PATH, {status: 404});
  const fetchForecast = await setUpLocation(server);
  server.noaa.overrides.set('/points', {status: 200, body: JSON.stringify(buildPointResponse(MOORE))});

  await retryPointLookups(server.context);

  expect((await fetchForecast()).hourly).toHaveLength(48);
});

test.for(['/points', '/gridpoints'])(
  'returns no rows and isStale true when %s has never succeeded',
  async (path, {server}) => {
    server.noaa.overrides.set(path, {status: 403});
    const fetchForecast = await setUpLocation(server);

    expect(await fetchForecast()).toMatchObject({hourly: [], daily: [], fetchedAt: null, isStale: true});
  },
);

test('returns no rows and isStale false where NWS has no grid', async ({server}) => {
  const body = JSON.stringify(buildPointResponse(NORMAN, {forecastGridData: null}));
  server.noaa.overrides.set('/points', {status: 200, body});
  const fetchForecast = await setUpLocation(server);

  expect(await fetchForecast()).toMatchObject({hourly: [], daily: [], fetchedAt: null, isStale: false});
});
