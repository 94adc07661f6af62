import {APP_BUNDLE_ID, APP_SCHEME, NOTIFICATION_CHANNEL_IDS} from '@hail/common/appIdentity';
import {FIXED_COLORS} from 'theme/colors';
import createAppConfig from './app.config';

function createConfig(overrides = {}) {
  const environment = {
    EXPO_PUBLIC_API_URL: 'https://hail.example.com',
    EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.token',
    ...overrides,
  };
  const replacedEnvironment = jest.replaceProperty(process, 'env', environment);
  try {
    return createAppConfig();
  } finally {
    replacedEnvironment.restore();
  }
}

describe('build variables', () => {
  test.each([
    ['EXPO_PUBLIC_API_URL', undefined],
    ['EXPO_PUBLIC_API_URL', 'http://hail.example.com'],
    ['EXPO_PUBLIC_API_URL', 'https://hail.example.com/api'],
    ['EXPO_PUBLIC_MAPBOX_TOKEN', undefined],
    ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.secret'],
    ['BUILD_NUMBER', '1.2'],
  ])('throws an error that names %s when it is %s', (name, value) => {
    expect(() => createConfig({[name]: value})).toThrow(name);
  });

  test('removes surrounding spaces and a trailing slash from the API address', () => {
    expect(createConfig({EXPO_PUBLIC_API_URL: ' https://hail.example.com/ '}).extra.apiUrl).toBe(
      'https://hail.example.com',
    );
  });

  test('applies BUILD_NUMBER to both platforms', () => {
    expect(createConfig({BUILD_NUMBER: '42'})).toMatchObject({ios: {buildNumber: '42'}, android: {versionCode: 42}});
  });
});

test('declares the bundle id and URL scheme that the server uses', () => {
  expect(createConfig()).toMatchObject({
    scheme: APP_SCHEME,
    ios: {bundleIdentifier: APP_BUNDLE_ID},
    android: {package: APP_BUNDLE_ID},
  });
});

test('declares verified sign-in links for the API host', () => {
  expect(createConfig()).toMatchObject({
    ios: {associatedDomains: ['applinks:hail.example.com']},
    android: {intentFilters: [{autoVerify: true, data: [{host: 'hail.example.com', path: '/auth/open'}]}]},
  });
});

test('requests the time-sensitive notification entitlement', () => {
  expect(createConfig().ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('enables the scene life cycle that the iOS 27 SDK requires', () => {
  expect(createConfig().plugins).toContainEqual(['expo-build-properties', {ios: {enableSceneSupport: true}}]);
});

test('disables right-to-left layout', () => {
  expect(createConfig().plugins).toContainEqual(['expo-localization', {supportsRTL: false}]);
});

test('uses the warnings channel as the default notification channel', () => {
  expect(createConfig().plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({defaultChannel: NOTIFICATION_CHANNEL_IDS.warnings}),
  ]);
});

test("uses the theme's navy behind the adaptive icon", () => {
  expect(createConfig().android.adaptiveIcon.backgroundColor).toBe(FIXED_COLORS.navy);
});
