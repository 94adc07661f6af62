import {useStore} from 'zustand';

import {SECOND_MS} from '@hail/common/durations';
import {useAppData} from './useAppData';

const OVERDUE_AFTER_MS = 15 * SECOND_MS;

/** True when the server has no push token of this session, and the attempts to send one fail or hang. */
export function useIsRegistrationOverdue(): boolean {
  const {runtimeStore, sessionStore} = useAppData();
  const isRegistered = useStore(sessionStore, state => state.registeredDeviceId === state.session?.deviceId);
  const isOverdue = useStore(
    runtimeStore,
    ({now, registrationPendingSince}) =>
      registrationPendingSince !== null && now.getTime() - registrationPendingSince.getTime() >= OVERDUE_AFTER_MS,
  );
  return isOverdue && !isRegistered;
}
