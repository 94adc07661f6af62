import {subDays} from 'date-fns';

import type {ServerContext} from '../context';

/** By then, every hour of a stored forecast has passed. */
const RETENTION_DAYS = 8;

/** Deletes the gridpoints and stations that have not been read for RETENTION_DAYS. */
export async function purgeForecasts({database, getNow}: ServerContext): Promise<void> {
  const cutoffTime = subDays(getNow(), RETENTION_DAYS);
  await database.deleteFrom('gridpoints').where('refreshDueAt', '<', cutoffTime).execute();
  await database.deleteFrom('stations').where('refreshDueAt', '<', cutoffTime).execute();
}
