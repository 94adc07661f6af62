// PLACEHOLDER
import type {Environment} from '../environment';
import type {StoreClients} from './storeClient';

export function createStoreClients(_environment: Environment): StoreClients {
  return {};
}
