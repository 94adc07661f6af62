import type {Ring} from '@hail/common/schemas/primitives';
import type {Database} from '../database/connection';
import {formatPolygon} from '../geometry/area';
import {PRIORITY, type Priority} from '../notifications/priority';

// An evaluation compares the weather at a user's locations with what the user has been sent, and queues the
// difference. Repeating one changes nothing. Request it in the transaction that makes it necessary, so that a crash
// cannot lose it.

const FIRST_BATCH_LOCATION_COUNT = 200;

export type EvaluationScope =
  | {type: 'users'; userIds: string[]}
  /** The users with a location in one of the PostgreSQL `polygons` or zones. */
  | {type: 'area'; polygons: string[]; zoneKeys: string[]; maxLocationCount: number | null}
  | {type: 'all'};

export async function requestEvaluation(database: Database, scope: EvaluationScope, priority: Priority): Promise<void> {
  await database.insertInto('pendingEvaluations').values({scope, priority}).execute();
}

/** Call after a change of a user's locations, preferences, devices or entitlement. */
export function requestUserEvaluation(database: Database, ...userIds: string[]): Promise<void> {
  return requestEvaluation(database, {type: 'users', userIds}, PRIORITY.immediate);
}

/** Call after a change of the weather inside `rings` or `zoneKeys`. */
export async function requestAreaEvaluation(
  database: Database,
  {rings, zoneKeys = []}: {rings: Ring[]; zoneKeys?: string[]},
  priority: Priority,
): Promise<void> {
  const area = {type: 'area', polygons: rings.map(formatPolygon), zoneKeys} as const;
  // Listing the users of a large area takes up to a second. Its first pushes are sent in that time.
  await requestEvaluation(database, {...area, maxLocationCount: FIRST_BATCH_LOCATION_COUNT}, priority);
  await requestEvaluation(database, {...area, maxLocationCount: null}, priority);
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
