import {parseEnvironment, type Environment} from '../environment';
import {appStoreEnvironmentSchema, createAppStoreClient} from './appStoreClient';
import {createGooglePlayClient, googlePlayEnvironmentSchema} from './googlePlayClient';
import type {StoreClients} from './storeClient';

/** Creates a client for each store that has a credential. Throws a StartupError when its others are missing. */
export function createStoreClients(environment: Environment): StoreClients {
  const clients: StoreClients = {};
  if (environment.APP_STORE_ISSUER_ID || environment.APP_STORE_KEY_ID || environment.APP_STORE_PRIVATE_KEY_FILE) {
    clients.appStore = createAppStoreClient(parseEnvironment(appStoreEnvironmentSchema, environment));
  }
  if (environment.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE) {
    clients.googlePlay = createGooglePlayClient(parseEnvironment(googlePlayEnvironmentSchema, environment));
  }
  return clients;
}
