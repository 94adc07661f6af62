import '@rnmapbox/maps/setup-jest';

import {Camera, MapView, MarkerView, RasterLayer, RasterSource, ShapeSource} from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Text} from 'react-native';

import {MapboxMap} from './MapboxMap';

// Both native modules define this event; the library's mock does not.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const DEFAULT_PROPS = {
  accessibilityLabel: 'Radar map',
  mapStyle: 'standard',
  bounds: {west: -98, south: 35, east: -97, north: 36},
  insets: {top: 60, right: 8, bottom: 140, left: 10},
  markers: [],
  onStyleLoad: () => undefined,
};

function buildRadarLayer(minute, opacity) {
  const time = `2027-05-20T19:${minute}:00.000Z`;
  return {time, tileUrlTemplate: `https://api.example.com/radar/tiles/${time}/{z}/{x}/{y}.png`, opacity};
}

/** MapView renders its children only after a layout event. */
function layOutMap() {
  const [container] = screen.UNSAFE_getByType(MapView).children;
  fireEvent(container, 'layout', {nativeEvent: {layout: {width: 400, height: 600}}});
}

function renderMap(props = {}) {
  render(<MapboxMap {...DEFAULT_PROPS} {...props} />);
  layOutMap();
}

function updateMap(props) {
  screen.rerender(<MapboxMap {...DEFAULT_PROPS} {...props} />);
  layOutMap();
}

function getProps(component) {
  return screen.UNSAFE_getByType(component.type ?? component).props;
}

function moveCamera(center, zoom) {
  getProps(MapView).onCameraChanged({properties: {center, zoom}});
  act(() => jest.advanceTimersByTime(200));
}

test.each([
  ['standard', 'mapbox://styles/mapbox/streets-v12'],
  ['satellite', 'mapbox://styles/mapbox/satellite-v9'],
  ['hybrid', 'mapbox://styles/mapbox/satellite-streets-v12'],
])('loads the %s style from %s', (mapStyle, styleUrl) => {
  renderMap({mapStyle});

  expect(getProps(MapView).styleURL).toBe(styleUrl);
});

test('starts with the bounds fitted inside the insets', () => {
  renderMap();

  expect(getProps(Camera).defaultSettings).toEqual({
    bounds: {sw: [-98, 35], ne: [-97, 36]},
    padding: {paddingTop: 60, paddingRight: 8, paddingBottom: 140, paddingLeft: 10},
  });
});

test('moves the camera for new bounds, and not for new insets', () => {
  const {updateCameraStop} = NativeModules.RNMBXCameraModule;
  renderMap();
  updateMap({insets: {top: 0, right: 0, bottom: 0, left: 0}});
  expect(updateCameraStop).not.toHaveBeenCalled();

  updateMap({bounds: {west: -105, south: 39, east: -104, north: 40}});

  expect(updateCameraStop.mock.lastCall[1].bounds).toContain('[-105,39]');
});

test('keeps the logo and the attribution button inside the insets', () => {
  renderMap();

  expect(getProps(MapView)).toMatchObject({
    logoPosition: {bottom: 140, left: 10},
    attributionPosition: {bottom: 140, right: 8},
  });
});

test('restores the camera on the new map after a style change', () => {
  renderMap();
  const standardMap = screen.UNSAFE_getByType(MapView).instance;
  moveCamera([-101, 40], 7);

  updateMap({mapStyle: 'hybrid'});

  expect(screen.UNSAFE_getByType(MapView).instance).not.toBe(standardMap);
  expect(getProps(Camera).defaultSettings).toMatchObject({centerCoordinate: [-101, 40], zoomLevel: 7});
});

test('reports the camera once it has stopped moving', () => {
  const onCameraIdle = jest.fn();
  renderMap({onCameraIdle});

  getProps(MapView).onCameraChanged({properties: {center: [-100, 39], zoom: 6}});
  moveCamera([-101, 40], 7);

  expect(onCameraIdle.mock.calls).toEqual([[{center: {lat: 40, lon: -101}, zoom: 7}]]);
});

test('wraps the longitude of a press west of the antimeridian', () => {
  const onPress = jest.fn();
  renderMap({onPress});

  getProps(MapView).onPress({geometry: {type: 'Point', coordinates: [-215.25, 13.5]}});

  expect(onPress).toHaveBeenCalledWith({lat: 13.5, lon: 144.75});
});

test('anchors a marker by its bottom edge at [lon, lat]', () => {
  renderMap({
    markers: [{id: 'home', position: {lat: 35.2, lon: -97.4}, content: <Text>Home</Text>, anchor: 'bottom'}],
  });

  expect(getProps(MarkerView)).toMatchObject({coordinate: [-97.4, 35.2], anchor: {x: 0.5, y: 1}, allowOverlap: true});
});

test('requests 256-point radar tiles up to the zoom that the server has', () => {
  const layer = buildRadarLayer(50, 0.7);
  renderMap({radarLayers: [layer]});

  expect(getProps(RasterSource)).toMatchObject({
    tileUrlTemplates: [layer.tileUrlTemplate],
    tileSize: 256,
    maxZoomLevel: 9,
  });
});

test('changes a radar layer’s opacity with no transition and no new source', () => {
  renderMap({radarLayers: [buildRadarLayer(50, 0)]});
  const source = screen.UNSAFE_getByType(RasterSource).instance;

  updateMap({radarLayers: [buildRadarLayer(50, 0.7)]});

  expect(screen.UNSAFE_getByType(RasterSource).instance).toBe(source);
  expect(getProps(RasterLayer).style).toEqual({
    rasterOpacity: 0.7,
    rasterOpacityTransition: {duration: 0, delay: 0},
    rasterFadeDuration: 0,
  });
});

test('inserts a radar layer below a layer that mounts earlier, also with no areas', () => {
  renderMap({radarLayers: [buildRadarLayer(50, 0.7)]});

  const layerIds = screen.UNSAFE_root.findAll(({type}) => typeof type === 'string' && type.endsWith('Layer')).map(
    ({props}) => props.id,
  );
  expect(layerIds[0]).toBe(getProps(RasterLayer).belowLayerID);
});

test('passes each area’s style as feature properties', () => {
  const geometry = {type: 'Polygon', coordinates: []};
  const properties = {id: 'warning', color: '#CF1322', fillOpacity: 0.1, isDashed: false};
  renderMap({areas: [{geometry, ...properties}]});

  expect(getProps(ShapeSource).shape.features).toEqual([{type: 'Feature', geometry, properties}]);
});
