import {expect} from 'vitest';

import {MAX_GEOCODE_QUERY_LENGTH} from '@hail/common/limits';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

test('returns the label and position of each match', async ({server}) => {
  const account = await server.createAccount();

  expect(await account.fetchJson('GET', '/geocode?query=norman+ok')).toEqual({
    results: [{label: 'Norman, OK', ...NORMAN}],
  });
});

test.for([
  ['blank', '+'],
  ['too long', 'a'.repeat(MAX_GEOCODE_QUERY_LENGTH + 1)],
])('returns 400 for a query that is %s', async ([, query], {server}) => {
  const account = await server.createAccount();

  expect((await account.sendRequest('GET', `/geocode?query=${query}`)).statusCode).toBe(400);
});
