import {sql} from 'kysely';
import {expect, vi} from 'vitest';

import {buildNormanAlert, createMonitoredAccount, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';
import {test} from '@hail/dev/testing/serverTest';
import {PRIORITY} from '../notifications/priority';
import {requestEvaluation} from './evaluationQueue';
import {EVALUATION_RETRY_DELAY_MS, processNextEvaluation} from './evaluationWorker';

/** Leaves one evaluation in the queue, to which a Tornado Warning push is due. */
async function queueEvaluation(server) {
  const account = await createMonitoredAccount(server, {enabledTypeCodes: []});
  await publishAlerts(server, buildNormanAlert(server));
  await account.fetchJson('PATCH', '/alert-preferences', {enabledTypeCodes: ['tornado-warning']});
}

async function countAdvisoryLocks(database) {
  const {rows} = await sql`
    SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE locktype = 'advisory' AND datname = current_database()
  `.execute(database);
  return rows.length;
}

test('processes the evaluations behind one that always fails', async ({server}) => {
  await queueEvaluation(server);
  const invalidScope = {type: 'area', polygons: ['invalid'], zoneKeys: [], maxLocationCount: null};
  await requestEvaluation(server.context.database, invalidScope, PRIORITY.extreme);
  await expect(processNextEvaluation(server.context)).rejects.toThrow('polygon');

  await server.drainQueues();

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('retries a failed evaluation after EVALUATION_RETRY_DELAY_MS', async ({server}) => {
  await queueEvaluation(server);
  vi.spyOn(server.context.weather, 'getSnapshot').mockRejectedValueOnce(new Error('Connection timeout'));
  await expect(processNextEvaluation(server.context)).rejects.toThrow('Connection timeout');

  server.clock.advance(EVALUATION_RETRY_DELAY_MS);
  await server.drainQueues();

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('repeats an evaluation whose snapshot is outdated when it gets the user lock', async ({server}) => {
  const outdatedSnapshot = await server.context.weather.getSnapshot();
  await queueEvaluation(server);
  vi.spyOn(server.context.weather, 'getSnapshot').mockResolvedValueOnce(outdatedSnapshot);

  await server.drainQueues();

  expect(listPushTitles(server)).toEqual(['Tornado Warning']);
});

test('holds no user lock while it loads the snapshot', async ({server}) => {
  const {database, weather} = server.context;
  await queueEvaluation(server);
  let lockCount;
  vi.spyOn(weather, 'getSnapshot').mockImplementationOnce(async () => {
    lockCount = await countAdvisoryLocks(database);
    return weather.getSnapshot();
  });

  await processNextEvaluation(server.context);

  expect(lockCount).toBe(0);
});
