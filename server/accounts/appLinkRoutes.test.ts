import {expect} from 'vitest';

import {test} from '@hail/dev/testing/serverTest';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

test('associates the sign-in path with the iOS app of APNS_TEAM_ID', async ({startServer}) => {
  const {api} = await startServer({environment: {APNS_TEAM_ID: 'TEAM123456'}});

  expect((await api.inject(APPLE_PATH)).json().applinks.details).toEqual([
    {appIDs: ['TEAM123456.com.hailalertweather.app'], components: [{'/': '/auth/open'}]},
  ]);
});

test('lists each Android certificate fingerprint in upper case', async ({startServer}) => {
  const fingerprints = ['AB', 'CD'].map(pair => Array(32).fill(pair).join(':'));
  const {api} = await startServer({
    environment: {ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join(', ').toLowerCase()},
  });

  expect((await api.inject(ANDROID_PATH)).json()).toMatchObject([
    {target: {package_name: 'com.hailalertweather.app', sha256_cert_fingerprints: fingerprints}},
  ]);
});

test.for([APPLE_PATH, ANDROID_PATH])('returns 404 for %s when its variable is not set', async (path, {server}) => {
  expect((await server.api.inject(path)).statusCode).toBe(404);
});
