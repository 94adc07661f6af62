// PLACEHOLDER
import type {ScheduledJob} from '../jobs/scheduler';

export const BILLING_JOBS: ScheduledJob[] = [];
