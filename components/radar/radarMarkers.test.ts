import {buildLocation, buildStorm} from 'dev/app/testing/builders';
import {buildLocationMarkers, buildStormMarkers} from './radarMarkers';

const center = {lat: 35, lon: -97};

test('labels no storm on a map of several states', () => {
  expect(buildStormMarkers([buildStorm({center})], {center, zoom: 4})).toEqual([]);
});

test('limits the labels to the 20 storms nearest to the camera', () => {
  const distantStorms = Array.from({length: 100}, (_, index) =>
    buildStorm({id: `${index}`, center: {lat: 45, lon: -120 + index}}),
  );

  const markers = buildStormMarkers([...distantStorms, buildStorm({id: 'nearest', center})], {center, zoom: 7});

  expect(markers).toHaveLength(20);
  expect(markers[0].id).toBe('storm-nearest');
});

test.each([
  [4, ['Home']],
  [9, ['Work', 'Home']],
])('at zoom %d, of two pins 20 km apart, draws the names %j, from north to south', (zoom, expectedNames) => {
  const locations = [buildLocation({name: 'Home', ...center}), buildLocation({name: 'Work', lat: 35.18, lon: -97})];

  const pins = buildLocationMarkers(locations, {center, zoom}).map(({content}) => content.props);

  expect(pins).toHaveLength(2);
  expect(pins.filter(pin => pin.isNameVisible).map(pin => pin.name)).toEqual(expectedNames);
});
