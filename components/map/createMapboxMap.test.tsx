import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {act, renderAsync, screen} from '@testing-library/react-native';

import {createMapboxMap} from './createMapboxMap';

jest.mock('@rnmapbox/maps', () => ({setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn()}));
jest.mock('./MapboxMap', () => ({MapboxMap: 'MapboxMap'}));

/** Returns a function that completes the native setAccessToken call. */
async function renderMap() {
  let resolveToken;
  setAccessToken.mockReturnValue(new Promise(resolve => (resolveToken = resolve)));
  const MapView = createMapboxMap('pk.example');
  await renderAsync(<MapView accessibilityLabel="Radar map" />);
  return () => act(async () => resolveToken());
}

test('does not call the SDK before the first map renders', () => {
  createMapboxMap('pk.example');

  expect(setAccessToken).not.toHaveBeenCalled();
});

test('mounts the map only after the access token is set', async () => {
  const completeTokenCall = await renderMap();
  expect(setAccessToken).toHaveBeenCalledWith('pk.example');
  expect(screen.queryByLabelText('Radar map')).toBeNull();

  await completeTokenCall();

  expect(screen.getByLabelText('Radar map')).toBeOnTheScreen();
});

test('disables telemetry after the access token is set', async () => {
  const completeTokenCall = await renderMap();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();

  await completeTokenCall();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});
