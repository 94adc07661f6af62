import {SECOND_MS} from '@hail/common/durations';
import type {ServerContext} from '../context';
import {isDatabaseReachable} from '../database/connection';

export interface QueueWorker {
  name: string;
  concurrency: number;
  /** Processes one batch of the queue. Returns false when the queue had nothing to claim. */
  processNext: (context: ServerContext) => Promise<boolean>;
}

/** The mean time between two checks of an idle queue by one process. */
const IDLE_CHECK_INTERVAL_MS = 40;

/**
 * Returns two seconds after the database responds. In that time, batches that were sent during an outage record
 * their results, so that their expired leases are not claimed and sent again.
 */
export async function waitForDatabaseRecovery({database, backgroundTasks}: ServerContext): Promise<void> {
  while (!backgroundTasks.stopSignal.aborted && !(await isDatabaseReachable(database))) {
    await backgroundTasks.sleep(SECOND_MS / 2);
  }
  await backgroundTasks.sleep(2 * SECOND_MS);
}

/** Runs one of the `worker.concurrency` loops of a queue until the process shuts down. */
export async function runWorkerLoop(context: ServerContext, worker: QueueWorker): Promise<void> {
  const {backgroundTasks, logger, metrics} = context;
  while (!backgroundTasks.stopSignal.aborted) {
    try {
      if (!(await worker.processNext(context))) {
        const jitterFactor = 0.5 + Math.random();
        await backgroundTasks.sleep(IDLE_CHECK_INTERVAL_MS * worker.concurrency * jitterFactor);
      }
    } catch (error) {
      metrics.jobFailureCount.inc({job: worker.name});
      logger.error({err: error, job: worker.name}, 'Queue worker failed');
      await waitForDatabaseRecovery(context);
    }
  }
}
