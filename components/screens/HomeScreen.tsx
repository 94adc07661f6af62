import {useLayoutEffect, useState, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {useAnimatedRef} from 'react-native-reanimated';

import {MAX_LOCATION_COUNT} from '@hail/common/limits';
import type {TabScreenProps} from 'routes';
import {Button} from 'components/content/Button';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {IllustratedState} from 'components/content/IllustratedState';
import {PendingResourceState} from 'components/content/PendingResourceState';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {ScrollScreen} from 'components/core/Screen';
import {HomeHeaderActions, LOCATION_LIMIT_TEXT} from 'components/locations/HomeHeaderActions';
import {HomeNotices} from 'components/locations/HomeNotices';
import {LocationList} from 'components/locations/LocationList';
import {ThreatSummary} from 'components/locations/ThreatSummary';
import {useLocationStatuses} from 'components/locations/useLocationStatuses';
import {Text} from 'components/text/Text';
import {isCurrent} from 'utils/freshness';

export function HomeScreen({navigation}: TabScreenProps<'Home'>): ReactElement {
  const {resource, statuses, freshness} = useLocationStatuses();
  const [isReordering, setIsReordering] = useState(false);
  const scrollRef = useAnimatedRef<ScrollView>();
  const locationCount = statuses.length;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        locationCount > 0 && (
          <HomeHeaderActions
            locationCount={locationCount}
            isReordering={isReordering}
            onToggleReordering={() => setIsReordering(!isReordering)}
            onAdd={() => navigation.navigate('LocationEditor')}
          />
        ),
    });
  }, [navigation, locationCount, isReordering]);

  return (
    <ScrollScreen ref={scrollRef} refreshControl={<PullToRefresh onRefresh={resource.refresh} />}>
      <ThreatSummary statuses={statuses} />
      <HomeNotices />
      {resource.status !== 'ready' && <PendingResourceState resource={resource} subject="your locations" />}
      {resource.status === 'ready' && locationCount === 0 && (
        <IllustratedState
          illustration="location"
          title="Add your first location"
          message="Save the places where you park, and we’ll warn you before hail gets there.">
          <Button icon="add" label="Add location" onPress={() => navigation.navigate('LocationEditor')} />
        </IllustratedState>
      )}
      {locationCount > 0 && (
        <>
          {!isCurrent(freshness) && <FreshnessNotice freshness={freshness} />}
          {isReordering && (
            <Text variant="small" isSecondary align="center">
              Hold and drag a location, or use the arrows.
            </Text>
          )}
          <LocationList statuses={statuses} isReordering={isReordering} scrollRef={scrollRef} />
          {locationCount >= MAX_LOCATION_COUNT && (
            <Text variant="small" isSecondary align="center">
              {LOCATION_LIMIT_TEXT}
            </Text>
          )}
          {isCurrent(freshness) && <FreshnessNotice freshness={freshness} />}
        </>
      )}
    </ScrollScreen>
  );
}
