import {getLinkingURL} from 'expo-linking';

/** Returns the `apiUrl` parameter of the address that opened the app, or else EXPO_PUBLIC_API_URL. */
export function getApiUrl(): string {
  const launchUrl = getLinkingURL();
  const apiUrl = (launchUrl && new URL(launchUrl).searchParams.get('apiUrl')) || process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; start the dev app with npm run dev');
  }
  return apiUrl;
}
