import {subscribe, unsubscribe} from 'node:diagnostics_channel';

import {addDays} from 'date-fns';
import {expect} from 'vitest';

import {MAX_REQUEST_BODY_BYTES} from '@hail/common/limits';
import {callEveryRoute, createRouteResources} from '@hail/dev/access/callRoutes';
import {formatRoute, ROUTE_TABLE} from '@hail/dev/access/routeTable';
import {TEST_OWNER_CODE} from '@hail/dev/server/testLogins';
import {FakeStoreClient} from '@hail/dev/stores/FakeStoreClient';
import {test as serverTest} from '@hail/dev/testing/serverTest';
import {TestAccount} from '@hail/dev/testing/TestAccount';
import {generateToken} from '../accounts/secrets';
import {issueSignInToken, redeemSignInToken} from '../accounts/signIn';

const SERVER_OPTIONS = {
  environment: {
    METRICS_TOKEN: generateToken(),
    APNS_TEAM_ID: 'TEAM123456',
    ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('AB').join(':'),
  },
  dependencies: {storeClients: {googlePlay: new FakeStoreClient(() => new Date())}},
};

const test = serverTest.extend({server: async ({startServer}, provide) => provide(await startServer(SERVER_OPTIONS))});

function createSubscriber(server, remainingDays) {
  return server.createAccount({
    entitlement: 'subscriber',
    entitlementExpiresAt: addDays(server.clock.now, remainingDays),
  });
}

function loadAccountRows({database}, userId) {
  return Promise.all([
    database.selectFrom('users').selectAll().where('id', '=', userId).execute(),
    ...['sessions', 'devices', 'locations', 'deliveries'].map(table =>
      database.selectFrom(table).selectAll().where('userId', '=', userId).execute(),
    ),
  ]);
}

test('ROUTE_TABLE lists every registered route', async ({startServer}) => {
  const routes = [];
  const recordRoutes = ({fastify}) => fastify.addHook('onRoute', route => routes.push({...route, fastify}));
  subscribe('fastify.initialization', recordRoutes);
  const {api} = await startServer();
  unsubscribe('fastify.initialization', recordRoutes);

  const apiRoutes = routes.filter(route => route.fastify === api && route.method !== 'HEAD');

  expect(ROUTE_TABLE.map(formatRoute).sort()).toEqual(apiRoutes.map(formatRoute).sort());
});

test.for([
  {
    caller: 'a client without a session',
    createCaller: () => undefined,
    refusalByAccess: {operator: 401, signedIn: 401, entitled: 401, accountOnly: 401},
  },
  {
    caller: 'a visitor',
    createCaller: server => server.createAccount({entitlement: 'none'}),
    refusalByAccess: {operator: 401, entitled: 403, accountOnly: 403},
  },
  {
    caller: 'a lapsed subscriber',
    createCaller: server => createSubscriber(server, 0),
    refusalByAccess: {operator: 401, entitled: 403, accountOnly: 403},
  },
  {
    caller: 'another entitled account',
    createCaller: server => createSubscriber(server, 1),
    refusalByAccess: {operator: 401, accountOnly: 404},
  },
  {
    caller: 'the account of the resources',
    createCaller: (_server, resources) => resources.account,
    refusalByAccess: {operator: 401},
  },
])('every route returns the expected status to $caller', async ({createCaller, refusalByAccess}, {server}) => {
  const resources = await createRouteResources(server);

  const responseByRoute = await callEveryRoute(server, resources, await createCaller(server, resources));

  expect([...responseByRoute].map(([route, {statusCode}]) => `${route} ${statusCode}`)).toEqual(
    ROUTE_TABLE.map(route => `${formatRoute(route)} ${refusalByAccess[route.access] ?? route.status}`),
  );
});

test('no route returns data of another account', async ({server}) => {
  const resources = await createRouteResources(server);
  const {userId, email} = resources.account;
  const [location] = await resources.account.listLocations();

  const responseByRoute = await callEveryRoute(server, resources, await server.createAccount());

  const responseText = [...responseByRoute.values()].map(response => response.body).join('\n');
  expect([userId, email, location.name].filter(value => responseText.includes(value))).toEqual([]);
});

test('no route changes data of another account', async ({server}) => {
  const resources = await createRouteResources(server);
  const expectedRows = await loadAccountRows(server.context, resources.account.userId);

  await callEveryRoute(server, resources, await server.createAccount());

  expect(await loadAccountRows(server.context, resources.account.userId)).toEqual(expectedRows);
});

test('every route with a body returns 413 past the size limit', async ({server}) => {
  const account = await server.createAccount();
  const body = {padding: 'x'.repeat(MAX_REQUEST_BODY_BYTES)};
  const routes = ROUTE_TABLE.filter(route => route.body !== undefined);

  const responses = await Promise.all(routes.map(({method, path}) => account.sendRequest(method, path, body)));

  expect(responses.map(response => response.statusCode)).toEqual(routes.map(() => 413));
});

test('returns 401 for an unknown session token', async ({server}) => {
  const response = await server.api.inject({url: '/me', headers: {authorization: `Bearer ${generateToken()}`}});

  expect(response.statusCode).toBe(401);
});

test('applies the access level of a GET route to HEAD', async ({server}) => {
  expect((await server.api.inject({method: 'HEAD', url: '/locations'})).statusCode).toBe(401);
});

test.for(['owner@example.com', 'subscriber@example.com'])(
  'grants nothing to the test login %s with the test owner code',
  async (email, {server: {api, context}}) => {
    const sessionToken = await redeemSignInToken(context, await issueSignInToken(context, email));
    const account = new TestAccount(api, undefined, email, sessionToken);

    await account.sendRequest('POST', '/owner/claim', TEST_OWNER_CODE);

    expect((await account.sendRequest('GET', '/locations')).statusCode).toBe(403);
  },
);
