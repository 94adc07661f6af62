import {PRODUCT_ID_BY_PLAN, type Store} from '@hail/common/schemas/billing';
import {uuidSchema} from '@hail/common/schemas/primitives';

/** The user id in a store's response. The client chose it, so any other text counts as absent. */
export const attachedUserIdSchema = uuidSchema.optional().catch(undefined);

export function isPlanProduct({productId}: {productId: string}): boolean {
  return Object.values(PRODUCT_ID_BY_PLAN).includes(productId);
}

/** The state of a subscription as its store reports it. */
export interface StoreSubscription {
  /** Constant across renewals: the App Store's original transaction id, or the Google Play purchase token. */
  purchaseToken: string;
  /** The user id that the app attached to the purchase. */
  userId?: string;
  /** The purchase that this one replaces after a plan change or a resubscription. */
  replacedPurchaseToken?: string;
  /** True in a paid period and in a grace period. */
  isActive: boolean;
  isSandbox: boolean;
  willRenew: boolean;
  /** The end of the paid period or the grace period. Absent while the first payment is pending. */
  periodEndsAt?: Date;
  /** Present while the store awaits our acknowledgement, without which it refunds the purchase. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreClient {
  /**
   * Resolves to undefined when the store has no subscription to one of our products under `purchaseToken`.
   * Rejects when the store gives no usable response.
   */
  fetchSubscription(purchaseToken: string): Promise<StoreSubscription | undefined>;
}

/** A store without credentials has no client. */
export type StoreClients = Partial<Record<Store, StoreClient>>;
