import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {requireSession, signOut} from 'network/session';
import {useAppData} from './useAppData';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const appData = useAppData();
  return useMutation({mutationFn: () => signOut(appData, requireSession(appData))});
}
