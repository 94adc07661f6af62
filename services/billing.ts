import {Platform} from 'react-native';

import {APP_BUNDLE_ID} from '@hail/common/appIdentity';
import {PRODUCT_ID_BY_PLAN, type PlanId, type Store} from '@hail/common/schemas/billing';
import type {StoreBillingModule} from 'modules/store-billing';
import {BillingError} from './BillingError';
import type {BillingService, Plan, PurchaseResult, StorePurchase} from './types';

const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

const MANAGE_SUBSCRIPTION_URL_BY_STORE: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: `https://play.google.com/store/account/subscriptions?package=${APP_BUNDLE_ID}`,
};

function throwBillingError(cause: unknown): never {
  throw new BillingError(`The store request failed: ${String(cause)}`, {cause});
}

export function createBillingService(nativeModule: StoreBillingModule): BillingService {
  const store: Store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

  async function getPlans(): Promise<Plan[]> {
    const productIds = Object.values(PRODUCT_ID_BY_PLAN);
    const products = await nativeModule.getProducts(productIds);
    if (products.length === 0) {
      throw new Error(`${store} offers none of the products ${productIds.join(', ')}`);
    }
    return PLAN_IDS.flatMap(id =>
      products
        .filter(({productId}) => productId === PRODUCT_ID_BY_PLAN[id])
        .map(({displayPrice}) => ({id, displayPrice})),
    );
  }

  async function purchasePlan(planId: PlanId, accountId: string): Promise<PurchaseResult> {
    // Google Play would sell the second plan beside the first, and bill both.
    const current = (await nativeModule.getPurchases()).find(({state}) => state !== 'ended');
    if (current !== undefined) {
      const {state, ...purchase} = current;
      return state === 'pending' ? {status: 'pending'} : {status: 'purchased', purchase: {store, ...purchase}};
    }
    const result = await nativeModule.purchaseProduct(PRODUCT_ID_BY_PLAN[planId], accountId);
    return result.status === 'purchased'
      ? {status: 'purchased', purchase: {store, purchaseToken: result.purchaseToken, isFinished: false}}
      : result;
  }

  async function listPaidPurchases(): Promise<StorePurchase[]> {
    return (await nativeModule.getPurchases())
      .filter(({state}) => state !== 'pending')
      .map(({purchaseToken, isFinished}) => ({store, purchaseToken, isFinished}));
  }

  return {
    manageSubscriptionUrl: MANAGE_SUBSCRIPTION_URL_BY_STORE[store],
    getPlans: () => getPlans().catch(throwBillingError),
    purchase: (planId, accountId) => purchasePlan(planId, accountId).catch(throwBillingError),
    restore: () => nativeModule.syncPurchases().then(listPaidPurchases).catch(throwBillingError),
    getEntitlement: () => listPaidPurchases().catch(throwBillingError),
    finishPurchase: ({purchaseToken}) => nativeModule.finishPurchase(purchaseToken).catch(throwBillingError),
    onPurchasesChange: listener => {
      const subscription = nativeModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
