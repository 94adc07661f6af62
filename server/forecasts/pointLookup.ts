import type {ServerContext} from '../context';
import type {LocationRow} from '../locations/tables';
import {fetchPoint} from '../noaa/point';

/**
 * Stores the NWS /points answer for a saved position: zoneKeys, timeZone and gridpointId. Requests no evaluation.
 * When it throws, the lookup stays due.
 */
export async function lookUpPoint(
  {database, noaa}: ServerContext,
  {id, lat, lon}: Pick<LocationRow, 'id' | 'lat' | 'lon'>,
): Promise<void> {
  const point = await fetchPoint(noaa.nws, {lat, lon});
  await database
    .updateTable('locations')
    .set({...point, pointLookupDueAt: null})
    // The pin can move during the request.
    .where(builder => builder.and({id, lat, lon}))
    .execute();
}
