import type {Selectable, Updateable} from 'kysely';

import type {Database} from '../database/connection';
import type {ForecastTables} from './tables';

export type GridpointRow = Selectable<ForecastTables['gridpoints']>;

export function loadGridpoint(database: Database, id: string): Promise<GridpointRow | undefined> {
  return database.selectFrom('gridpoints').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Inserts a row that has no data and is due at `now`, unless the gridpoint has a row. */
export async function insertGridpoint(database: Database, id: string, now: Date): Promise<void> {
  await database
    .insertInto('gridpoints')
    .values({id, refreshDueAt: now, stationIdsDueAt: now})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function updateGridpoint(
  database: Database,
  id: string,
  update: Updateable<ForecastTables['gridpoints']>,
): Promise<void> {
  await database.updateTable('gridpoints').set(update).where('id', '=', id).execute();
}
