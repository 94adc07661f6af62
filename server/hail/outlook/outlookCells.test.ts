import {addHours} from 'date-fns';
import {expect, vi} from 'vitest';

import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import {buildOutlookAreas} from '@hail/dev/noaa/outlookResponse';
import {DENVER, MOORE, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {fetchCells} from './outlookCells';
import {loadOutlookIndex, loadOutlooks} from './outlookStore';
import {pollOutlooks} from './pollOutlooks';

/** In the same cell as NORMAN, at another gridpoint. MOORE is in the next cell. */
const NOBLE = {lat: 35.139, lon: -97.395};

const countGridpointRequests = server => server.noaa.requestedUrls.filter(url => url.startsWith('/gridpoints')).length;

/** Saves `positions`, then issues an outlook around Norman. The request log holds nothing from the saves. */
async function setUpOutlook(server, positions = [NORMAN], peakProbability = 45) {
  const account = await server.createAccount();
  await account.registerDevice();
  await Promise.all(positions.map(position => account.addLocation(position)));
  await server.context.backgroundTasks.waitUntilIdle();
  server.noaa.requestedUrls.length = 0;
  server.noaa.spc.issueOutlooks(buildOutlookAreas(NORMAN, peakProbability));
  return account;
}

function forecastThunderstorms(server) {
  server.noaa.forecasts.thunderstorms = [
    {startsAt: server.clock.now, endsAt: addHours(server.clock.now, 6), probability: 70},
  ];
}

test('requests one gridpoint per occupied cell inside the outlook area', async ({server}) => {
  await setUpOutlook(server, [NORMAN, NOBLE, MOORE, DENVER]);

  await pollOutlooks(server.context);

  expect(countGridpointRequests(server)).toBe(2);
});

test('requests no gridpoint for an outlook below the lowest threshold', async ({server}) => {
  await setUpOutlook(server, [NORMAN], 15);

  await pollOutlooks(server.context);

  expect(countGridpointRequests(server)).toBe(0);
});

test('does not request a cell again within an hour', async ({server}) => {
  await setUpOutlook(server);
  await pollOutlooks(server.context);
  server.clock.advance(HOUR_MS - 1);

  await pollOutlooks(server.context);

  expect(countGridpointRequests(server)).toBe(1);
});

test('refreshes a cell after an hour and evaluates its locations', async ({server}) => {
  await setUpOutlook(server);
  await server.runCycle();
  server.clock.advance(HOUR_MS);
  forecastThunderstorms(server);

  await pollOutlooks(server.context);
  await server.drainQueues();

  expect(server.pushSender.sentPushes).toHaveLength(1);
});

test('refreshes a recent cell when a new outlook is issued', async ({server}) => {
  const account = await setUpOutlook(server);
  await pollOutlooks(server.context);
  server.noaa.spc.issueOutlooks(buildOutlookAreas(NORMAN, 60));
  forecastThunderstorms(server);

  await pollOutlooks(server.context);

  expect(await account.listLocations()).toMatchObject([{hailRisk: 'imminent'}]);
});

test('gives Possible from the daily figure when the gridpoint fails', async ({server}) => {
  const account = await setUpOutlook(server);
  server.noaa.overrides.set('/gridpoints', {status: 403});

  await pollOutlooks(server.context);

  expect(await account.listLocations()).toMatchObject([{hailRisk: 'possible', hailReason: {probability: 45}}]);
});

test('keeps the stored cell when its refresh fails', async ({server}) => {
  const account = await setUpOutlook(server);
  forecastThunderstorms(server);
  await pollOutlooks(server.context);
  server.noaa.overrides.set('/gridpoints', {status: 403});
  server.clock.advance(2 * HOUR_MS);

  await pollOutlooks(server.context);

  expect(await account.listLocations()).toMatchObject([{hailRisk: 'imminent'}]);
});

test('publishes no outlook when a shutdown interrupts the requests for its cells', async ({server}) => {
  await setUpOutlook(server);
  server.noaa.overrides.set('/gridpoints', 'hang');
  const poll = Promise.allSettled([pollOutlooks(server.context)]);
  await vi.waitUntil(() => countGridpointRequests(server) > 0, {timeout: 10_000, interval: 5});

  await server.context.backgroundTasks.stop();
  await poll;

  expect(await loadOutlooks(server.context.database)).toEqual([]);
});

test('starts no further gridpoint request after 2 minutes', async ({server}) => {
  const cells = Array.from({length: 20}, (_, index) => ({...NORMAN, gridpointId: `OUN/${index},1`}));
  server.context.noaa.nws.interceptors.response.use(response => {
    server.clock.advance(2 * MINUTE_MS);
    return response;
  });

  const fetchedCells = await fetchCells(server.context, cells);

  expect(fetchedCells).toHaveLength(8);
});

test('fetches the cell of a location that is saved inside a published outlook', async ({server}) => {
  const account = await setUpOutlook(server, []);
  forecastThunderstorms(server);
  await pollOutlooks(server.context);

  const location = await account.addLocation(NORMAN);

  expect(location.hailRisk).toBe('imminent');
});

test('sends no early push for a location that is saved while a new outlook waits for its cells', async ({server}) => {
  const account = await setUpOutlook(server);
  const saveLocationOnce = vi.fn().mockImplementationOnce(() => account.addLocation(MOORE));
  server.context.noaa.nws.interceptors.response.use(async response => {
    await saveLocationOnce();
    return response;
  });

  await pollOutlooks(server.context);
  await server.drainQueues();

  expect(server.pushSender.sentPushes).toEqual([]);
});

test('deletes a cell that no outlook needs', async ({server}) => {
  await setUpOutlook(server);
  await pollOutlooks(server.context);
  server.clock.advance(HOUR_MS);
  server.noaa.spc.issueOutlooks([]);

  await pollOutlooks(server.context);

  expect((await loadOutlookIndex(server.context.database)).cellByKey.size).toBe(0);
});
