import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {locationListSchema, type LocationList} from '@hail/common/schemas/locations';
import {applyLocationEdits, isLocationEdit, type SavedLocation} from 'network/edits/applyEdits';
import {QUERY_KEYS} from 'network/queryKeys';
import {selectEdits} from 'stores/editStore';
import {useAccessLevel} from './useAccessLevel';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';
import {useUserId} from './useUserId';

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
  });
}
