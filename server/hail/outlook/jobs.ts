import {MINUTE_MS} from '@hail/common/durations';
import type {ScheduledJob} from '../../jobs/scheduler';
import {pollOutlookImage} from './pollOutlookImage';
import {pollOutlooks} from './pollOutlooks';

export const OUTLOOK_JOBS: ScheduledJob[] = [
  {name: 'poll-outlooks', intervalMs: 2 * MINUTE_MS, run: pollOutlooks},
  {name: 'poll-outlook-image', intervalMs: 5 * MINUTE_MS, run: pollOutlookImage},
];
