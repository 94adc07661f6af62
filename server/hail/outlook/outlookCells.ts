import pLimit from 'p-limit';

import {MINUTE_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import type {ServerContext} from '../../context';
import {fetchGridpointOrNull} from '../../forecasts/fetchGridpointOrNull';
import {findGriddedPosition, type GriddedPosition} from '../../forecasts/pointLookup';
import {getCellBounds} from './cellGrid';
import {saveCells, type FetchedCell} from './cellStore';
import {publishOutlookChange} from './outlookStore';
import {hasStaleOutlookCell} from './outlookWindows';

const CONCURRENCY = 8;
/** Limits the time for which slow gridpoint requests delay a new outlook. */
const FETCH_TIMEOUT_MS = 2 * MINUTE_MS;

/** Fetches one gridpoint per entry of `cells`, in order. Omits those that fail or are not started within the timeout. */
export async function fetchCells(context: ServerContext, cells: GriddedPosition[]): Promise<FetchedCell[]> {
  const deadlineMs = context.getNow().getTime() + FETCH_TIMEOUT_MS;
  const results = await pLimit(CONCURRENCY).map(cells, async position => {
    const isTimedOut = context.getNow().getTime() >= deadlineMs;
    const gridpoint = isTimedOut ? null : await fetchGridpointOrNull(context, position.gridpointId);
    return gridpoint && {position, forecast: {firstHour: gridpoint.firstHour, thunderProb: gridpoint.thunderProb}};
  });
  // A shutdown aborts the requests. That is no NWS failure, and must not publish an outlook without its cells.
  context.backgroundTasks.stopSignal.throwIfAborted();
  return results.filter(cell => cell !== null);
}

/** Fetches and stores the gridpoint of a saved location's 0.25-degree cell when the risk rule lacks a current one. */
export async function ensureOutlookCell(context: ServerContext, location: Position & {id: string}): Promise<void> {
  const {database, weather, getNow} = context;
  const {outlook} = await weather.getSnapshot();
  if (!hasStaleOutlookCell(outlook, location, getNow())) {
    return;
  }
  const position = await findGriddedPosition(database, location.id);
  const cells = await fetchCells(context, position ? [position] : []);
  if (cells.length > 0) {
    await database.transaction().execute(async transaction => {
      await saveCells(transaction, cells, getNow());
      await publishOutlookChange(transaction, [getCellBounds(location)]);
    });
  }
}
