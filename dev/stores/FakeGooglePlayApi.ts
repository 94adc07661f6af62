import {randomBytes, randomUUID} from 'node:crypto';

import type {FastifyInstance, FastifyReply} from 'fastify';

import {APP_BUNDLE_ID} from '@hail/common/appIdentity';
import {PRODUCT_ID_BY_PLAN} from '@hail/common/schemas/billing';
import type {FakeGoogleTokenServer} from '../google/FakeGoogleTokenServer';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_BUNDLE_ID}/purchases`;

export interface GooglePlayPurchase {
  purchaseToken: string;
  /** Without the prefix SUBSCRIPTION_STATE_. */
  state: string;
  productId: string;
  expiryTime?: Date;
  autoRenewEnabled: boolean;
  obfuscatedExternalAccountId?: string;
  isAcknowledged: boolean;
  /** Further fields of the SubscriptionPurchaseV2 resource. */
  resourceFields?: object;
}

function buildResource(purchase: GooglePlayPurchase): object {
  const {productId, expiryTime, autoRenewEnabled, obfuscatedExternalAccountId} = purchase;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${purchase.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [{productId, expiryTime, autoRenewingPlan: autoRenewEnabled ? {autoRenewEnabled} : {}}],
    externalAccountIdentifiers: obfuscatedExternalAccountId && {obfuscatedExternalAccountId},
    ...purchase.resourceFields,
  };
}

function sendError(reply: FastifyReply, code: number, message: string): FastifyReply {
  return reply.status(code).send({error: {code, message}});
}

/** Returns the body with which Pub/Sub pushes a real-time developer notification. */
export function buildGooglePlayNotification(event: object): object {
  const notification = JSON.stringify({version: '1.0', packageName: APP_BUNDLE_ID, ...event});
  return {message: {data: Buffer.from(notification).toString('base64'), messageId: randomUUID()}};
}

/** The subscription routes of the Google Play Developer API. It verifies the access token. */
export class FakeGooglePlayApi {
  isAcknowledgementFailing = false;
  private readonly purchaseByToken = new Map<string, GooglePlayPurchase>();

  constructor(readonly tokenServer: FakeGoogleTokenServer) {}

  /** The default is a new, active monthly subscription. Changing the returned object changes the store's state. */
  addPurchase(fields: Partial<GooglePlayPurchase>): GooglePlayPurchase {
    const purchase = {
      purchaseToken: `${randomBytes(12).toString('hex')}.AO-${randomBytes(90).toString('base64url')}`,
      state: 'ACTIVE',
      productId: PRODUCT_ID_BY_PLAN.monthly,
      autoRenewEnabled: true,
      isAcknowledged: false,
      ...fields,
    };
    this.purchaseByToken.set(purchase.purchaseToken, purchase);
    return purchase;
  }

  registerRoutes(app: FastifyInstance): void {
    app.addHook('onRequest', async ({headers}, reply) => {
      if (!this.tokenServer.isAuthorized(headers.authorization, 'https://www.googleapis.com/auth/androidpublisher')) {
        return sendError(reply, 401, 'Request had invalid authentication credentials.');
      }
    });

    app.get<{Params: {token: string}}>(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({params}, reply) => {
      const purchase = this.purchaseByToken.get(params.token);
      return purchase ? buildResource(purchase) : sendError(reply, 400, 'Invalid Value');
    });

    app.post<{Params: {productId: string; tokenAndVerb: string}}>(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:tokenAndVerb`,
      ({params}, reply) => {
        const [token = '', verb] = params.tokenAndVerb.split(':');
        const purchase = this.purchaseByToken.get(token);
        if (verb !== 'acknowledge' || purchase?.productId !== params.productId) {
          return sendError(reply, 400, 'Invalid Value');
        }
        if (this.isAcknowledgementFailing) {
          return sendError(reply, 503, 'The service is currently unavailable.');
        }
        purchase.isAcknowledged = true;
        return reply.status(204).send();
      },
    );
  }
}
