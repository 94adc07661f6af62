import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {SignInLinkRequest} from '@hail/common/schemas/accounts';
import {noContentSchema} from 'network/apiClient';
import type {SignInIntent} from 'stores/sessionStore';
import {useAppData} from './useAppData';

export function useRequestSignInLink(): UseMutationResult<void, Error, SignInLinkRequest & {intent: SignInIntent}> {
  const {sendRequest, sessionStore, runtimeStore} = useAppData();
  return useMutation({
    mutationFn: async ({email, intent}) => {
      runtimeStore.setState({linkError: null});
      await sessionStore.saveState({signInIntent: intent});
      await sendRequest({method: 'POST', path: '/auth/link', body: {email}, schema: noContentSchema});
    },
  });
}
