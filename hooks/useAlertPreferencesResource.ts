import {MINUTE_MS} from '@hail/common/durations';
import {alertPreferencesSchema} from '@hail/common/schemas/preferences';
import {createRefetchInterval} from 'network/queryClient';
import {QUERY_KEYS} from 'network/queryKeys';
import {useAccessLevel} from './useAccessLevel';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';

/** Loads the preferences and reports only the load state. `useAlertPreference` reads the values. */
export function useAlertPreferencesResource(): Resource<null> {
  const {sendRequest} = useAppData();
  return useResource({
    queryKey: QUERY_KEYS.alertPreferences,
    queryFn: ({signal}) =>
      sendRequest({method: 'GET', path: '/alert-preferences', schema: alertPreferencesSchema, signal}),
    select: () => null,
    enabled: useAccessLevel() === 'entitled',
    refetchInterval: createRefetchInterval(15 * MINUTE_MS),
  });
}
