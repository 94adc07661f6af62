import {sql} from 'kysely';

import type {DeviceRegistration} from '@hail/common/schemas/devices';
import type {Session} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {LOCK_NAMESPACES} from '../database/advisoryLocks';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {requestUserEvaluation} from '../monitoring/evaluationQueue';
import {lockUsers} from '../monitoring/userLocks';

/** Past this count, a registration replaces the account's least recently registered device. */
export const MAX_DEVICE_COUNT = 20;

async function deleteExcessDevices(transaction: Database, userId: string): Promise<void> {
  const excessIds = transaction
    .selectFrom('devices')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('registeredAt', 'desc')
    .orderBy('id', 'desc')
    .offset(MAX_DEVICE_COUNT);
  await transaction.deleteFrom('devices').where('id', 'in', excessIds).execute();
}

/**
 * Stores a device and takes its token away from any other account. A device of the same account with this
 * installation id or token keeps its row, so that a rotated token or a reinstallation repeats no notification.
 */
export async function registerDevice(
  {database, getNow}: ServerContext,
  session: Session,
  installationId: string,
  registration: DeviceRegistration,
): Promise<void> {
  const userId = session.user.id;
  const {pushToken} = registration;
  const device = {...registration, userId, sessionId: session.id, installationId, registeredAt: getNow()};

  await database.transaction().execute(async transaction => {
    await lockUsers(transaction, [userId]);
    await sql`SELECT pg_advisory_xact_lock(${LOCK_NAMESPACES.pushToken}, hashtext(${pushToken}))`.execute(transaction);
    const matchingRows = await transaction
      .selectFrom('devices')
      .select(['id', 'userId'])
      .where(builder => builder.or([builder('pushToken', '=', pushToken), builder.and({userId, installationId})]))
      .forUpdate()
      .execute();
    const retainedRow = matchingRows.find(row => row.userId === userId);
    const replacedIds = matchingRows.filter(row => row !== retainedRow).map(row => row.id);
    await transaction.deleteFrom('devices').where(isAnyOf('id', replacedIds)).execute();

    if (retainedRow === undefined) {
      await transaction.insertInto('devices').values(device).execute();
      await deleteExcessDevices(transaction, userId);
      await requestUserEvaluation(transaction, userId);
    } else {
      await transaction.updateTable('devices').set(device).where('id', '=', retainedRow.id).execute();
    }
  });
}
