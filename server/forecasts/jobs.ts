import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import type {ScheduledJob} from '../jobs/scheduler';
import {purgeForecasts} from './purgeForecasts';
import {retryPointLookups} from './retryPointLookups';

export const FORECAST_JOBS: ScheduledJob[] = [
  {name: 'retry-point-lookups', intervalMs: MINUTE_MS, run: retryPointLookups},
  {name: 'purge-forecasts', intervalMs: HOUR_MS, run: purgeForecasts},
];
