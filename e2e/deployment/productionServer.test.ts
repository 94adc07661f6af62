import {randomUUID} from 'node:crypto';

import {afterAll, beforeAll, expect, test} from 'vitest';

import {testLoginSchema} from '@hail/dev/control/schemas';
import {extractSignInToken} from '@hail/dev/mail/signInToken';
import {buildAlertFeature} from '@hail/dev/noaa/alertFeature';
import {getTestLoginEmail, TEST_OWNER_CODE} from '@hail/dev/server/testLogins';
import {FakeStoreClient} from '@hail/dev/stores/FakeStoreClient';
import {buildSquare, NORMAN} from '@hail/dev/testing/positions';
import {insertOwnerCodes} from '@hail/server/accounts/ownerCodes';
import {createDeployment} from './deployment';

const OWNER_CODE = {serial: 'HG20270001', receiptCode: 'R48213'};

let deployment;
let server;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startProcess();
});

afterAll(() => deployment.close());

function sendRequest(sessionToken, method, path, body) {
  const headers = {authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json'};
  return fetch(server.url + path, {method, headers, body: JSON.stringify(body)});
}

async function signInByMail(email) {
  await sendRequest('', 'POST', '/auth/link', {email});
  const token = extractSignInToken(deployment.smtp.receivedMails.at(-1));
  return (await (await sendRequest('', 'POST', '/auth/verify', {token})).json()).sessionToken;
}

test('delivers a warning to APNs and FCM for an owner who signed in by mail', async () => {
  await insertOwnerCodes(deployment.database, [OWNER_CODE]);
  const sessionToken = await signInByMail('driver@example.com');
  await sendRequest(sessionToken, 'POST', '/owner/claim', OWNER_CODE);
  for (const [platform, pushToken] of [
    ['ios', 'ab'.repeat(32)],
    ['android', 'fcm:token'],
  ]) {
    await sendRequest(sessionToken, 'PUT', `/devices/${randomUUID()}`, {
      platform,
      pushToken,
      timeZone: 'America/Chicago',
    });
  }
  await sendRequest(sessionToken, 'POST', '/locations', {id: randomUUID(), name: 'Home', ...NORMAN});
  const warning = buildAlertFeature(new Date(), {geometry: buildSquare(NORMAN)});

  deployment.noaa.alerts.features = [warning];

  const expectedPush = {title: 'Tornado Warning', data: {alertId: warning.properties.id}};
  await expect
    .poll(() => [deployment.apns.pushes, deployment.fcm.pushes], {timeout: 30_000})
    .toMatchObject([[expectedPush], [expectedPush]]);
});

test('grants nothing for a purchase of the fake store', async () => {
  const sessionToken = await signInByMail('buyer@example.com');
  const {id} = await (await sendRequest(sessionToken, 'GET', '/me')).json();
  const purchaseToken = new FakeStoreClient(() => new Date()).createPurchase(id, 'monthly');

  await sendRequest(sessionToken, 'POST', '/billing/purchases', {store: 'appStore', purchaseToken});

  expect((await sendRequest(sessionToken, 'GET', '/locations')).status).toBe(403);
});

test.for([
  ['GET', '/'],
  ['GET', '/dev/state'],
  ['POST', '/dev/sign-in', {login: 'owner'}],
])('returns 404 on the control route %s %s', async ([method, path, body]) => {
  expect((await sendRequest('', method, path, body)).status).toBe(404);
});

test.for(testLoginSchema.options)('grants nothing to the e-mail address of the %s test login', async login => {
  const sessionToken = await signInByMail(getTestLoginEmail(login));

  expect((await sendRequest(sessionToken, 'GET', '/locations')).status).toBe(403);
});

test('returns 404 for the owner code of the dev server', async () => {
  const sessionToken = await signInByMail('claimant@example.com');

  expect((await sendRequest(sessionToken, 'POST', '/owner/claim', TEST_OWNER_CODE)).status).toBe(404);
});

test('exits with code 0 on SIGTERM', async () => {
  const secondServer = await deployment.startProcess();
  await fetch(`${secondServer.url}/health`);

  expect(await secondServer.stop('SIGTERM')).toBe(0);
});
