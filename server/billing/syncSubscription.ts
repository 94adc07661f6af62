import type {PurchaseRequest} from '@hail/common/schemas/billing';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {saveSubscription} from './saveSubscription';

interface SyncResult {
  isKnownToStore: boolean;
  /** The account that the subscription belongs to. */
  userId?: string;
}

/**
 * Queries the store for the state of a purchase and applies it. This is the only source of a subscription's state:
 * a submitted purchase or a store notification supplies nothing but the token. Throws `unavailable` on a failure.
 */
export async function syncSubscription(
  context: ServerContext,
  {store, purchaseToken}: PurchaseRequest,
  submitterId?: string,
): Promise<SyncResult> {
  const {storeClients, logger, getNow} = context;
  const client = storeClients[store];
  if (client === undefined) {
    throw new ApiError('unavailable', `Purchase verification is not configured for ${store}`);
  }
  const checkedAt = getNow();
  const subscription = await client.fetchSubscription(purchaseToken).catch((error: unknown) => {
    logger.error({err: error, store}, 'Store request failed');
    throw new ApiError('unavailable', `The ${store} API gave no usable response`);
  });
  if (subscription === undefined) {
    return {isKnownToStore: false};
  }

  const userId = await saveSubscription(context, {...subscription, store, checkedAt}, submitterId);
  if (userId !== undefined) {
    // After a failure, the subscription's next check repeats the acknowledgement.
    await subscription
      .acknowledgePurchase?.()
      .catch((error: unknown) => logger.error({err: error, store}, 'Purchase acknowledgement failed'));
  }
  return {isKnownToStore: true, userId};
}
