import type {QueryClient} from '@tanstack/react-query';

import type {Services} from 'services/types';
import {openEditStore, type EditStore} from 'stores/editStore';
import {createRuntimeStore, type RuntimeStore} from 'stores/runtimeStore';
import {openSessionStore, type SessionStore} from 'stores/sessionStore';
import {openTapStore, type TapStore} from 'stores/tapStore';
import {createApiClient, type SendRequest} from './apiClient';
import {replayEdits} from './edits/replayEdits';
import {registerDevice} from './notifications';
import {createPersistedCache, type PersistedCache} from './persistedCache';
import {PURCHASE_RETRY_DELAY_MS, submitUnfinishedPurchases} from './purchases';
import {createQueryClient} from './queryClient';
import {handleAccessRefusal, revokeSignedOutTokens} from './session';
import {SyncTask} from './SyncTask';

/** The state that all screens share, and the means to synchronize it with the server. */
export interface AppData {
  services: Services;
  sendRequest: SendRequest;
  queryClient: QueryClient;
  cache: PersistedCache;
  sessionStore: SessionStore;
  editStore: EditStore;
  tapStore: TapStore;
  runtimeStore: RuntimeStore;
  /** By edit id: the callers that show the refusal of their edit themselves. */
  refusalListeners: Map<string, (error: Error) => void>;
  tasks: Record<'replayEdits' | 'revokeTokens' | 'registerDevice' | 'submitPurchases', SyncTask>;
  /** Aborted when this instance stops, so that its edit replay cannot overlap with that of a restarted instance. */
  stopController: AbortController;
}

/** Reads the stored state. Sends no request. */
export async function openAppData(services: Services): Promise<AppData> {
  const [sessionStore, editStore, tapStore] = await Promise.all([
    openSessionStore(services.secureStorage),
    openEditStore(services.storage),
    openTapStore(services.storage),
  ]);
  const runtimeStore = createRuntimeStore();
  const queryClient = createQueryClient();
  const cache = createPersistedCache(queryClient, services.storage);
  // Without a session, the empty cache overwrites whatever an interrupted sign-out has left.
  await (sessionStore.getState().session === null ? cache.saveNow() : cache.restore());

  const appData: AppData = {
    services,
    sendRequest: createApiClient({
      apiUrl: services.apiUrl,
      isConnected: () => runtimeStore.getState().isConnected,
      getSessionToken: () => sessionStore.getState().session?.token,
      onRefusal: (error, sessionToken) => handleAccessRefusal(appData, error, sessionToken),
    }),
    queryClient,
    cache,
    sessionStore,
    editStore,
    tapStore,
    runtimeStore,
    refusalListeners: new Map(),
    tasks: {
      replayEdits: new SyncTask('Edit replay', () => replayEdits(appData)),
      revokeTokens: new SyncTask('Token revocation', () => revokeSignedOutTokens(appData)),
      registerDevice: new SyncTask('Device registration', () => registerDevice(appData)),
      submitPurchases: new SyncTask(
        'Purchase submission',
        () => submitUnfinishedPurchases(appData),
        PURCHASE_RETRY_DELAY_MS,
      ),
    },
    stopController: new AbortController(),
  };
  return appData;
}
