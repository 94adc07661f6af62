import {HOUR_MS} from '@hail/common/durations';
import {createRefetchInterval} from 'network/queryClient';
import type {Plan} from 'services/types';
import {useResource, type Resource} from './useResource';
import {useServices} from './useServices';

export function usePlans(): Resource<Plan[]> {
  const {billing} = useServices();
  return useResource({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    refetchInterval: createRefetchInterval(HOUR_MS),
  });
}
