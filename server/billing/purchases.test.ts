import {addMinutes} from 'date-fns';
import {describe, expect} from 'vitest';

import {APP_STORE_STATUS} from '@hail/dev/stores/FakeAppStoreApi';
import {FakeStoreClient} from '@hail/dev/stores/FakeStoreClient';
import {
  addAppStorePurchase,
  addGooglePlayPurchase,
  PERIOD_END,
  runBillingJobs,
  submitPurchase,
  subscribeAccount,
  test,
} from '@hail/dev/stores/storeTest';

describe('verification', () => {
  test('grants the subscriber entitlement for an App Store purchase', async ({stores, visitor}) => {
    const response = await submitPurchase(visitor, addAppStorePurchase(stores, visitor));

    expect(response.json()).toMatchObject({
      entitlement: 'subscriber',
      subscription: {store: 'appStore', periodEndsAt: PERIOD_END.toISOString(), willRenew: true},
    });
  });

  test('grants the subscriber entitlement for a Google Play purchase', async ({stores, visitor}) => {
    const response = await submitPurchase(visitor, addGooglePlayPurchase(stores, visitor));

    expect(response.json()).toMatchObject({entitlement: 'subscriber', subscription: {store: 'googlePlay'}});
  });

  test('returns the same user for a repeated submission', async ({stores, visitor}) => {
    const purchase = addAppStorePurchase(stores, visitor);
    const firstResponse = await submitPurchase(visitor, purchase);

    expect((await submitPurchase(visitor, purchase)).json()).toEqual(firstResponse.json());
  });

  test('grants nothing for an expired purchase', async ({stores, visitor}) => {
    const purchase = addAppStorePurchase(stores, visitor, {status: APP_STORE_STATUS.expired});

    expect((await submitPurchase(visitor, purchase)).json()).toMatchObject({entitlement: 'none'});
  });

  test.for([{transactionId: '2000000000000001'}, {purchaseToken: 'forged.AO-token'}])(
    'grants nothing for the forged purchase %o',
    async (purchase, {visitor}) => {
      expect((await submitPurchase(visitor, purchase)).json()).toMatchObject({code: 'invalid_purchase'});
      expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'none'});
    },
  );

  test.for(['appStore', 'googlePlay'])(
    'returns invalid_purchase for a FakeStoreClient purchase submitted as %s',
    async (store, {server, visitor}) => {
      const purchaseToken = new FakeStoreClient(server.context.getNow).createPurchase(visitor.userId, 'monthly');

      const response = await visitor.sendRequest('POST', '/billing/purchases', {store, purchaseToken});

      expect(response.json()).toMatchObject({code: 'invalid_purchase'});
    },
  );

  test('returns invalid_input for a token with path separators', async ({visitor}) => {
    expect((await submitPurchase(visitor, {purchaseToken: '../../x'})).json()).toMatchObject({code: 'invalid_input'});
  });

  test('returns 503 when the store refuses the request', async ({stores, visitor}) => {
    stores.nextResponses.push({status: 403});

    expect((await submitPurchase(visitor, addAppStorePurchase(stores, visitor))).statusCode).toBe(503);
  });

  test('returns 503 for a store that is not configured', async ({startServer}) => {
    const account = await (await startServer()).createAccount({entitlement: 'none'});

    expect((await submitPurchase(account, {transactionId: '1'})).statusCode).toBe(503);
  });

  test('returns 429 after 60 submissions in an hour', async ({visitor}) => {
    for (let index = 0; index < 60; index++) {
      await submitPurchase(visitor, {purchaseToken: `guess-${index}`});
    }

    expect((await submitPurchase(visitor, {purchaseToken: 'guess'})).statusCode).toBe(429);
  });
});

describe('account binding', () => {
  test('returns 409 for a purchase that another account made', async ({server, stores, visitor}) => {
    const buyer = await server.createAccount({entitlement: 'none'});

    const response = await submitPurchase(visitor, addAppStorePurchase(stores, buyer));

    expect(response.json()).toMatchObject({code: 'purchase_belongs_to_another_account'});
    expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'none'});
  });

  test('gives a purchase without an account id to one of its concurrent submitters', async ({server, stores}) => {
    const accounts = await Promise.all(Array.from({length: 6}, () => server.createAccount({entitlement: 'none'})));
    const purchase = stores.appStore.addPurchase({expiresDate: PERIOD_END.getTime()});

    await Promise.all(accounts.map(account => submitPurchase(account, purchase)));

    const users = await Promise.all(accounts.map(account => account.fetchJson('GET', '/me')));
    expect(users.filter(user => user.entitlement === 'subscriber')).toHaveLength(1);
  });

  test('restores the purchase of a deleted account to a new account', async ({server, stores, visitor}) => {
    const deletedAccount = await server.createAccount({entitlement: 'none'});
    const purchase = await subscribeAccount(stores, deletedAccount);
    await deletedAccount.fetchJson('DELETE', '/me');

    expect((await submitPurchase(visitor, purchase)).json()).toMatchObject({entitlement: 'subscriber'});
  });

  test('moves a subscription to the account that paid for its latest transaction', async ({
    server,
    stores,
    visitor,
  }) => {
    const previousAccount = await server.createAccount({entitlement: 'none'});
    const purchase = await subscribeAccount(stores, previousAccount);
    purchase.appAccountToken = visitor.userId;

    await submitPurchase(visitor, purchase);

    expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'subscriber'});
    expect(await previousAccount.fetchJson('GET', '/me')).toMatchObject({entitlement: 'none'});
  });

  test('grants nothing for a purchase that a plan change replaced', async ({server, stores, visitor}) => {
    const oldPurchase = addGooglePlayPurchase(stores, visitor);
    await submitPurchase(visitor, oldPurchase);
    const otherAccount = await server.createAccount({entitlement: 'none'});
    const resourceFields = {linkedPurchaseToken: oldPurchase.purchaseToken};
    await submitPurchase(otherAccount, addGooglePlayPurchase(stores, otherAccount, {resourceFields}));

    expect((await submitPurchase(visitor, oldPurchase)).json()).toMatchObject({entitlement: 'none'});
  });

  test('keeps a purchase while its replacement is pending', async ({stores, visitor}) => {
    const oldPurchase = addGooglePlayPurchase(stores, visitor);
    await submitPurchase(visitor, oldPurchase);
    const resourceFields = {linkedPurchaseToken: oldPurchase.purchaseToken};
    const pendingPurchase = addGooglePlayPurchase(stores, visitor, {state: 'PENDING', resourceFields});

    expect((await submitPurchase(visitor, pendingPurchase)).json()).toMatchObject({entitlement: 'subscriber'});
  });
});

describe('Google Play acknowledgement', () => {
  test('acknowledges a new purchase', async ({stores, visitor}) => {
    const purchase = addGooglePlayPurchase(stores, visitor);

    await submitPurchase(visitor, purchase);

    expect(purchase.isAcknowledged).toBe(true);
  });

  test('neither grants nor acknowledges a pending purchase', async ({stores, visitor}) => {
    const purchase = addGooglePlayPurchase(stores, visitor, {state: 'PENDING', expiryTime: undefined});

    expect((await submitPurchase(visitor, purchase)).json()).toMatchObject({entitlement: 'none'});
    expect(purchase.isAcknowledged).toBe(false);
  });

  test('grants the entitlement when the acknowledgement fails', async ({stores, visitor}) => {
    stores.googlePlay.isAcknowledgementFailing = true;

    const response = await submitPurchase(visitor, addGooglePlayPurchase(stores, visitor));

    expect(response.json()).toMatchObject({entitlement: 'subscriber'});
  });

  test('retries a failed acknowledgement after 5 minutes', async ({server, stores, visitor}) => {
    const purchase = addGooglePlayPurchase(stores, visitor);
    stores.googlePlay.isAcknowledgementFailing = true;
    await submitPurchase(visitor, purchase);
    stores.googlePlay.isAcknowledgementFailing = false;

    await runBillingJobs(server, addMinutes(server.clock.now, 5));

    expect(purchase.isAcknowledged).toBe(true);
  });
});
