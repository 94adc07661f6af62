import {decodeJwt} from 'jose';
import {z} from 'zod';

import {purchaseRequestSchema} from '@hail/common/schemas/billing';
import {createEncodedSchema} from './encodedSchema';
import {attachedUserIdSchema, isPlanProduct, type StoreSubscription} from './storeClient';

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

// Signatures are not verified: a status response arrives from Apple over TLS, and a notification only names the
// transaction to query.
const jwsSchema = createEncodedSchema('a JWS', decodeJwt);
const epochMsSchema = z.number().pipe(z.coerce.date());

const transactionIdentitySchema = z.object({originalTransactionId: purchaseRequestSchema.shape.purchaseToken});

const lastTransactionSchema = transactionIdentitySchema.extend({
  status: z.int(),
  signedTransactionInfo: jwsSchema.pipe(
    z.object({productId: z.string(), expiresDate: epochMsSchema, appAccountToken: attachedUserIdSchema}),
  ),
  signedRenewalInfo: jwsSchema.pipe(
    z.object({autoRenewStatus: z.int(), gracePeriodExpiresDate: epochMsSchema.optional()}),
  ),
});

const statusResponseSchema = z.object({
  environment: z.string(),
  data: z.array(z.object({lastTransactions: z.array(lastTransactionSchema)})),
});

/** An App Store Server Notification, version 2. A test notification has no transaction, and a summary no `data`. */
export const appStoreNotificationSchema = z.object({
  signedPayload: jwsSchema.pipe(
    z.object({
      data: z.object({signedTransactionInfo: jwsSchema.pipe(transactionIdentitySchema).optional()}).optional(),
    }),
  ),
});

function isEntitled({status}: {status: number}): boolean {
  return status === ACTIVE_STATUS || status === GRACE_PERIOD_STATUS;
}

/** Parses a response of Get All Subscription Statuses, which lists all subscriptions of the transaction's customer. */
export function parseAppStoreStatus(body: unknown, transactionId: string): StoreSubscription | undefined {
  const {environment, data} = statusResponseSchema.parse(body);
  const items = data.flatMap(group => group.lastTransactions).filter(item => isPlanProduct(item.signedTransactionInfo));
  const item = items.find(item => item.originalTransactionId === transactionId) ?? items.find(isEntitled) ?? items[0];
  if (item === undefined) {
    return undefined;
  }
  const {signedTransactionInfo: transaction, signedRenewalInfo: renewal} = item;
  const gracePeriodEndsAt = item.status === GRACE_PERIOD_STATUS ? renewal.gracePeriodExpiresDate : undefined;
  return {
    purchaseToken: item.originalTransactionId,
    userId: transaction.appAccountToken,
    isActive: isEntitled(item),
    isSandbox: environment !== 'Production',
    willRenew: renewal.autoRenewStatus === 1,
    periodEndsAt: gracePeriodEndsAt ?? transaction.expiresDate,
  };
}
