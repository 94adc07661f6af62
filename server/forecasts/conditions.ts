import {sql} from 'kysely';

import type {Conditions} from '@hail/common/schemas/forecasts';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {LocationRow} from '../locations/tables';
import type {Observation} from '../noaa/observation';
import {getEpochHour} from './epochHours';
import {hasGridpoint} from './pointLookup';
import {refreshGridpoint} from './refreshGridpoint';
import {selectConditions, type Measurements} from './selectConditions';

interface CurrentRow extends Measurements {
  id: string;
  observation: Observation | null;
  isDue: boolean;
}

async function loadCurrentRows(database: Database, gridpointIds: string[], now: Date): Promise<CurrentRow[]> {
  // PostgreSQL arrays start at index 1.
  const {rows} = await sql<CurrentRow>`
    SELECT id, observation, refresh_due_at <= ${now} AS is_due, temp_c[index], wind_ms[index], wind_deg[index]
    FROM gridpoints, LATERAL (SELECT ${getEpochHour(now)} - first_hour + 1 AS index) AS current_hour
    WHERE id = ANY(${gridpointIds})
  `.execute(database);
  return rows;
}

/** Returns stored conditions by location id without waiting for NOAA, and refreshes outdated ones in the background. */
export async function getCachedConditions(
  context: ServerContext,
  locations: Pick<LocationRow, 'id' | 'lat' | 'lon' | 'gridpointId'>[],
): Promise<Map<string, Conditions>> {
  const now = context.getNow();
  const griddedLocations = locations.filter(hasGridpoint);
  const rows = await loadCurrentRows(
    context.database,
    griddedLocations.map(location => location.gridpointId),
    now,
  );

  const conditionsByLocationId = new Map<string, Conditions>();
  for (const location of griddedLocations) {
    const row = rows.find(({id}) => id === location.gridpointId);
    if (row === undefined || row.isDue) {
      context.backgroundTasks.start('refresh-gridpoint', () => refreshGridpoint(context, location));
    }
    const conditions = row && selectConditions(row.observation, row, now);
    if (conditions) {
      conditionsByLocationId.set(location.id, conditions);
    }
  }
  return conditionsByLocationId;
}
