import * as Linking from 'expo-linking';

import {logFailure} from 'utils/logger';
import type {LinkService} from './types';

export const links: LinkService = {
  onUrl(listener) {
    function reportUrl(url: string | null): void {
      if (url !== null) {
        listener(url);
      }
    }
    logFailure('Reading the launch URL', Linking.getInitialURL().then(reportUrl));
    const subscription = Linking.addEventListener('url', ({url}) => reportUrl(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: Linking.openSettings,
};
