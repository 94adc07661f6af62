import {addDays} from 'date-fns';
import type {LightMyRequestResponse} from 'fastify';

import {createStoreClients} from '@hail/server/billing/createStoreClients';
import {BILLING_JOBS} from '@hail/server/billing/jobs';
import {test as serverTest} from '../testing/serverTest';
import type {TestAccount} from '../testing/TestAccount';
import {TEST_START_TIME, type TestServer} from '../testing/testServer';
import {buildAppStoreNotification, type AppStorePurchase} from './FakeAppStoreApi';
import {buildGooglePlayNotification, type GooglePlayPurchase} from './FakeGooglePlayApi';
import {startFakeStoreServer, type FakeStoreServer} from './fakeStoreServer';

/** The end of the first period of a test's purchase. */
export const PERIOD_END = addDays(TEST_START_TIME, 30);

/** The server test, with the production store clients connected to `stores`. */
export const test = serverTest.extend<{stores: FakeStoreServer; server: TestServer; visitor: TestAccount}>({
  stores: async ({}, provide) => {
    const stores = await startFakeStoreServer();
    await provide(stores);
    await stores.close();
  },
  server: async ({startServer, stores}, provide) =>
    provide(await startServer({dependencies: {storeClients: createStoreClients(stores.environment)}})),
  visitor: async ({server}, provide) => provide(await server.createAccount({entitlement: 'none'})),
});

export function addAppStorePurchase(
  stores: FakeStoreServer,
  account: TestAccount,
  fields: Partial<AppStorePurchase> = {},
): AppStorePurchase {
  return stores.appStore.addPurchase({appAccountToken: account.userId, expiresDate: PERIOD_END.getTime(), ...fields});
}

export function addGooglePlayPurchase(
  stores: FakeStoreServer,
  account: TestAccount,
  fields: Partial<GooglePlayPurchase> = {},
): GooglePlayPurchase {
  return stores.googlePlay.addPurchase({
    obfuscatedExternalAccountId: account.userId,
    expiryTime: PERIOD_END,
    ...fields,
  });
}

export function submitPurchase(
  account: TestAccount,
  purchase: {transactionId: string} | {purchaseToken: string},
): Promise<LightMyRequestResponse> {
  const body =
    'transactionId' in purchase
      ? {store: 'appStore', purchaseToken: purchase.transactionId}
      : {store: 'googlePlay', purchaseToken: purchase.purchaseToken};
  return account.sendRequest('POST', '/billing/purchases', body);
}

/** Makes `account` a subscriber through the App Store. */
export async function subscribeAccount(stores: FakeStoreServer, account: TestAccount): Promise<AppStorePurchase> {
  const purchase = addAppStorePurchase(stores, account);
  await account.fetchJson('POST', '/billing/purchases', {store: 'appStore', purchaseToken: purchase.transactionId});
  return purchase;
}

export async function postAppStoreNotification(
  {api}: TestServer,
  notificationType: string,
  purchase?: AppStorePurchase,
): Promise<LightMyRequestResponse> {
  const body = await buildAppStoreNotification(notificationType, purchase);
  return api.inject({method: 'POST', url: '/billing/notifications/app-store', body});
}

export function postGooglePlayNotification({api}: TestServer, event: object): Promise<LightMyRequestResponse> {
  const body = buildGooglePlayNotification(event);
  return api.inject({method: 'POST', url: '/billing/notifications/google-play', body});
}

/** Sets the clock to `time` and runs the billing jobs. As in production, a job that fails does not stop the others. */
export async function runBillingJobs(server: TestServer, time: Date = server.clock.now): Promise<void> {
  server.clock.now = time;
  for (const job of BILLING_JOBS) {
    await Promise.allSettled([job.run(server.context)]);
  }
}
