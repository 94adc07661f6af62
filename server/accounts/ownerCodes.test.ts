import {describe, expect} from 'vitest';

import {HOUR_MS} from '@hail/common/durations';
import {listTablesContaining} from '@hail/dev/database/searchTables';
import {buildNormanAlert, createMonitoredAccount, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';
import {test} from '@hail/dev/testing/serverTest';
import {insertOwnerCodes} from './ownerCodes';

const CODE = {serial: 'HP20260001', receiptCode: 'R4821KX'};
const WRONG_CODE = {...CODE, receiptCode: 'WRONG'};

test.beforeEach(async ({server}) => {
  await insertOwnerCodes(server.context.database, [CODE]);
});

function createVisitors(server, count) {
  return Promise.all(Array.from({length: count}, () => server.createAccount({entitlement: 'none'})));
}

function claimCode(account, code = CODE) {
  return account.sendRequest('POST', '/owner/claim', code);
}

/** Sends one claim per element of `accounts` concurrently and returns the sorted status codes. */
async function claimCodeConcurrently(accounts, buildCode = () => CODE) {
  const responses = await Promise.all(accounts.map((account, index) => claimCode(account, buildCode(index))));
  return responses.map(response => response.statusCode).sort();
}

describe('claims', () => {
  test('acceptance check 9: grants a visitor the owner entitlement, without expiry, for a valid code', async ({
    server,
  }) => {
    const [visitor] = await createVisitors(server, 1);

    expect((await claimCode(visitor)).json()).toEqual({entitlement: 'owner'});
    expect(await visitor.fetchJson('GET', '/me')).toMatchObject({entitlement: 'owner', entitlementExpiresAt: null});
  });

  test('ignores letter case, spaces and dashes', async ({server}) => {
    const [visitor] = await createVisitors(server, 1);

    expect((await claimCode(visitor, {serial: ' hp-2026 0001 ', receiptCode: 'r–4821–kx'})).statusCode).toBe(200);
  });

  test('accepts the leading zeros that a spreadsheet dropped from the imported code', async ({server}) => {
    const [visitor] = await createVisitors(server, 1);
    await insertOwnerCodes(server.context.database, [{serial: '12345678', receiptCode: '4512'}]);

    expect((await claimCode(visitor, {serial: '0012345678', receiptCode: '004512'})).statusCode).toBe(200);
  });

  test.for([WRONG_CODE, {...CODE, serial: 'HP20260002'}])('returns 404 for %o', async (code, {server}) => {
    const [visitor] = await createVisitors(server, 1);

    const response = await claimCode(visitor, code);

    expect([response.statusCode, response.json().message]).toEqual([404, 'Code not recognised']);
  });

  test.for(['HP12345', 'HP123456789012345', 'HP2026_0001'])(
    'returns 400 for the serial %s',
    async (serial, {server}) => {
      const [visitor] = await createVisitors(server, 1);

      expect((await claimCode(visitor, {...CODE, serial})).statusCode).toBe(400);
    },
  );

  test('returns 409 when the owner code has 3 approved claims', async ({server}) => {
    const [visitor, ...owners] = await createVisitors(server, 4);
    await claimCodeConcurrently(owners);

    const response = await claimCode(visitor);

    expect([response.statusCode, response.json().message]).toEqual([409, 'Code limit reached']);
  });

  test('approves 3 of 8 concurrent claims', async ({server}) => {
    expect(await claimCodeConcurrently(await createVisitors(server, 8))).toEqual([
      200, 200, 200, 409, 409, 409, 409, 409,
    ]);
  });

  test('counts repeated claims of one account once', async ({server}) => {
    const owners = await createVisitors(server, 3);

    expect(await claimCodeConcurrently([...owners, ...owners])).toEqual(Array(6).fill(200));
  });

  test('frees the claim of a deleted account', async ({server}) => {
    const [visitor, ...owners] = await createVisitors(server, 4);
    await claimCodeConcurrently(owners);

    await owners[0].fetchJson('DELETE', '/me');

    expect((await claimCode(visitor)).statusCode).toBe(200);
  });

  test('pushes an active warning at once when a lapsed subscriber claims a code', async ({server}) => {
    const entitlementExpiresAt = new Date(server.clock.now.getTime() + HOUR_MS);
    const account = await createMonitoredAccount(server, {entitlement: 'subscriber', entitlementExpiresAt});
    server.clock.advance(HOUR_MS);
    await publishAlerts(server, buildNormanAlert(server));
    expect(listPushTitles(server)).toHaveLength(0);

    await claimCode(account);
    await server.drainQueues();

    expect(listPushTitles(server)).toHaveLength(1);
  });

  test('stores neither the serial nor the receipt code', async ({server}) => {
    await claimCodeConcurrently(await createVisitors(server, 1));

    expect(await listTablesContaining(server.context.database, Object.values(CODE))).toEqual([]);
  });
});

describe('guess limits', () => {
  test('allows 10 of the concurrent failed guesses of an account', async ({server}) => {
    const [visitor] = await createVisitors(server, 1);

    const statusCodes = await claimCodeConcurrently(Array(12).fill(visitor), () => WRONG_CODE);

    expect(statusCodes).toEqual([...Array(10).fill(404), 429, 429]);
  });

  test('returns 429 for a valid code once the limit is exhausted', async ({server}) => {
    const [visitor] = await createVisitors(server, 1);
    await claimCodeConcurrently(Array(10).fill(visitor), () => WRONG_CODE);

    expect((await claimCode(visitor)).statusCode).toBe(429);
  });

  test('does not count valid codes', async ({server}) => {
    const [visitor] = await createVisitors(server, 1);

    expect(await claimCodeConcurrently(Array(12).fill(visitor))).toEqual(Array(12).fill(200));
  });

  test('allows 30 failed guesses for one serial across accounts', async ({server}) => {
    const statusCodes = await claimCodeConcurrently(await createVisitors(server, 31), () => WRONG_CODE);

    expect(statusCodes).toEqual([...Array(30).fill(404), 429]);
  });

  test('allows 100 failed guesses from one address across accounts and serials', async ({server}) => {
    const buildCode = index => ({serial: `GUESS000${index}`, receiptCode: 'WRONG'});

    const statusCodes = await claimCodeConcurrently(await createVisitors(server, 101), buildCode);

    expect(statusCodes).toEqual([...Array(100).fill(404), 429]);
  });
});
