import {alertListSchema, type AlertList} from '@hail/common/schemas/alerts';
import {QUERY_KEYS} from 'network/queryKeys';
import {useAccessLevel} from './useAccessLevel';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';

export function useAlerts(): Resource<AlertList> {
  const {sendRequest} = useAppData();
  return useResource({
    queryKey: QUERY_KEYS.alerts,
    queryFn: ({signal}) => sendRequest({method: 'GET', path: '/alerts', schema: alertListSchema, signal}),
    enabled: useAccessLevel() === 'entitled',
  });
}
