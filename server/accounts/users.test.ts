import {describe, expect} from 'vitest';

import {listTablesContaining} from '@hail/dev/database/searchTables';
import {test as storeTest, subscribeAccount} from '@hail/dev/stores/storeTest';
import {buildHailWarning, createMonitoredAccount, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';
import {test} from '@hail/dev/testing/serverTest';
import {insertOwnerCodes} from './ownerCodes';
import {issueSignInToken} from './signIn';

describe('GET /me', () => {
  test('returns entitlement none as soon as a subscription has expired', async ({server}) => {
    const account = await server.createAccount({entitlement: 'subscriber', entitlementExpiresAt: server.clock.now});

    expect(await account.fetchJson('GET', '/me')).toMatchObject({
      entitlement: 'none',
      entitlementExpiresAt: server.clock.now.toISOString(),
    });
  });
});

describe('PATCH /me', () => {
  const SETTINGS = {units: 'imperial', quietStart: '22:00', quietEnd: '07:00'};

  test.for([{units: 'metric'}, {quietStart: '23:30'}, {quietStart: null, quietEnd: null}, {}])(
    'changes only the fields of %o',
    async (update, {server}) => {
      const account = await server.createAccount(SETTINGS);

      expect(await account.fetchJson('PATCH', '/me', update)).toMatchObject({...SETTINGS, ...update});
    },
  );

  test.for([{entitlement: 'owner'}, {email: 'other@example.com'}, {quietStart: '24:00'}])(
    'returns 400 for %o',
    async (update, {server}) => {
      const account = await server.createAccount({entitlement: 'none'});

      expect((await account.sendRequest('PATCH', '/me', update)).statusCode).toBe(400);
    },
  );

  test('does not change another account', async ({server}) => {
    const [account, otherAccount] = [await server.createAccount(), await server.createAccount(SETTINGS)];

    await account.fetchJson('PATCH', '/me', {units: 'metric'});

    expect(await otherAccount.fetchJson('GET', '/me')).toMatchObject(SETTINGS);
  });
});

describe('DELETE /me', () => {
  storeTest('leaves no personal data in any table', async ({server, stores, visitor: account}) => {
    const {database} = server.context;
    const ownerCode = {serial: 'HP20260001', receiptCode: 'R4821KX'};
    const {transactionId} = await subscribeAccount(stores, account);
    await insertOwnerCodes(database, [ownerCode]);
    await account.fetchJson('POST', '/owner/claim', ownerCode);
    await account.fetchJson('PATCH', '/alert-preferences', {enabledTypeCodes: []});
    await issueSignInToken(server.context, account.email);
    const pushToken = await account.registerDevice();
    const {id, name, lat, lon} = await account.addLocation({name: 'Private garage'});
    await account.fetchJson('GET', `/locations/${id}/forecast`);
    await publishAlerts(server, buildHailWarning(server, '1.75'));
    const personalData = [account.userId, account.email, transactionId, pushToken, id, name, `${lat}`, `${lon}`];
    expect(await listTablesContaining(database, personalData)).toEqual(
      expect.arrayContaining(['deliveries', 'early_hail_alerts', 'hail_states', 'owner_claims', 'subscriptions']),
    );

    await account.fetchJson('DELETE', '/me');

    expect(await listTablesContaining(database, personalData)).toEqual([]);
  });

  test('ends the session', async ({server}) => {
    const account = await server.createAccount();

    await account.fetchJson('DELETE', '/me');

    expect((await account.sendRequest('GET', '/me')).statusCode).toBe(401);
  });

  test('discards a queued push', async ({server}) => {
    const account = await createMonitoredAccount(server);
    await account.fetchJson('POST', '/test-notification');

    await account.fetchJson('DELETE', '/me');
    await server.drainQueues();

    expect(server.pushSender.attempts).toEqual([]);
  });

  test('keeps the delivery history of another account', async ({server}) => {
    const [account] = [await createMonitoredAccount(server), await createMonitoredAccount(server)];
    await publishAlerts(server, buildHailWarning(server, '1.75'));

    await account.fetchJson('DELETE', '/me');
    await server.runCycle();

    expect(listPushTitles(server)).toHaveLength(2);
  });
});
