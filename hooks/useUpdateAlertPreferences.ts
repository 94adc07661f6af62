import {useCallback} from 'react';

import type {AlertPreferencesUpdate} from '@hail/common/schemas/preferences';
import {useEnqueueEdit} from './useEnqueueEdit';

export function useUpdateAlertPreferences(): (update: AlertPreferencesUpdate) => void {
  const enqueueEdit = useEnqueueEdit();
  return useCallback(update => enqueueEdit({kind: 'updatePreferences', update}), [enqueueEdit]);
}
