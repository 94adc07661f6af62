import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import Fastify from 'fastify';

import {FakeGoogleTokenServer} from '../google/FakeGoogleTokenServer';
import {FAKE_APP_STORE_ISSUER_ID, FAKE_APP_STORE_KEY_ID, FakeAppStoreApi} from './FakeAppStoreApi';
import {FakeGooglePlayApi} from './FakeGooglePlayApi';

/** One loopback HTTP server that simulates both stores, in their real formats. */
export interface FakeStoreServer {
  appStore: FakeAppStoreApi;
  googlePlay: FakeGooglePlayApi;
  /** The variables that point the production store clients at this server. */
  environment: Record<string, string>;
  /** The responses to the next requests. A request gets its normal response when this list is empty. */
  nextResponses: {status: number; body?: object | string}[];
  close: () => Promise<void>;
}

export async function startFakeStoreServer(): Promise<FakeStoreServer> {
  const tokenServer = new FakeGoogleTokenServer();
  const appStore = new FakeAppStoreApi();
  const googlePlay = new FakeGooglePlayApi(tokenServer);
  const nextResponses: FakeStoreServer['nextResponses'] = [];

  const app = Fastify({forceCloseConnections: true, routerOptions: {maxParamLength: 4096}});
  app.addHook('onRequest', async (_request, reply) => {
    const response = nextResponses.shift();
    if (response !== undefined) {
      return reply.status(response.status).send(response.body);
    }
  });
  for (const storeApi of [appStore, googlePlay]) {
    await app.register((scope, _options, done) => {
      storeApi.registerRoutes(scope);
      done();
    });
  }
  const url = await app.listen({host: '127.0.0.1', port: 0});

  const keyDirectory = await mkdtemp(join(tmpdir(), 'hail-alert-stores-'));
  const appleKeyPath = join(keyDirectory, 'app-store.p8');
  const googleKeyPath = join(keyDirectory, 'google-play.json');
  await writeFile(appleKeyPath, appStore.keyPair.privateKey.export({type: 'pkcs8', format: 'pem'}));
  await writeFile(googleKeyPath, JSON.stringify(await tokenServer.start()));

  return {
    appStore,
    googlePlay,
    nextResponses,
    environment: {
      APP_STORE_BASE_URL: `${url}/Production`,
      APP_STORE_SANDBOX_BASE_URL: `${url}/Sandbox`,
      APP_STORE_ISSUER_ID: FAKE_APP_STORE_ISSUER_ID,
      APP_STORE_KEY_ID: FAKE_APP_STORE_KEY_ID,
      APP_STORE_PRIVATE_KEY_FILE: appleKeyPath,
      GOOGLE_PLAY_BASE_URL: url,
      GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: googleKeyPath,
    },
    close: async () => {
      await Promise.all([app.close(), tokenServer.stop(), rm(keyDirectory, {recursive: true})]);
    },
  };
}
