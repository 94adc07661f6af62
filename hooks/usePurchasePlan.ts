import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {PlanId} from '@hail/common/schemas/billing';
import {purchasePlan} from 'network/purchases';
import type {PurchaseResult} from 'services/types';
import {useAppData} from './useAppData';

export function usePurchasePlan(): UseMutationResult<PurchaseResult['status'], Error, PlanId> {
  const appData = useAppData();
  return useMutation({mutationFn: planId => purchasePlan(appData, planId)});
}
