import {randomUUID} from 'node:crypto';

import type {Session} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {enqueuePushes, type PlannedPush} from './enqueuePushes';
import {PRIORITY} from './priority';

/** Queues a test push, through the outbox of real alerts, to the device that `session` registered. */
export async function enqueueTestNotification({database, getNow}: ServerContext, session: Session): Promise<void> {
  const devices = await database
    .selectFrom('devices')
    .select(['id', 'platform'])
    .where('sessionId', '=', session.id)
    .execute();
  if (devices.length === 0) {
    throw new ApiError('no_registered_device', 'This session has registered no device; call PUT /devices/:id first');
  }
  const testId = randomUUID();
  const pushes = devices.map(({id, platform}): PlannedPush => ({
    kind: 'test',
    userId: session.user.id,
    deviceId: id,
    platform,
    alertId: testId,
    eventKey: testId,
    priority: PRIORITY.normal,
    deliveries: [],
    otherLocationIds: [],
  }));
  await enqueuePushes(database, pushes, getNow());
}
