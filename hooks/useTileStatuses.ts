import {queryOptions, useQueries} from '@tanstack/react-query';
import axios from 'axios';

import {REQUEST_TIMEOUT_MS} from 'network/apiClient';
import {createRefetchInterval} from 'network/queryClient';

export type TileStatus = 'pending' | 'success' | 'error';

/**
 * Requests the radar tile at each of `urls`. Mapbox does not report a slow or failed tile on Android and just leaves
 * it blank, which would look like clear weather.
 */
export function useTileStatuses(urls: string[]): TileStatus[] {
  const results = useQueries({
    queries: urls.map(url =>
      queryOptions({
        queryKey: ['radarTile', url],
        queryFn: async ({signal}) =>
          (await axios.get(url, {responseType: 'arraybuffer', timeout: REQUEST_TIMEOUT_MS, signal})).status,
        staleTime: Infinity,
        refetchInterval: createRefetchInterval(Infinity),
      }),
    ),
  });
  // A query's own status returns to pending during each retry; a failed tile stays failed until one succeeds.
  return results.map(({isSuccess, isFetchedAfterMount}) => {
    if (isSuccess) {
      return 'success';
    }
    return isFetchedAfterMount ? 'error' : 'pending';
  });
}
