import assert from 'node:assert';

import {test as baseTest} from 'vitest';

import {HOUR_MS} from '@hail/common/durations';
import type {Platform} from '@hail/common/schemas/devices';
import {createPushSenders} from '@hail/server/notifications/transports/createPushSenders';
import type {PushMessage} from '@hail/server/notifications/transports/pushProtocol';
import type {PushResult} from '@hail/server/notifications/transports/pushSender';
import {startPushServers, type PushServers} from './startPushServers';

interface PushFixtures {
  servers: PushServers;
  /** Sends a warning through a production sender. The first call creates the senders from `servers.environment`. */
  sendPush: (platform: Platform, overrides?: Partial<PushMessage>) => Promise<PushResult>;
}

function buildPushMessage(overrides?: Partial<PushMessage>): PushMessage {
  return {
    token: 'a1b2',
    title: 'Tornado Warning',
    body: 'Home: in effect until 6:45 PM.',
    data: {alertId: 'alert-1'},
    hasSound: true,
    collapseId: 'event-1',
    expiresAt: new Date(Date.now() + HOUR_MS),
    isTimeSensitive: true,
    ...overrides,
  };
}

/** Vitest's `test` with loopback push servers. */
export const test = baseTest.extend<PushFixtures>({
  servers: async ({}, provide) => {
    const servers = await startPushServers({hasTls: false});
    await provide(servers);
    await servers.close();
  },
  sendPush: async ({servers}, provide) => {
    let senders: ReturnType<typeof createPushSenders> | undefined;
    await provide((platform, overrides) => {
      senders ??= createPushSenders(servers.environment);
      const sender = senders[platform];
      assert(sender, `No sender is configured for ${platform}`);
      const {token, title, body, data, hasSound, ...options} = buildPushMessage(overrides);
      return sender.send(token, title, body, data, hasSound, options);
    });
    await Promise.all(Object.values(senders ?? {}).map(sender => sender.close()));
  },
});
