import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {ownerClaimResponseSchema, type OwnerClaimRequest} from '@hail/common/schemas/accounts';
import {requireSession, saveUserChange} from 'network/session';
import {useAppData} from './useAppData';

export function useClaimOwnership(): UseMutationResult<void, Error, OwnerClaimRequest> {
  const appData = useAppData();
  return useMutation({
    mutationFn: async body => {
      const {token} = requireSession(appData);
      const schema = ownerClaimResponseSchema;
      const {entitlement} = await appData.sendRequest({method: 'POST', path: '/owner/claim', body, schema});
      await saveUserChange(appData, token, {entitlement, entitlementExpiresAt: null});
    },
  });
}
