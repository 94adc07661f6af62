import {isDeepStrictEqual} from 'node:util';

import {subHours} from 'date-fns';

import type {ServerContext} from '../../context';
import type {Database} from '../../database/connection';
import type {GriddedPosition} from '../../forecasts/pointLookup';
import {fetchOutlook, OUTLOOK_DAYS, type Outlook} from '../../noaa/outlook';
import {updateSourceStatus} from '../../noaa/sourceStatus';
import {CELL_REFRESH_INTERVAL_HOURS, getCellBounds, getCellKey} from './cellGrid';
import {deleteOtherCells, listOccupiedCells, loadFetchTimeByCellKey, saveCells} from './cellStore';
import {isSuperseded, mergeOutlooks} from './mergeOutlooks';
import {fetchCells} from './outlookCells';
import {listRiskAreas} from './outlookPeriods';
import {loadOutlooks, publishOutlookChange, replaceOutlooks} from './outlookStore';

/** Returns the outlook of each of OUTLOOK_DAYS, or undefined for a day that failed. */
function fetchOutlooks({noaa, logger, getNow}: ServerContext): Promise<(Outlook | undefined)[]> {
  return Promise.all(
    OUTLOOK_DAYS.map(day =>
      fetchOutlook(noaa.spc, day, getNow()).catch((error: unknown) => {
        logger.warn({err: error, day}, 'SPC outlook request failed');
        return undefined;
      }),
    ),
  );
}

function excludeOutlooks(outlooks: Outlook[], excluded: Outlook[]): Outlook[] {
  return outlooks.filter(outlook => !excluded.some(other => isDeepStrictEqual(outlook, other)));
}

/** Returns the `cells` that have not been fetched after `fetchedUntil`. Those without any data come first. */
async function selectDueCells(
  database: Database,
  cells: GriddedPosition[],
  fetchedUntil: Date,
): Promise<GriddedPosition[]> {
  const fetchTimeByCellKey = await loadFetchTimeByCellKey(database);
  const getFetchTimeMs = (cell: GriddedPosition): number => fetchTimeByCellKey.get(getCellKey(cell))?.getTime() ?? 0;
  return cells
    .filter(cell => getFetchTimeMs(cell) <= fetchedUntil.getTime())
    .sort((a, b) => getFetchTimeMs(a) - getFetchTimeMs(b));
}

/**
 * Replaces the `stored` outlooks and refreshes their cells. The cells are fetched first and committed with the outlooks:
 * an outlook without cells counts as a risk for the next 12 hours, and would notify users whose storms are a day away.
 */
async function applyOutlooks(context: ServerContext, stored: Outlook[], outlooks: Outlook[]): Promise<void> {
  const {database} = context;
  const now = context.getNow();
  const changedOutlooks = [...excludeOutlooks(outlooks, stored), ...excludeOutlooks(stored, outlooks)];
  const changedBounds = listRiskAreas(changedOutlooks).map(area => area.bbox);
  const hasRiskChanged = changedBounds.length > 0;

  const riskAreas = listRiskAreas(outlooks);
  const occupiedCells = await listOccupiedCells(database, riskAreas);
  const outdatedUntil = subHours(now, CELL_REFRESH_INTERVAL_HOURS);
  // New risk areas come with new timing, so they make every cell due.
  const dueCells = await selectDueCells(database, occupiedCells, hasRiskChanged ? now : outdatedUntil);
  const fetchedCells = await fetchCells(context, dueCells);
  if (hasRiskChanged) {
    // A location that was saved during those requests saw the previous outlook, so its save fetched no cell.
    const listedKeys = new Set(occupiedCells.map(getCellKey));
    const currentCells = await listOccupiedCells(database, riskAreas);
    const addedCells = currentCells.filter(cell => !listedKeys.has(getCellKey(cell)));
    fetchedCells.push(...(await fetchCells(context, addedCells)));
  }

  await database.transaction().execute(async transaction => {
    await saveCells(transaction, fetchedCells, now);
    const hasDeletedCells = await deleteOtherCells(transaction, occupiedCells, outdatedUntil);
    if (changedOutlooks.length > 0) {
      await replaceOutlooks(transaction, outlooks);
    }
    if (changedOutlooks.length > 0 || fetchedCells.length > 0 || hasDeletedCells) {
      const cellBounds = fetchedCells.map(cell => getCellBounds(cell.position));
      await publishOutlookChange(transaction, [...changedBounds, ...cellBounds]);
    }
  });
}

/** Each day fails alone. The poll counts as a success when both days that the hail risk depends on are current. */
export async function pollOutlooks(context: ServerContext): Promise<void> {
  const {database, getNow} = context;
  const results = await fetchOutlooks(context);
  const fetched = results.filter(outlook => outlook !== undefined);
  const stored = await loadOutlooks(database);
  await applyOutlooks(context, stored, mergeOutlooks([...fetched, ...stored], getNow()));

  const [day1, day2] = results;
  if (day1 === undefined || day2 === undefined || isSuperseded(day1, stored)) {
    throw new Error('The SPC hail outlook of day 1 or day 2 is unavailable or outdated');
  }
  await updateSourceStatus(database, 'outlook', {lastSuccessAt: getNow(), contentUpdatedAt: day1.issuedAt});
}
