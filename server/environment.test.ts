import {expect, test} from 'vitest';

import {parseEnvironment} from './environment';
import {settingsSchema} from './settings';

const VALID_ENVIRONMENT = {PUBLIC_URL: 'https://hail.example', NWS_USER_AGENT: 'hail.example, ops@hail.example'};

function parseSettings(overrides) {
  return parseEnvironment(settingsSchema, {...VALID_ENVIRONMENT, ...overrides});
}

test('names a missing variable', () => {
  expect(() => parseSettings({PUBLIC_URL: undefined})).toThrow(
    'PUBLIC_URL is not set; expected an http:// or https:// URL',
  );
});

test.each([
  ['PUBLIC_URL', 'hail.example'],
  ['ALERT_POLL_INTERVAL_SECONDS', '0'],
  ['STORM_POLL_INTERVAL_SECONDS', 'soon'],
  ['TRUSTED_PROXIES', '127.0.0.1, proxy'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseSettings({[name]: value})).toThrow(`${name} is invalid; expected`);
});

test('uses the default for an empty variable', () => {
  expect(parseSettings({ALERT_POLL_INTERVAL_SECONDS: ''}).ALERT_POLL_INTERVAL_SECONDS).toBe(30);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseSettings({PUBLIC_URL: 'https://hail.example/'}).PUBLIC_URL).toBe('https://hail.example');
});
