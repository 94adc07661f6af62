import {Migrator} from 'kysely';

import type {Database} from './connection';
import * as jobs from './migrations/001_jobs';
import * as accounts from './migrations/002_accounts';
import * as billing from './migrations/003_billing';
import * as locations from './migrations/004_locations';
import * as alerts from './migrations/005_alerts';
import * as monitoring from './migrations/006_monitoring';
import * as notifications from './migrations/007_notifications';
import * as storms from './migrations/008_storms';
import * as outlooks from './migrations/009_outlooks';
import * as forecasts from './migrations/010_forecasts';

/** Applied in the order of their keys. A released migration is never edited; add a new one. */
const MIGRATIONS = {
  '001_jobs': jobs,
  '002_accounts': accounts,
  '003_billing': billing,
  '004_locations': locations,
  '005_alerts': alerts,
  '006_monitoring': monitoring,
  '007_notifications': notifications,
  '008_storms': storms,
  '009_outlooks': outlooks,
  '010_forecasts': forecasts,
};

/** Safe to call from several processes at once: Kysely serializes them with a lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({db: database, provider: {getMigrations: () => Promise.resolve(MIGRATIONS)}});
  const {error} = await migrator.migrateToLatest();
  if (error !== undefined) {
    throw new Error('Database migration failed', {cause: error});
  }
}
