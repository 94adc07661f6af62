export const APP_NAME = 'Hail Alert Weather';
/** URL scheme that opens the app. app.config.ts declares the same value. */
export const APP_SCHEME = 'hailalert';
/** iOS bundle identifier and Android package name. app.config.ts declares the same value. */
export const APP_BUNDLE_ID = 'com.hailalertweather.app';

/** Android notification channel ids. The app creates the channels and the server selects one per push. */
export const NOTIFICATION_CHANNEL_IDS = {warnings: 'warnings', advisories: 'advisories', quiet: 'quiet'} as const;
