import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {RootNavigation} from 'routes';
import {Button} from 'components/content/Button';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {IllustratedState} from 'components/content/IllustratedState';
import {useLocations} from 'hooks/useLocations';
import {isCurrent, type Freshness} from 'utils/freshness';

/** An empty list is an all-clear only when it is current and every location is monitored. */
export function NoAlertsState({freshness, onRetry}: {freshness: Freshness; onRetry: () => unknown}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const locations = useLocations().data;
  if (locations?.length === 0) {
    return (
      <IllustratedState
        illustration="location"
        title="No locations to watch"
        message="Alerts for the places you save will appear here.">
        <Button icon="add" label="Add a location" onPress={() => navigation.navigate('LocationEditor')} />
      </IllustratedState>
    );
  }
  if (!isCurrent(freshness) || locations?.some(({isMonitored}) => !isMonitored)) {
    return (
      <>
        <FreshnessNotice freshness={freshness} />
        <IllustratedState
          illustration={freshness.isOffline ? 'offline' : 'error'}
          title="Can’t check for alerts"
          message="There may be alerts that we can’t show yet. If the sky looks threatening, check local radio or TV.">
          <Button variant="secondary" icon="refresh" label="Try again" onPress={() => onRetry()} />
        </IllustratedState>
      </>
    );
  }
  return (
    <>
      <IllustratedState
        illustration="clearSky"
        title="No alerts"
        message="Nothing has been issued for your locations in the last 48 hours."
      />
      <FreshnessNotice freshness={freshness} />
    </>
  );
}
