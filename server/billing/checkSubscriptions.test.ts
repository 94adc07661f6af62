import {addDays, addMinutes} from 'date-fns';
import {expect, vi} from 'vitest';

import {APP_STORE_STATUS} from '@hail/dev/stores/FakeAppStoreApi';
import {PERIOD_END, runBillingJobs, subscribeAccount, test} from '@hail/dev/stores/storeTest';
import {checkDueSubscriptions} from './checkSubscriptions';

test('keeps the entitlement between the end of the period and its check', async ({server, stores, visitor}) => {
  await subscribeAccount(stores, visitor);

  server.clock.now = addMinutes(PERIOD_END, 1);

  expect((await visitor.sendRequest('GET', '/locations')).statusCode).toBe(200);
});

test('applies a renewal whose notification was lost', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  purchase.expiresDate = addDays(PERIOD_END, 30).getTime();

  await runBillingJobs(server, PERIOD_END);

  server.clock.now = addDays(PERIOD_END, 29);
  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'subscriber'});
});

test('applies a grace period whose notification was lost', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  purchase.status = APP_STORE_STATUS.gracePeriod;
  purchase.gracePeriodExpiresDate = addDays(PERIOD_END, 16).getTime();

  await runBillingJobs(server, PERIOD_END);

  server.clock.now = addDays(PERIOD_END, 15);
  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'subscriber'});
});

test('applies an expiry whose notification was lost at the end of the period', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  await runBillingJobs(server, addMinutes(PERIOD_END, -10));
  purchase.status = APP_STORE_STATUS.expired;

  await runBillingJobs(server, PERIOD_END);

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'none'});
});

test('applies a refund whose notification was lost within a day', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  purchase.status = APP_STORE_STATUS.revoked;

  await runBillingJobs(server, addDays(server.clock.now, 1));

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'none'});
});

test('applies a billing recovery whose notification was lost within a day', async ({server, stores, visitor}) => {
  const purchase = await subscribeAccount(stores, visitor);
  purchase.status = APP_STORE_STATUS.billingRetry;
  await runBillingJobs(server, PERIOD_END);
  purchase.status = APP_STORE_STATUS.active;
  purchase.expiresDate = addDays(PERIOD_END, 31).getTime();

  await runBillingJobs(server, addDays(PERIOD_END, 1));

  expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'subscriber'});
});

test.for([
  {outageDays: 2, entitlement: 'subscriber'},
  {outageDays: 3, entitlement: 'none'},
])(
  'gives $entitlement when the store is unreachable $outageDays days after the period',
  async ({outageDays, entitlement}, {server, stores, visitor}) => {
    await subscribeAccount(stores, visitor);
    stores.nextResponses.push({status: 403});

    await runBillingJobs(server, addDays(PERIOD_END, outageDays));

    expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement});
  },
);

test.for([
  {remainingDays: 1, entitlement: 'subscriber'},
  {remainingDays: 0, entitlement: 'none'},
])(
  'gives $entitlement when the store no longer has a purchase with $remainingDays paid days left',
  async ({remainingDays, entitlement}, {server, stores, visitor}) => {
    await subscribeAccount(stores, visitor);
    vi.spyOn(server.context.storeClients.appStore, 'fetchSubscription').mockResolvedValue(undefined);

    await runBillingJobs(server, addDays(PERIOD_END, -remainingDays));

    expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement});
  },
);

test('retries a failed check after 5 minutes and not before', async ({server, stores, visitor}) => {
  await subscribeAccount(stores, visitor);
  stores.nextResponses.push({status: 403});
  await runBillingJobs(server, PERIOD_END);
  const fetchSubscription = vi.spyOn(server.context.storeClients.appStore, 'fetchSubscription');

  await runBillingJobs(server, addMinutes(PERIOD_END, 4));
  expect(fetchSubscription).not.toHaveBeenCalled();

  await runBillingJobs(server, addMinutes(PERIOD_END, 5));
  expect(fetchSubscription).toHaveBeenCalledOnce();
});

test('checks the other subscriptions before it reports a failed one', async ({server, stores, visitor}) => {
  await subscribeAccount(stores, visitor);
  await subscribeAccount(stores, await server.createAccount({entitlement: 'none'}));
  stores.nextResponses.push({status: 403});
  server.clock.now = PERIOD_END;

  await expect(checkDueSubscriptions(server.context, 'appStore')).rejects.toThrow('1 of 2 appStore checks failed');
});
