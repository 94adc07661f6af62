import type {Store} from '@hail/common/schemas/billing';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {lockUsers} from '../monitoring/userLocks';
import {updateEntitlement} from './entitlements';
import type {StoreSubscription} from './storeClient';
import {computeSubscriptionState} from './subscriptionRules';

/** A store's response to a request that started at `checkedAt`. */
interface CheckedSubscription extends StoreSubscription {
  store: Store;
  checkedAt: Date;
}

async function findSubscriberId(database: Database, store: Store, purchaseToken: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('subscriptions')
    .select('userId')
    .where(builder => builder.and({store, purchaseToken}))
    .executeTakeFirst();
  return row?.userId;
}

async function findFirstExistingUserId(database: Database, userIds: string[]): Promise<string | undefined> {
  const users = await database.selectFrom('users').select('id').where(isAnyOf('id', userIds)).execute();
  return userIds.find(userId => users.some(user => user.id === userId));
}

/**
 * Stores a subscription and updates the entitlements that depend on it. Returns the id of its account, or undefined,
 * storing nothing, when it has none.
 *
 * Its account is the first that exists of: the one that the store names, the one that holds it, the one that holds the
 * purchase it replaces, and `submitterId`. A submitter thus gets only a purchase without an account, such as one that
 * they made before deleting theirs.
 */
export function saveSubscription(
  {database, getNow}: ServerContext,
  subscription: CheckedSubscription,
  submitterId?: string,
): Promise<string | undefined> {
  const {store, purchaseToken, replacedPurchaseToken, checkedAt} = subscription;
  const state = computeSubscriptionState(subscription, checkedAt);

  return database.transaction().execute(async transaction => {
    const previousUserIds = [
      await findSubscriberId(transaction, store, purchaseToken),
      replacedPurchaseToken && (await findSubscriberId(transaction, store, replacedPurchaseToken)),
    ].filter(id => id !== undefined);
    const candidateIds = [subscription.userId, ...previousUserIds, submitterId].filter(id => id !== undefined);
    await lockUsers(transaction, candidateIds);
    const userId = await findFirstExistingUserId(transaction, candidateIds);
    if (userId === undefined) {
      return undefined;
    }

    await transaction
      .insertInto('subscriptions')
      .values({store, purchaseToken, userId, ...state})
      .onConflict(conflict =>
        conflict
          .columns(['store', 'purchaseToken'])
          .doUpdateSet({userId, ...state})
          // A concurrent request can have stored a later response, or given the purchase to its own submitter.
          .where('subscriptions.checkedAt', '<=', checkedAt)
          .where(isAnyOf('subscriptions.userId', candidateIds)),
      )
      .execute();
    if (replacedPurchaseToken !== undefined && state.isActive) {
      await transaction
        .updateTable('subscriptions')
        .set({isReplaced: true})
        .where(builder => builder.and({store, purchaseToken: replacedPurchaseToken}))
        .execute();
    }
    for (const affectedUserId of new Set([userId, ...previousUserIds])) {
      await updateEntitlement(transaction, affectedUserId, getNow());
    }
    return findSubscriberId(transaction, store, purchaseToken);
  });
}
