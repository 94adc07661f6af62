import {sql} from 'kysely';

import {MAX_CLAIMS_PER_OWNER_CODE} from '@hail/common/limits';
import type {OwnerClaimRequest} from '@hail/common/schemas/accounts';
import {grantEntitlement} from '../billing/entitlements';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {lockUsers} from '../monitoring/userLocks';
import {hashSecret} from './secrets';

/** A serial and its receipt code, as `ownerClaimRequestSchema` normalizes them. */
export type OwnerCode = OwnerClaimRequest;

/** A spreadsheet drops the leading zeros of a number, while the owner types them as printed. */
export function removeLeadingZeros(value: string): string {
  return value.replace(/^0+(?=\d+$)/, '');
}

function hashOwnerCode({serial, receiptCode}: OwnerCode): Buffer {
  return hashSecret(`${removeLeadingZeros(serial)}:${removeLeadingZeros(receiptCode)}`);
}

/** Stores the hashes of `codes`. Returns the number of codes that were new. */
export async function insertOwnerCodes(database: Database, codes: OwnerCode[]): Promise<number> {
  const {numAffectedRows} = await sql`
    INSERT INTO owner_codes (code_hash) SELECT unnest(${codes.map(hashOwnerCode)}::bytea[]) ON CONFLICT DO NOTHING
  `.execute(database);
  return Number(numAffectedRows);
}

export async function isKnownOwnerCode(database: Database, code: OwnerCode): Promise<boolean> {
  const row = await database
    .selectFrom('ownerCodes')
    .select('codeHash')
    .where('codeHash', '=', hashOwnerCode(code))
    .executeTakeFirst();
  return row !== undefined;
}

/** Makes the user an owner. Throws when `code` is unknown or other accounts have used all its claims. */
export function claimOwnerCode({database, getNow}: ServerContext, userId: string, code: OwnerCode): Promise<void> {
  const codeHash = hashOwnerCode(code);
  return database.transaction().execute(async transaction => {
    await lockUsers(transaction, [userId]);
    // The row lock serializes the claims of one code.
    await transaction
      .selectFrom('ownerCodes')
      .select('codeHash')
      .where('codeHash', '=', codeHash)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('owner_code_not_recognised', 'Code not recognised'));
    const otherClaims = await transaction
      .selectFrom('ownerClaims')
      .select('userId')
      .where('codeHash', '=', codeHash)
      .where('userId', '!=', userId)
      .execute();
    if (otherClaims.length >= MAX_CLAIMS_PER_OWNER_CODE) {
      throw new ApiError('owner_code_limit_reached', 'Code limit reached');
    }
    await transaction
      .insertInto('ownerClaims')
      .values({codeHash, userId, claimedAt: getNow()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await grantEntitlement(transaction, userId, {entitlement: 'owner', entitlementExpiresAt: null});
  });
}
