import {useCallback} from 'react';

import {useEnqueueEdit} from './useEnqueueEdit';

export function useDeleteLocation(): (locationId: string) => void {
  const enqueueEdit = useEnqueueEdit();
  return useCallback(locationId => enqueueEdit({kind: 'deleteLocation', locationId}), [enqueueEdit]);
}
