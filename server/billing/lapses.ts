import {addMinutes} from 'date-fns';

import type {ServerContext} from '../context';
import {lockUsers} from '../monitoring/userLocks';
import {updateEntitlement} from './entitlements';
import {buildLapseMail} from './lapseMail';

const BATCH_SIZE = 200;
/** The retry delay starts at one minute and doubles, so that these attempts span almost 3 days. */
const MAX_ATTEMPT_COUNT = 13;

/** Ends the entitlements that expired without a store response. */
async function endExpiredEntitlements({database, getNow}: ServerContext): Promise<void> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('entitlement', '=', 'subscriber')
    .where('entitlementExpiresAt', '<=', getNow())
    .limit(BATCH_SIZE)
    .execute();
  for (const {id} of users) {
    await database.transaction().execute(async transaction => {
      await lockUsers(transaction, [id]);
      await updateEntitlement(transaction, id, getNow());
    });
  }
}

async function sendLapseNotice(
  {database, mailer, logger, getNow}: ServerContext,
  {userId, email, failureCount}: {userId: string; email: string; failureCount: number},
): Promise<void> {
  try {
    await mailer.send(buildLapseMail(email));
  } catch (error) {
    logger.error({err: error}, 'Lapse notice failed');
    if (failureCount + 1 < MAX_ATTEMPT_COUNT) {
      await database
        .updateTable('pendingLapseNotices')
        .set({failureCount: failureCount + 1, dueAt: addMinutes(getNow(), 2 ** failureCount)})
        .where('userId', '=', userId)
        .execute();
      return;
    }
  }
  await database.deleteFrom('pendingLapseNotices').where('userId', '=', userId).execute();
}

/** Mails each lapsed subscriber one notice that monitoring has paused. */
export async function processLapses(context: ServerContext): Promise<void> {
  await endExpiredEntitlements(context);
  const notices = await context.database
    .selectFrom('pendingLapseNotices')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'email', 'failureCount'])
    .where('dueAt', '<=', context.getNow())
    .orderBy('dueAt')
    .limit(BATCH_SIZE)
    .execute();
  for (const notice of notices) {
    if (!context.backgroundTasks.stopSignal.aborted) {
      await sendLapseNotice(context, notice);
    }
  }
}
