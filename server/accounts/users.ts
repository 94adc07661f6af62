import {hasActiveEntitlement} from '@hail/common/entitlement';
import type {User, UserUpdate} from '@hail/common/schemas/accounts';
import {findActiveSubscription} from '../billing/entitlements';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {loadLocations} from '../locations/locationStore';
import {deleteLocationHistory} from '../monitoring/locationHistory';
import {lockUsers} from '../monitoring/userLocks';

export async function loadUser({database, getNow}: ServerContext, userId: string): Promise<User> {
  const now = getNow();
  const user = await database
    .selectFrom('users')
    .select(['id', 'email', 'entitlement', 'entitlementExpiresAt', 'units', 'quietStart', 'quietEnd'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'The account was deleted'));
  const subscription = await findActiveSubscription(database, userId, now);
  return {
    ...user,
    entitlement: hasActiveEntitlement(user, now) ? user.entitlement : 'none',
    entitlementExpiresAt: user.entitlementExpiresAt?.toISOString() ?? null,
    subscription: subscription && {...subscription, periodEndsAt: subscription.periodEndsAt.toISOString()},
  };
}

export async function updateUser(database: Database, userId: string, update: UserUpdate): Promise<void> {
  if (Object.keys(update).length > 0) {
    await database.updateTable('users').set(update).where('id', '=', userId).execute();
  }
}

/** Deletes the account and all its data. Foreign keys cascade to the tables that are not named here. */
export function deleteUser(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockUsers(transaction, [userId]);
    const locationIds = (await loadLocations(transaction, userId)).map(location => location.id);
    await deleteLocationHistory(transaction, locationIds);
    await transaction
      .deleteFrom('signInTokens')
      .where('email', '=', transaction.selectFrom('users').select('email').where('id', '=', userId))
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
