import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useAppData} from './useAppData';

/** Calls `openAlert` once for each tapped notification, including one that was tapped before this hook mounted. */
export function useNotificationTap(openAlert: (alertId: string) => void): void {
  const {runtimeStore} = useAppData();
  const tappedAlertId = useStore(runtimeStore, state => state.tappedAlertId);
  useEffect(() => {
    if (tappedAlertId !== null) {
      runtimeStore.setState({tappedAlertId: null});
      openAlert(tappedAlertId);
    }
  }, [tappedAlertId, runtimeStore, openAlert]);
}
