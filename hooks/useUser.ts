import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {User} from '@hail/common/schemas/accounts';
import {applySettingsEdits} from 'network/edits/applyEdits';
import {selectEdits} from 'stores/editStore';
import {useAppData} from './useAppData';

/** Returns the signed-in user with the queued settings applied, or null when nobody is signed in. */
export function useUser(): User | null {
  const {sessionStore, editStore} = useAppData();
  const user = useStore(
    sessionStore,
    useShallow(state => state.session?.user ?? null),
  );
  return useStore(
    editStore,
    useShallow(state => user && applySettingsEdits(user, selectEdits(state, user.id))),
  );
}
