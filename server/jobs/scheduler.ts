import {sql} from 'kysely';

import {SECOND_MS} from '@hail/common/durations';
import type {ServerContext} from '../context';
import {LOCK_NAMESPACES} from '../database/advisoryLocks';
import type {Database} from '../database/connection';

export interface ScheduledJob {
  name: string;
  intervalMs: number;
  run: (context: ServerContext) => Promise<void>;
}

/** A job with a longer interval is checked this often, so that a run missed in a database outage starts after it. */
const MAX_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** Records the current interval in the job's last-run row. Returns false when it is already recorded. */
async function claimInterval(database: Database, job: ScheduledJob, now: Date): Promise<boolean> {
  const intervalStartedAt = new Date(now.getTime() - (now.getTime() % job.intervalMs));
  const claimedRow = await database
    .insertInto('jobRuns')
    .values({name: job.name, intervalStartedAt})
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({intervalStartedAt})
        .where('jobRuns.intervalStartedAt', '<', intervalStartedAt),
    )
    .returning('name')
    .executeTakeFirst();
  return claimedRow !== undefined;
}

/** Runs `job` unless another process is running it or has started it in the current interval. */
export async function runJobIfDue(context: ServerContext, job: ScheduledJob): Promise<void> {
  const lockKey = sql`${LOCK_NAMESPACES.job}, hashtext(${job.name})`;
  await context.database.connection().execute(async connection => {
    const {rows} = await sql<{isLocked: boolean}>`SELECT pg_try_advisory_lock(${lockKey}) AS is_locked`.execute(
      connection,
    );
    if (!rows[0]?.isLocked) {
      return;
    }
    try {
      if (await claimInterval(connection, job, context.getNow())) {
        await job.run(context);
      }
    } finally {
      await sql`SELECT pg_advisory_unlock(${lockKey})`.execute(connection);
    }
  });
}

/** Calls `runJobIfDue` now and at the start of each interval, until the process shuts down. */
export async function runSchedule(context: ServerContext, job: ScheduledJob): Promise<void> {
  const {backgroundTasks, logger, metrics} = context;
  const checkIntervalMs = Math.min(job.intervalMs, MAX_CHECK_INTERVAL_MS);
  while (!backgroundTasks.stopSignal.aborted) {
    const checkedAtMs = context.getNow().getTime();
    await runJobIfDue(context, job).catch((error: unknown) => {
      metrics.jobFailureCount.inc({job: job.name});
      logger.error({err: error, job: job.name}, 'Scheduled job failed');
    });
    const nextCheckAtMs = checkedAtMs - (checkedAtMs % checkIntervalMs) + checkIntervalMs;
    await backgroundTasks.sleep(Math.max(1, nextCheckAtMs - context.getNow().getTime()));
  }
}
