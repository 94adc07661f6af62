import {expect} from 'vitest';

import {buildApnsError} from '@hail/dev/push/apnsEndpoint';
import {test} from '@hail/dev/push/pushTest';

test('sends the headers of an immediate alert that expires and collapses', async ({servers: {apns}, sendPush}) => {
  const result = await sendPush('ios', {expiresAt: new Date(1_800_000_000_500)});

  expect(result).toEqual({status: 'sent'});
  expect(apns.lastRequest.headers).toMatchObject({
    ':path': '/3/device/a1b2',
    'apns-priority': '10',
    'apns-expiration': '1800000000',
    'apns-collapse-id': 'event-1',
  });
});

test('sends the custom data as the top-level body object', async ({servers: {apns}, sendPush}) => {
  await sendPush('ios', {body: 'Zoë’s "barn" 🐴'});

  expect(JSON.parse(apns.lastRequest.body)).toEqual({
    aps: {
      alert: {title: 'Tornado Warning', body: 'Zoë’s "barn" 🐴'},
      sound: 'default',
      'interruption-level': 'time-sensitive',
    },
    body: {alertId: 'alert-1'},
  });
});

test.for([
  {hasSound: true, isTimeSensitive: false, sound: 'default', level: 'active'},
  {hasSound: false, isTimeSensitive: true, sound: undefined, level: 'time-sensitive'},
  {hasSound: false, isTimeSensitive: false, sound: undefined, level: 'passive'},
])(
  'uses level $level for hasSound $hasSound and isTimeSensitive $isTimeSensitive',
  async ({sound, level, ...flags}, {servers: {apns}, sendPush}) => {
    await sendPush('ios', flags);

    const {aps} = JSON.parse(apns.lastRequest.body);
    expect([aps.sound, aps['interruption-level']]).toEqual([sound, level]);
  },
);

test('escapes the device token in the path', async ({servers: {apns}, sendPush}) => {
  await sendPush('ios', {token: '../a?b'});

  expect(apns.lastRequest.headers[':path']).toBe('/3/device/..%2Fa%3Fb');
});

test('reports since when a token is unregistered', async ({servers: {apns}, sendPush}) => {
  const unregisteredAt = new Date('2026-05-01T12:00:00Z');
  apns.nextFailures.push(buildApnsError(410, 'Unregistered', unregisteredAt.getTime()));

  expect(await sendPush('ios')).toEqual({status: 'unregistered', unregisteredAt});
});

test.for([
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [403, 'InvalidProviderToken', 'rejected'],
  [413, 'PayloadTooLarge', 'rejected'],
  [400, 'IdleTimeout', 'failed'],
  [429, 'TooManyRequests', 'failed'],
  [500, 'InternalServerError', 'failed'],
  [503, 'Shutdown', 'failed'],
])('reports %i %s as %s', async ([statusCode, reason, status], {servers: {apns}, sendPush}) => {
  apns.nextFailures.push(buildApnsError(statusCode, reason));

  expect(await sendPush('ios')).toEqual({status, reason: expect.stringContaining(reason)});
});

test('resends a push after ExpiredProviderToken', async ({servers: {apns}, sendPush}) => {
  apns.nextFailures.push(buildApnsError(403, 'ExpiredProviderToken'));

  expect(await sendPush('ios')).toEqual({status: 'sent'});
  expect(apns.pushes).toHaveLength(1);
});
