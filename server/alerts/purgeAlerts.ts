import {sql} from 'kysely';

import {ALERT_RETENTION_MS} from '@hail/common/durations';
import type {ServerContext} from '../context';

/**
 * Deletes each event that ended 48 hours ago, with its deliveries. The old messages of an active event are
 * kept, because their ids must still open it.
 */
export async function purgeAlerts({database, getNow}: ServerContext): Promise<void> {
  const cutoff = new Date(getNow().getTime() - ALERT_RETENTION_MS);
  await sql`
    DELETE FROM alert_messages
    WHERE event_key IN (
      SELECT event_key FROM alert_messages GROUP BY event_key HAVING max(least(ends_at, removed_at)) <= ${cutoff}
    )
  `.execute(database);
  await sql`DELETE FROM early_hail_alerts WHERE (reason ->> 'endsAt')::timestamptz <= ${cutoff}`.execute(database);
  await sql`
    DELETE FROM deliveries
    WHERE created_at <= ${cutoff}
      AND NOT EXISTS (SELECT FROM alert_messages WHERE id = deliveries.alert_id)
      AND NOT EXISTS (SELECT FROM early_hail_alerts WHERE id = deliveries.alert_id)
  `.execute(database);
}
