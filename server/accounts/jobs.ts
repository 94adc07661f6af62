// PLACEHOLDER
import type {ScheduledJob} from '../jobs/scheduler';

export const ACCOUNT_JOBS: ScheduledJob[] = [];
