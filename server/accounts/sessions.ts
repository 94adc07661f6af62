import type {ServerContext} from '../context';
import {createBatchedQuery} from '../database/batchedQuery';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {generateToken, hashSecret} from './secrets';
import type {UserRow} from './tables';

export interface Session {
  id: string;
  user: Pick<UserRow, 'id' | 'entitlement' | 'entitlementExpiresAt' | 'units' | 'hailSensitivity'>;
}

/** Returns the session token; only its hash is stored. It never expires, since that would silently stop pushes. */
export async function createSession(database: Database, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('sessions')
    .values({tokenHash: hashSecret(token), userId, createdAt: now})
    .execute();
  return token;
}

const loadSessionRows = createBatchedQuery(
  (database, hexTokenHashes) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id as sessionId', 'tokenHash'])
      .select(['users.id', 'entitlement', 'entitlementExpiresAt', 'units', 'hailSensitivity'])
      .where(
        isAnyOf(
          'tokenHash',
          hexTokenHashes.map(hexTokenHash => Buffer.from(hexTokenHash, 'hex')),
        ),
      )
      .execute(),
  row => row.tokenHash.toString('hex'),
);

export async function findSession({database}: ServerContext, token: string): Promise<Session | undefined> {
  const [row] = await loadSessionRows(database, hashSecret(token).toString('hex'));
  if (row === undefined) {
    return undefined;
  }
  const {sessionId, tokenHash, ...user} = row;
  return {id: sessionId, user};
}

/** Also deletes, by a foreign key, the device that the session registered. */
export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
