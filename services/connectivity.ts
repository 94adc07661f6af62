import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';

import {logFailure} from 'utils/logger';
import type {Observable} from './types';

export function createConnectivityService(foreground: Observable<boolean>): Observable<boolean> {
  // Our own requests show whether the server is reachable, so NetInfo need not poll its third-party address.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      // NetInfo's `isConnected` is also false on a network whose type it does not know, such as satellite.
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({type}) => listener(type !== NetInfoStateType.none));
      // NetInfo can miss a change that happens while the app is in the background.
      const unsubscribeFromForeground = foreground.subscribe(isForeground => {
        if (isForeground) {
          logFailure('Reading the network state', NetInfo.refresh());
        }
      });
      return () => {
        unsubscribeFromNetInfo();
        unsubscribeFromForeground();
      };
    },
  };
}
