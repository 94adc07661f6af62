import {hash} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';

import pRetry from 'p-retry';

import {MINUTE_MS} from '@hail/common/durations';
import type {Platform} from '@hail/common/schemas/devices';
import type {ServerContext} from '../context';
import {groupBy} from '../groupBy';
import {waitForDatabaseRecovery} from '../jobs/worker';
import type {WeatherSnapshot} from '../monitoring/weatherCache';
import {claimPushes, type ClaimedPush} from './claimPushes';
import {buildNotificationContent} from './notificationContent';
import {discardPushes, recordAttempts, type PushAttempt} from './pushResults';
import type {PushResult} from './transports/pushSender';

/** Starting a whole batch in one turn would stall API requests for tens of milliseconds. */
const SENDS_PER_EVENT_LOOP_TURN = 25;
const RECORDING_RETRY_OPTIONS = {retries: Infinity, factor: 1, minTimeout: 200, maxRetryTime: 10 * MINUTE_MS};

/** Returns null, and sends nothing, when `push` is obsolete. */
async function sendPush(
  {pushSenders}: ServerContext,
  push: ClaimedPush,
  weather: WeatherSnapshot,
  now: Date,
): Promise<PushResult | null> {
  const content = push.recipient && buildNotificationContent(push, push.recipient, weather, now);
  if (push.recipient === null || content === null) {
    return null;
  }
  const {platform, pushToken} = push.recipient;
  const {title, body, hasSound, isTimeSensitive, expiresAt} = content;
  const data = push.kind === 'test' ? {} : {alertId: push.alertId};
  // An event key can exceed the 64 bytes that APNs allows in a collapse id.
  const collapseId = hash('sha256', push.eventKey, 'base64url');
  const result = await pushSenders[platform]?.send(pushToken, title, body, data, hasSound, {
    collapseId,
    expiresAt,
    isTimeSensitive,
  });
  return result ?? {status: 'rejected', reason: `No push sender is configured for ${platform}`};
}

/** An error fails its own push only. A batch that ended with it would be sent again after every lease. */
async function sendPushes(
  context: ServerContext,
  pushes: ClaimedPush[],
): Promise<{push: ClaimedPush; result: PushResult | null}[]> {
  const weather = await context.weather.getSnapshot();
  const now = context.getNow();
  const sends = [];
  for (const [index, push] of pushes.entries()) {
    if (index % SENDS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
    sends.push(
      sendPush(context, push, weather, now).then(
        result => ({push, result}),
        (error: Error): PushAttempt => ({push, result: {status: 'failed', reason: error.message}}),
      ),
    );
  }
  return Promise.all(sends);
}

function reportResults({logger, metrics}: ServerContext, results: PushResult[]): void {
  for (const [status, group] of groupBy(results, result => result.status)) {
    metrics.pushCount.inc({status}, group.length);
    const reasons = new Set(group.flatMap(result => ('reason' in result ? result.reason : [])));
    if (reasons.size > 0) {
      logger.warn({status, pushCount: group.length, reasons: [...reasons]}, 'Pushes were not accepted');
    }
  }
}

/** A batch whose result is never recorded is sent again, so recording outlasts a database restart. */
async function recordAttemptsWithRetries(context: ServerContext, attempts: PushAttempt[]): Promise<void> {
  await pRetry(async attemptNumber => {
    await recordAttempts(context.database, attempts, context.getNow());
    if (attemptNumber > 1) {
      await waitForDatabaseRecovery(context);
    }
  }, RECORDING_RETRY_OPTIONS);
}

/** Claims, sends and records one batch. No transaction is open during the send. */
export async function sendNextPushBatch(context: ServerContext, platform: Platform): Promise<boolean> {
  const {database, getNow} = context;
  const pushes = await claimPushes(database, platform, getNow());
  if (pushes.length === 0) {
    return false;
  }
  const outcomes = await sendPushes(context, pushes);
  const attempts = outcomes.filter((outcome): outcome is PushAttempt => outcome.result !== null);
  const obsoletePushes = outcomes.filter(({result}) => result === null).map(({push}) => push);

  reportResults(
    context,
    attempts.map(attempt => attempt.result),
  );
  await recordAttemptsWithRetries(context, attempts);
  if (obsoletePushes.length > 0) {
    await discardPushes(database, obsoletePushes);
  }
  return true;
}
