import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Orientation, PushPermission} from 'services/types';

/** State that lasts until the app's process ends. */
interface RuntimeState {
  now: Date;
  isConnected: boolean;
  isForeground: boolean;
  orientation: Orientation;
  /** Null until it has been read from the system. */
  pushPermission: PushPermission | null;
  hasPromptedForPush: boolean;
  /** The time of the first attempt of a device registration that has yet to succeed. */
  registrationPendingSince: Date | null;
  /** The alert of a tapped notification, until a screen has opened it. */
  tappedAlertId: string | null;
  isVerifyingLink: boolean;
  linkError: Error | null;
}

export type RuntimeStore = StoreApi<RuntimeState>;

export function createRuntimeStore(): RuntimeStore {
  return createStore<RuntimeState>(() => ({
    now: new Date(),
    isConnected: true,
    isForeground: true,
    orientation: 'portrait',
    pushPermission: null,
    hasPromptedForPush: false,
    registrationPendingSince: null,
    tappedAlertId: null,
    isVerifyingLink: false,
    linkError: null,
  }));
}
