import type {UseQueryOptions} from '@tanstack/react-query';

import {MINUTE_MS} from '@hail/common/durations';
import {forecastSchema, type Forecast} from '@hail/common/schemas/forecasts';
import type {AppData} from 'network/appData';
import type {SavedLocation} from 'network/edits/applyEdits';
import {UnreachableError} from 'network/errors';
import {createRefetchInterval} from 'network/queryClient';
import {QUERY_KEYS} from 'network/queryKeys';
import {useAppData} from './useAppData';
import {useLocation} from './useLocation';
import {useResource, type Resource} from './useResource';

const PREFETCH_INTERVAL_MS = 15 * MINUTE_MS;

/** The key holds the position, so that a moved location never shows the forecast of its previous position. */
export function buildForecastQuery(
  {sendRequest}: AppData,
  locationId: string,
  location: SavedLocation | undefined,
): UseQueryOptions<Forecast> {
  const isMonitored = location?.isMonitored === true;
  return {
    queryKey: [...QUERY_KEYS.forecast, locationId, location?.lat, location?.lon],
    // `refetch` ignores `enabled`, and the server would return the forecast of the previous position.
    queryFn: ({signal}) =>
      isMonitored
        ? sendRequest({method: 'GET', path: `/locations/${locationId}/forecast`, schema: forecastSchema, signal})
        : Promise.reject(new UnreachableError(`The position of location ${locationId} has not reached the server`)),
    enabled: isMonitored,
    staleTime: PREFETCH_INTERVAL_MS,
    refetchInterval: createRefetchInterval(PREFETCH_INTERVAL_MS),
  };
}

/** A forecast on screen refreshes as often as the hail risk beside it. */
export function useForecast(locationId: string): Resource<Forecast> {
  const query = buildForecastQuery(useAppData(), locationId, useLocation(locationId));
  return useResource({...query, staleTime: 0, refetchInterval: createRefetchInterval(MINUTE_MS)});
}
