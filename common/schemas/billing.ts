import {z} from 'zod';

import {timestampSchema} from './primitives';

export type PlanId = 'monthly' | 'yearly';

/** Subscription product ids; the same in App Store Connect and the Play Console. */
export const PRODUCT_ID_BY_PLAN: Record<PlanId, string> = {monthly: 'hail_alert_monthly', yearly: 'hail_alert_yearly'};

export const storeSchema = z.enum(['appStore', 'googlePlay']);
export type Store = z.infer<typeof storeSchema>;

/** Body of `POST /billing/purchases`, which returns the updated user. */
export const purchaseRequestSchema = z.object({
  store: storeSchema,
  /** The App Store transaction id, or the Google Play purchase token. */
  purchaseToken: z.string().regex(/^\w[\w.-]{0,2047}$/, 'Expected a transaction id or a purchase token'),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const subscriptionSchema = z.object({
  store: storeSchema,
  /** The time of the next renewal when `willRenew` is true, otherwise the end of the subscription. */
  periodEndsAt: timestampSchema,
  willRenew: z.boolean(),
});
