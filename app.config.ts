import type {ExpoConfig} from 'expo/config';
import {z} from 'zod';

// Expo cannot import another TypeScript file from here on Node 20. app.config.test.ts compares these with their source.
const BUNDLE_ID = 'com.hailalertweather.app';
const NAVY = '#152E57';

const API_URL_MESSAGE = "expected the server's PUBLIC_URL, an HTTPS origin such as https://hail.example.com";
const MAPBOX_TOKEN_MESSAGE = 'expected a public Mapbox token, which starts with "pk."';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .string(API_URL_MESSAGE)
    .trim()
    .regex(/^https:\/\/[\w.-]+(:\d+)?\/?$/, API_URL_MESSAGE),
  EXPO_PUBLIC_MAPBOX_TOKEN: z
    .string(MAPBOX_TOKEN_MESSAGE)
    .trim()
    .regex(/^pk\.\S+$/, MAPBOX_TOKEN_MESSAGE),
  BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d*$/, 'expected a positive integer')
    .default('1'),
});

function parseEnvironment(): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(process.env);
  if (!result.success) {
    throw new Error(
      result.error.issues.map(({path, message}) => `${path.join('.')} is missing or invalid; ${message}`).join('\n'),
    );
  }
  return result.data;
}

export default function createAppConfig(): ExpoConfig {
  const environment = parseEnvironment();
  const apiUrl = new URL(environment.EXPO_PUBLIC_API_URL);
  return {
    name: 'Hail Alert',
    slug: 'hail-alert-weather',
    scheme: 'hailalert',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: NAVY,
    icon: './assets/icon.png',
    extra: {apiUrl: apiUrl.origin, mapboxToken: environment.EXPO_PUBLIC_MAPBOX_TOKEN},
    ios: {
      bundleIdentifier: BUNDLE_ID,
      buildNumber: environment.BUILD_NUMBER,
      associatedDomains: [`applinks:${apiUrl.hostname}`],
      entitlements: {'com.apple.developer.usernotifications.time-sensitive': true},
      config: {usesNonExemptEncryption: false},
    },
    android: {
      package: BUNDLE_ID,
      versionCode: Number(environment.BUILD_NUMBER),
      googleServicesFile: './google-services.json',
      // A backup would copy saved positions and this phone's device id to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: NAVY,
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{scheme: 'https', host: apiUrl.hostname, path: '/auth/open'}],
        },
      ],
      // Expo's project template declares these; the app does not use them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      '@rnmapbox/maps',
      // Without the scene life cycle, an app built with Xcode 27 crashes at launch. Expo SDK 58 has it by default.
      ['expo-build-properties', {ios: {enableSceneSupport: true}}],
      ['expo-splash-screen', {image: './assets/adaptive-icon.png', imageWidth: 280, backgroundColor: NAVY}],
      ['expo-notifications', {icon: './assets/notification-icon.png', color: NAVY, defaultChannel: 'warnings'}],
      // The app is in English. Android would mirror it, and break the radar slider, under a right-to-left language.
      ['expo-localization', {supportsRTL: false}],
      ['expo-secure-store', {faceIDPermission: false}],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Your position is used only when you choose it as a location to watch for hail.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
    ],
  };
}
