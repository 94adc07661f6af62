import {expect} from 'vitest';

import {PRODUCT_ID_BY_PLAN} from '@hail/common/schemas/billing';
import {PERIOD_END, test} from '@hail/dev/stores/storeTest';
import {createStoreClients} from './createStoreClients';

const USER_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';

function createClient(stores) {
  return createStoreClients(stores.environment).googlePlay;
}

function fetchNewPurchase(stores, fields = {}, client = createClient(stores)) {
  return client.fetchSubscription(stores.googlePlay.addPurchase({expiryTime: PERIOD_END, ...fields}).purchaseToken);
}

test('returns an active subscription', async ({stores}) => {
  const fields = {purchaseToken: 'abc.AO-123', obfuscatedExternalAccountId: USER_ID, isAcknowledged: true};

  expect(await fetchNewPurchase(stores, fields)).toEqual({
    purchaseToken: 'abc.AO-123',
    userId: USER_ID,
    isActive: true,
    isSandbox: false,
    willRenew: true,
    periodEndsAt: PERIOD_END,
  });
});

test.for([
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
  ['PENDING', false],
  ['PENDING_PURCHASE_CANCELED', false],
])('returns state %s with isActive %s', async ([state, isActive], {stores}) => {
  expect(await fetchNewPurchase(stores, {state})).toMatchObject({isActive});
});

test('returns willRenew false when autoRenewEnabled is omitted', async ({stores}) => {
  expect(await fetchNewPurchase(stores, {autoRenewEnabled: false})).toMatchObject({willRenew: false});
});

test('returns a test purchase with isSandbox true', async ({stores}) => {
  expect(await fetchNewPurchase(stores, {resourceFields: {testPurchase: {}}})).toMatchObject({isSandbox: true});
});

test('ignores an account id that is not a UUID', async ({stores}) => {
  expect(await fetchNewPurchase(stores, {obfuscatedExternalAccountId: 'text'})).toMatchObject({userId: undefined});
});

test('identifies a Play Store resubscription by its expired purchase', async ({stores}) => {
  const outOfAppPurchaseContext = {
    expiredExternalAccountIdentifiers: {obfuscatedExternalAccountId: USER_ID},
    expiredPurchaseToken: 'expired-token',
  };

  expect(await fetchNewPurchase(stores, {resourceFields: {outOfAppPurchaseContext}})).toMatchObject({
    userId: USER_ID,
    replacedPurchaseToken: 'expired-token',
  });
});

test('takes periodEndsAt from the current item of a deferred plan change', async ({stores}) => {
  const lineItems = [
    {productId: PRODUCT_ID_BY_PLAN.monthly},
    {productId: PRODUCT_ID_BY_PLAN.yearly, expiryTime: '2028-01-02T03:04:05.678901234Z'},
  ];

  expect(await fetchNewPurchase(stores, {resourceFields: {lineItems}})).toMatchObject({
    periodEndsAt: new Date('2028-01-02T03:04:05.678Z'),
  });
});

test('returns undefined for a product that is not a plan', async ({stores}) => {
  expect(await fetchNewPurchase(stores, {productId: 'other_product'})).toBeUndefined();
});

test.for([400, 404, 410])('returns undefined for status %i', async (status, {stores}) => {
  stores.nextResponses.push({status});

  expect(await fetchNewPurchase(stores)).toBeUndefined();
});

test('rejects when the service account lacks permission', async ({stores}) => {
  stores.nextResponses.push({status: 403});

  await expect(fetchNewPurchase(stores)).rejects.toThrow('403');
});

test('requests a new access token after a 401', async ({stores}) => {
  const client = createClient(stores);
  await fetchNewPurchase(stores, {}, client);
  stores.googlePlay.tokenServer.scopeByToken.clear();
  await expect(fetchNewPurchase(stores, {}, client)).rejects.toThrow('401');

  expect(await fetchNewPurchase(stores, {}, client)).toMatchObject({isActive: true});
});
