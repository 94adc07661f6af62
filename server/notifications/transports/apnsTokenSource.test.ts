import {generateKeyPairSync} from 'node:crypto';

import {afterEach, expect, test, vi} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {createApnsTokenSource} from './apnsTokenSource';

function createTokenSource() {
  return createApnsTokenSource('TEAM', 'KEY', generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey);
}

afterEach(() => vi.useRealTimers());

test('signs one token for concurrent callers', async () => {
  const source = createTokenSource();

  const [firstToken, secondToken] = await Promise.all([source.getToken(), source.getToken()]);

  expect(secondToken).toBe(firstToken);
});

test('reuses a token that is 20 minutes old', async () => {
  const source = createTokenSource();
  const token = await source.getToken();

  vi.setSystemTime(Date.now() + 20 * MINUTE_MS);

  expect(await source.getToken()).toBe(token);
});

test('renews a token before it is 60 minutes old', async () => {
  const source = createTokenSource();
  const token = await source.getToken();

  vi.setSystemTime(Date.now() + 55 * MINUTE_MS);

  expect(await source.getToken()).not.toBe(token);
});

test('renews once when several callers invalidate the same token', async () => {
  const source = createTokenSource();
  const expiredToken = await source.getToken();
  source.invalidateToken(expiredToken);
  const renewedToken = await source.getToken();

  source.invalidateToken(expiredToken);

  expect(renewedToken).not.toBe(expiredToken);
  expect(await source.getToken()).toBe(renewedToken);
});
