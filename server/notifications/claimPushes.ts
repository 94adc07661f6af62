import {sql} from 'kysely';

import {SECOND_MS} from '@hail/common/durations';
import type {User} from '@hail/common/schemas/accounts';
import type {DeviceRegistration, Platform} from '@hail/common/schemas/devices';
import type {HailSensitivity} from '@hail/common/schemas/preferences';
import type {ZonedPosition} from '../alerts/alertIndex';
import type {Database} from '../database/connection';
import type {PendingPushRow} from './tables';

const BATCH_SIZE = 500;
/** A claimed push whose result is not recorded within this time is claimed again. */
export const LEASE_MS = 15 * SECOND_MS;

export interface Recipient extends DeviceRegistration, Omit<User, 'email'> {
  hailSensitivity: HailSensitivity;
  /** False when the user turned the alert's types, or early hail, off after the push was queued. */
  isEnabled: boolean;
}

export interface PushLocation extends ZonedPosition {
  id: string;
  name: string;
  timeZone: string | null;
  /** The last successful send of the push's event to this location and device. */
  previousSend: {maxHailSizeIn: number; damageLevel: number} | null;
}

export interface ClaimedPush extends Pick<
  PendingPushRow,
  'id' | 'kind' | 'deviceId' | 'alertId' | 'eventKey' | 'hailRisk' | 'failureCount'
> {
  /** Null when the device was removed. */
  recipient: Recipient | null;
  /** In the user's order, without deleted locations. */
  locations: PushLocation[];
  otherLocationNames: string[];
}

const RECIPIENT_QUERY = sql`
  SELECT users.id, platform, push_token AS "pushToken", time_zone AS "timeZone", units, entitlement,
    entitlement_expires_at AS "entitlementExpiresAt", quiet_start AS "quietStart", quiet_end AS "quietEnd",
    hail_sensitivity AS "hailSensitivity",
    CASE push.kind
      WHEN 'nws' THEN enabled_type_codes && (SELECT type_codes FROM alert_messages WHERE id = push.alert_id)
      WHEN 'earlyHail' THEN early_hail_enabled
      ELSE true
    END AS "isEnabled"
  FROM devices JOIN users ON users.id = devices.user_id
  WHERE devices.id = push.device_id
`;

const PREVIOUS_SEND_QUERY = sql`
  SELECT coalesce(max_hail_size_in, 0) AS "maxHailSizeIn", coalesce(damage_level, 0) AS "damageLevel"
  FROM deliveries LEFT JOIN alert_messages ON alert_messages.id = deliveries.alert_id
  WHERE location_id = locations.id AND device_id = push.device_id AND deliveries.event_key = push.event_key
    AND status = 'sent'
  ORDER BY deliveries.sent_at DESC, alert_messages.sent_at DESC
  LIMIT 1
`;

const LOCATIONS_QUERY = sql`
  SELECT id, name, lat, lon, zone_keys AS "zoneKeys", time_zone AS "timeZone",
    (SELECT to_json(previous_send) FROM (${PREVIOUS_SEND_QUERY}) AS previous_send) AS "previousSend"
  FROM locations
  WHERE id = ANY(push.location_ids)
  ORDER BY sort_order
`;

/** Leases the next batch of pushes to `platform`, highest priority first, with all that their content depends on. */
export async function claimPushes(database: Database, platform: Platform, now: Date): Promise<ClaimedPush[]> {
  // An idle queue costs this query, which is much cheaper to plan than the claim.
  const availableIds = database
    .selectFrom('pendingPushes')
    .select('id')
    .where('platform', '=', platform)
    .where('availableAt', '<=', now)
    .orderBy('priority')
    .orderBy('availableAt');
  if ((await availableIds.limit(1).executeTakeFirst()) === undefined) {
    return [];
  }
  const {rows} = await sql<ClaimedPush>`
    WITH push AS (
      UPDATE pending_pushes SET available_at = ${new Date(now.getTime() + LEASE_MS)}
      WHERE id = ANY(ARRAY${availableIds.limit(BATCH_SIZE).forUpdate().skipLocked()})
      RETURNING *
    )
    SELECT id, kind, device_id, alert_id, event_key, hail_risk, failure_count,
      (SELECT to_json(recipient) FROM (${RECIPIENT_QUERY}) AS recipient) AS recipient,
      (SELECT coalesce(json_agg(location), '[]') FROM (${LOCATIONS_QUERY}) AS location) AS locations,
      to_json(ARRAY(
        SELECT name FROM locations WHERE id = ANY(push.other_location_ids) ORDER BY sort_order
      )) AS other_location_names
    FROM push
    ORDER BY priority, id
  `.execute(database);
  return rows;
}
