import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {RadarFrame} from '@hail/common/schemas/radar';
import {LoadFailureState} from 'components/content/LoadFailureState';
import {Screen, ScrollScreen} from 'components/core/Screen';
import {HStack, VStack} from 'components/core/Stack';
import {useScreenInsets} from 'components/core/useScreenInsets';
import {MapOverlayButton} from 'components/map/MapOverlay';
import {MapStyleToggle} from 'components/map/MapStyleToggle';
import {findCenterTile} from 'components/map/tiles';
import type {MapCamera, MapStyle} from 'components/map/types';
import {useStyleLoadTimeout} from 'components/map/useStyleLoadTimeout';
import {useServices} from 'hooks/useServices';
import {MIN_TARGET_SIZE, SPACING} from 'theme';
import {PlaybackControls} from './PlaybackControls';
import type {RadarTarget} from './radarBounds';
import {RadarLegend} from './RadarLegend';
import {RadarNotice} from './RadarNotice';
import {useRadarFeatures} from './useRadarFeatures';
import {useRadarPlayback} from './useRadarPlayback';

/** Assumed until the map has reported its camera. */
const WORLD_CAMERA: MapCamera = {center: {lat: 0, lon: 0}, zoom: 0};

interface RadarMapProps {
  frames: RadarFrame[];
  isStale: boolean;
  target: RadarTarget;
  isVisible: boolean;
  onClearTarget: () => void;
  onRetry: () => void;
}

export function RadarMap({frames, isStale, target, isVisible, onClearTarget, onRetry}: RadarMapProps): ReactElement {
  const {MapView} = useServices();
  const [mapStyle, setMapStyle] = useState<MapStyle>('standard');
  const [camera, setCamera] = useState(WORLD_CAMERA);
  const [bottomControlsHeight, setBottomControlsHeight] = useState(0);
  const {hasTimedOut, onStyleLoad} = useStyleLoadTimeout(mapStyle);
  const {bounds, markers, areas, isStormTrackingDelayed} = useRadarFeatures(target, camera, isVisible);
  const playback = useRadarPlayback(frames, findCenterTile(camera), isVisible);
  const frame = frames[playback.frameIndex];

  const {top, right, bottom, left} = useScreenInsets();
  const mapInsets = useMemo(
    () => ({
      // The extra space is for the label above the northernmost pin.
      top: top + MIN_TARGET_SIZE + 2 * SPACING.sm + SPACING.xl,
      right: right + SPACING.sm,
      bottom: bottom + bottomControlsHeight + 2 * SPACING.sm,
      left: left + SPACING.sm,
    }),
    [top, right, bottom, left, bottomControlsHeight],
  );

  if (!frame || hasTimedOut || playback.hasFailed) {
    return (
      <ScrollScreen>
        <LoadFailureState subject="the radar" isOffline={false} onRetry={onRetry} />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <MapView
        accessibilityLabel="Radar map"
        mapStyle={mapStyle}
        bounds={bounds}
        insets={mapInsets}
        markers={markers}
        areas={areas}
        radarLayers={playback.layers}
        onCameraIdle={setCamera}
        onStyleLoad={onStyleLoad}
      />
      <View style={[styles.controls, styles.passThrough, {top, right, bottom, left}]}>
        <VStack gap="sm" style={styles.passThrough}>
          <HStack gap="sm" justify="space-between" style={styles.passThrough}>
            <MapStyleToggle value={mapStyle} onChange={setMapStyle} />
            <MapOverlayButton icon="scan" label="Show all my locations" onPress={onClearTarget} />
          </HStack>
          <RadarNotice
            isFrameMissing={playback.frameStatus === 'error'}
            isRadarDelayed={isStale}
            isStormTrackingDelayed={isStormTrackingDelayed}
          />
        </VStack>
        <HStack
          wrap
          gap="sm"
          align="stretch"
          onLayout={({nativeEvent}) => setBottomControlsHeight(nativeEvent.layout.height)}>
          <RadarLegend areas={areas} />
          <PlaybackControls playback={playback} frameCount={frames.length} frameTime={frame.time} />
        </HStack>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {position: 'absolute', justifyContent: 'space-between', padding: SPACING.sm},
  passThrough: {pointerEvents: 'box-none'},
});
