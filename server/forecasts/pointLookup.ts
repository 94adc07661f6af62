import type {NotNull} from 'kysely';

import type {Position} from '@hail/common/schemas/primitives';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {LocationRow} from '../locations/tables';
import {fetchPoint} from '../noaa/point';

export interface GriddedPosition extends Position {
  gridpointId: string;
}

/**
 * Stores the NWS /points response for a saved position: zoneKeys, timeZone and gridpointId. Requests no evaluation.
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
    // `lat` and `lon` can change during the request.
    .where(builder => builder.and({id, lat, lon}))
    .execute();
}

/** Returns undefined when the location is deleted, has not been looked up, or has no forecast grid. */
export function findGriddedPosition(database: Database, locationId: string): Promise<GriddedPosition | undefined> {
  return database
    .selectFrom('locations')
    .select(['lat', 'lon', 'gridpointId'])
    .where('id', '=', locationId)
    .where('gridpointId', 'is not', null)
    .$narrowType<{gridpointId: NotNull}>()
    .executeTakeFirst();
}

export function hasGridpoint<Location extends Pick<LocationRow, 'gridpointId'>>(
  location: Location,
): location is Location & {gridpointId: string} {
  return location.gridpointId !== null;
}
