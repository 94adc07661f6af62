import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {MINUTE_MS, SECOND_MS} from '@hail/common/durations';
import {locationListSchema, type Location, type LocationList} from '@hail/common/schemas/locations';
import {applyLocationEdits, isLocationEdit, type SavedLocation} from 'network/edits/applyEdits';
import {createRefetchInterval} from 'network/queryClient';
import {QUERY_KEYS} from 'network/queryKeys';
import {selectEdits} from 'stores/editStore';
import {useAccessLevel} from './useAccessLevel';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';
import {useUserId} from './useUserId';

const NEW_LOCATION_INTERVAL_MS = 5 * SECOND_MS;

/** The server fetches the conditions of a new location in the background, normally within seconds. */
function isAwaitingConditions({conditions, createdAt}: Location): boolean {
  return conditions === null && Math.abs(Date.now() - Date.parse(createdAt)) < MINUTE_MS;
}

/** Returns the account's locations with the queued edits applied. */
export function useLocations(): Resource<SavedLocation[]> {
  const {sendRequest, editStore} = useAppData();
  const userId = useUserId();
  const edits = useStore(
    editStore,
    useShallow(state => selectEdits(state, userId).filter(isLocationEdit)),
  );
  return useResource({
    queryKey: QUERY_KEYS.locations,
    queryFn: ({signal}) => sendRequest({method: 'GET', path: '/locations', schema: locationListSchema, signal}),
    select: useCallback(({locations}: LocationList) => applyLocationEdits(locations, edits), [edits]),
    enabled: useAccessLevel() === 'entitled',
    refetchInterval: query => {
      const hasNewLocation = query.state.data?.locations.some(isAwaitingConditions);
      return createRefetchInterval(hasNewLocation ? NEW_LOCATION_INTERVAL_MS : MINUTE_MS)(query);
    },
  });
}
