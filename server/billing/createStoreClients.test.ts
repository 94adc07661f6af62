import {expect, test} from 'vitest';

import {createStoreClients} from './createStoreClients';

test('creates no client without credentials', () => {
  expect(createStoreClients({APP_STORE_BASE_URL: 'http://127.0.0.1', APP_STORE_KEY_ID: ''})).toEqual({});
});

test('names the missing variable of a partial App Store configuration', () => {
  expect(() => createStoreClients({APP_STORE_ISSUER_ID: 'issuer'})).toThrow('APP_STORE_KEY_ID is not set');
});

test('names the variable of an unreadable key file', () => {
  expect(() => createStoreClients({GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: 'missing.json'})).toThrow(
    'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE is invalid',
  );
});
