import {useCallback} from 'react';

import type {UserUpdate} from '@hail/common/schemas/accounts';
import {useEnqueueEdit} from './useEnqueueEdit';

export function useUpdateSettings(): (update: UserUpdate) => void {
  const enqueueEdit = useEnqueueEdit();
  return useCallback(update => enqueueEdit({kind: 'updateSettings', update}), [enqueueEdit]);
}
