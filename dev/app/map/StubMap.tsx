import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';

import type {MapViewProps} from 'components/map/types';

/** The map of screen tests. It loads at once, renders its markers, and exposes its props on the element with test id `map`. */
export function StubMap(props: MapViewProps): ReactElement {
  const {mapStyle, markers, onStyleLoad} = props;
  useEffect(() => onStyleLoad(), [mapStyle, onStyleLoad]);

  return (
    <View testID="map" {...props}>
      {markers.map(({id, content}) => (
        <View key={id}>{content}</View>
      ))}
    </View>
  );
}
