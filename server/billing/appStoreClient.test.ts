import {addDays} from 'date-fns';
import {expect} from 'vitest';

import {APP_STORE_STATUS} from '@hail/dev/stores/FakeAppStoreApi';
import {PERIOD_END, test} from '@hail/dev/stores/storeTest';
import {createStoreClients} from './createStoreClients';

const USER_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';

function fetchSubscription(stores, transactionId, environment = {}) {
  return createStoreClients({...stores.environment, ...environment}).appStore.fetchSubscription(transactionId);
}

function fetchNewPurchase(stores, fields = {}) {
  const purchase = stores.appStore.addPurchase({expiresDate: PERIOD_END.getTime(), ...fields});
  return fetchSubscription(stores, purchase.transactionId);
}

test('returns an active subscription under its original transaction id', async ({stores}) => {
  const fields = {originalTransactionId: '100', transactionId: '102', appAccountToken: USER_ID.toUpperCase()};

  expect(await fetchNewPurchase(stores, fields)).toEqual({
    purchaseToken: '100',
    userId: USER_ID,
    isActive: true,
    isSandbox: false,
    willRenew: true,
    periodEndsAt: PERIOD_END,
  });
});

test.for(['expired', 'billingRetry', 'revoked'])('returns status %s as inactive', async (status, {stores}) => {
  expect(await fetchNewPurchase(stores, {status: APP_STORE_STATUS[status]})).toMatchObject({isActive: false});
});

test('returns the end of a grace period as periodEndsAt', async ({stores}) => {
  const gracePeriodEnd = addDays(PERIOD_END, 16);
  const fields = {status: APP_STORE_STATUS.gracePeriod, gracePeriodExpiresDate: gracePeriodEnd.getTime()};

  expect(await fetchNewPurchase(stores, fields)).toMatchObject({isActive: true, periodEndsAt: gracePeriodEnd});
});

test('returns willRenew false when automatic renewal is off', async ({stores}) => {
  expect(await fetchNewPurchase(stores, {autoRenewStatus: 0})).toMatchObject({isActive: true, willRenew: false});
});

test('queries the sandbox when production has no such transaction', async ({stores}) => {
  expect(await fetchNewPurchase(stores, {environment: 'Sandbox'})).toMatchObject({isActive: true, isSandbox: true});
});

test('queries the sandbox when production returns 401 for an unreleased app', async ({stores}) => {
  stores.appStore.isAppReleased = false;

  expect(await fetchNewPurchase(stores, {environment: 'Sandbox'})).toMatchObject({isActive: true});
});

test('rejects when production returns 401 and the sandbox has no such transaction', async ({stores}) => {
  stores.nextResponses.push({status: 401});

  await expect(fetchNewPurchase(stores)).rejects.toThrow('401');
});

test.for(['2000000000000001', 'not-a-number'])('returns undefined for the unknown id %s', async (id, {stores}) => {
  expect(await fetchSubscription(stores, id)).toBeUndefined();
});

test('returns undefined for a product that is not a plan', async ({stores}) => {
  expect(await fetchNewPurchase(stores, {productId: 'other_product'})).toBeUndefined();
});

test('rejects when Apple refuses the key id', async ({stores}) => {
  await expect(fetchSubscription(stores, '100', {APP_STORE_KEY_ID: 'OTHERKEY01'})).rejects.toThrow('401');
});

test('rejects on a 404 that Apple marks as retryable', async ({stores}) => {
  stores.nextResponses.push({status: 404, body: {errorCode: 4040002}});

  await expect(fetchNewPurchase(stores)).rejects.toThrow('404');
});

test('retries after a 500', async ({stores}) => {
  stores.nextResponses.push({status: 500});

  expect(await fetchNewPurchase(stores)).toMatchObject({isActive: true});
});

test('rejects a 200 whose body is not a status response', async ({stores}) => {
  stores.nextResponses.push({status: 200, body: '<html>Maintenance</html>'});

  await expect(fetchNewPurchase(stores)).rejects.toThrow('expected object');
});

test('rejects a body over 1 MB', async ({stores}) => {
  stores.nextResponses.push(...Array(3).fill({status: 200, body: ' '.repeat(1024 * 1024 + 1)}));

  await expect(fetchNewPurchase(stores)).rejects.toThrow('maxContentLength');
});
