import {sql, type RawBuilder} from 'kysely';

import {MINUTE_MS} from '@hail/common/durations';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {groupBy} from '../groupBy';
import {requestUserEvaluation} from '../monitoring/evaluationQueue';
import {lockUsers} from '../monitoring/userLocks';
import type {ClaimedPush} from './claimPushes';
import type {PushResult} from './transports/pushSender';

const RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_COUNT = 1;

export interface PushAttempt {
  push: ClaimedPush;
  result: PushResult;
}

/** A condition that is true for the deliveries that `pushes` carry. */
function matchDeliveries(pushes: ClaimedPush[]): RawBuilder<boolean> {
  const keys = pushes.flatMap(({locations, alertId, deviceId}) =>
    locations.map(({id}) => ({location: id, alert: alertId, device: deviceId})),
  );
  return sql`(location_id, alert_id, device_id) IN (
    SELECT * FROM json_to_recordset(${JSON.stringify(keys)}) AS key (location uuid, alert text, device bigint)
  )`;
}

async function deletePendingPushes(transaction: Database, pushes: ClaimedPush[]): Promise<void> {
  const ids = pushes.map(push => push.id);
  await transaction.deleteFrom('pendingPushes').where(isAnyOf('id', ids)).execute();
}

/**
 * Undoes the queuing of obsolete pushes and has their users evaluated again. That queues a new push for each location
 * that is still under the alert, now or when the alert returns.
 */
export async function discardPushes(database: Database, pushes: ClaimedPush[]): Promise<void> {
  const userIds = [...new Set(pushes.flatMap(push => push.recipient?.id ?? []))];
  const earlyHailPushes = pushes.filter(push => push.kind === 'earlyHail' && push.recipient !== null);
  await database.transaction().execute(async transaction => {
    await lockUsers(transaction, userIds);
    await transaction.deleteFrom('deliveries').where(matchDeliveries(pushes)).where('status', '=', 'queued').execute();
    await deletePendingPushes(transaction, pushes);
    for (const [risk, group] of groupBy(earlyHailPushes, push => push.hailRisk)) {
      const locationIds = group.flatMap(push => push.locations.map(({id}) => id));
      // The rise was never announced, so it is pending again at its own level or at the lower one.
      await transaction
        .updateTable('hailStates')
        .set({isRisePending: true})
        .where(isAnyOf('locationId', locationIds))
        .where('risk', 'in', [risk, 'possible'])
        .execute();
    }
    await requestUserEvaluation(transaction, ...userIds);
  });
}

/** Returns null when the attempt is final. */
function getRetryDelayMs({push, result}: PushAttempt): number | null {
  const isRetried = result.status === 'failed' && push.failureCount < MAX_RETRY_COUNT;
  return isRetried ? Math.max(RETRY_DELAY_MS, result.retryAfterMs ?? 0) : null;
}

async function completePushes(transaction: Database, attempts: PushAttempt[], now: Date): Promise<void> {
  for (const [isSent, group] of groupBy(attempts, ({result}) => result.status === 'sent')) {
    const pushes = group.map(attempt => attempt.push);
    await deletePendingPushes(transaction, pushes);
    await transaction
      .updateTable('deliveries')
      .set(isSent ? {status: 'sent', sentAt: now} : {status: 'failed'})
      .where(matchDeliveries(pushes))
      .execute();
  }
}

async function scheduleRetries(transaction: Database, attempts: PushAttempt[], availableAt: Date): Promise<void> {
  const ids = attempts.map(({push}) => push.id);
  await transaction
    .updateTable('pendingPushes')
    .set(builder => ({availableAt, failureCount: builder('failureCount', '+', 1)}))
    .where(isAnyOf('id', ids))
    .execute();
}

/** Keeps a device that registered again after the push service saw its token become invalid. */
async function deleteUnregisteredDevices(database: Database, attempts: PushAttempt[], now: Date): Promise<void> {
  for (const {push, result} of attempts) {
    if (result.status === 'unregistered' && push.recipient !== null) {
      await database
        .deleteFrom('devices')
        .where('pushToken', '=', push.recipient.pushToken)
        .where('registeredAt', '<=', result.unregisteredAt ?? now)
        .execute();
    }
  }
}

export async function recordAttempts(database: Database, attempts: PushAttempt[], now: Date): Promise<void> {
  await deleteUnregisteredDevices(database, attempts, now);
  await database.transaction().execute(async transaction => {
    for (const [retryDelayMs, group] of groupBy(attempts, getRetryDelayMs)) {
      if (retryDelayMs === null) {
        await completePushes(transaction, group, now);
      } else {
        await scheduleRetries(transaction, group, new Date(now.getTime() + retryDelayMs));
      }
    }
  });
}
