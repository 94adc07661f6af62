import {addDays, addMinutes} from 'date-fns';

import type {Position} from '@hail/common/schemas/primitives';
import type {ServerContext} from '../context';
import {fetchStations} from '../noaa/stations';
import {fetchGridpointOrNull} from './fetchGridpointOrNull';
import {insertGridpoint, loadGridpoint, updateGridpoint, type GridpointRow} from './gridpointStore';
import {findObservation, selectNearbyStationIds} from './observations';
import {findGriddedPosition, type GriddedPosition} from './pointLookup';

/** Half of the age at which a forecast is marked stale. */
const REFRESH_INTERVAL_MINUTES = 15;
const RETRY_DELAY_MINUTES = 1;
const STATION_LIST_MAX_AGE_DAYS = 7;

/** A failed request keeps the stored forecast. */
async function refreshForecast(context: ServerContext, id: string): Promise<void> {
  const forecast = await fetchGridpointOrNull(context, id);
  const now = context.getNow();
  const update =
    forecast === null
      ? {refreshDueAt: addMinutes(now, RETRY_DELAY_MINUTES)}
      : {...forecast, fetchedAt: now, refreshDueAt: addMinutes(now, REFRESH_INTERVAL_MINUTES)};
  await updateGridpoint(context.database, id, update);
}

/** Returns the stations near `position`, from NWS when the stored list is due and the request succeeds. */
async function refreshStationIds(
  {database, noaa, logger, getNow}: ServerContext,
  gridpoint: GridpointRow,
  position: Position,
): Promise<string[]> {
  if (gridpoint.stationIdsDueAt > getNow()) {
    return gridpoint.stationIds;
  }
  try {
    const stationIds = selectNearbyStationIds(await fetchStations(noaa.nws, gridpoint.id), position);
    const stationIdsDueAt = addDays(getNow(), STATION_LIST_MAX_AGE_DAYS);
    await updateGridpoint(database, gridpoint.id, {stationIds, stationIdsDueAt});
    return stationIds;
  } catch (error) {
    logger.warn({err: error}, 'NWS station list request failed');
    return gridpoint.stationIds;
  }
}

async function refreshObservation(context: ServerContext, gridpoint: GridpointRow, position: Position): Promise<void> {
  const observation = await findObservation(context, await refreshStationIds(context, gridpoint, position));
  await updateGridpoint(context.database, gridpoint.id, {observation});
}

/** Fetches the forecast and the observation of the position's gridpoint if they are due. Each fails alone. */
export function refreshGridpoint(context: ServerContext, position: GriddedPosition): Promise<void> {
  const {database, refreshQueues, getNow} = context;
  const id = position.gridpointId;
  return refreshQueues.gridpoints.runRefresh(id, async () => {
    await insertGridpoint(database, id, getNow());
    const gridpoint = await loadGridpoint(database, id);
    if (gridpoint !== undefined && gridpoint.refreshDueAt <= getNow()) {
      await Promise.all([refreshForecast(context, id), refreshObservation(context, gridpoint, position)]);
    }
  });
}

/** Fills the cache for a location that was just saved, so that its first card has conditions. */
export async function prefetchForecast(context: ServerContext, locationId: string): Promise<void> {
  const position = await findGriddedPosition(context.database, locationId);
  if (position !== undefined) {
    await refreshGridpoint(context, position);
  }
}
