import {useStore} from 'zustand';

import {useAppData} from './useAppData';

type AccessLevel = 'signedOut' | 'signedIn' | 'entitled';

/** Follows the server's last response and not `entitlementExpiresAt`, which an offline phone cannot see renewed. */
export function useAccessLevel(): AccessLevel {
  return useStore(useAppData().sessionStore, ({session}) => {
    if (session === null) {
      return 'signedOut';
    }
    return session.user.entitlement === 'none' ? 'signedIn' : 'entitled';
  });
}
