import {runEntryPoint} from '@hail/server/environment';
import {createTemporaryDatabase} from '../database/developmentDatabase';

/** Ends the test run with one short message when PostgreSQL is unreachable or its role cannot create databases. */
export function setup(): Promise<void> {
  return runEntryPoint(async () => {
    const database = await createTemporaryDatabase();
    await database.drop();
  });
}
