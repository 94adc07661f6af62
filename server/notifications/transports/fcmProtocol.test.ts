import {afterEach, expect, vi} from 'vitest';

import {DAY_MS, MINUTE_MS} from '@hail/common/durations';
import {buildFcmError} from '@hail/dev/push/fcmEndpoint';
import {test} from '@hail/dev/push/pushTest';

afterEach(() => vi.useRealTimers());

test('sends a high-priority notification message with its data as JSON text', async ({servers: {fcm}, sendPush}) => {
  expect(await sendPush('android')).toEqual({status: 'sent'});

  expect(JSON.parse(fcm.lastRequest.body).message).toMatchObject({
    token: 'a1b2',
    notification: {title: 'Tornado Warning', body: 'Home: in effect until 6:45 PM.'},
    data: {body: '{"alertId":"alert-1"}', tag: 'event-1'},
    android: {priority: 'high', notification: {tag: 'event-1'}},
  });
});

test.for([
  {hasSound: true, isTimeSensitive: true, channelId: 'warnings'},
  {hasSound: true, isTimeSensitive: false, channelId: 'advisories'},
  {hasSound: false, isTimeSensitive: true, channelId: 'quiet'},
  {hasSound: false, isTimeSensitive: false, channelId: 'quiet'},
])(
  'uses channel $channelId for hasSound $hasSound and isTimeSensitive $isTimeSensitive',
  async ({channelId, ...flags}, {servers: {fcm}, sendPush}) => {
    await sendPush('android', flags);

    expect(JSON.parse(fcm.lastRequest.body).message.android.notification.channel_id).toBe(channelId);
  },
);

test.for([
  ['1800s', 30 * MINUTE_MS],
  ['0s', -MINUTE_MS],
  ['2419200s', 60 * DAY_MS],
])('sets ttl %s for a push that expires in %i ms', async ([ttl, lifetimeMs], {servers: {fcm}, sendPush}) => {
  vi.setSystemTime(Date.now());

  await sendPush('android', {expiresAt: new Date(Date.now() + lifetimeMs)});

  expect(JSON.parse(fcm.lastRequest.body).message.android.ttl).toBe(ttl);
});

test.for([
  [404, 'UNREGISTERED', 'unregistered'],
  [400, 'INVALID_ARGUMENT', 'rejected'],
  [403, 'SENDER_ID_MISMATCH', 'rejected'],
  [429, 'QUOTA_EXCEEDED', 'failed'],
  [500, 'INTERNAL', 'failed'],
  [503, 'UNAVAILABLE', 'failed'],
])('reports %i %s as %s', async ([statusCode, errorCode, status], {servers: {fcm}, sendPush}) => {
  fcm.nextFailures.push(buildFcmError(statusCode, errorCode));

  expect(await sendPush('android')).toMatchObject({status});
});

test('does not report a token as unregistered when the project is not found', async ({servers: {fcm}, sendPush}) => {
  fcm.nextFailures.push({status: 404, body: JSON.stringify({error: {code: 404, status: 'NOT_FOUND'}})});

  expect(await sendPush('android')).toEqual({status: 'rejected', reason: '404 NOT_FOUND'});
});

test.for([
  ['120', 2 * MINUTE_MS],
  ['Fri, 01 May 2026 12:05:00 GMT', 5 * MINUTE_MS],
  ['99999999999999999999', 60 * MINUTE_MS],
  ['invalid', undefined],
])('reads Retry-After %s as %s ms', async ([header, retryAfterMs], {servers: {fcm}, sendPush}) => {
  vi.setSystemTime('2026-05-01T12:00:00Z');
  fcm.nextFailures.push(buildFcmError(429, 'QUOTA_EXCEEDED', {'retry-after': header}));

  expect(await sendPush('android')).toEqual({status: 'failed', reason: '429 QUOTA_EXCEEDED', retryAfterMs});
});

test('renews a revoked access token once for concurrent pushes', async ({servers: {tokenServer}, sendPush}) => {
  await sendPush('android');
  tokenServer.scopeByToken.clear();

  const results = await Promise.all([sendPush('android'), sendPush('android')]);

  expect(results).toEqual([{status: 'sent'}, {status: 'sent'}]);
  expect(tokenServer.scopeByToken.size).toBe(1);
});

test('fails only while the token endpoint is unavailable', async ({servers: {tokenServer}, sendPush}) => {
  tokenServer.state = 'unavailable';
  expect(await sendPush('android')).toMatchObject({status: 'failed'});

  tokenServer.state = 'available';
  expect(await sendPush('android')).toEqual({status: 'sent'});
});

test('fails when the token request times out', async ({servers: {tokenServer}, sendPush, onTestFinished}) => {
  // Fake timers do not control AbortSignal.timeout.
  const createTimeoutSignal = AbortSignal.timeout;
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => createTimeoutSignal(20));
  onTestFinished(() => timeoutSpy.mockRestore());
  tokenServer.state = 'hanging';

  expect(await sendPush('android')).toEqual({status: 'failed', reason: expect.stringContaining('timeout')});
});
