import {sql, type RawBuilder} from 'kysely';

import {SECOND_MS} from '@hail/common/durations';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {Priority} from '../notifications/priority';
import {evaluateUsers} from './evaluateUsers';
import {requestEvaluation, type EvaluationScope} from './evaluationQueue';
import {lockUsers} from './userLocks';
import {isSnapshotCurrent} from './weatherCache';

const USERS_PER_BATCH = 250;
export const EVALUATION_RETRY_DELAY_MS = 5 * SECOND_MS;

type WideScope = Exclude<EvaluationScope, {type: 'users'}>;

function selectUserIds(scope: WideScope): RawBuilder<{userId: string}> {
  if (scope.type === 'all') {
    return sql`SELECT id AS user_id FROM users`;
  }
  return sql`
    SELECT DISTINCT user_id FROM (
      SELECT user_id FROM unnest(${scope.polygons}::polygon[]) AS area JOIN locations ON unwrapped_point <@ area
      UNION ALL
      SELECT user_id FROM unnest(${scope.zoneKeys}::text[]) AS zone_key JOIN locations ON zone_keys @> ARRAY[zone_key]
      LIMIT ${scope.maxLocationCount}
    ) AS covered_locations
  `;
}

/**
 * Queues the users of `scope` in batches. Grouping by id gives a batch few lock partitions (see userLocks.ts), and
 * the random order keeps concurrent workers on different ones.
 */
async function splitIntoBatches(transaction: Database, scope: WideScope, priority: Priority): Promise<void> {
  await sql`
    INSERT INTO pending_evaluations (priority, scope)
    SELECT ${priority}, jsonb_build_object('type', 'users', 'userIds', jsonb_agg(user_id))
    FROM (
      SELECT user_id, row_number() OVER (ORDER BY user_id) / ${USERS_PER_BATCH} AS batch_index
      FROM (${selectUserIds(scope)}) AS selected_users
    ) AS numbered_users
    GROUP BY batch_index
    ORDER BY random()
  `.execute(transaction);
}

async function evaluateBatch(
  context: ServerContext,
  transaction: Database,
  userIds: string[],
  priority: Priority,
): Promise<void> {
  // Loading the snapshot takes a second connection. After the lock, requests that wait for it could hold all of them.
  const weather = await context.weather.getSnapshot();
  await lockUsers(transaction, userIds);
  // A later evaluation of a user must never see older weather than an earlier one.
  if (await isSnapshotCurrent(transaction, weather)) {
    await evaluateUsers(transaction, userIds, weather, context.getNow());
  } else {
    await requestEvaluation(transaction, {type: 'users', userIds}, priority);
  }
}

/** Without a delay, an evaluation that always fails would stay first and block the queue. */
async function postponeEvaluation({database, getNow}: ServerContext, id: number): Promise<void> {
  const availableAt = new Date(getNow().getTime() + EVALUATION_RETRY_DELAY_MS);
  await database.updateTable('pendingEvaluations').set({availableAt}).where('id', '=', id).execute();
}

/** Processes the first pending evaluation. Its row is deleted in the same transaction, so a crash returns it to the queue. */
export async function processNextEvaluation(context: ServerContext): Promise<boolean> {
  const firstRow = context.database
    .selectFrom('pendingEvaluations')
    .select('id')
    .where('availableAt', '<=', context.getNow())
    .orderBy('priority')
    .orderBy('id')
    .limit(1);
  // An idle queue costs this one query instead of a transaction.
  if ((await firstRow.executeTakeFirst()) === undefined) {
    return false;
  }
  let claimedId: number | undefined;
  try {
    return await context.database.transaction().execute(async transaction => {
      const evaluation = await transaction
        .deleteFrom('pendingEvaluations')
        .where('id', '=', firstRow.forUpdate().skipLocked())
        .returning(['id', 'scope', 'priority'])
        .executeTakeFirst();
      if (evaluation === undefined) {
        return false;
      }
      claimedId = evaluation.id;
      if (evaluation.scope.type === 'users') {
        await evaluateBatch(context, transaction, evaluation.scope.userIds, evaluation.priority);
      } else {
        await splitIntoBatches(transaction, evaluation.scope, evaluation.priority);
      }
      return true;
    });
  } catch (error) {
    if (claimedId !== undefined) {
      await postponeEvaluation(context, claimedId);
    }
    throw error;
  }
}
