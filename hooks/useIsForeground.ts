import {useStore} from 'zustand';

import {useAppData} from './useAppData';

export function useIsForeground(): boolean {
  return useStore(useAppData().runtimeStore, state => state.isForeground);
}
