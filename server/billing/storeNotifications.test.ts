import {addDays} from 'date-fns';
import {expect} from 'vitest';

import {SECOND_MS} from '@hail/common/durations';
import {APP_STORE_STATUS} from '@hail/dev/stores/FakeAppStoreApi';
import {
  addAppStorePurchase,
  addGooglePlayPurchase,
  PERIOD_END,
  postAppStoreNotification,
  postGooglePlayNotification,
  submitPurchase,
  subscribeAccount,
  test,
} from '@hail/dev/stores/storeTest';
import {saveSubscription} from './saveSubscription';

function postSubscriptionEvent(server, {purchaseToken}) {
  return postGooglePlayNotification(server, {subscriptionNotification: {notificationType: 4, purchaseToken}});
}

test('applies a renewal', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  const nextPeriodEnd = addDays(PERIOD_END, 30);
  purchase.expiresDate = nextPeriodEnd.getTime();

  await postAppStoreNotification(server, 'DID_RENEW', purchase);

  expect((await visitor.fetchJson('GET', '/me')).subscription.periodEndsAt).toBe(nextPeriodEnd.toISOString());
});

test('ends the entitlement after an App Store refund', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  purchase.status = APP_STORE_STATUS.revoked;

  await postAppStoreNotification(server, 'REFUND', purchase);

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({
    entitlement: 'none',
    entitlementExpiresAt: server.clock.now.toISOString(),
  });
});

test('ends the entitlement after a voided Google Play purchase', async ({server, stores, visitor}) => {
  const purchase = addGooglePlayPurchase(stores, visitor);
  await submitPurchase(visitor, purchase);
  purchase.state = 'EXPIRED';

  await postGooglePlayNotification(server, {voidedPurchaseNotification: {purchaseToken: purchase.purchaseToken}});

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'none'});
});

test('grants a purchase that the app never submitted', async ({server, stores, visitor}) => {
  await postSubscriptionEvent(server, addGooglePlayPurchase(stores, visitor));

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'subscriber'});
});

test('gives a plan change without an account id to the account of the linked purchase', async ({
  server,
  stores,
  visitor,
}) => {
  const oldPurchase = addGooglePlayPurchase(stores, visitor);
  await submitPurchase(visitor, oldPurchase);
  const expiryTime = addDays(PERIOD_END, 335);
  const resourceFields = {linkedPurchaseToken: oldPurchase.purchaseToken};

  await postSubscriptionEvent(server, stores.googlePlay.addPurchase({expiryTime, resourceFields}));

  expect((await visitor.fetchJson('GET', '/me')).subscription.periodEndsAt).toBe(expiryTime.toISOString());
});

test('does not acknowledge a purchase that belongs to no account', async ({server, stores}) => {
  const purchase = stores.googlePlay.addPurchase({expiryTime: PERIOD_END});

  expect((await postSubscriptionEvent(server, purchase)).statusCode).toBe(204);
  expect(purchase.isAcknowledged).toBe(false);
});

test('ignores the expired state in a notification that arrives after a resubscription', async ({
  server,
  stores,
  visitor,
}) => {
  const purchase = await subscribeAccount(stores, visitor);

  await postAppStoreNotification(server, 'EXPIRED', {...purchase, status: APP_STORE_STATUS.expired});

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'subscriber'});
});

test('ignores the active state in a forged notification', async ({server, stores, visitor}) => {
  const purchase = addAppStorePurchase(stores, visitor, {status: APP_STORE_STATUS.expired});

  await postAppStoreNotification(server, 'DID_RENEW', {...purchase, status: APP_STORE_STATUS.active});

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'none'});
});

test('discards a store response that is older than the stored one', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  const checkedAt = server.clock.now;
  const delayedResponse = await server.context.storeClients.appStore.fetchSubscription(purchase.transactionId);
  server.clock.advance(SECOND_MS);
  purchase.status = APP_STORE_STATUS.revoked;
  await postAppStoreNotification(server, 'REFUND', purchase);

  await saveSubscription(server.context, {...delayedResponse, store: 'appStore', checkedAt});

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'none'});
});

test('does not downgrade an owner', async ({server, stores}) => {
  const owner = await server.createAccount();
  const purchase = await subscribeAccount(stores, owner);
  purchase.status = APP_STORE_STATUS.revoked;

  await postAppStoreNotification(server, 'REFUND', purchase);

  expect(await owner.fetchJson('GET', '/me')).toMatchObject({entitlement: 'owner', entitlementExpiresAt: null});
});

test('keeps the entitlement while another subscription is active', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  await submitPurchase(visitor, addGooglePlayPurchase(stores, visitor));
  purchase.status = APP_STORE_STATUS.revoked;

  await postAppStoreNotification(server, 'REFUND', purchase);

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'subscriber'});
});

test('returns 503, so that the store repeats the notification, when its API fails', async ({
  server,
  stores,
  visitor,
}) => {
  stores.nextResponses.push({status: 403});

  expect((await postSubscriptionEvent(server, addGooglePlayPurchase(stores, visitor))).statusCode).toBe(503);
});

test('returns 204 for the test notification of each store', async ({server}) => {
  expect((await postAppStoreNotification(server, 'TEST')).statusCode).toBe(204);
  expect((await postGooglePlayNotification(server, {testNotification: {version: '1.0'}})).statusCode).toBe(204);
});

test.for([
  ['app-store', {signedPayload: 'not.a.jws'}],
  ['google-play', {message: {data: 'not base64 JSON'}}],
])('returns 400 for a malformed %s notification', async ([store, body], {server}) => {
  const response = await server.api.inject({method: 'POST', url: `/billing/notifications/${store}`, body});

  expect(response.statusCode).toBe(400);
});

test('stops querying the store for an address that posted 60 unknown purchases', async ({server, stores}) => {
  for (let index = 0; index < 60; index++) {
    await postSubscriptionEvent(server, {purchaseToken: `forged-${index}`});
  }
  stores.nextResponses.push({status: 403});

  expect((await postSubscriptionEvent(server, {purchaseToken: 'forged'})).statusCode).toBe(429);
  expect(stores.nextResponses).toHaveLength(1);
});
