import type {Database} from '../database/connection';
import {formatBox, type Bounds} from '../geometry/area';
import {PRIORITY, type Priority} from '../notifications/priority';

// An evaluation compares the weather at a user's locations with what the user has been sent, and queues the
// difference. Repeating one changes nothing. Request it in the transaction that makes it necessary, so that a crash
// cannot lose it.

export type EvaluationScope =
  | {type: 'users'; userIds: string[]}
  /** The users with a location in one of the PostgreSQL `boxes` or zones. */
  | {type: 'area'; boxes: string[]; zoneKeys: string[]}
  | {type: 'all'};

async function requestEvaluation(database: Database, scope: EvaluationScope, priority: Priority): Promise<void> {
  await database.insertInto('pendingEvaluations').values({scope, priority}).execute();
}

/** Call after a change of a user's locations, preferences, devices or entitlement. */
export function requestUserEvaluation(database: Database, ...userIds: string[]): Promise<void> {
  return requestEvaluation(database, {type: 'users', userIds}, PRIORITY.immediate);
}

/** Call after a change of the weather inside `bounds` or `zoneKeys`. */
export function requestAreaEvaluation(
  database: Database,
  {bounds, zoneKeys = []}: {bounds: Bounds[]; zoneKeys?: string[]},
  priority: Priority,
): Promise<void> {
  return requestEvaluation(database, {type: 'area', boxes: bounds.map(formatBox), zoneKeys}, priority);
}

/** Queues the evaluation of every location, unless the previous cycle is still in the queue. */
export async function startRiskCycle({database}: {database: Database}): Promise<void> {
  const unfinishedBatch = await database
    .selectFrom('pendingEvaluations')
    .select('id')
    .where('priority', '=', PRIORITY.cycle)
    .limit(1)
    .executeTakeFirst();
  if (unfinishedBatch === undefined) {
    await requestEvaluation(database, {type: 'all'}, PRIORITY.cycle);
  }
}
