import {once} from 'node:events';

import {afterEach, describe, expect, vi} from 'vitest';

import {test} from '@hail/dev/push/pushTest';
import {SEND_TIMEOUT_MS} from './http2PushSender';

const SENT = {status: 'sent'};

function buildTokens(count) {
  return Array.from({length: count}, (_, index) => index.toString(16).padStart(4, '0'));
}

afterEach(() => vi.useRealTimers());

describe.for([
  ['ios', 'apns'],
  ['android', 'fcm'],
])('%s', ([platform, serverName]) => {
  test('reuses an idle connection', async ({servers, sendPush}) => {
    await sendPush(platform);
    await sendPush(platform);

    expect(servers[serverName].connectionCount).toBe(1);
  });

  test('delivers each of 2,000 concurrent pushes once across a GOAWAY', async ({servers, sendPush}) => {
    const server = servers[serverName];
    const tokens = buildTokens(2000);
    server.once('push', () => server.sendGoaway());

    const results = await Promise.all(tokens.map(token => sendPush(platform, {token})));

    expect(results).toEqual(tokens.map(() => SENT));
    expect(server.pushes.map(push => push.token).sort()).toEqual(tokens);
  });

  test('resends a push whose stream was refused', async ({servers, sendPush}) => {
    servers[serverName].nextFailures.push('refuseStream');

    expect(await sendPush(platform)).toEqual(SENT);
  });

  test('fails when every stream is refused', async ({servers, sendPush}) => {
    servers[serverName].nextFailures.push(...Array(20).fill('refuseStream'));

    expect(await sendPush(platform)).toEqual({status: 'failed', reason: 'The server refused the stream'});
  });

  test('does not resend a push whose connection dropped', async ({servers, sendPush}) => {
    servers[serverName].nextFailures.push('dropConnection');

    expect(await sendPush(platform)).toMatchObject({status: 'failed'});
    expect(servers[serverName].pushes).toHaveLength(1);
  });

  test('reconnects after a dropped connection', async ({servers, sendPush}) => {
    servers[serverName].nextFailures.push('dropConnection');
    await sendPush(platform);

    expect(await sendPush(platform)).toEqual(SENT);
  });

  test('fails only while the server is stopped', async ({servers, sendPush}) => {
    await sendPush(platform);

    await servers[serverName].stop();
    expect(await sendPush(platform)).toMatchObject({status: 'failed'});

    await servers[serverName].start();
    expect(await sendPush(platform)).toEqual(SENT);
  });

  test('replaces a connection on which a push timed out', async ({servers, sendPush}) => {
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true});
    const server = servers[serverName];
    server.nextFailures.push('hang');
    const result = sendPush(platform);
    await once(server, 'push');

    vi.advanceTimersByTime(SEND_TIMEOUT_MS);

    expect(await result).toEqual({status: 'failed', reason: 'The request timed out'});
    expect(await sendPush(platform)).toEqual(SENT);
    expect(server.connectionCount).toBe(2);
  });

  test('classifies an oversized HTML error page by its status', async ({servers, sendPush}) => {
    servers[serverName].nextFailures.push({status: 502, body: '<p>Bad Gateway</p>'.repeat(100_000)});

    expect(await sendPush(platform)).toEqual({status: 'failed', reason: '502 without an error code'});
  });
});
