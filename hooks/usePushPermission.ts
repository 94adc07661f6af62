import {useCallback} from 'react';
import {useStore} from 'zustand';

import {promptForPushPermission} from 'network/notifications';
import type {PushPermission} from 'services/types';
import {logFailure} from 'utils/logger';
import {useAppData} from './useAppData';

interface PushPermissionState {
  /** Null until it has been read. Read again each time the app returns to the foreground. */
  permission: PushPermission | null;
  /** Shows the system prompt while that is possible, and else opens the system settings. */
  enableNotifications: () => void;
}

export function usePushPermission(): PushPermissionState {
  const appData = useAppData();
  const permission = useStore(appData.runtimeStore, state => state.pushPermission);
  const enableNotifications = useCallback(() => {
    logFailure(
      'Enabling notifications',
      permission === 'undetermined' ? promptForPushPermission(appData) : appData.services.links.openSystemSettings(),
    );
  }, [appData, permission]);
  return {permission, enableNotifications};
}
