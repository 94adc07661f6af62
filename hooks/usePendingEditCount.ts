import {useStore} from 'zustand';

import {selectEdits} from 'stores/editStore';
import {useAppData} from './useAppData';
import {useUserId} from './useUserId';

export function usePendingEditCount(): number {
  const userId = useUserId();
  return useStore(useAppData().editStore, state => selectEdits(state, userId).length);
}
