import {sql} from 'kysely';

import {hasActiveEntitlement} from '@hail/common/entitlement';
import type {Platform} from '@hail/common/schemas/devices';
import type {AlertPreferences} from '@hail/common/schemas/preferences';
import type {UserRow} from '../accounts/tables';
import type {ZonedPosition} from '../alerts/alertIndex';
import type {Database} from '../database/connection';
import type {HailState} from './tables';

export interface MonitoredLocation extends ZonedPosition {
  id: string;
  /** Null when the risk was `none` at the last evaluation. */
  hailState: HailState | null;
}

export interface MonitoredUser extends AlertPreferences {
  id: string;
  /** Empty without an active entitlement. */
  devices: {id: number; platform: Platform}[];
  locations: MonitoredLocation[];
}

export async function loadMonitoredUsers(database: Database, userIds: string[], now: Date): Promise<MonitoredUser[]> {
  // Arrays are selected as JSON, which the driver parses several times faster than PostgreSQL's array syntax.
  const {rows} = await sql<MonitoredUser & Pick<UserRow, 'entitlement' | 'entitlementExpiresAt'>>`
    SELECT id, entitlement, entitlement_expires_at, early_hail_enabled, hail_sensitivity,
      to_json(enabled_type_codes) AS enabled_type_codes,
      (
        SELECT coalesce(json_agg(device), '[]') FROM (SELECT id, platform FROM devices WHERE user_id = users.id) AS device
      ) AS devices,
      (
        SELECT coalesce(json_agg(location), '[]')
        FROM (
          SELECT id, lat, lon, zone_keys AS "zoneKeys", (
            SELECT to_json(state)
            FROM (SELECT risk, is_rise_pending AS "isRisePending" FROM hail_states WHERE location_id = locations.id) AS state
          ) AS "hailState"
          FROM locations WHERE user_id = users.id
        ) AS location
      ) AS locations
    FROM users
    WHERE id = ANY(${userIds})
  `.execute(database);
  return rows.map(user => (hasActiveEntitlement(user, now) ? user : {...user, devices: []}));
}
