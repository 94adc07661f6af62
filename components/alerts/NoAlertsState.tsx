import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {RootNavigation} from 'routes';
import {Button} from 'components/content/Button';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {IllustratedState} from 'components/content/IllustratedState';
import {ThreatSummary} from 'components/locations/ThreatSummary';
import {useLocationStatuses} from 'components/locations/useLocationStatuses';
import {isCurrent, type Freshness} from 'utils/freshness';

/** An empty list is an all-clear only when it is current and every location is monitored and has no hail risk. */
export function NoAlertsState({freshness, onRetry}: {freshness: Freshness; onRetry: () => unknown}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const {resource, statuses} = useLocationStatuses();
  if (resource.data?.length === 0) {
    return (
      <IllustratedState
        illustration="location"
        title="No locations to watch"
        message="Alerts for the places you save will appear here.">
        <Button icon="add" label="Add location" onPress={() => navigation.navigate('LocationEditor')} />
      </IllustratedState>
    );
  }
  if (!isCurrent(freshness) || statuses.some(({risk}) => risk === 'unmonitored')) {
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
  // A hail risk has no alert when early hail is off, or when its notification was suppressed as a repeat.
  if (statuses.some(({reason}) => reason !== null)) {
    return (
      <>
        <ThreatSummary statuses={statuses} />
        <IllustratedState
          illustration="error"
          title="No official alerts"
          message="Hail can fall before the weather service issues a warning."
        />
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
