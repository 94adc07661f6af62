import type {Generated, Selectable} from 'kysely';

import type {Store} from '@hail/common/schemas/billing';

interface SubscriptionTable {
  store: Store;
  purchaseToken: string;
  userId: string;
  isActive: boolean;
  /** True once a later purchase has replaced this one, which then grants nothing. */
  isReplaced: Generated<boolean>;
  isSandbox: boolean;
  willRenew: boolean;
  periodEndsAt: Date;
  /** The start of the store request that returned this state. */
  checkedAt: Date;
  /** Null when the subscription ended too long ago to be polled. */
  checkDueAt: Date | null;
}
export type SubscriptionRow = Selectable<SubscriptionTable>;

export interface BillingTables {
  subscriptions: SubscriptionTable;
  pendingLapseNotices: {userId: string; failureCount: Generated<number>; dueAt: Date};
}
