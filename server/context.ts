import type {Platform} from '@hail/common/schemas/devices';
import type {Mailer} from './accounts/mailer';
import type {StoreClients} from './billing/storeClient';
import type {Database} from './database/connection';
import {createRefreshQueues, type RefreshQueues} from './forecasts/refreshQueue';
import {createMetrics, type Metrics} from './http/metrics';
import {BackgroundTasks} from './jobs/backgroundTasks';
import type {Logger} from './logger';
import {createWeatherCache, type WeatherCache} from './monitoring/weatherCache';
import {createNoaaClients, type NoaaClients} from './noaa/noaaClient';
import type {PushSender} from './notifications/transports/pushSender';
import type {Settings} from './settings';

/** What an entry point supplies: main.ts passes the real adapters. */
export interface ServerDependencies {
  settings: Settings;
  database: Database;
  logger: Logger;
  getNow: () => Date;
  mailer: Mailer;
  pushSenders: Partial<Record<Platform, PushSender>>;
  storeClients: StoreClients;
}

/** Everything that routes, jobs and workers use. One exists per process. */
export interface ServerContext extends ServerDependencies {
  noaa: NoaaClients;
  weather: WeatherCache;
  refreshQueues: RefreshQueues;
  metrics: Metrics;
  backgroundTasks: BackgroundTasks;
}

export function createServerContext(dependencies: ServerDependencies): ServerContext {
  const {settings, database, logger} = dependencies;
  const backgroundTasks = new BackgroundTasks(logger);
  return {
    ...dependencies,
    noaa: createNoaaClients(settings, backgroundTasks.stopSignal),
    weather: createWeatherCache(database),
    refreshQueues: createRefreshQueues(),
    metrics: createMetrics(dependencies),
    backgroundTasks,
  };
}
