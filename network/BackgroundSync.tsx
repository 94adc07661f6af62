import {useQueries, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {MINUTE_MS} from '@hail/common/durations';
import {useAccessLevel} from 'hooks/useAccessLevel';
import {useAlertPreferencesResource} from 'hooks/useAlertPreferencesResource';
import {useAlerts} from 'hooks/useAlerts';
import {useAppData} from 'hooks/useAppData';
import {buildForecastQuery} from 'hooks/useForecast';
import {useLocations} from 'hooks/useLocations';
import {usePushPermission} from 'hooks/usePushPermission';
import {createRefetchInterval} from './queryClient';
import {QUERY_KEYS} from './queryKeys';
import {refreshUser} from './session';

function usePushPrompt(hasLocations: boolean): void {
  const {permission, enableNotifications} = usePushPermission();
  const shouldPrompt = hasLocations && permission === 'undetermined';
  useEffect(() => {
    if (shouldPrompt) {
      enableNotifications();
    }
  }, [shouldPrompt, enableNotifications]);
}

/** Keeps everything that must be readable offline current, whichever screen is open. */
export function BackgroundSync(): null {
  const appData = useAppData();
  const accessLevel = useAccessLevel();
  const {data: savedLocations = []} = useLocations();
  const locations = accessLevel === 'entitled' ? savedLocations : [];

  useQuery({
    queryKey: QUERY_KEYS.user,
    queryFn: ({signal}) => refreshUser(appData, signal),
    enabled: accessLevel !== 'signedOut',
    refetchInterval: createRefetchInterval(5 * MINUTE_MS),
  });
  useAlerts();
  useAlertPreferencesResource();
  useQueries({queries: locations.map(location => buildForecastQuery(appData, location.id, location))});
  usePushPrompt(locations.length > 0);
  return null;
}
