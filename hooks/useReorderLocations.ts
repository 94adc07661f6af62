import {useCallback} from 'react';

import {useEnqueueEdit} from './useEnqueueEdit';

export function useReorderLocations(): (locationIds: string[]) => void {
  const enqueueEdit = useEnqueueEdit();
  return useCallback(locationIds => enqueueEdit({kind: 'reorderLocations', locationIds}), [enqueueEdit]);
}
