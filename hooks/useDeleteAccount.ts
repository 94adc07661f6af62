import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {noContentSchema} from 'network/apiClient';
import {requireSession, signOut} from 'network/session';
import {useAppData} from './useAppData';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const appData = useAppData();
  return useMutation({
    mutationFn: async () => {
      const session = requireSession(appData);
      await appData.sendRequest({method: 'DELETE', path: '/me', schema: noContentSchema});
      await signOut(appData, session);
    },
  });
}
