import {addHours, subMinutes} from 'date-fns';
import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {buildProbSevereFile} from '@hail/dev/noaa/fakeStorm';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {TEST_START_TIME} from '@hail/dev/testing/testServer';
import {loadSourceStatuses} from '../../noaa/sourceStatus';
import {PRIORITY} from '../../notifications/priority';
import {pollStorms} from './pollStorms';
import {loadStormFile} from './stormStore';

const DIRECTORY_PATH = '/ProbSevere/PROBSEVERE/';
const FIRST_FILE_NAME = 'MRMS_PROBSEVERE_20270520_200000.json';

function publishFiles({noaa, clock}, fileCount) {
  for (let index = 0; index < fileCount; index++) {
    noaa.probSevere.publishFileIfDue();
    clock.advance(2 * MINUTE_MS);
  }
}

async function listEvaluations({context}) {
  const rows = await context.database
    .selectFrom('pendingEvaluations')
    .select(['priority', 'scope'])
    .orderBy('id')
    .execute();
  return rows.filter(({scope}) => scope.maxLocationCount === null);
}

function countFileRequests({noaa}) {
  return noaa.requestedUrls.filter(url => url.endsWith('.json')).length;
}

async function loadLastSuccessTime({context}) {
  return (await loadSourceStatuses(context.database)).storms.lastSuccessAt;
}

test('fetches a file only once', async ({server}) => {
  await pollStorms(server.context);
  await pollStorms(server.context);

  expect(countFileRequests(server)).toBe(1);
});

test('keeps only the newest file', async ({server}) => {
  await pollStorms(server.context);
  server.clock.advance(2 * MINUTE_MS);
  await pollStorms(server.context);

  const rows = await server.context.database.selectFrom('stormFiles').select('validAt').execute();
  expect(rows).toEqual([{validAt: server.clock.now}]);
});

test('continues the stored track with each new file', async ({server}) => {
  server.noaa.probSevere.addStorm({target: NORMAN});
  await pollStorms(server.context);
  server.clock.advance(2 * MINUTE_MS);
  await pollStorms(server.context);

  expect((await loadStormFile(server.context.database)).storms[0].track).toHaveLength(2);
});

test('fetches the missed files of the last 30 minutes only', async ({server}) => {
  publishFiles(server, 25);

  await pollStorms(server.context);

  expect(countFileRequests(server)).toBe(16);
});

test('builds the track from the other missed files when one of them fails', async ({server}) => {
  server.noaa.probSevere.addStorm({target: NORMAN});
  publishFiles(server, 3);
  server.noaa.overrides.set(DIRECTORY_PATH + FIRST_FILE_NAME, {status: 404});

  await pollStorms(server.context);

  expect((await loadStormFile(server.context.database)).storms[0].track).toHaveLength(3);
});

test('queues an evaluation of the paths that reach 25 % only', async ({server}) => {
  server.noaa.probSevere.addStorm({target: NORMAN, hailProb: 25});
  server.noaa.probSevere.addStorm({target: NORMAN, hailProb: 24});

  await pollStorms(server.context);

  expect(await listEvaluations(server)).toMatchObject([
    {priority: PRIORITY.storm, scope: {polygons: [expect.any(String)]}},
  ]);
});

test('queues an evaluation of the old path when a storm disappears', async ({server}) => {
  server.noaa.probSevere.addStorm({target: NORMAN});
  await pollStorms(server.context);
  server.noaa.probSevere.clearStorms();

  await pollStorms(server.context);

  const [firstEvaluation, ...laterEvaluations] = await listEvaluations(server);
  expect(laterEvaluations).toEqual([firstEvaluation]);
});

test('queues no evaluation for a file without hail storms', async ({server}) => {
  await pollStorms(server.context);

  expect(await listEvaluations(server)).toEqual([]);
});

test.for([
  ['is missing', {status: 404}],
  ['is truncated', {status: 200, body: '{"validTime":"20270520_200200 UTC","features":[{'}],
  [
    'has an old validTime',
    {status: 200, body: JSON.stringify(buildProbSevereFile([], subMinutes(TEST_START_TIME, 2)))},
  ],
  [
    'has a future validTime',
    {status: 200, body: JSON.stringify(buildProbSevereFile([], addHours(TEST_START_TIME, 1)))},
  ],
])('fails and keeps the stored storms when the newest file %s', async ([, response], {server}) => {
  server.noaa.probSevere.addStorm({target: NORMAN});
  await pollStorms(server.context);
  server.clock.advance(2 * MINUTE_MS);
  server.noaa.overrides.set(`${DIRECTORY_PATH}MRMS`, response);

  await expect(pollStorms(server.context)).rejects.toThrow();

  expect((await loadStormFile(server.context.database)).storms).toHaveLength(1);
});

test('ignores a listed file whose name is in the future', async ({server}) => {
  const body = JSON.stringify(buildProbSevereFile([], TEST_START_TIME));
  server.noaa.overrides.set(DIRECTORY_PATH + FIRST_FILE_NAME, {status: 200, body});
  server.noaa.overrides.set(DIRECTORY_PATH, {
    status: 200,
    body: `${FIRST_FILE_NAME} MRMS_PROBSEVERE_20370101_000000.json`,
  });

  await pollStorms(server.context);

  expect(await loadStormFile(server.context.database)).toMatchObject({validAt: TEST_START_TIME});
});

test('records no success while the directory lists no new file', async ({server}) => {
  await pollStorms(server.context);
  server.noaa.overrides.set(DIRECTORY_PATH, {status: 200, body: FIRST_FILE_NAME});
  server.clock.advance(10 * MINUTE_MS);

  await pollStorms(server.context);

  expect(await loadLastSuccessTime(server)).toEqual(TEST_START_TIME);
});

test('records no success for a new file that is 30 minutes old', async ({server}) => {
  const body = JSON.stringify(buildProbSevereFile([], subMinutes(TEST_START_TIME, 30)));
  server.noaa.overrides.set(DIRECTORY_PATH + FIRST_FILE_NAME, {status: 200, body});

  await pollStorms(server.context);

  expect(await loadLastSuccessTime(server)).toBeNull();
});

test('fails when the directory lists no file', async ({server}) => {
  server.noaa.overrides.set(DIRECTORY_PATH, {status: 200, body: '<html>Maintenance</html>'});

  await expect(pollStorms(server.context)).rejects.toThrow('lists no current file');
});
