import {addMinutes} from 'date-fns';

import {DEFAULT_ALERT_PREFERENCES} from '@hail/common/alertPreferences';
import type {Units} from '@hail/common/schemas/accounts';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {generateToken, hashSecret} from './secrets';
import {createSession} from './sessions';

export const SIGN_IN_TOKEN_LIFETIME_MINUTES = 15;

/** Returns a single-use token that signs in as `email`. Only its hash is stored. */
export async function issueSignInToken({database, getNow}: ServerContext, email: string): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('signInTokens')
    .values({tokenHash: hashSecret(token), email, expiresAt: addMinutes(getNow(), SIGN_IN_TOKEN_LIFETIME_MINUTES)})
    .execute();
  return token;
}

/** Consumes a sign-in token and returns a session token. The first sign-in creates the account, with `units`. */
export function redeemSignInToken({database, getNow}: ServerContext, token: string, units?: Units): Promise<string> {
  const now = getNow();
  return database.transaction().execute(async transaction => {
    const {email} = await transaction
      .deleteFrom('signInTokens')
      .where('tokenHash', '=', hashSecret(token))
      .where('expiresAt', '>', now)
      .returning('email')
      .executeTakeFirstOrThrow(() => new ApiError('invalid_token', 'The sign-in token is unknown, used or expired'));
    const user = await transaction
      .insertInto('users')
      .values({...DEFAULT_ALERT_PREFERENCES, email, units, createdAt: now})
      // Unlike DO NOTHING, this update returns the existing row.
      .onConflict(conflict =>
        conflict.column('email').doUpdateSet(builder => ({createdAt: builder.ref('users.createdAt')})),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return createSession(transaction, user.id, now);
  });
}
