import {sql} from 'kysely';

import type {AlertPreferences} from '@hail/common/schemas/preferences';
import {insertRows} from '@hail/server/database/bulkInsert';
import type {Database} from '@hail/server/database/connection';
import type {LocationRow} from '@hail/server/locations/tables';

export type SyntheticLocation = Omit<LocationRow, 'userId' | 'sortOrder' | 'createdAt' | 'pointLookupDueAt'>;

/** An owner with one iPhone. Its id is also its session token. */
export interface SyntheticUser {
  id: string;
  preferences: AlertPreferences;
  locations: SyntheticLocation[];
}

export function getPushToken(userId: string): string {
  return userId.replaceAll('-', '').repeat(2);
}

/** Inserts `users` in bulk, bypassing the API. */
export async function insertSyntheticUsers(database: Database, users: SyntheticUser[], createdAt: Date): Promise<void> {
  const userRows = users.map(({id, preferences}) => ({
    ...preferences,
    id,
    email: `${id}@example.com`,
    entitlement: 'owner' as const,
    createdAt,
  }));
  await insertRows(database, 'users', userRows);
  await sql`
    INSERT INTO sessions (id, token_hash, user_id, created_at)
    SELECT id, sha256(id::text::bytea), id, ${createdAt} FROM unnest(${users.map(user => user.id)}::uuid[]) AS id
  `.execute(database);
  const deviceRows = users.map(({id}) => ({
    userId: id,
    sessionId: id,
    installationId: id,
    platform: 'ios' as const,
    pushToken: getPushToken(id),
    timeZone: 'America/Chicago',
    registeredAt: createdAt,
  }));
  await insertRows(database, 'devices', deviceRows);
  const locationRows = users.flatMap(user =>
    user.locations.map((location, sortOrder) => ({...location, userId: user.id, sortOrder, createdAt})),
  );
  await insertRows(database, 'locations', locationRows);
}
