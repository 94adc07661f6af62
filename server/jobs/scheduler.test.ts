import {expect, vi} from 'vitest';

import {test} from '@hail/dev/testing/serverTest';
import {runJobIfDue, runSchedule} from './scheduler';

const INTERVAL_MS = 30_000;

function buildJob(run = async () => {}) {
  return {name: 'job', intervalMs: INTERVAL_MS, run: vi.fn(run)};
}

test('runs a job once per interval across two processes', async ({startServer}) => {
  const servers = [await startServer(), await startServer()];
  const job = buildJob();

  for (let intervalIndex = 0; intervalIndex < 3; intervalIndex++) {
    for (const server of servers) {
      await runJobIfDue(server.context, job);
      server.clock.advance(INTERVAL_MS);
    }
  }

  expect(job.run).toHaveBeenCalledTimes(3);
});

test('does not start a job that another process is still running', async ({startServer}) => {
  const [first, second] = [await startServer(), await startServer()];
  second.clock.advance(INTERVAL_MS);
  const overlappingJob = buildJob();

  await runJobIfDue(
    first.context,
    buildJob(() => runJobIfDue(second.context, overlappingJob)),
  );

  expect(overlappingJob.run).not.toHaveBeenCalled();
});

test('releases the lock of a job that failed', async ({startServer}) => {
  const [first, second] = [await startServer(), await startServer()];
  second.clock.advance(INTERVAL_MS);
  const job = buildJob();
  job.run.mockRejectedValueOnce(new Error('Job failed'));
  await expect(runJobIfDue(first.context, job)).rejects.toThrow('Job failed');

  await runJobIfDue(second.context, job);

  expect(job.run).toHaveBeenCalledTimes(2);
});

test('keeps the schedule of a job that fails', async ({startServer}) => {
  const {context} = await startServer({dependencies: {getNow: () => new Date()}});
  const job = {...buildJob(() => Promise.reject(new Error('Job failed'))), intervalMs: 10};

  context.backgroundTasks.start(job.name, () => runSchedule(context, job));

  await expect.poll(() => job.run.mock.calls.length, {timeout: 30_000}).toBeGreaterThan(1);
});
