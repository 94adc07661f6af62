import axios from 'axios';
import {expect} from 'vitest';

import {startDevServer} from './devServer';
import {test} from './devServerTest';

/** Signs in through the control routes, as the dev app does. Returns a client with the session token. */
async function signIn({url}, login) {
  const client = axios.create({baseURL: url, proxy: false});
  await client.post('/dev/sign-in', {login});
  const {events} = (await client.post('/dev/device/poll', {})).data;
  const token = new URL(events.at(-1).url).searchParams.get('token');
  const {sessionToken} = (await client.post('/auth/verify', {token})).data;
  return client.create({headers: {authorization: `Bearer ${sessionToken}`}});
}

async function listLocations(client) {
  return (await client.get('/locations')).data.locations;
}

function registerDevice(client) {
  return client.put(`/devices/${crypto.randomUUID()}`, {platform: 'ios', pushToken: 'token', timeZone: 'UTC'});
}

test.for([
  {login: 'owner', entitlement: 'owner'},
  {login: 'subscriber', entitlement: 'subscriber'},
  {login: 'visitor', entitlement: 'none'},
])('seeds the $login login with entitlement $entitlement', async ({login, entitlement}, {devServer}) => {
  const client = await signIn(devServer, login);

  expect((await client.get('/me')).data).toMatchObject({entitlement});
});

test.for([
  {scenario: 'calm', hailRisk: 'none', pushCount: 0},
  {scenario: 'tornadoWarning', hailRisk: 'imminent', pushCount: 1},
  {scenario: 'hailWarning', hailRisk: 'imminent', pushCount: 1},
  {scenario: 'thunderstormWatch', hailRisk: 'possible', pushCount: 1},
  {scenario: 'hailForecast', hailRisk: 'imminent', pushCount: 1},
  {scenario: 'approachingStorm', hailRisk: 'imminent', pushCount: 1},
])(
  'scenario $scenario gives risk $hailRisk and its push count',
  async ({scenario, hailRisk, pushCount}, {devServer, dev}) => {
    const client = await signIn(devServer, 'owner');
    await registerDevice(client);

    await client.post('/dev/scenario', {scenario});

    expect((await listLocations(client))[0]).toMatchObject({hailRisk, staleSources: []});
    expect(dev.pushSender.sentPushes).toHaveLength(pushCount);
  },
);

test('starts a scenario at the first location of the signed-in account', async ({devServer}) => {
  const client = await signIn(devServer, 'subscriber');
  await client.post('/locations', {id: crypto.randomUUID(), name: 'Omaha', lat: 41.26, lon: -95.94});

  await client.post('/dev/scenario', {scenario: 'tornadoWarning'});

  expect(await listLocations(client)).toMatchObject([{activeAlertCount: 1}]);
});

test('sends a suppressed early-hail push after the hail history is cleared', async ({devServer, dev}) => {
  const client = await signIn(devServer, 'owner');
  await registerDevice(client);
  for (const scenario of ['approachingStorm', 'calm', 'hailForecast']) {
    await client.post('/dev/scenario', {scenario});
  }
  expect(dev.pushSender.sentPushes).toHaveLength(1);

  await client.post('/dev/clear-hail-history', {});

  expect(dev.pushSender.sentPushes).toHaveLength(2);
});

test('lists a newer radar frame after a scenario change', async ({devServer}) => {
  const client = await signIn(devServer, 'owner');
  const fetchNewestTimeMs = async () => Date.parse((await client.get('/radar/frames')).data.frames.at(-1).time);
  const previousTimeMs = await fetchNewestTimeMs();

  await client.post('/dev/scenario', {scenario: 'approachingStorm'});

  expect(await fetchNewestTimeMs()).toBeGreaterThan(previousTimeMs);
});

test('delivers no push event to the device for a failed send', async ({devServer, dev}) => {
  const client = await signIn(devServer, 'owner');
  await registerDevice(client);
  await client.post('/dev/faults', {isNextPushFailing: true});

  await client.post('/dev/scenario', {scenario: 'tornadoWarning'});

  expect(dev.pushSender.attempts).toMatchObject([{result: {status: 'failed'}}]);
  expect(dev.device.dequeueUpdate().events).toEqual([{type: 'resume'}]);
});

test('has no stale source after the end of a NOAA outage', async ({devServer}) => {
  const client = await signIn(devServer, 'owner');
  await client.post('/dev/faults', {isNoaaDown: true});

  await client.post('/dev/faults', {isNoaaDown: false});

  expect((await listLocations(client))[0].staleSources).toEqual([]);
});

test('closes API connections while the device is offline', async ({devServer}) => {
  const client = await signIn(devServer, 'owner');

  await client.post('/dev/device/settings', {isOffline: true});

  await expect(client.get('/me')).rejects.toMatchObject({code: 'ECONNRESET'});
});

test('sends CORS headers to the app origin only', async ({devServer, appOrigin}) => {
  async function getAllowedOrigin(origin) {
    const response = await fetch(`${devServer.url}/me`, {headers: {origin}});
    return response.headers.get('access-control-allow-origin');
  }

  expect(await getAllowedOrigin(appOrigin)).toBe(appOrigin);
  expect(await getAllowedOrigin('https://other.example')).toBeNull();
});

test('restores a lapsed test subscriber on reset', async ({devServer}) => {
  const client = await signIn(devServer, 'subscriber');
  await client.post('/dev/lapse', {});

  await client.post('/dev/reset-logins', {});

  expect((await (await signIn(devServer, 'subscriber')).get('/me')).data).toMatchObject({entitlement: 'subscriber'});
});

test('recreates purchases in the fake store at a second start on the same database', async ({
  devServer,
  databaseUrl,
}) => {
  await signIn(devServer, 'subscriber');

  const server = await startDevServer({databaseUrl, appOrigin: null});
  const {data: purchases} = await (await signIn(server, 'subscriber')).get('/dev/purchases');
  await server.close();

  expect(purchases).toHaveLength(1);
});

test('listens on another port when the preferred port is busy', async ({devServer, databaseUrl}) => {
  const server = await startDevServer({
    databaseUrl,
    appOrigin: null,
    preferredPort: Number(new URL(devServer.url).port),
  });
  await server.close();

  expect(server.url).not.toBe(devServer.url);
});
