import {isAxiosError} from 'axios';

import type {ServerContext} from '../context';
import {fetchGridpoint, type GridpointForecast} from '../noaa/gridpoint';

/** Logs a failure and returns null. NWS renumbers grids, so a 404 has the gridpoint's locations looked up again. */
export async function fetchGridpointOrNull(
  {database, noaa, logger, getNow}: ServerContext,
  gridpointId: string,
): Promise<GridpointForecast | null> {
  try {
    return await fetchGridpoint(noaa.nws, gridpointId, getNow());
  } catch (error) {
    // The grid coordinates would place a user's location within 2.5 km, so only the office is logged.
    logger.warn({err: error, office: gridpointId.split('/')[0]}, 'NWS gridpoint request failed');
    if (isAxiosError(error) && error.status === 404) {
      await database
        .updateTable('locations')
        .set({pointLookupDueAt: getNow()})
        .where('gridpointId', '=', gridpointId)
        .where('pointLookupDueAt', 'is', null)
        .execute();
    }
    return null;
  }
}
