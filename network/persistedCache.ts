import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {Query, QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type {z} from 'zod';

import {alertListSchema} from '@hail/common/schemas/alerts';
import {forecastSchema} from '@hail/common/schemas/forecasts';
import {locationListSchema} from '@hail/common/schemas/locations';
import {alertPreferencesSchema} from '@hail/common/schemas/preferences';
import type {KeyValueStorage, Unsubscribe} from 'services/types';
import {logger} from 'utils/logger';
import {QUERY_KEYS} from './queryKeys';

export const CACHE_STORAGE_KEY = 'queryCache';

/** The queries that are persisted, by the first element of their key. */
const SCHEMA_BY_QUERY_NAME = new Map<unknown, z.ZodType>([
  [QUERY_KEYS.locations[0], locationListSchema],
  [QUERY_KEYS.alerts[0], alertListSchema],
  [QUERY_KEYS.alertPreferences[0], alertPreferencesSchema],
  [QUERY_KEYS.forecast[0], forecastSchema],
]);

export interface PersistedCache {
  restore: () => Promise<void>;
  /** Writes the cache without the delay of `startSaving`. */
  saveNow: () => Promise<void>;
  /** Writes the cache after each change, at most once a second. */
  startSaving: () => Unsubscribe;
}

/** The library's default would drop the data of a query whose last refresh failed. */
function shouldDehydrateQuery({queryKey, state}: Query): boolean {
  return SCHEMA_BY_QUERY_NAME.has(queryKey[0]) && state.data !== undefined;
}

/** Drops each query whose data does not match its schema, and the errors of the previous launch. */
function deserialize(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const queries = client.clientState.queries
    .filter(({queryKey, state}) => SCHEMA_BY_QUERY_NAME.get(queryKey[0])?.safeParse(state.data).success)
    .map(query => ({...query, state: {...query.state, status: 'success' as const, error: null}}));
  return {...client, clientState: {queries, mutations: []}};
}

export function createPersistedCache(queryClient: QueryClient, storage: KeyValueStorage): PersistedCache {
  const persisterOptions = {storage, key: CACHE_STORAGE_KEY, deserialize};
  const persister = createAsyncStoragePersister(persisterOptions);
  const saveOptions = {queryClient, dehydrateOptions: {shouldDehydrateQuery}};
  return {
    restore: () =>
      persistQueryClientRestore({queryClient, persister, maxAge: Infinity}).catch(() =>
        logger.warn('The query cache is unreadable and was dropped'),
      ),
    // A new persister has no earlier write to throttle against.
    saveNow: () => persistQueryClientSave({...saveOptions, persister: createAsyncStoragePersister(persisterOptions)}),
    startSaving: () => persistQueryClientSubscribe({...saveOptions, persister}),
  };
}
