import {LRUCache} from 'lru-cache';

import {riskSourceSchema} from '@hail/common/schemas/locations';
import type {AlertIndex} from '../alerts/alertIndex';
import {loadAlertIndex} from '../alerts/messageStore';
import type {Database} from '../database/connection';
import {loadOutlookIndex} from '../hail/outlook/outlookStore';
import type {OutlookIndex} from '../hail/outlook/outlookWindows';
import {loadStormIndex} from '../hail/storms/stormStore';
import type {StormIndex} from '../hail/storms/stormThreat';
import {loadSourceStatuses, type SourceStatuses} from '../noaa/sourceStatus';

/** The national weather in memory: a few hundred alerts, storms and outlook areas. */
export interface WeatherSnapshot {
  alerts: AlertIndex;
  storms: StormIndex;
  outlook: OutlookIndex;
  sources: SourceStatuses;
}

export interface WeatherCache {
  /** Includes every change that was committed before the call. Costs one small query while nothing has changed. */
  getSnapshot: () => Promise<WeatherSnapshot>;
}

export function createWeatherCache(database: Database): WeatherCache {
  function createVersionCache<Index extends object>(
    loadIndex: (database: Database) => Promise<Index>,
  ): LRUCache<number, Index> {
    return new LRUCache<number, Index>({max: 2, ignoreFetchAbort: true, fetchMethod: () => loadIndex(database)});
  }
  const alertCache = createVersionCache(loadAlertIndex);
  const stormCache = createVersionCache(loadStormIndex);
  const outlookCache = createVersionCache(loadOutlookIndex);

  return {
    getSnapshot: async () => {
      const sources = await loadSourceStatuses(database);
      const [alerts, storms, outlook] = await Promise.all([
        alertCache.forceFetch(sources.alerts.version),
        stormCache.forceFetch(sources.storms.version),
        outlookCache.forceFetch(sources.outlook.version),
      ]);
      return {alerts, storms, outlook, sources};
    },
  };
}

export async function isSnapshotCurrent(database: Database, weather: WeatherSnapshot): Promise<boolean> {
  const sources = await loadSourceStatuses(database);
  return riskSourceSchema.options.every(name => sources[name].version === weather.sources[name].version);
}
