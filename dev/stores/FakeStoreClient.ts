import {randomUUID} from 'node:crypto';

import {addMilliseconds} from 'date-fns';

import {DAY_MS} from '@hail/common/durations';
import type {PlanId} from '@hail/common/schemas/billing';
import type {StoreClient, StoreSubscription} from '@hail/server/billing/storeClient';

const PERIOD_MS_BY_PLAN: Record<PlanId, number> = {monthly: 30 * DAY_MS, yearly: 365 * DAY_MS};

/** An in-memory store. It sends no notifications: a change takes effect at the server's next `fetchSubscription`. */
export class FakeStoreClient implements StoreClient {
  private subscriptions: StoreSubscription[] = [];
  isFailing = false;

  constructor(private readonly getNow: () => Date) {}

  /** Returns the purchase token. */
  createPurchase(userId: string, planId: PlanId): string {
    const purchaseToken = `fake-${randomUUID()}`;
    const periodEndsAt = addMilliseconds(this.getNow(), PERIOD_MS_BY_PLAN[planId]);
    this.subscriptions.push({purchaseToken, userId, isActive: true, isSandbox: true, willRenew: true, periodEndsAt});
    return purchaseToken;
  }

  /** Returns the tokens of the user's active purchases. */
  listPurchases(userId: string): string[] {
    return this.subscriptions
      .filter(subscription => subscription.userId === userId && subscription.isActive)
      .map(subscription => subscription.purchaseToken);
  }

  updatePurchase(purchaseToken: string, changes: Partial<StoreSubscription>): void {
    this.subscriptions = this.subscriptions.map(subscription =>
      subscription.purchaseToken === purchaseToken ? {...subscription, ...changes} : subscription,
    );
  }

  expirePurchase(purchaseToken: string): void {
    this.updatePurchase(purchaseToken, {isActive: false, willRenew: false, periodEndsAt: this.getNow()});
  }

  fetchSubscription(purchaseToken: string): Promise<StoreSubscription | undefined> {
    if (this.isFailing) {
      return Promise.reject(new Error('FakeStoreClient.isFailing is set'));
    }
    return Promise.resolve(this.subscriptions.find(subscription => subscription.purchaseToken === purchaseToken));
  }
}
