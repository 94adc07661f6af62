import {useDebounce} from 'use-debounce';

import {MAX_GEOCODE_QUERY_LENGTH} from '@hail/common/limits';
import {geocodeResponseSchema, type GeocodeResult} from '@hail/common/schemas/locations';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';

const DEBOUNCE_DELAY_MS = 250;

/** Searches once typing pauses. The previous results stay until the next ones arrive. */
export function useGeocode(text: string): Resource<GeocodeResult[]> {
  const {sendRequest} = useAppData();
  const typedQuery = text.trim().slice(0, MAX_GEOCODE_QUERY_LENGTH);
  const [debouncedQuery] = useDebounce(typedQuery, DEBOUNCE_DELAY_MS);

  return useResource<GeocodeResult[]>({
    queryKey: ['geocode', typedQuery],
    queryFn: async ({signal}) => {
      const query = {query: typedQuery};
      const response = await sendRequest({
        method: 'GET',
        path: '/geocode',
        query,
        schema: geocodeResponseSchema,
        signal,
      });
      return response.results;
    },
    enabled: typedQuery !== '' && typedQuery === debouncedQuery,
    initialData: typedQuery === '' ? [] : undefined,
    // An empty placeholder would read as "no results".
    placeholderData: previousResults => (previousResults?.length === 0 ? undefined : previousResults),
    staleTime: Infinity,
    refetchInterval: false,
  });
}
