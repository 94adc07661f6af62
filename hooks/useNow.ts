import {useStore} from 'zustand';

import {useAppData} from './useAppData';

/** Returns the current time, which advances every 15 seconds and when the app returns to the foreground. */
export function useNow(): Date {
  return useStore(useAppData().runtimeStore, state => state.now);
}
