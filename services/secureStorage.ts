import * as SecureStore from 'expo-secure-store';

import type {KeyValueStorage} from './types';

/** A session restored from a backup onto a second phone would take over the first phone's push registration. */
const OPTIONS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const secureStorage: KeyValueStorage = {
  getItem: key => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
