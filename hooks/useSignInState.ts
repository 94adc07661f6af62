import {useStore} from 'zustand';

import type {SignInIntent} from 'stores/sessionStore';
import {useAppData} from './useAppData';

interface SignInState {
  /** True while the server checks a sign-in link. */
  isVerifying: boolean;
  linkError: Error | null;
  hasSessionExpired: boolean;
  intent: SignInIntent;
}

export function useSignInState(): SignInState {
  const {runtimeStore, sessionStore} = useAppData();
  return {
    isVerifying: useStore(runtimeStore, state => state.isVerifyingLink),
    linkError: useStore(runtimeStore, state => state.linkError),
    hasSessionExpired: useStore(sessionStore, state => state.hasSessionExpired),
    intent: useStore(sessionStore, state => state.signInIntent),
  };
}
