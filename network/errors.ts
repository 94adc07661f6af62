import type {ErrorCode, ErrorResponse} from '@hail/common/schemas/errors';

/** Our server understood a request and responded with a 4xx status. */
export class RefusalError extends Error {
  readonly code: string;

  constructor({code, message}: ErrorResponse) {
    super(message);
    this.code = code;
  }
}

/** No usable response: no network, a timeout, a 5xx status or a foreign body. The request may have had effect. */
export class UnreachableError extends Error {}

/** The store has taken the payment, and our server has yet to confirm the purchase. */
export class UnconfirmedPurchaseError extends Error {}

/** An edit could not be written to the phone's storage. */
export class StorageError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof RefusalError && codes.some(code => code === error.code);
}
