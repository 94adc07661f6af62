import {addMilliseconds} from 'date-fns';
import pLimit from 'p-limit';

import type {Store} from '@hail/common/schemas/billing';
import type {ServerContext} from '../context';
import {saveSubscription} from './saveSubscription';
import {CHECK_RETRY_DELAY_MS} from './subscriptionRules';
import {syncSubscription} from './syncSubscription';
import type {SubscriptionRow} from './tables';

const BATCH_SIZE = 1000;
const REQUEST_CONCURRENCY = 4;

async function checkSubscription(context: ServerContext, row: SubscriptionRow): Promise<void> {
  if (context.backgroundTasks.stopSignal.aborted) {
    return;
  }
  const purchase = {store: row.store, purchaseToken: row.purchaseToken};
  const checkedAt = context.getNow();
  // Schedules the retry first; a successful check overwrites it.
  await context.database
    .updateTable('subscriptions')
    .set({checkDueAt: addMilliseconds(checkedAt, CHECK_RETRY_DELAY_MS)})
    .where(builder => builder.and(purchase))
    .execute();
  const {isKnownToStore} = await syncSubscription(context, purchase);
  if (!isKnownToStore) {
    // The period that the store confirmed earlier runs to its end.
    await saveSubscription(context, {...row, willRenew: false, checkedAt});
  }
}

/** Queries `store` for the subscriptions whose check is due. Rejects, after trying all of them, when a check failed. */
export async function checkDueSubscriptions(context: ServerContext, store: Store): Promise<void> {
  const rows = await context.database
    .selectFrom('subscriptions')
    .selectAll()
    .where('store', '=', store)
    .where('checkDueAt', '<=', context.getNow())
    .orderBy('checkDueAt')
    .limit(BATCH_SIZE)
    .execute();
  const limitConcurrency = pLimit(REQUEST_CONCURRENCY);
  const results = await Promise.allSettled(rows.map(row => limitConcurrency(() => checkSubscription(context, row))));
  const failures = results.filter(result => result.status === 'rejected');
  if (failures[0] !== undefined) {
    throw new Error(`${failures.length} of ${rows.length} ${store} checks failed`, {cause: failures[0].reason});
  }
}
