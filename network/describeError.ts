import {MAX_LOCATION_COUNT} from '@hail/common/limits';
import type {ErrorCode} from '@hail/common/schemas/errors';
import {BillingError} from 'services/BillingError';
import {RefusalError, StorageError, UnconfirmedPurchaseError, UnreachableError} from './errors';

const DEFAULT_TEXT = 'Something went wrong. Please try again.';

const TEXT_BY_ERROR_CODE: Record<string, string> = {
  entitlement_required: 'Your subscription has ended.',
  invalid_purchase: 'The store could not confirm this purchase.',
  invalid_token: 'This sign-in link has expired or was already used. Please ask for a new one.',
  location_limit_reached: `You can save up to ${MAX_LOCATION_COUNT} locations.`,
  no_registered_device: 'This phone is not set up for notifications yet. Please try again in a moment.',
  not_found: 'It no longer exists.',
  outside_coverage: 'Outside coverage',
  owner_code_limit_reached: 'Code limit reached',
  owner_code_not_recognised: 'Code not recognised',
  purchase_belongs_to_another_account:
    'This subscription belongs to another account. Sign in with the e-mail address you subscribed with.',
  rate_limited: 'Too many attempts. Please wait a while and try again.',
  unauthenticated: 'Please sign in again.',
} satisfies Partial<Record<ErrorCode, string>>;

/** Returns the text that a user sees for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof RefusalError) {
    return TEXT_BY_ERROR_CODE[error.code] ?? DEFAULT_TEXT;
  }
  if (error instanceof UnreachableError) {
    return 'We could not reach Hail Alert. Check your connection and try again.';
  }
  if (error instanceof BillingError) {
    return 'The store is not available right now. Please try again.';
  }
  if (error instanceof UnconfirmedPurchaseError) {
    return 'Your payment went through, but we could not confirm it yet. We will keep trying, so there is no need to pay again.';
  }
  if (error instanceof StorageError) {
    return 'This phone could not store the change. Free up some space and try again.';
  }
  return DEFAULT_TEXT;
}
