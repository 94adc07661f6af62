import {useLayoutEffect, type ReactElement} from 'react';

import type {RootScreenProps} from 'routes';
import {IconButton} from 'components/content/IconButton';
import {IllustratedState} from 'components/content/IllustratedState';
import {PendingResourceState} from 'components/content/PendingResourceState';
import {Screen, ScrollScreen} from 'components/core/Screen';
import {LocationDeletedState} from 'components/locations/LocationDeletedState';
import {LocationWeather} from 'components/locations/LocationWeather';
import {useLocationStatuses} from 'components/locations/useLocationStatuses';

export function LocationDetailScreen({navigation, route}: RootScreenProps<'LocationDetail'>): ReactElement {
  const {locationId} = route.params;
  const {resource, statuses, freshness} = useLocationStatuses(locationId);
  const [status] = statuses;
  const name = status?.name;

  useLayoutEffect(() => {
    if (name !== undefined) {
      navigation.setOptions({
        title: name,
        headerRight: () => (
          <IconButton
            icon="create-outline"
            label="Edit location"
            onPress={() => navigation.navigate('LocationEditor', {locationId})}
          />
        ),
      });
    }
  }, [navigation, locationId, name]);

  if (status === undefined) {
    return (
      <ScrollScreen>
        {resource.status === 'ready' ? (
          <LocationDeletedState onGoHome={() => navigation.popTo('Tabs', {screen: 'Home'})} />
        ) : (
          <PendingResourceState resource={resource} subject="this location" />
        )}
      </ScrollScreen>
    );
  }
  if (status.risk === 'unmonitored') {
    return (
      <ScrollScreen>
        <IllustratedState
          illustration="offline"
          title="Not monitored yet"
          message="This location is saved on your phone. Its alerts and forecast start when you’re back online."
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <LocationWeather status={status} statusFreshness={freshness} refreshStatus={resource.refresh} />
    </Screen>
  );
}
