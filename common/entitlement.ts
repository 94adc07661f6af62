import type {Entitlement} from './schemas/accounts';

interface EntitlementHolder {
  entitlement: Entitlement;
  entitlementExpiresAt: Date | string | null;
}

export function hasActiveEntitlement({entitlement, entitlementExpiresAt}: EntitlementHolder, now: Date): boolean {
  if (entitlement === 'subscriber') {
    return entitlementExpiresAt !== null && new Date(entitlementExpiresAt) > now;
  }
  return entitlement === 'owner';
}
