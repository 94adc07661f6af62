import {expect} from 'vitest';

import {HOUR_MS} from '@hail/common/durations';
import {test} from '@hail/dev/testing/serverTest';
import {checkRateLimits, consumeRateLimits, getClientNetwork} from './rateLimit';

const LIMIT = {name: 'example', subject: 'a', maxAttemptCount: 1, windowMs: HOUR_MS};
const OTHER_LIMIT = {...LIMIT, subject: 'b'};

test('starts a new count when the window ends', async ({server: {context, clock}}) => {
  await consumeRateLimits(context, [LIMIT]);
  clock.advance(HOUR_MS);

  await expect(consumeRateLimits(context, [LIMIT])).resolves.toBeUndefined();
  await expect(consumeRateLimits(context, [LIMIT])).rejects.toThrow('retry in 3600 seconds');
});

test('counts a refused attempt against no limit', async ({server: {context}}) => {
  await consumeRateLimits(context, [LIMIT]);
  await expect(consumeRateLimits(context, [OTHER_LIMIT, LIMIT])).rejects.toMatchObject({code: 'rate_limited'});

  await expect(consumeRateLimits(context, [OTHER_LIMIT])).resolves.toBeUndefined();
});

test('checkRateLimits counts no attempt', async ({server: {context}}) => {
  await checkRateLimits(context, [LIMIT]);

  await expect(consumeRateLimits(context, [LIMIT])).resolves.toBeUndefined();
});

test('purges only the counters whose window has ended', async ({server}) => {
  await consumeRateLimits(server.context, [LIMIT, {...OTHER_LIMIT, windowMs: 2 * HOUR_MS}]);
  server.clock.advance(HOUR_MS);

  await server.runCycle();

  expect(await server.context.database.selectFrom('rateLimitCounters').selectAll().execute()).toHaveLength(1);
});

test.for([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1::1', '2001:db8:0:1::'],
  ['2001:DB8:0:1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'invalid'],
])('getClientNetwork maps %s to %s', ([ip, expectedNetwork]) => {
  expect(getClientNetwork(ip)).toBe(expectedNetwork);
});
