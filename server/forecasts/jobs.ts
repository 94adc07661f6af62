// PLACEHOLDER
import type {ScheduledJob} from '../jobs/scheduler';

export const FORECAST_JOBS: ScheduledJob[] = [];
