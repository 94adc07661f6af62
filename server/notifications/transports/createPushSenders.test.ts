import {execFile} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {promisify} from 'node:util';

import {expect} from 'vitest';

import {test} from '@hail/dev/push/pushTest';
import {startPushServers} from '@hail/dev/push/startPushServers';
import {StartupError} from '../../environment';
import {createPushSenders} from './createPushSenders';

const KEY_FILE_VARIABLES = ['APNS_PRIVATE_KEY_FILE', 'GOOGLE_SERVICE_ACCOUNT_FILE'];

test('throws a StartupError when no platform is configured', () => {
  expect(() => createPushSenders({})).toThrow(StartupError);
});

test('skips a platform whose variables are empty', ({servers: {environment}}) => {
  const {GOOGLE_SERVICE_ACCOUNT_FILE} = environment;

  expect(Object.keys(createPushSenders({GOOGLE_SERVICE_ACCOUNT_FILE, APNS_TEAM_ID: ''}))).toEqual(['android']);
});

test.for(['APNS_TEAM_ID', 'APNS_KEY_ID', 'APNS_TOPIC', ...KEY_FILE_VARIABLES])(
  'names %s when a partial configuration lacks it',
  (name, {servers: {environment}}) => {
    expect(() => createPushSenders({...environment, [name]: undefined})).toThrow(`${name} is not set`);
  },
);

test.for(KEY_FILE_VARIABLES)('names %s when its file does not exist', (name, {servers: {environment}}) => {
  environment[name] += '.missing';

  expect(() => createPushSenders(environment)).toThrow(new RegExp(`^${name} is invalid.*ENOENT`));
});

test.for(KEY_FILE_VARIABLES)('names %s when its file is truncated', (name, {servers: {environment}}) => {
  writeFileSync(environment[name], readFileSync(environment[name]).subarray(0, 150));

  expect(() => createPushSenders(environment)).toThrow(new RegExp(`^${name} is invalid.*other content$`));
});

test('refuses an RSA key for APNs', ({servers: {environment}}) => {
  const {private_key: rsaKey} = JSON.parse(readFileSync(environment.GOOGLE_SERVICE_ACCOUNT_FILE, 'utf8'));
  writeFileSync(environment.APNS_PRIVATE_KEY_FILE, rsaKey);

  expect(() => createPushSenders(environment)).toThrow('APNS_PRIVATE_KEY_FILE is invalid');
});

test('reads key files that have a byte order mark and CRLF', async ({servers: {environment}, sendPush}) => {
  for (const path of KEY_FILE_VARIABLES.map(name => environment[name])) {
    writeFileSync(path, `\uFEFF${readFileSync(path, 'utf8').replaceAll('\n', '\r\n')}`);
  }

  expect([await sendPush('ios'), await sendPush('android')]).toEqual([{status: 'sent'}, {status: 'sent'}]);
});

test('refuses a server whose certificate is not trusted', async ({servers, sendPush, onTestFinished}) => {
  const tlsServers = await startPushServers();
  onTestFinished(tlsServers.close);
  servers.environment = tlsServers.environment;

  expect(await sendPush('ios')).toEqual({status: 'failed', reason: expect.stringContaining('certificate')});
});

test('delivers over TLS from a process that trusts the certificate', async ({onTestFinished}) => {
  const {apns, fcm, environment, close} = await startPushServers();
  onTestFinished(close);
  const script = `
    import {createPushSenders} from '${new URL('createPushSenders.ts', import.meta.url)}';
    for (const sender of Object.values(createPushSenders(process.env))) {
      await sender.send('a1b2', 'Title', 'Body', {}, true, {collapseId: 'event-1', expiresAt: new Date()});
      await sender.close();
    }
  `;

  await promisify(execFile)(process.execPath, ['--import=tsx', '--input-type=module', '--eval', script], {
    env: environment,
  });

  expect([apns.pushes, fcm.pushes]).toMatchObject([[{title: 'Title'}], [{title: 'Title'}]]);
});
