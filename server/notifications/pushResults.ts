import {sql, type RawBuilder} from 'kysely';

import {MINUTE_MS} from '@hail/common/durations';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {groupBy} from '../groupBy';
import {requestUserEvaluation} from '../monitoring/evaluationQueue';
import {lockUsers} from '../monitoring/userLocks';
import type {ClaimedPush} from './claimPushes';
import type {DeliveryRow} from './tables';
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
 * Makes the hail rise that each of `deletedDeliveries` was to announce pending again, at its own level or at the lower
 * one. A rise stays announced when another delivery of its event is queued or sent: to another device, or as an update.
 */
async function restorePendingRises(
  transaction: Database,
  deletedDeliveries: Pick<DeliveryRow, 'locationId' | 'eventKey' | 'hailRisk'>[],
): Promise<void> {
  const rises = deletedDeliveries
    .filter(({hailRisk}) => hailRisk !== null)
    .map(({locationId, eventKey, hailRisk}) => ({location: locationId, event: eventKey, risk: hailRisk}));
  await sql`
    UPDATE hail_states SET is_rise_pending = true
    FROM json_to_recordset(${JSON.stringify(rises)}) AS rise (location uuid, event text, risk text)
    WHERE hail_states.location_id = rise.location AND hail_states.risk IN (rise.risk, 'possible')
      AND NOT EXISTS (
        SELECT FROM deliveries WHERE location_id = rise.location AND event_key = rise.event AND status != 'failed'
      )
  `.execute(transaction);
}

/**
 * Undoes the queuing of obsolete pushes and has their users evaluated again. That queues a new push for each location
 * that is still under the alert, now or when the alert returns.
 */
export async function discardPushes(database: Database, pushes: ClaimedPush[]): Promise<void> {
  const userIds = [...new Set(pushes.flatMap(push => push.recipient?.id ?? []))];
  await database.transaction().execute(async transaction => {
    await lockUsers(transaction, userIds);
    await deletePendingPushes(transaction, pushes);
    const deletedDeliveries = await transaction
      .deleteFrom('deliveries')
      .where(matchDeliveries(pushes))
      .where('status', '=', 'queued')
      .returning(['userId', 'locationId', 'eventKey', 'hailRisk'])
      .execute();
    // The user of a removed device is not locked.
    const lockedDeliveries = deletedDeliveries.filter(({userId}) => userIds.includes(userId));
    await restorePendingRises(transaction, lockedDeliveries);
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
