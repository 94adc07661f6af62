import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {restorePurchases, type RestoreOutcome} from 'network/purchases';
import {useAppData} from './useAppData';

export function useRestorePurchases(): UseMutationResult<RestoreOutcome, Error, void> {
  const appData = useAppData();
  return useMutation({mutationFn: () => restorePurchases(appData)});
}
