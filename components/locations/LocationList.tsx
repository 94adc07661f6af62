import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {AccessibilityInfo, type ScrollView} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type {RootNavigation} from 'routes';
import {useReorderLocations} from 'hooks/useReorderLocations';
import {SPACING} from 'theme';
import {LocationCard} from './LocationCard';
import type {LocationStatus} from './locationStatus';
import {ReorderRow} from './ReorderRow';

/** The library's default of 200 ms takes a slow tap for a drag. */
const DRAG_DELAY_MS = 350;

interface LocationListProps {
  statuses: LocationStatus[];
  isReordering: boolean;
  /** The enclosing scroll view, which scrolls when a drag reaches its edge. */
  scrollRef: AnimatedRef<ScrollView>;
}

export function LocationList({statuses, isReordering, scrollRef}: LocationListProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const reorderLocations = useReorderLocations();

  function moveLocation({id, name}: LocationStatus, toIndex: number): void {
    const otherIds = statuses.map(status => status.id).filter(otherId => otherId !== id);
    reorderLocations([...otherIds.slice(0, toIndex), id, ...otherIds.slice(toIndex)]);
    AccessibilityInfo.announceForAccessibility(`${name} is now ${toIndex + 1} of ${statuses.length}`);
  }

  function renderItem({item, index}: {item: LocationStatus; index: number}): ReactElement {
    return isReordering ? (
      <ReorderRow
        name={item.name}
        index={index}
        rowCount={statuses.length}
        onMove={toIndex => moveLocation(item, toIndex)}
      />
    ) : (
      <LocationCard
        status={item}
        onPress={() => navigation.navigate('LocationDetail', {locationId: item.id})}
        // With a long-press handler, the release that ends a drag does not call `onPress`.
        onLongPress={() => undefined}
        delayLongPress={DRAG_DELAY_MS}
      />
    );
  }

  return (
    <Sortable.Grid
      data={statuses}
      renderItem={renderItem}
      rowGap={isReordering ? SPACING.sm : SPACING.md}
      scrollableRef={scrollRef}
      dragActivationDelay={DRAG_DELAY_MS}
      activeItemScale={1.03}
      enableActiveItemSnap={false}
      overDrag="vertical"
      itemEntering={null}
      // By default a card that grows with a new warning is covered by the next one until that has moved.
      itemsLayoutTransitionMode="reorder"
      onDragEnd={({data, fromIndex, toIndex}) => fromIndex !== toIndex && reorderLocations(data.map(({id}) => id))}
    />
  );
}
