import {z} from 'zod';

import {purchaseRequestSchema} from '@hail/common/schemas/billing';
import {createEncodedSchema} from './encodedSchema';
import {attachedUserIdSchema, isPlanProduct, type StoreSubscription} from './storeClient';

/** A cancelled subscription stays in the CANCELED state until its paid period ends. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const accountIdentifiersSchema = z.object({obfuscatedExternalAccountId: attachedUserIdSchema}).optional();

// Google omits a field that has its type's default value, such as `autoRenewEnabled: false`.
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({offset: true}).pipe(z.coerce.date()).optional(),
      autoRenewingPlan: z.object({autoRenewEnabled: z.boolean().optional()}).optional(),
    }),
  ),
  externalAccountIdentifiers: accountIdentifiersSchema,
  linkedPurchaseToken: z.string().min(1).optional(),
  /** Identifies the expired subscription after a resubscription in the Play Store, until that is acknowledged. */
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema,
      expiredPurchaseToken: z.string().min(1).optional(),
    })
    .optional(),
  testPurchase: z.object({}).optional(),
});

const base64JsonSchema = createEncodedSchema('JSON in base64', text =>
  JSON.parse(Buffer.from(text, 'base64').toString()),
);
const purchaseEventSchema = purchaseRequestSchema.pick({purchaseToken: true}).optional();

/** A real-time developer notification as Pub/Sub pushes it. A test notification has neither event. */
export const googlePlayNotificationSchema = z.object({
  message: z.object({
    data: base64JsonSchema.pipe(
      z.object({subscriptionNotification: purchaseEventSchema, voidedPurchaseNotification: purchaseEventSchema}),
    ),
  }),
});

/** Parses a SubscriptionPurchaseV2 resource. */
export function parseGooglePlayPurchase(
  body: unknown,
  purchaseToken: string,
  acknowledgeProduct: (productId: string) => Promise<void>,
): StoreSubscription | undefined {
  const {outOfAppPurchaseContext: expiredPurchase, ...purchase} = purchaseSchema.parse(body);
  // A deferred plan change lists both plans; the current one expires last.
  const [item] = purchase.lineItems
    .filter(isPlanProduct)
    .sort((a, b) => (b.expiryTime?.getTime() ?? 0) - (a.expiryTime?.getTime() ?? 0));
  if (item === undefined) {
    return undefined;
  }
  const identifiers = purchase.externalAccountIdentifiers ?? expiredPurchase?.expiredExternalAccountIdentifiers;
  const isActive = ENTITLED_STATES.includes(purchase.subscriptionState);
  const needsAcknowledgement = isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    purchaseToken,
    userId: identifiers?.obfuscatedExternalAccountId,
    replacedPurchaseToken: purchase.linkedPurchaseToken ?? expiredPurchase?.expiredPurchaseToken,
    isActive,
    isSandbox: purchase.testPurchase !== undefined,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    periodEndsAt: item.expiryTime,
    acknowledgePurchase: needsAcknowledgement ? () => acknowledgeProduct(item.productId) : undefined,
  };
}
