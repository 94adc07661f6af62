import type {Generated, Selectable} from 'kysely';

import type {Entitlement, Units} from '@hail/common/schemas/accounts';
import type {AlertPreferences} from '@hail/common/schemas/preferences';

interface UserTable extends AlertPreferences {
  id: Generated<string>;
  email: string;
  entitlement: Generated<Entitlement>;
  entitlementExpiresAt: Date | null;
  units: Generated<Units>;
  quietStart: string | null;
  quietEnd: string | null;
  createdAt: Date;
}
export type UserRow = Selectable<UserTable>;

export interface AccountTables {
  users: UserTable;
  sessions: {id: Generated<string>; tokenHash: Buffer; userId: string; createdAt: Date};
  signInTokens: {tokenHash: Buffer; email: string; expiresAt: Date};
  ownerCodes: {codeHash: Buffer};
  /** Approved claims. A rejected claim is not stored. */
  ownerClaims: {codeHash: Buffer; userId: string; claimedAt: Date};
  rateLimitCounters: {keyHash: Buffer; attemptCount: number; resetsAt: Date};
}
