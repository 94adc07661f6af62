import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import type {MapViewProps} from 'components/map/types';
import {BaseMap} from './BaseMap';
import {buildAreaPath} from './outlines';
import {RadarTiles} from './RadarTiles';
import {TownLabels} from './TownLabels';
import {projectItems, type Viewport} from './viewport';

const MARKER_BOX_WIDTH = 300;

type Props = Pick<MapViewProps, 'mapStyle' | 'markers' | 'areas' | 'radarLayers'> & {viewport: Viewport};

export function MapCanvas({viewport, mapStyle, markers, areas, radarLayers}: Props): ReactElement {
  return (
    <View testID={`map-style-${mapStyle}`} style={styles.canvas}>
      <Svg width={viewport.width} height={viewport.height} aria-hidden>
        <BaseMap viewport={viewport} mapStyle={mapStyle} />
        {radarLayers?.map(layer => (
          <RadarTiles key={layer.time} viewport={viewport} layer={layer} />
        ))}
        {mapStyle !== 'satellite' && <TownLabels viewport={viewport} isOnImagery={mapStyle === 'hybrid'} />}
        {areas?.map(({id, geometry, color, fillOpacity, isDashed}) => {
          const path = buildAreaPath(viewport, geometry);
          return (
            <G key={id} strokeLinejoin="round">
              <Path
                d={path}
                fill={color}
                fillOpacity={fillOpacity}
                fillRule="evenodd"
                stroke="white"
                strokeWidth={4.5}
              />
              <Path
                d={path}
                fill="none"
                stroke={color}
                strokeWidth={2.5}
                strokeDasharray={isDashed ? '5 5' : undefined}
              />
            </G>
          );
        })}
      </Svg>
      {projectItems(viewport, markers).map(({id, x, y, anchor, content}) => (
        <View
          key={id}
          style={[
            styles.marker,
            {left: x - MARKER_BOX_WIDTH / 2},
            anchor === 'top' ? {top: y} : {bottom: viewport.height - y},
          ]}>
          {content}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {pointerEvents: 'none'},
  marker: {position: 'absolute', width: MARKER_BOX_WIDTH, alignItems: 'center'},
});
