import {useStore} from 'zustand';

import {useAppData} from './useAppData';

export function useUserId(): string | undefined {
  return useStore(useAppData().sessionStore, state => state.session?.user.id);
}
