import type {PlanId, PurchaseRequest} from '@hail/common/schemas/billing';
import {BillingError} from 'services/BillingError';
import type {BillingService, Plan, PurchaseResult, StorePurchase, Unsubscribe} from 'services/types';
import {FakeEvent} from './FakeEvent';
import {generateFakeId} from './generateFakeId';

const PLANS: Plan[] = [
  {id: 'monthly', displayPrice: '$2.99'},
  {id: 'yearly', displayPrice: '$24.99'},
];

/** The store's record of what the phone's store account has bought. */
export interface FakeStoreAccount {
  createPurchase(planId: PlanId, accountId: string): Promise<PurchaseRequest>;
  listPurchases(): Promise<PurchaseRequest[]>;
}

function createInMemoryStoreAccount(): FakeStoreAccount {
  const purchases: PurchaseRequest[] = [];
  return {
    createPurchase: planId => {
      const purchase: PurchaseRequest = {store: 'appStore', purchaseToken: `${planId}.${generateFakeId()}`};
      purchases.push(purchase);
      return Promise.resolve(purchase);
    },
    listPurchases: () => Promise.resolve(purchases),
  };
}

export class FakeBillingService implements BillingService {
  readonly manageSubscriptionUrl = 'https://store.example/subscriptions';
  /** The result of `purchase`. With `fail`, `restore` fails too; with `unreachable`, so does `getPlans`. */
  outcome: 'succeed' | 'cancel' | 'pending' | 'fail' | 'unreachable' = 'succeed';

  private readonly unfinishedTokens = new Set<string>();
  private readonly changeEvent = new FakeEvent();

  constructor(readonly storeAccount: FakeStoreAccount = createInMemoryStoreAccount()) {}

  getPlans(): Promise<Plan[]> {
    return this.outcome === 'unreachable' ? this.rejectRequest() : Promise.resolve(PLANS);
  }

  async purchase(planId: PlanId, accountId: string): Promise<PurchaseResult> {
    switch (this.outcome) {
      case 'succeed':
        return {status: 'purchased', purchase: await this.createPurchase(planId, accountId)};
      case 'cancel':
        return {status: 'cancelled'};
      case 'pending':
        return {status: 'pending'};
      default:
        return this.rejectRequest();
    }
  }

  restore(): Promise<StorePurchase[]> {
    return this.outcome === 'fail' || this.outcome === 'unreachable' ? this.rejectRequest() : this.getEntitlement();
  }

  async getEntitlement(): Promise<StorePurchase[]> {
    const purchases = await this.storeAccount.listPurchases();
    return purchases.map(purchase => ({...purchase, isFinished: !this.unfinishedTokens.has(purchase.purchaseToken)}));
  }

  finishPurchase({purchaseToken}: StorePurchase): Promise<void> {
    this.unfinishedTokens.delete(purchaseToken);
    return Promise.resolve();
  }

  onPurchasesChange(listener: () => void): Unsubscribe {
    return this.changeEvent.subscribe(listener);
  }

  async approvePendingPurchase(planId: PlanId, accountId: string): Promise<void> {
    await this.createPurchase(planId, accountId);
    this.changeEvent.emit();
  }

  private async createPurchase(planId: PlanId, accountId: string): Promise<StorePurchase> {
    const purchase = await this.storeAccount.createPurchase(planId, accountId);
    this.unfinishedTokens.add(purchase.purchaseToken);
    return {...purchase, isFinished: false};
  }

  private rejectRequest(): Promise<never> {
    return Promise.reject(new BillingError(`FakeBillingService.outcome is "${this.outcome}"`));
  }
}
