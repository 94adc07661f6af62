import type {PurchaseRequest} from '@hail/common/schemas/billing';
import {processLapses} from '@hail/server/billing/lapses';
import {syncSubscription} from '@hail/server/billing/syncSubscription';
import type {DevContext} from './devContext';

export function buildPurchaseRequest(purchaseToken: string): PurchaseRequest {
  return {store: 'appStore', purchaseToken};
}

export async function subscribeUser({context, store}: DevContext, userId: string): Promise<void> {
  await syncSubscription(context, buildPurchaseRequest(store.createPurchase(userId, 'monthly')));
}

/** Expires the user's purchases in the fake store, and has the server react as it does to a store notification. */
export async function lapseSubscription({context, store, device}: DevContext, userId: string): Promise<void> {
  for (const purchaseToken of store.listPurchases(userId)) {
    store.expirePurchase(purchaseToken);
    await syncSubscription(context, buildPurchaseRequest(purchaseToken));
  }
  await processLapses(context);
  device.enqueueEvent({type: 'resume'});
}

/** Gives each subscriber of an earlier run a new purchase, because the fake store keeps its purchases in memory. */
export async function recreateSubscriptions(dev: DevContext): Promise<void> {
  const rows = await dev.context.database.deleteFrom('subscriptions').returning(['userId', 'isActive']).execute();
  for (const {userId} of rows.filter(row => row.isActive)) {
    await subscribeUser(dev, userId);
  }
}
