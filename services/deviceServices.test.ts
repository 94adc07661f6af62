import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import * as Location from 'expo-location';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';
import {AppState, Dimensions} from 'react-native';

import {FakeObservable} from 'dev/app/fakes/FakeObservable';
import {createConnectivityService} from './connectivity';
import {foreground} from './foreground';
import {links} from './links';
import {locale} from './locale';
import {orientation} from './orientation';
import {position, POSITION_TIMEOUT_MS} from './position';
import {secureStorage} from './secureStorage';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-linking');
jest.mock('expo-localization');
jest.mock('expo-location');
jest.mock('expo-screen-orientation');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

const listener = jest.fn();

describe('position', () => {
  test('returns the coordinates when the permission is granted', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({granted: true});
    Location.getCurrentPositionAsync.mockResolvedValueOnce({coords: {latitude: 35.2, longitude: -97.4}});
    expect(await position.getPosition()).toEqual({status: 'found', position: {lat: 35.2, lon: -97.4}});
  });

  test('returns denied without the permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({granted: false});
    expect(await position.getPosition()).toEqual({status: 'denied'});
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Location services are disabled'))],
    ['never arrives', () => new Promise(() => {})],
  ])('returns unavailable when the fix %s', async (_, getFix) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({granted: true});
    Location.getCurrentPositionAsync.mockImplementationOnce(getFix);
    const result = position.getPosition();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
    expect(await result).toEqual({status: 'unavailable'});
  });
});

describe('connectivity', () => {
  test.each([
    [{type: 'wifi', isConnected: true}, true],
    [{type: 'unknown', isConnected: false}, true],
    [{type: 'none', isConnected: false}, false],
  ])('maps the state %j to %s', (state, expected) => {
    createConnectivityService(new FakeObservable(true)).subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    emitState(state);
    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  test('reads the state again on foreground', () => {
    const isForeground = new FakeObservable(false);
    createConnectivityService(isForeground).subscribe(listener);
    isForeground.set(true);
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

test('foreground is false only in the state background', () => {
  foreground.subscribe(listener);
  ['inactive', 'background', 'active'].forEach(state => AppState.addEventListener.mock.lastCall[1](state));
  expect(listener.mock.calls.flat()).toEqual([true, true, false, true]);
});

test('orientation reports the initial value and each change', async () => {
  const {LANDSCAPE_LEFT, LANDSCAPE_RIGHT, PORTRAIT_UP} = ScreenOrientation.Orientation;
  ScreenOrientation.getOrientationAsync.mockResolvedValueOnce(LANDSCAPE_LEFT);
  orientation.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  const [emitChange] = ScreenOrientation.addOrientationChangeListener.mock.lastCall;
  [PORTRAIT_UP, LANDSCAPE_RIGHT].forEach(value => emitChange({orientationInfo: {orientation: value}}));
  expect(listener.mock.calls.flat()).toEqual(['landscape', 'portrait', 'landscape']);
});

test.each([
  [844, 390, 'landscape'],
  [390, 844, 'portrait'],
])('orientation maps UNKNOWN in a %ix%i window to %s', async (width, height, expected) => {
  Dimensions.set({window: {width, height}});
  ScreenOrientation.getOrientationAsync.mockResolvedValueOnce(ScreenOrientation.Orientation.UNKNOWN);
  orientation.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('links reports the launch URL and later URLs', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('hailalert://launch');
  links.onUrl(listener);
  await jest.advanceTimersByTimeAsync(0);
  Linking.addEventListener.mock.lastCall[1]({url: 'hailalert://later'});
  expect(listener.mock.calls.flat()).toEqual(['hailalert://launch', 'hailalert://later']);
});

test.each([
  ['celsius', 'metric'],
  ['fahrenheit', 'imperial'],
  [null, 'imperial'],
])('locale maps the temperature unit %s to %s units', (temperatureUnit, expected) => {
  Localization.getLocales.mockReturnValueOnce([{temperatureUnit}]);
  expect(locale.getUnits()).toBe(expected);
});

test('secureStorage keeps its items out of backups to other devices', () => {
  void secureStorage.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {keychainAccessible: 'thisDeviceOnly'});
});
