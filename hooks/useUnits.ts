import type {Units} from '@hail/common/schemas/accounts';
import {useServices} from './useServices';
import {useUser} from './useUser';

export function useUnits(): Units {
  const {locale} = useServices();
  return useUser()?.units ?? locale.getUnits();
}
