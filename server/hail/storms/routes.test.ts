import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {containsPosition, createArea} from '../../geometry/area';
import {pollStorms} from './pollStorms';

const NO_CURRENT_FILE = {storms: [], validAt: null, endsAt: null, isStale: true};

async function ingestStorm(server, overrides) {
  server.noaa.probSevere.addStorm({target: NORMAN, ...overrides});
  await pollStorms(server.context);
}

async function fetchStormList(server) {
  return (await server.createAccount()).fetchJson('GET', '/storms');
}

test('lists a hail storm with its probability, its size and the times of its file', async ({server}) => {
  await ingestStorm(server, {hailProb: 80, sizeIn: 2});

  expect(await fetchStormList(server)).toMatchObject({
    storms: [{hailProb: 80, sizeIn: 2}],
    validAt: '2027-05-20T20:00:00.000Z',
    endsAt: '2027-05-20T21:00:00.000Z',
    isStale: false,
  });
});

test('the projected path contains a position that the outline has yet to reach', async ({server}) => {
  await ingestStorm(server);

  const [{outline, projectedPath}] = (await fetchStormList(server)).storms;

  expect(containsPosition(createArea(outline), NORMAN)).toBe(false);
  expect(containsPosition(createArea(projectedPath), NORMAN)).toBe(true);
});

test('omits a storm below the lowest threshold', async ({server}) => {
  await ingestStorm(server, {hailProb: 24});

  expect(await fetchStormList(server)).toMatchObject({storms: [], isStale: false});
});

test('marks the storms stale after 30 minutes without a new file', async ({server}) => {
  await ingestStorm(server);
  server.clock.advance(30 * MINUTE_MS);

  expect(await fetchStormList(server)).toMatchObject({storms: [{}], isStale: true});
});

test('lists no storms 60 minutes after the valid time', async ({server}) => {
  await ingestStorm(server);
  server.clock.advance(60 * MINUTE_MS);

  expect(await fetchStormList(server)).toEqual(NO_CURRENT_FILE);
});

test('is stale before the first poll', async ({server}) => {
  expect(await fetchStormList(server)).toEqual(NO_CURRENT_FILE);
});
