import {userSchema} from '@hail/common/schemas/accounts';
import type {PlanId, PurchaseRequest} from '@hail/common/schemas/billing';
import type {PurchaseResult, StorePurchase} from 'services/types';
import {logFailure} from 'utils/logger';
import type {AppData} from './appData';
import {hasErrorCode, UnconfirmedPurchaseError, type RefusalError} from './errors';
import {requireSession, saveUserChange} from './session';

export type RestoreOutcome = 'restored' | 'nothingToRestore';

/** True for the server's verdict on a purchase; false for a failure that a retry can overcome. */
function isPurchaseRefusal(error: unknown): error is RefusalError {
  return hasErrorCode(error, 'invalid_purchase', 'purchase_belongs_to_another_account');
}

function isEntitled(appData: AppData): boolean {
  return requireSession(appData).user.entitlement !== 'none';
}

/** A refused purchase blocks no other. Returns the last refusal, if any. */
async function submitPurchases(appData: AppData, purchases: StorePurchase[]): Promise<RefusalError | undefined> {
  let refusal: RefusalError | undefined;
  for (const purchase of purchases) {
    const {token} = requireSession(appData);
    const body: PurchaseRequest = {store: purchase.store, purchaseToken: purchase.purchaseToken};
    try {
      const user = await appData.sendRequest({method: 'POST', path: '/billing/purchases', body, schema: userSchema});
      await saveUserChange(appData, token, user);
      logFailure('Finishing the purchase', appData.services.billing.finishPurchase(purchase));
    } catch (error) {
      if (!isPurchaseRefusal(error)) {
        throw error;
      }
      refusal = error;
    }
  }
  return refusal;
}

export async function purchasePlan(appData: AppData, planId: PlanId): Promise<PurchaseResult['status']> {
  const result = await appData.services.billing.purchase(planId, requireSession(appData).user.id);
  if (result.status !== 'purchased') {
    return result.status;
  }
  const refusal = await submitPurchases(appData, [result.purchase]).catch((cause: unknown) => {
    void appData.tasks.submitPurchases.run();
    throw new UnconfirmedPurchaseError(`The purchase of plan ${planId} is not confirmed`, {cause});
  });
  if (refusal !== undefined) {
    throw refusal;
  }
  return isEntitled(appData) ? 'purchased' : 'pending';
}

export async function restorePurchases(appData: AppData): Promise<RestoreOutcome> {
  const refusal = await submitPurchases(appData, await appData.services.billing.restore());
  if (isEntitled(appData)) {
    return 'restored';
  }
  if (refusal !== undefined) {
    throw refusal;
  }
  return 'nothingToRestore';
}

/** The store keeps a purchase unfinished until our server has it, so the app needs no queue of its own. */
export async function submitUnfinishedPurchases(appData: AppData): Promise<void> {
  if (appData.sessionStore.getState().session !== null) {
    const purchases = await appData.services.billing.getEntitlement();
    await submitPurchases(
      appData,
      purchases.filter(purchase => !purchase.isFinished),
    );
  }
}
