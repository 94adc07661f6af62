import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@hail/common/durations';
import {platformSchema} from '@hail/common/schemas/devices';
import {ACCOUNT_JOBS} from '../accounts/jobs';
import {pollAlerts} from '../alerts/pollAlerts';
import {purgeAlerts} from '../alerts/purgeAlerts';
import {BILLING_JOBS} from '../billing/jobs';
import type {ServerContext} from '../context';
import {FORECAST_JOBS} from '../forecasts/jobs';
import {OUTLOOK_JOBS} from '../hail/outlook/jobs';
import {pollStorms} from '../hail/storms/pollStorms';
import {startRiskCycle} from '../monitoring/evaluationQueue';
import {processNextEvaluation} from '../monitoring/evaluationWorker';
import {sendNextPushBatch} from '../notifications/pushWorker';
import {RADAR_JOBS} from '../radar/jobs';
import type {Settings} from '../settings';
import {runSchedule, type ScheduledJob} from './scheduler';
import {runWorkerLoop, type QueueWorker} from './worker';

export function listScheduledJobs(settings: Settings): ScheduledJob[] {
  return [
    {name: 'poll-alerts', intervalMs: settings.ALERT_POLL_INTERVAL_SECONDS * SECOND_MS, run: pollAlerts},
    {name: 'poll-storms', intervalMs: settings.STORM_POLL_INTERVAL_SECONDS * SECOND_MS, run: pollStorms},
    ...FORECAST_JOBS,
    ...OUTLOOK_JOBS,
    ...RADAR_JOBS,
    {name: 'start-risk-cycle', intervalMs: 5 * MINUTE_MS, run: startRiskCycle},
    {name: 'purge-alerts', intervalMs: HOUR_MS, run: purgeAlerts},
    ...ACCOUNT_JOBS,
    ...BILLING_JOBS,
  ];
}

/** In pipeline order: an evaluation queues pushes. */
export const QUEUE_WORKERS: QueueWorker[] = [
  {name: 'evaluate-locations', concurrency: 4, processNext: processNextEvaluation},
  // Each platform has its own workers, so that a slow push service does not delay the other.
  ...platformSchema.options.map((platform): QueueWorker => ({
    name: `send-${platform}-pushes`,
    concurrency: 4,
    processNext: context => sendNextPushBatch(context, platform),
  })),
];

/** Starts the scheduled jobs and the queue workers. `context.backgroundTasks.stop()` ends them. */
export function startBackgroundWork(context: ServerContext): void {
  for (const job of listScheduledJobs(context.settings)) {
    context.backgroundTasks.start(job.name, () => runSchedule(context, job));
  }
  for (const worker of QUEUE_WORKERS) {
    for (let index = 0; index < worker.concurrency; index++) {
      context.backgroundTasks.start(worker.name, () => runWorkerLoop(context, worker));
    }
  }
}
