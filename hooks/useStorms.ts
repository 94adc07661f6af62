import {stormListSchema, type StormList} from '@hail/common/schemas/hail';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';

export function useStorms(isVisible: boolean): Resource<StormList> {
  const {sendRequest} = useAppData();
  return useResource({
    queryKey: ['storms'],
    queryFn: ({signal}) => sendRequest({method: 'GET', path: '/storms', schema: stormListSchema, signal}),
    enabled: isVisible,
  });
}
