import {sql} from 'kysely';

import type {Position} from '@hail/common/schemas/primitives';
import type {Database} from '../../database/connection';
import {isAnyOf} from '../../database/expressions';
import type {GriddedPosition} from '../../forecasts/pointLookup';
import type {Area} from '../../geometry/area';
import {CELLS_PER_DEGREE, getCellKey, type ThunderForecast} from './cellGrid';

export interface FetchedCell {
  /** Any position inside the cell. */
  position: Position;
  forecast: ThunderForecast;
}

/**
 * Returns one entry per cell that has a saved location inside `areas`, the most populated cell first. The gridpoint
 * is that of a random location in the cell, so that one that fails for days does not leave the cell without data.
 */
export async function listOccupiedCells(database: Database, areas: Area[]): Promise<GriddedPosition[]> {
  const outerRings = areas.flatMap(area => area.coordinates.flatMap(rings => rings.slice(0, 1)));
  const {rows} = await sql<GriddedPosition>`
    SELECT min(lat) AS lat, min(lon) AS lon, (array_agg(gridpoint_id))[1 + floor(random() * count(*))] AS gridpoint_id
    FROM (SELECT unnest(${outerRings.map(ring => ring.join())}::text[])::polygon AS outline) AS outlines
    JOIN locations ON unwrapped_point <@ outline
    WHERE gridpoint_id IS NOT NULL
    GROUP BY floor(lat * ${CELLS_PER_DEGREE}), floor(lon * ${CELLS_PER_DEGREE})
    ORDER BY count(*) DESC
  `.execute(database);
  return rows;
}

export async function loadFetchTimeByCellKey(database: Database): Promise<Map<number, Date>> {
  const rows = await database.selectFrom('outlookCells').select(['key', 'fetchedAt']).execute();
  return new Map(rows.map(({key, fetchedAt}) => [key, fetchedAt]));
}

export async function saveCells(database: Database, cells: FetchedCell[], fetchedAt: Date): Promise<void> {
  if (cells.length === 0) {
    return;
  }
  await database
    .insertInto('outlookCells')
    .values(cells.map(({position, forecast}) => ({key: getCellKey(position), forecast, fetchedAt})))
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(builder => ({forecast: builder.ref('excluded.forecast'), fetchedAt})),
    )
    .execute();
}

/** Deletes the cells fetched until `fetchedUntil`, except those of `keptPositions`. Returns whether it deleted any. */
export async function deleteOtherCells(
  database: Database,
  keptPositions: Position[],
  fetchedUntil: Date,
): Promise<boolean> {
  const {numDeletedRows} = await database
    .deleteFrom('outlookCells')
    .where('fetchedAt', '<=', fetchedUntil)
    .where(builder => builder.not(isAnyOf('key', keptPositions.map(getCellKey))))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
