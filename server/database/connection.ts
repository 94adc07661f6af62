import {CamelCasePlugin, Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';

import {MINUTE_MS, SECOND_MS} from '@hail/common/durations';
import type {Logger} from '../logger';
import type {Schema} from './schema';

/** A connection pool or an open transaction. */
export type Database = Kysely<Schema>;

const POOL_SIZE = 24;
const SESSION_SETTINGS = [
  // JIT compilation takes longer than our queries run, and the default page cost assumes spinning disks.
  'jit=off',
  'random_page_cost=1.1',
  // A host that loses power closes no connection. These release its locks after 20 seconds instead of 2 hours.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=2',
  'tcp_user_timeout=20000',
];

// Identity values and counts stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10 * SECOND_MS,
    idleTimeoutMillis: 10 * MINUTE_MS,
    query_timeout: 2 * MINUTE_MS,
    keepAlive: true,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });
  // Without these listeners a lost connection, idle or checked out, would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', error => logger.warn({err: error}, 'Database connection lost')));
  return new Kysely<Schema>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

export async function isDatabaseReachable(database: Database): Promise<boolean> {
  try {
    await sql`SELECT 1`.execute(database);
    return true;
  } catch {
    return false;
  }
}
