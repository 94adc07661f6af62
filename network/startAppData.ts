import {focusManager} from '@tanstack/react-query';

import type {Unsubscribe} from 'services/types';
import {logFailure} from 'utils/logger';
import type {AppData} from './appData';
import {handleNotificationTap, refreshPushPermission} from './notifications';
import {RETRY_INTERVAL_MS} from './queryClient';
import {createSignInLinkHandler} from './signInLinks';

function refetchStaleQueries({queryClient}: AppData): void {
  void queryClient.refetchQueries({type: 'active', stale: true});
}

function runTasks(appData: AppData): void {
  const {replayEdits, revokeTokens, submitPurchases} = appData.tasks;
  [replayEdits, revokeTokens, submitPurchases].forEach(task => void task.run());
  logFailure('Reading the push permission', refreshPushPermission(appData));
}

function subscribeToServices(appData: AppData): Unsubscribe[] {
  const {services, runtimeStore, tasks} = appData;
  const handleSignInLink = createSignInLinkHandler(appData);
  return [
    services.connectivity.subscribe(isConnected => runtimeStore.setState({isConnected})),
    services.foreground.subscribe(isForeground => {
      focusManager.setFocused(isForeground);
      runtimeStore.setState({isForeground, now: new Date()});
    }),
    services.orientation.subscribe(orientation => runtimeStore.setState({orientation})),
    services.links.onUrl(url => void handleSignInLink(url)),
    services.push.onReceive(() => refetchStaleQueries(appData)),
    services.push.onTap(tap => handleNotificationTap(appData, tap)),
    services.push.onTokenChange(() => void tasks.registerDevice.run()),
    services.billing.onPurchasesChange(() => void tasks.submitPurchases.run()),
  ];
}

function subscribeToStores(appData: AppData): Unsubscribe[] {
  return [
    appData.runtimeStore.subscribe((state, previous) => {
      if ((state.isConnected && !previous.isConnected) || (state.isForeground && !previous.isForeground)) {
        refetchStaleQueries(appData);
        runTasks(appData);
      }
    }),
    appData.sessionStore.subscribe(({session}, {session: previous}) => {
      if (session?.token !== previous?.token || session?.user.entitlement !== previous?.user.entitlement) {
        runTasks(appData);
      }
    }),
  ];
}

/** Keeps `appData` synchronized with the phone and the server until the returned function is called. */
export function startAppData(appData: AppData): () => void {
  const subscriptions = [appData.cache.startSaving(), ...subscribeToStores(appData), ...subscribeToServices(appData)];
  const timer = setInterval(() => {
    appData.runtimeStore.setState({now: new Date()});
    Object.values(appData.tasks).forEach(task => task.retryIfDue());
  }, RETRY_INTERVAL_MS);
  runTasks(appData);

  return () => {
    clearInterval(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    appData.stopController.abort();
  };
}
