import {HOUR_MS} from '@hail/common/durations';
import {userSchema} from '@hail/common/schemas/accounts';
import {purchaseRequestSchema, type PurchaseRequest} from '@hail/common/schemas/billing';
import {loadUser} from '../accounts/users';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {checkRateLimits, consumeRateLimits, getClientNetwork} from '../http/rateLimit';
import type {Api} from '../http/types';
import {appStoreNotificationSchema} from './appStoreFormats';
import {googlePlayNotificationSchema} from './googlePlayFormats';
import {syncSubscription} from './syncSubscription';

async function submitPurchase(context: ServerContext, purchase: PurchaseRequest, submitterId: string): Promise<void> {
  await consumeRateLimits(context, [{name: 'purchase', subject: submitterId, maxAttemptCount: 60, windowMs: HOUR_MS}]);
  const {isKnownToStore, userId} = await syncSubscription(context, purchase, submitterId);
  if (!isKnownToStore) {
    throw new ApiError('invalid_purchase', `${purchase.store} has no subscription with this purchaseToken`);
  }
  if (userId !== submitterId) {
    throw new ApiError('purchase_belongs_to_another_account', 'This subscription belongs to another account');
  }
}

/** Anyone can post a notification, so limits keep forged ones from exhausting our quota of store requests. */
async function handleNotification(context: ServerContext, purchase: PurchaseRequest, clientIp: string): Promise<void> {
  const forgeryLimits = [
    {name: 'forged-notification', subject: getClientNetwork(clientIp), maxAttemptCount: 60, windowMs: HOUR_MS},
  ];
  await checkRateLimits(context, forgeryLimits);
  await consumeRateLimits(context, [
    {name: 'store-notification', subject: purchase.purchaseToken, maxAttemptCount: 60, windowMs: HOUR_MS},
  ]);
  const {isKnownToStore} = await syncSubscription(context, purchase);
  if (!isKnownToStore) {
    await consumeRateLimits(context, forgeryLimits);
  }
}

export function registerBillingRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/billing/purchases',
    {config: {access: 'signedIn'}, schema: {body: purchaseRequestSchema, response: {200: userSchema}}},
    async ({session, body}) => {
      await submitPurchase(context, body, session.user.id);
      return loadUser(context, session.user.id);
    },
  );

  api.post(
    '/billing/notifications/app-store',
    {config: {access: 'public'}, schema: {body: appStoreNotificationSchema}},
    async ({body, ip}, reply) => {
      const purchaseToken = body.signedPayload.data?.signedTransactionInfo?.originalTransactionId;
      if (purchaseToken !== undefined) {
        await handleNotification(context, {store: 'appStore', purchaseToken}, ip);
      }
      return reply.status(204).send();
    },
  );

  api.post(
    '/billing/notifications/google-play',
    {config: {access: 'public'}, schema: {body: googlePlayNotificationSchema}},
    async ({body, ip}, reply) => {
      const {subscriptionNotification, voidedPurchaseNotification} = body.message.data;
      const purchaseToken = (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
      if (purchaseToken !== undefined) {
        await handleNotification(context, {store: 'googlePlay', purchaseToken}, ip);
      }
      return reply.status(204).send();
    },
  );
}
