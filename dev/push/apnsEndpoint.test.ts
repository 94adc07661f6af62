import {generateKeyPairSync} from 'node:crypto';
import {writeFileSync} from 'node:fs';

import {expect} from 'vitest';

import {test} from './pushTest';

test('refuses a provider token that another key signed', async ({servers, sendPush}) => {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  writeFileSync(servers.environment.APNS_PRIVATE_KEY_FILE, privateKey.export({type: 'pkcs8', format: 'pem'}));

  expect(await sendPush('ios')).toEqual({status: 'rejected', reason: '403 InvalidProviderToken'});
});

test('refuses a collapse id of more than 64 bytes', async ({sendPush}) => {
  expect(await sendPush('ios', {collapseId: 'a'.repeat(65)})).toMatchObject({reason: '400 BadCollapseId'});
});

test('refuses a payload of more than 4,096 bytes', async ({sendPush}) => {
  expect(await sendPush('ios', {body: 'é'.repeat(2048)})).toMatchObject({reason: '413 PayloadTooLarge'});
});
