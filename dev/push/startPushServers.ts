import {generateKeyPairSync} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {generate} from 'selfsigned';

import {APP_BUNDLE_ID} from '@hail/common/appIdentity';
import {FakeGoogleTokenServer} from '../google/FakeGoogleTokenServer';
import {createApnsEndpoint, FAKE_APNS_KEY_ID, FAKE_APNS_TEAM_ID} from './apnsEndpoint';
import {FakePushServer, type TlsCredentials} from './FakePushServer';
import {createFcmEndpoint} from './fcmEndpoint';

const IP_ADDRESS_NAME_TYPE = 7;

export interface PushServers {
  apns: FakePushServer;
  fcm: FakePushServer;
  tokenServer: FakeGoogleTokenServer;
  /** The variables that point a production server process at these servers. */
  environment: Record<string, string>;
  /** Stops the servers and deletes the key files. */
  close: () => Promise<void>;
}

async function generateTlsCredentials(): Promise<TlsCredentials> {
  const {private: key, cert} = await generate([{name: 'commonName', value: '127.0.0.1'}], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{name: 'subjectAltName', altNames: [{type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1'}]}],
  });
  return {key, cert};
}

/**
 * Starts APNs, FCM and Google's token endpoint on loopback, with new keys in a temporary directory.
 * Node reads NODE_EXTRA_CA_CERTS only at start-up, so a sender in the calling process needs `hasTls: false`.
 */
export async function startPushServers({hasTls = true} = {}): Promise<PushServers> {
  const keyDirectory = await mkdtemp(join(tmpdir(), 'hail-alert-push-'));
  const writeKeyFile = async (fileName: string, content: string | Buffer): Promise<string> => {
    const path = join(keyDirectory, fileName);
    await writeFile(path, content);
    return path;
  };

  const tlsCredentials = hasTls ? await generateTlsCredentials() : undefined;
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const tokenServer = new FakeGoogleTokenServer();
  const apns = new FakePushServer(createApnsEndpoint(publicKey), tlsCredentials);
  const fcm = new FakePushServer(createFcmEndpoint(tokenServer), tlsCredentials);
  const [serviceAccount] = await Promise.all([tokenServer.start(), apns.start(), fcm.start()]);

  return {
    apns,
    fcm,
    tokenServer,
    environment: {
      APNS_BASE_URL: apns.url,
      APNS_TEAM_ID: FAKE_APNS_TEAM_ID,
      APNS_KEY_ID: FAKE_APNS_KEY_ID,
      APNS_PRIVATE_KEY_FILE: await writeKeyFile('apns.p8', privateKey.export({type: 'pkcs8', format: 'pem'})),
      APNS_TOPIC: APP_BUNDLE_ID,
      FCM_BASE_URL: fcm.url,
      GOOGLE_SERVICE_ACCOUNT_FILE: await writeKeyFile('service-account.json', JSON.stringify(serviceAccount)),
      ...(tlsCredentials && {NODE_EXTRA_CA_CERTS: await writeKeyFile('certificate.pem', tlsCredentials.cert)}),
    },
    close: async () => {
      await Promise.all([apns.stop(), fcm.stop(), tokenServer.stop(), rm(keyDirectory, {recursive: true})]);
    },
  };
}
