import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {noContentSchema} from 'network/apiClient';
import {useAppData} from './useAppData';

export function useSendTestNotification(): UseMutationResult<void, Error, void> {
  const {sendRequest, tasks} = useAppData();
  return useMutation({
    mutationFn: () => sendRequest({method: 'POST', path: '/test-notification', schema: noContentSchema}),
    // The server drops a device whose token was rejected; registering again lets the next attempt succeed.
    onError: () => void tasks.registerDevice.run(),
  });
}
