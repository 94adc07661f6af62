import {SECOND_MS} from '@hail/common/durations';
import {userSchema} from '@hail/common/schemas/accounts';
import type {PlanId, PurchaseRequest} from '@hail/common/schemas/billing';
import type {PurchaseResult, StorePurchase} from 'services/types';
import {logFailure} from 'utils/logger';
import type {AppData} from './appData';
import {hasErrorCode, UnconfirmedPurchaseError} from './errors';
import {requireSession, saveUserChange} from './session';

export type RestoreOutcome = 'restored' | 'nothingToRestore';

/** Keeps the retries, and a user's attempts to restore, within the server's limit of 60 submissions an hour. */
export const PURCHASE_RETRY_DELAY_MS = 75 * SECOND_MS;

function isEntitled(appData: AppData): boolean {
  return requireSession(appData).user.entitlement !== 'none';
}

/** `invalid_purchase` is not final, because the store's API can lag behind the phone. */
function isFinalRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'purchase_belongs_to_another_account');
}

async function submitPurchase(appData: AppData, purchase: StorePurchase): Promise<void> {
  const {token} = requireSession(appData);
  const body: PurchaseRequest = {store: purchase.store, purchaseToken: purchase.purchaseToken};
  const finishPurchase = (): void => logFailure('finishPurchase', appData.services.billing.finishPurchase(purchase));
  try {
    const user = await appData.sendRequest({method: 'POST', path: '/billing/purchases', body, schema: userSchema});
    finishPurchase();
    await saveUserChange(appData, token, user);
  } catch (error) {
    if (isFinalRefusal(error)) {
      finishPurchase();
    }
    throw error;
  }
}

/** Submits every purchase, and then rejects with the first error, if any. */
async function submitPurchases(appData: AppData, purchases: StorePurchase[]): Promise<void> {
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    await submitPurchase(appData, purchase).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

export async function purchasePlan(appData: AppData, planId: PlanId): Promise<PurchaseResult['status']> {
  const result = await appData.services.billing.purchase(planId, requireSession(appData).user.id);
  if (result.status !== 'purchased') {
    return result.status;
  }
  try {
    await submitPurchase(appData, result.purchase);
  } catch (cause) {
    if (isFinalRefusal(cause)) {
      throw cause;
    }
    void appData.tasks.submitPurchases.run();
    throw new UnconfirmedPurchaseError(`The purchase of plan ${planId} is not confirmed`, {cause});
  }
  return isEntitled(appData) ? 'purchased' : 'pending';
}

export async function restorePurchases(appData: AppData): Promise<RestoreOutcome> {
  try {
    await submitPurchases(appData, await appData.services.billing.restore());
  } catch (error) {
    if (!isEntitled(appData)) {
      throw error;
    }
  }
  return isEntitled(appData) ? 'restored' : 'nothingToRestore';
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
