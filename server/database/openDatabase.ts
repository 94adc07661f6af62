import {sql} from 'kysely';
import {z} from 'zod';

import {parseEnvironment, StartupError, type Environment} from '../environment';
import type {Logger} from '../logger';
import {connectDatabase, type Database} from './connection';
import {migrateDatabase} from './migrate';

const environmentSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/, error: 'expected postgres://user:password@host:port/database'}),
});

/** Connects to DATABASE_URL and applies pending migrations. */
export async function openDatabase(environment: Environment, logger: Logger): Promise<Database> {
  const database = connectDatabase(parseEnvironment(environmentSchema, environment).DATABASE_URL, logger);
  await sql`SELECT 1`.execute(database).catch((error: NodeJS.ErrnoException) => {
    // A refusal on both IPv4 and IPv6 is an AggregateError, which has a code and an empty message.
    throw new StartupError(`Cannot connect to the database at DATABASE_URL: ${error.message || error.code}`);
  });
  await migrateDatabase(database);
  return database;
}
