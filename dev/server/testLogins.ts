import {randomUUID} from 'node:crypto';

import {DEFAULT_ALERT_PREFERENCES} from '@hail/common/alertPreferences';
import {APP_SCHEME} from '@hail/common/appIdentity';
import type {LocationCreate} from '@hail/common/schemas/locations';
import {insertOwnerCodes, type OwnerCode} from '@hail/server/accounts/ownerCodes';
import {issueSignInToken} from '@hail/server/accounts/signIn';
import {deleteUser} from '@hail/server/accounts/users';
import {insertLocation} from '@hail/server/locations/locationStore';
import {startMonitoring} from '@hail/server/locations/startMonitoring';
import {testLoginSchema, type TestLogin} from '../control/schemas';
import {DENVER, MOORE, NORMAN} from '../testing/positions';
import type {DevContext} from './devContext';
import {subscribeUser} from './subscriptions';

type NamedPosition = Omit<LocationCreate, 'id'>;

export const TEST_OWNER_CODE: OwnerCode = {serial: 'HAIL12345678', receiptCode: 'RCPT4821'};

const OWNER_LOCATIONS: NamedPosition[] = [
  {name: 'Home', ...NORMAN},
  {name: 'Work', ...MOORE},
  {name: 'Denver lot', ...DENVER},
];

export function getTestLoginEmail(login: TestLogin): string {
  return `${login}@example.com`;
}

export async function addLocations({context}: DevContext, userId: string, positions: NamedPosition[]): Promise<void> {
  for (const position of positions) {
    const location = {id: randomUUID(), ...position};
    await insertLocation(context, userId, location);
    await startMonitoring(context, userId, location);
  }
}

/** Creates the account of `login` unless it exists. Returns its user id. */
export async function ensureTestLogin(dev: DevContext, login: TestLogin): Promise<string> {
  const {database, getNow} = dev.context;
  const email = getTestLoginEmail(login);
  const existingUser = await database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (existingUser !== undefined) {
    return existingUser.id;
  }

  const entitlement = login === 'owner' ? 'owner' : 'none';
  const {id} = await database
    .insertInto('users')
    .values({...DEFAULT_ALERT_PREFERENCES, email, entitlement, createdAt: getNow()})
    .returning('id')
    .executeTakeFirstOrThrow();
  if (login === 'owner') {
    await addLocations(dev, id, OWNER_LOCATIONS);
  } else if (login === 'subscriber') {
    await subscribeUser(dev, id);
  }
  return id;
}

/** Adds the owner code and the test logins that are missing. Existing accounts keep their data. */
export async function seedTestLogins(dev: DevContext): Promise<void> {
  await insertOwnerCodes(dev.context.database, [TEST_OWNER_CODE]);
  for (const login of testLoginSchema.options) {
    await ensureTestLogin(dev, login);
  }
}

/** Returns the test logins to their initial state, which also ends their sessions. */
export async function resetTestLogins(dev: DevContext): Promise<void> {
  for (const login of testLoginSchema.options) {
    await deleteUser(dev.context.database, await ensureTestLogin(dev, login));
  }
  await seedTestLogins(dev);
}

/** Launches a new installation of the app with a sign-in link for `login`. Returns the user id. */
export async function signInTestLogin(dev: DevContext, login: TestLogin): Promise<string> {
  const userId = await ensureTestLogin(dev, login);
  const token = await issueSignInToken(dev.context, getTestLoginEmail(login));
  dev.device.enqueueEvent({type: 'reinstall', url: `${APP_SCHEME}://auth/open?token=${token}`});
  return userId;
}

/** Returns the user of the newest session, which is the account that the device shows. */
export async function findSignedInUserId({context}: DevContext): Promise<string | undefined> {
  const session = await context.database
    .selectFrom('sessions')
    .select('userId')
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return session?.userId;
}
