import {matchQuery} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';

import {DEFAULT_ALERT_PREFERENCES} from '@hail/common/alertPreferences';
import type {AlertPreferences} from '@hail/common/schemas/preferences';
import {applyPreferenceEdits} from 'network/edits/applyEdits';
import {QUERY_KEYS} from 'network/queryKeys';
import {selectEdits} from 'stores/editStore';
import {useAppData} from './useAppData';
import {useUserId} from './useUserId';

/**
 * Returns one value of the preferences, with the queued edits applied, and re-renders only when that value changes.
 * The value is meaningful once `useAlertPreferencesResource` is `ready`.
 */
export function useAlertPreference<Value extends boolean | number | string>(
  selectValue: (preferences: AlertPreferences) => Value,
): Value {
  const {queryClient, editStore} = useAppData();
  const userId = useUserId();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromEdits = editStore.subscribe(onChange);
      const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({type, query}) => {
        if (type === 'updated' && matchQuery({queryKey: QUERY_KEYS.alertPreferences}, query)) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromEdits();
        unsubscribeFromCache();
      };
    },
    [queryClient, editStore],
  );

  return useSyncExternalStore(subscribe, () => {
    const preferences = queryClient.getQueryData<AlertPreferences>(QUERY_KEYS.alertPreferences);
    const edits = selectEdits(editStore.getState(), userId);
    return selectValue(applyPreferenceEdits(preferences ?? DEFAULT_ALERT_PREFERENCES, edits));
  });
}
