import {Camera, MapView, MarkerView, type CameraStop, type MapState} from '@rnmapbox/maps';
import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useDebouncedCallback} from 'use-debounce';

import type {Position} from '@hail/common/schemas/primitives';
import {MapboxAreas} from './MapboxAreas';
import {MapboxRadarLayer} from './MapboxRadarLayer';
import {wrapLongitude} from './mercator';
import type {MapStyle, MapViewProps} from './types';

// These are Mapbox's classic styles. Their successors order layers by slot, which @rnmapbox/maps 10.3 ignores on iOS.
const STYLE_URLS: Record<MapStyle, string> = {
  standard: 'mapbox://styles/mapbox/streets-v12',
  satellite: 'mapbox://styles/mapbox/satellite-v9',
  hybrid: 'mapbox://styles/mapbox/satellite-streets-v12',
};
const CAMERA_ANIMATION_MS = 600;
const CAMERA_IDLE_DELAY_MS = 200;
const ANCHOR_POINTS = {top: {x: 0.5, y: 0}, bottom: {x: 0.5, y: 1}};

function toPosition([lon = 0, lat = 0]: number[]): Position {
  return {lat, lon: wrapLongitude(lon)};
}

export function MapboxMap(props: MapViewProps): ReactElement {
  const {mapStyle, bounds, insets, markers, areas, radarLayers, onPress, onCameraIdle} = props;
  const cameraRef = useRef<Camera>(null);
  const [idleCameraStop, setIdleCameraStop] = useState<CameraStop>();
  const isMotionReduced = useReducedMotion();

  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const fittedCameraStop = {bounds: {sw: [bounds.west, bounds.south], ne: [bounds.east, bounds.north]}, padding};

  const fitCamera = useEffectEvent(() => {
    cameraRef.current?.setCamera({...fittedCameraStop, animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS});
  });
  useEffect(() => fitCamera(), [bounds]);

  // onMapIdle reports the initial camera, but it waits for every tile; onCameraChanged also fires on a slow connection.
  const handleCameraChange = useDebouncedCallback(({properties: {center, zoom}}: MapState) => {
    setIdleCameraStop({centerCoordinate: center, zoomLevel: zoom, padding});
    onCameraIdle?.({center: toPosition(center), zoom});
  }, CAMERA_IDLE_DELAY_MS);

  return (
    <MapView
      // A style change on a mounted map can drop its layers, so each style gets a new map at the same camera.
      key={mapStyle}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      styleURL={STYLE_URLS[mapStyle]}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{bottom: insets.bottom, left: insets.left}}
      attributionPosition={{bottom: insets.bottom, right: insets.right}}
      onPress={({geometry}) => onPress?.(toPosition(geometry.coordinates))}
      onCameraChanged={handleCameraChange}
      onMapIdle={handleCameraChange}
      onDidFinishLoadingStyle={props.onStyleLoad}>
      <Camera ref={cameraRef} defaultSettings={idleCameraStop ?? fittedCameraStop} />
      {/* The areas mount first: iOS never adds a layer whose belowLayerID does not exist yet. */}
      <MapboxAreas areas={areas} />
      {radarLayers?.map(layer => (
        <MapboxRadarLayer key={layer.time} {...layer} />
      ))}
      {markers.map(({id, position, anchor, content}) => (
        <MarkerView
          key={id}
          coordinate={[position.lon, position.lat]}
          anchor={ANCHOR_POINTS[anchor]}
          allowOverlap
          pointerEvents="none">
          {content}
        </MarkerView>
      ))}
    </MapView>
  );
}
