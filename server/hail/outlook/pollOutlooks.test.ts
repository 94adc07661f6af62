import {addHours, subHours} from 'date-fns';
import {expect} from 'vitest';

import {HOUR_MS, STALE_AFTER_MS} from '@hail/common/durations';
import {buildOutlookAreas, buildOutlookResponse} from '@hail/dev/noaa/outlookResponse';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {loadSourceStatuses} from '../../noaa/sourceStatus';
import {pollOutlooks} from './pollOutlooks';

const DAY_1_PATH = '/products/outlook/day1otlk';
const DAY_1_END = new Date('2027-05-21T12:00:00Z');

/** Creates a Medium account in Norman, then issues a 45 % outlook with thunderstorms from `startHours` ahead. */
async function setUpHailOutlook(server, startHours = 0) {
  const account = await server.createAccount({hailSensitivity: 'medium'});
  await account.registerDevice();
  await account.addLocation();
  const startsAt = addHours(server.clock.now, startHours);
  server.noaa.spc.issueOutlooks(buildOutlookAreas(NORMAN, 45));
  server.noaa.forecasts.thunderstorms = [{startsAt, endsAt: addHours(startsAt, 24), probability: 70}];
  return account;
}

function buildEmptyOutlookBody(issuedAt, expiresAt) {
  return JSON.stringify(buildOutlookResponse({issuedAt, validAt: issuedAt, expiresAt}, []));
}

test('acceptance check 6: 45 % within 2 hours at Medium gives an Imminent badge and one push', async ({server}) => {
  const account = await setUpHailOutlook(server, 1);

  await server.runCycle();

  expect(await account.listLocations()).toMatchObject([
    {hailRisk: 'imminent', hailReason: {source: 'outlook', probability: 45, windowHours: 2}},
  ]);
  expect(server.pushSender.sentPushes).toHaveLength(1);
  const alert = await account.fetchJson('GET', `/alerts/${server.pushSender.sentPushes[0].data.alertId}`);
  expect(alert).toMatchObject({source: 'earlyHail'});
});

test('evaluates the area of a new outlook without waiting for the risk cycle', async ({server}) => {
  await setUpHailOutlook(server);
  await server.drainQueues();

  await pollOutlooks(server.context);
  await server.drainQueues();

  expect(server.pushSender.sentPushes).toHaveLength(1);
});

test('sends no push when the thunderstorms start after the 12-hour window', async ({server}) => {
  await setUpHailOutlook(server, 13);

  await server.runCycle();

  expect(server.pushSender.sentPushes).toEqual([]);
});

test('lowers the risk when a later issuance drops the area', async ({server}) => {
  const account = await setUpHailOutlook(server);
  await pollOutlooks(server.context);
  server.clock.advance(HOUR_MS);
  server.noaa.spc.issueOutlooks([]);

  await pollOutlooks(server.context);

  expect(await account.listLocations()).toMatchObject([{hailRisk: 'none'}]);
});

test('keeps the source version when nothing has changed', async ({server}) => {
  await setUpHailOutlook(server);
  await pollOutlooks(server.context);

  await pollOutlooks(server.context);

  expect((await loadSourceStatuses(server.context.database)).outlook.version).toBe(1);
});

test('applies day 1 when day 2 fails', async ({server}) => {
  const account = await setUpHailOutlook(server);
  server.noaa.overrides.set('/products/outlook/day2otlk', {status: 403});

  await expect(pollOutlooks(server.context)).rejects.toThrow('unavailable');

  expect(await account.listLocations()).toMatchObject([{hailRisk: 'imminent'}]);
});

test('counts a poll as a success when only days 4 to 8 fail', async ({server}) => {
  server.noaa.overrides.set('/products/exper', {status: 403});

  await pollOutlooks(server.context);

  expect((await loadSourceStatuses(server.context.database)).outlook.lastSuccessAt).toEqual(server.clock.now);
});

test.for([
  {name: 'an error status', response: {status: 403}},
  {name: 'an HTML page', response: {status: 200, body: '<html></html>'}},
  {
    name: 'an expired outlook',
    response: {status: 200, body: buildEmptyOutlookBody(subHours(DAY_1_END, 40), subHours(DAY_1_END, 24))},
  },
  {
    name: 'an earlier issuance',
    response: {status: 200, body: buildEmptyOutlookBody(subHours(DAY_1_END, 23), DAY_1_END)},
  },
])('keeps the risk and marks it stale after 30 minutes of $name', async ({response}, {server}) => {
  const account = await setUpHailOutlook(server);
  await pollOutlooks(server.context);
  server.noaa.overrides.set(DAY_1_PATH, response);
  server.clock.advance(STALE_AFTER_MS);

  await expect(pollOutlooks(server.context)).rejects.toThrow('unavailable or outdated');

  expect(await account.listLocations()).toMatchObject([
    {hailRisk: 'imminent', staleSources: expect.arrayContaining(['outlook'])},
  ]);
});

test.for([
  {history: 'a first start', hasPolledBefore: false, isStale: true},
  {history: 'a poll in the evening', hasPolledBefore: true, isStale: false},
])('with day 1 on the next period after $history, stale is $isStale', async ({hasPolledBefore, isStale}, {server}) => {
  const account = await server.createAccount();
  await account.addLocation();
  if (hasPolledBefore) {
    await pollOutlooks(server.context);
  }
  server.clock.advance(11 * HOUR_MS);
  const nextPeriod = {issuedAt: server.clock.now, validAt: DAY_1_END, expiresAt: addHours(DAY_1_END, 24)};
  server.noaa.overrides.set(DAY_1_PATH, {status: 200, body: JSON.stringify(buildOutlookResponse(nextPeriod, []))});

  await pollOutlooks(server.context);

  const [home] = await account.listLocations();
  expect(home.staleSources.includes('outlook')).toBe(isStale);
});
