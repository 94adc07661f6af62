import {generateKeyPairSync, randomInt, randomUUID} from 'node:crypto';

import type {FastifyInstance} from 'fastify';
import {jwtVerify, SignJWT, type JWTPayload} from 'jose';

import {APP_BUNDLE_ID} from '@hail/common/appIdentity';
import {PRODUCT_ID_BY_PLAN} from '@hail/common/schemas/billing';

export const FAKE_APP_STORE_ISSUER_ID = '00000000-0000-4000-8000-000000000001';
export const FAKE_APP_STORE_KEY_ID = 'STOREKEY01';

export const APP_STORE_STATUS = {active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5};

/** Apple's field names. Times are milliseconds since the epoch. */
export interface AppStorePurchase {
  environment: 'Production' | 'Sandbox';
  status: number;
  originalTransactionId: string;
  transactionId: string;
  productId: string;
  appAccountToken?: string;
  expiresDate: number;
  autoRenewStatus: number;
  gracePeriodExpiresDate?: number;
}

const appleKeyPair = generateKeyPairSync('ec', {namedCurve: 'P-256'});

function signPayload(payload: JWTPayload): Promise<string> {
  return new SignJWT(payload).setProtectedHeader({alg: 'ES256'}).sign(appleKeyPair.privateKey);
}

async function buildSignedStatus(purchase: AppStorePurchase): Promise<object> {
  const {status, autoRenewStatus, gracePeriodExpiresDate, ...transaction} = purchase;
  const {originalTransactionId} = transaction;
  return {
    status,
    signedTransactionInfo: await signPayload({...transaction, bundleId: APP_BUNDLE_ID}),
    signedRenewalInfo: await signPayload({originalTransactionId, autoRenewStatus, gracePeriodExpiresDate}),
  };
}

/** Returns the body of an App Store Server Notification, version 2. */
export async function buildAppStoreNotification(
  notificationType: string,
  purchase?: AppStorePurchase,
): Promise<object> {
  const data = {bundleId: APP_BUNDLE_ID, ...(purchase && (await buildSignedStatus(purchase)))};
  return {signedPayload: await signPayload({notificationType, notificationUUID: randomUUID(), version: '2.0', data})};
}

/** The App Store Server API, under /Production and /Sandbox. It verifies the bearer token. */
export class FakeAppStoreApi {
  /** The developer's In-App Purchase key. */
  readonly keyPair = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  /** Production returns 401 for an app that was never released. */
  isAppReleased = true;
  private readonly purchases: AppStorePurchase[] = [];

  /** The default is an active monthly subscription. Changing the returned object changes the store's state. */
  addPurchase(fields: Partial<AppStorePurchase> & {expiresDate: number}): AppStorePurchase {
    const transactionId = `200${randomInt(1e12, 1e13)}`;
    const purchase: AppStorePurchase = {
      environment: 'Production',
      status: APP_STORE_STATUS.active,
      originalTransactionId: transactionId,
      transactionId,
      productId: PRODUCT_ID_BY_PLAN.monthly,
      autoRenewStatus: 1,
      ...fields,
    };
    this.purchases.push(purchase);
    return purchase;
  }

  registerRoutes(app: FastifyInstance): void {
    app.get<{Params: {environment: string; id: string}}>(
      '/:environment/inApps/v1/subscriptions/:id',
      async ({headers, params: {environment, id}}, reply) => {
        const isEnvironmentOpen = this.isAppReleased || environment === 'Sandbox';
        if (!isEnvironmentOpen || !(await this.isAuthorized(headers.authorization))) {
          return reply.status(401).send('Unauthenticated');
        }
        if (!/^\d+$/.test(id)) {
          return reply.status(400).send({errorCode: 4000006, errorMessage: 'Invalid transaction id.'});
        }
        const purchase = this.purchases.find(item => [item.transactionId, item.originalTransactionId].includes(id));
        if (purchase?.environment !== environment) {
          return reply.status(404).send({errorCode: 4040010, errorMessage: 'Transaction id not found.'});
        }
        const {originalTransactionId} = purchase;
        const lastTransactions = [{originalTransactionId, ...(await buildSignedStatus(purchase))}];
        return {environment, bundleId: APP_BUNDLE_ID, data: [{subscriptionGroupIdentifier: '1', lastTransactions}]};
      },
    );
  }

  private isAuthorized(authorizationHeader = ''): Promise<boolean> {
    return jwtVerify(authorizationHeader.slice('Bearer '.length), this.keyPair.publicKey, {
      algorithms: ['ES256'],
      typ: 'JWT',
      issuer: FAKE_APP_STORE_ISSUER_ID,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({payload, protectedHeader}) => payload.bid === APP_BUNDLE_ID && protectedHeader.kid === FAKE_APP_STORE_KEY_ID,
      () => false,
    );
  }
}
