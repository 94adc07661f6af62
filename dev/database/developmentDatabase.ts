import {randomUUID} from 'node:crypto';

import pg from 'pg';

import {StartupError} from '@hail/server/environment';

const DATABASE_URL = process.env.DATABASE_URL || 'postgres://hail_alert:hail_alert@localhost:5432/hail_alert';

const CREATE_ROLE_FIX = `As the PostgreSQL administrator, run: CREATE ROLE hail_alert LOGIN CREATEDB PASSWORD 'hail_alert';
Or set DATABASE_URL to a role of your own that may create databases.`;

function parseDatabaseUrl(): URL {
  if (!/^postgres(ql)?:\/\//.test(DATABASE_URL) || !URL.canParse(DATABASE_URL)) {
    throw new StartupError('DATABASE_URL is invalid; expected postgres://user:password@host:port/database');
  }
  return new URL(DATABASE_URL);
}

function buildDatabaseUrl(databaseName: string): string {
  const url = parseDatabaseUrl();
  url.pathname = databaseName;
  return url.href;
}

function describeFailure(error: unknown): string {
  const {host, username} = parseDatabaseUrl();
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host} refused role "${username}": ${error.message}.\n${CREATE_ROLE_FIX}`;
  }
  return `Cannot connect to PostgreSQL at ${host}. Start it, or set DATABASE_URL to postgres://user:password@host:port/database.`;
}

/** Runs a statement in the server's maintenance database. Throws a StartupError that states the fix. */
async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({connectionString: buildDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000});
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new StartupError(describeFailure(error));
  } finally {
    await client.end();
  }
}

/** Creates the database that DATABASE_URL names, plus `nameSuffix`, unless it exists. Returns its URL. */
export async function ensureDevelopmentDatabase(nameSuffix = ''): Promise<string> {
  const name = decodeURIComponent(parseDatabaseUrl().pathname.slice(1)) + nameSuffix;
  const {rowCount} = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
  return buildDatabaseUrl(name);
}

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database on the server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `hail_alert_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name}`);
  return {
    url: buildDatabaseUrl(name),
    drop: async () => {
      // Ends the connections of our own role; DROP DATABASE WITH (FORCE) is refused while autovacuum is connected.
      await runMaintenanceQuery(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
      await runMaintenanceQuery(`DROP DATABASE ${name}`);
    },
  };
}
