import {sql, type RawBuilder} from 'kysely';

import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {Priority} from '../notifications/priority';
import {evaluateUsers} from './evaluateUsers';
import type {EvaluationScope} from './evaluationQueue';

const USERS_PER_BATCH = 500;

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

/** Processes the first pending evaluation. Its row is deleted in the same transaction, so a crash returns it to the queue. */
export async function processNextEvaluation(context: ServerContext): Promise<boolean> {
  const firstRow = context.database
    .selectFrom('pendingEvaluations')
    .select('id')
    .orderBy('priority')
    .orderBy('id')
    .limit(1);
  // An idle queue costs this one query instead of a transaction.
  if ((await firstRow.executeTakeFirst()) === undefined) {
    return false;
  }
  return context.database.transaction().execute(async transaction => {
    const evaluation = await transaction
      .deleteFrom('pendingEvaluations')
      .where('id', '=', firstRow.forUpdate().skipLocked())
      .returning(['scope', 'priority'])
      .executeTakeFirst();
    if (evaluation === undefined) {
      return false;
    }
    if (evaluation.scope.type === 'users') {
      await evaluateUsers(context, transaction, evaluation.scope.userIds);
    } else {
      await splitIntoBatches(transaction, evaluation.scope, evaluation.priority);
    }
    return true;
  });
}
