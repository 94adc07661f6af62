import type {ServerContext} from '@hail/server/context';
import {listScheduledJobs, QUEUE_WORKERS} from '@hail/server/jobs/backgroundWork';

/** Processes evaluations and pushes until neither queue has anything to claim. */
export async function drainQueues(context: ServerContext): Promise<void> {
  let hasProcessedBatch = true;
  while (hasProcessedBatch) {
    hasProcessedBatch = false;
    for (const worker of QUEUE_WORKERS) {
      while (await worker.processNext(context)) {
        hasProcessedBatch = true;
      }
    }
  }
}

/** Runs every scheduled job once, due or not, then drains the queues. A failing job is logged, as in production. */
export async function runCycle(context: ServerContext): Promise<void> {
  for (const job of listScheduledJobs(context.settings)) {
    await job
      .run(context)
      .catch((error: unknown) => context.logger.error({err: error, job: job.name}, 'Scheduled job failed'));
  }
  await drainQueues(context);
}
