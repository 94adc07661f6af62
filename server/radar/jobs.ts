// PLACEHOLDER
import type {ScheduledJob} from '../jobs/scheduler';

export const RADAR_JOBS: ScheduledJob[] = [];
