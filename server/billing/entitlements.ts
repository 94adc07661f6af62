import {addMilliseconds, subMilliseconds} from 'date-fns';

import {DAY_MS} from '@hail/common/durations';
import type {UserRow} from '../accounts/tables';
import type {Database} from '../database/connection';
import {requestUserEvaluation} from '../monitoring/evaluationQueue';
import type {SubscriptionRow} from './tables';

/**
 * The time for which an entitlement outlasts its subscription's period while the store has not responded. The store's
 * response, normally within a minute of the period's end, renews or ends it, so a renewal never pauses monitoring.
 */
const VERIFICATION_MARGIN_MS = 3 * DAY_MS;

/** Returns the subscription that entitles the user for the longest time. */
export function findActiveSubscription(
  database: Database,
  userId: string,
  now: Date,
): Promise<Pick<SubscriptionRow, 'store' | 'periodEndsAt' | 'willRenew'> | undefined> {
  return database
    .selectFrom('subscriptions')
    .select(['store', 'periodEndsAt', 'willRenew'])
    .where(builder => builder.and({userId, isActive: true, isReplaced: false}))
    .where('periodEndsAt', '>', subMilliseconds(now, VERIFICATION_MARGIN_MS))
    .orderBy('periodEndsAt', 'desc')
    .executeTakeFirst();
}

/** Starts, resumes or extends the user's monitoring. `transaction` must hold `lockUsers`. */
export async function grantEntitlement(
  transaction: Database,
  userId: string,
  grant: Pick<UserRow, 'entitlement' | 'entitlementExpiresAt'>,
): Promise<void> {
  await transaction.updateTable('users').set(grant).where('id', '=', userId).execute();
  await transaction.deleteFrom('pendingLapseNotices').where('userId', '=', userId).execute();
  await requestUserEvaluation(transaction, userId);
}

async function recordLapse(transaction: Database, userId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('users')
    .set({entitlement: 'none', entitlementExpiresAt: now})
    .where('id', '=', userId)
    .execute();
  await transaction
    .insertInto('pendingLapseNotices')
    .values({userId, dueAt: now})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Derives a non-owner's entitlement from their subscriptions. `transaction` must hold `lockUsers`. */
export async function updateEntitlement(transaction: Database, userId: string, now: Date): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select(['entitlement', 'entitlementExpiresAt'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user === undefined || user.entitlement === 'owner') {
    return;
  }
  const subscription = await findActiveSubscription(transaction, userId, now);
  if (subscription !== undefined) {
    const entitlementExpiresAt = addMilliseconds(subscription.periodEndsAt, VERIFICATION_MARGIN_MS);
    if (entitlementExpiresAt.getTime() !== user.entitlementExpiresAt?.getTime()) {
      await grantEntitlement(transaction, userId, {entitlement: 'subscriber', entitlementExpiresAt});
    }
  } else if (user.entitlement === 'subscriber') {
    await recordLapse(transaction, userId, now);
  }
}
