import {MINUTE_MS} from '@hail/common/durations';
import {hailOutlookSchema, type HailOutlook} from '@hail/common/schemas/hail';
import {createRefetchInterval} from 'network/queryClient';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';

export function useHailOutlook(isVisible: boolean): Resource<HailOutlook> {
  const {sendRequest} = useAppData();
  return useResource({
    queryKey: ['hailOutlook'],
    queryFn: ({signal}) => sendRequest({method: 'GET', path: '/hail-outlook', schema: hailOutlookSchema, signal}),
    enabled: isVisible,
    refetchInterval: createRefetchInterval(30 * MINUTE_MS),
  });
}
