import {useEffect, useMemo, useState, type ReactElement, type WheelEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDebouncedCallback} from 'use-debounce';

import type {MapBounds, MapViewProps, Point, Size} from 'components/map/types';
import {MapCanvas} from './MapCanvas';
import {fitViewport, getZoom, panViewport, resizeViewport, toPosition, zoomViewport, type Viewport} from './viewport';
import {ZoomButtons} from './ZoomButtons';

const CAMERA_IDLE_DELAY_MS = 200;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** The map of the development app: state and county outlines and towns on react-native-svg, with no map provider. */
export function FakeMap(props: MapViewProps): ReactElement {
  const {accessibilityLabel, mapStyle, onStyleLoad} = props;
  const [size, setSize] = useState<Size>();
  useEffect(() => onStyleLoad(), [mapStyle, onStyleLoad]);

  return (
    <View
      testID="map"
      aria-label={accessibilityLabel}
      style={[StyleSheet.absoluteFill, styles.clip]}
      // A browser reports a width of 0 while another screen covers this one.
      onLayout={({nativeEvent: {layout}}) => setSize(layout.width > 0 ? layout : size)}>
      {size && <InteractiveMap {...props} size={size} />}
    </View>
  );
}

function InteractiveMap({
  size,
  bounds,
  insets,
  onPress,
  onCameraIdle,
  ...canvasProps
}: MapViewProps & {size: Size}): ReactElement {
  // A gesture overrides the fitted viewport until `bounds` changes.
  const [override, setOverride] = useState<{bounds: MapBounds; viewport: Viewport}>();
  const viewport = useMemo(
    () => (override?.bounds === bounds ? resizeViewport(override.viewport, size) : fitViewport(bounds, size, insets)),
    [override, bounds, size, insets],
  );
  const centerPoint = {x: size.width / 2, y: size.height / 2};

  const reportCamera = useDebouncedCallback((idleViewport: Viewport) => {
    onCameraIdle?.({center: toPosition(idleViewport, centerPoint), zoom: getZoom(idleViewport)});
  }, CAMERA_IDLE_DELAY_MS);
  useEffect(() => reportCamera(viewport), [reportCamera, viewport]);

  function updateViewport(update: (current: Viewport) => Viewport): void {
    setOverride(current => ({
      bounds,
      viewport: update(current?.bounds === bounds ? resizeViewport(current.viewport, size) : viewport),
    }));
  }

  function zoomAt(focalPoint: Point, factor: number): void {
    updateViewport(current => zoomViewport(current, factor, focalPoint));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({changeX, changeY}) => updateViewport(current => panViewport(current, {x: changeX, y: changeY})));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({focalX, focalY, scaleChange}) => zoomAt({x: focalX, y: focalY}, scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(point => onPress?.(toPosition(viewport, point)));

  // react-native-web forwards onWheel, which React Native's prop types do not declare.
  const wheelProps = {
    onWheel: ({nativeEvent: {offsetX, offsetY, deltaY}}: WheelEvent) =>
      zoomAt({x: offsetX, y: offsetY}, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)),
  };

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View collapsable={false} {...wheelProps}>
          <MapCanvas {...canvasProps} viewport={viewport} />
        </View>
      </GestureDetector>
      <ZoomButtons insets={insets} onZoom={factor => zoomAt(centerPoint, factor)} />
    </>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
});
