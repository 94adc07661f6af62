import {sql} from 'kysely';

import {MAX_LOCATION_COUNT} from '@hail/common/limits';
import type {LocationCreate, LocationUpdate} from '@hail/common/schemas/locations';
import type {ServerContext} from '../context';
import {createBatchedQuery} from '../database/batchedQuery';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {ApiError} from '../http/errors';
import {deleteLocationHistory, resetHailHistory} from '../monitoring/locationHistory';
import {lockUsers} from '../monitoring/userLocks';
import type {LocationRow} from './tables';

export type SavedLocation = Omit<LocationRow, 'pointLookupDueAt'>;

/** Loads the locations of a user id, in the user's order. */
export const loadLocations = createBatchedQuery<SavedLocation>(
  (database, userIds) =>
    database
      .selectFrom('locations')
      .select(['id', 'userId', 'name', 'lat', 'lon', 'sortOrder', 'createdAt', 'timeZone', 'gridpointId'])
      .select(sql<string[]>`to_json(zone_keys)`.as('zoneKeys'))
      .where(isAnyOf('userId', userIds))
      .orderBy('sortOrder')
      .execute(),
  location => location.userId,
);

/** Throws `not_found` unless `id` is one of the user's `locations`. */
export function getLocationById<Location extends {id: string}>(locations: Location[], id: string): Location {
  const location = locations.find(candidate => candidate.id === id);
  if (location === undefined) {
    throw new ApiError('not_found', `This account has no location with id ${id}`);
  }
  return location;
}

/** Runs `applyChange` in a transaction during which nothing else changes or evaluates the user's locations. */
function changeLocations<Result>(
  database: Database,
  userId: string,
  applyChange: (transaction: Database, locations: SavedLocation[]) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await lockUsers(transaction, [userId]);
    return applyChange(transaction, await loadLocations(transaction, userId));
  });
}

/** Returns false, and changes nothing, when the user already has a location with this id. */
export function insertLocation(
  {database, getNow}: ServerContext,
  userId: string,
  location: LocationCreate,
): Promise<boolean> {
  return changeLocations(database, userId, async (transaction, locations) => {
    if (locations.some(({id}) => id === location.id)) {
      return false;
    }
    if (locations.length >= MAX_LOCATION_COUNT) {
      throw new ApiError('location_limit_reached', `You can save up to ${MAX_LOCATION_COUNT} locations`);
    }
    const sortOrder = (locations.at(-1)?.sortOrder ?? -1) + 1;
    await transaction
      .insertInto('locations')
      .values({...location, userId, sortOrder, createdAt: getNow(), pointLookupDueAt: getNow()})
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `Location id ${location.id} is not available`));
    return true;
  });
}

/** Returns true when the position changed. */
export function updateLocation(
  {database, getNow}: ServerContext,
  userId: string,
  id: string,
  update: LocationUpdate,
): Promise<boolean> {
  return changeLocations(database, userId, async (transaction, locations) => {
    const previous = getLocationById(locations, id);
    const {name, lat, lon} = {...previous, ...update};
    const hasMoved = lat !== previous.lat || lon !== previous.lon;
    const clearedPoint = hasMoved ? {zoneKeys: [], timeZone: null, gridpointId: null, pointLookupDueAt: getNow()} : {};
    await transaction
      .updateTable('locations')
      .set({name, lat, lon, ...clearedPoint})
      .where('id', '=', id)
      .execute();
    if (hasMoved) {
      await resetHailHistory(transaction, id);
    }
    return hasMoved;
  });
}

export function deleteLocation(database: Database, userId: string, id: string): Promise<void> {
  return changeLocations(database, userId, async (transaction, locations) => {
    const location = getLocationById(locations, id);
    await transaction.deleteFrom('locations').where('id', '=', location.id).execute();
    await deleteLocationHistory(transaction, [location.id]);
  });
}

/**
 * Puts `orderedIds` first and keeps the order of the user's other locations. Unknown ids are ignored, because an
 * order made offline can predate a change on another device.
 */
export function reorderLocations(database: Database, userId: string, orderedIds: string[]): Promise<void> {
  return changeLocations(database, userId, async (transaction, locations) => {
    const savedIds = locations.map(location => location.id);
    const ids = [...new Set([...orderedIds, ...savedIds])].filter(id => savedIds.includes(id));
    await transaction
      .updateTable('locations')
      .set({sortOrder: sql`array_position(${ids}::uuid[], id) - 1`})
      .where('userId', '=', userId)
      .execute();
  });
}
