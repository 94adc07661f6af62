import {addMilliseconds, min} from 'date-fns';

import {DAY_MS, MINUTE_MS} from '@hail/common/durations';
import type {StoreSubscription} from './storeClient';
import type {SubscriptionRow} from './tables';

/** The delay before the next check after a failure, or while a renewal or acknowledgement is in progress. */
export const CHECK_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** The longest time for which a lost store notification, such as that of a refund, goes unnoticed. */
const CHECK_INTERVAL_MS = DAY_MS;
/** Covers the states that can become active again: a billing retry (60 days) and a pause (3 months). */
const INACTIVE_CHECK_PERIOD_MS = 120 * DAY_MS;

type SubscriptionState = Omit<SubscriptionRow, 'store' | 'purchaseToken' | 'userId' | 'isReplaced'>;

function computeCheckDueAt(isActive: boolean, periodEndsAt: Date, checkedAt: Date): Date | null {
  const regularCheckAt = addMilliseconds(checkedAt, CHECK_INTERVAL_MS);
  if (!isActive) {
    return checkedAt < addMilliseconds(periodEndsAt, INACTIVE_CHECK_PERIOD_MS) ? regularCheckAt : null;
  }
  return min([periodEndsAt, regularCheckAt]);
}

/** Returns the columns to store for the response to a store request that started at `checkedAt`. */
export function computeSubscriptionState(subscription: StoreSubscription, checkedAt: Date): SubscriptionState {
  const {isSandbox, willRenew, periodEndsAt = checkedAt} = subscription;
  const hasPeriodEnded = periodEndsAt <= checkedAt;
  const isActive = subscription.isActive && (willRenew || !hasPeriodEnded);
  const isChangeExpected = isActive && (hasPeriodEnded || subscription.acknowledgePurchase !== undefined);
  const checkDueAt = isChangeExpected
    ? addMilliseconds(checkedAt, CHECK_RETRY_DELAY_MS)
    : computeCheckDueAt(isActive, periodEndsAt, checkedAt);
  return {isActive, isSandbox, willRenew, periodEndsAt, checkedAt, checkDueAt};
}
