import {SECOND_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import type {ServerContext} from '../context';
import {lookUpPoint} from '../forecasts/pointLookup';
import {prefetchForecast} from '../forecasts/refreshGridpoint';
import {ensureOutlookCell} from '../hail/outlook/outlookCells';
import {requestUserEvaluation} from '../monitoring/evaluationQueue';

/** The longest time that a save waits for NWS. */
const LOOKUP_WAIT_MS = 2 * SECOND_MS;

/**
 * Fetches the zones and outlook timing of a position that was just saved, has its user evaluated, then fetches its
 * forecast. When NWS is slow or down, polygons and storms are evaluated first and the rest follows its response.
 */
export async function startMonitoring(
  context: ServerContext,
  userId: string,
  location: Position & {id: string},
): Promise<void> {
  const {database, backgroundTasks} = context;
  const lookup = lookUpPoint(context, location)
    .then(() => ensureOutlookCell(context, location))
    .finally(() => requestUserEvaluation(database, userId))
    .then(() => prefetchForecast(context, location.id));
  backgroundTasks.start('look-up-saved-location', () => lookup);

  const isTimedOut = await Promise.race([
    Promise.allSettled([lookup]).then(() => false),
    backgroundTasks.sleep(LOOKUP_WAIT_MS).then(() => true),
  ]);
  if (isTimedOut) {
    await requestUserEvaluation(database, userId);
  }
}
