import {useStore} from 'zustand';

import {dismissEditRefusal, type EditRefusal} from 'stores/editStore';
import {logFailure} from 'utils/logger';
import {useAppData} from './useAppData';
import {useUserId} from './useUserId';

interface EditRefusals {
  refusals: EditRefusal[];
  dismissRefusal: (id: string) => void;
}

/** Returns the explanations of the account's undone edits. Each stays until it is dismissed. */
export function useEditRefusals(): EditRefusals {
  const {editStore} = useAppData();
  const userId = useUserId();
  return {
    refusals: useStore(editStore, state => state.refusals).filter(refusal => refusal.userId === userId),
    dismissRefusal: id => logFailure('Dismissing the refusal', dismissEditRefusal(editStore, id)),
  };
}
