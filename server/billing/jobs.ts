import {MINUTE_MS} from '@hail/common/durations';
import type {ScheduledJob} from '../jobs/scheduler';
import {checkDueSubscriptions} from './checkSubscriptions';
import {processLapses} from './lapses';

/** Each store has its own job, so that an outage of one delays no check of the other. */
export const BILLING_JOBS: ScheduledJob[] = [
  {name: 'check-app-store', intervalMs: MINUTE_MS, run: context => checkDueSubscriptions(context, 'appStore')},
  {name: 'check-google-play', intervalMs: MINUTE_MS, run: context => checkDueSubscriptions(context, 'googlePlay')},
  {name: 'process-lapses', intervalMs: MINUTE_MS, run: processLapses},
];
