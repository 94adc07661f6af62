// PLACEHOLDER
import type {ScheduledJob} from '../../jobs/scheduler';

export const OUTLOOK_JOBS: ScheduledJob[] = [];
