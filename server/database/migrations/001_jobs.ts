import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE job_runs (
      name text PRIMARY KEY,
      interval_started_at timestamptz NOT NULL
    );

    CREATE TABLE data_sources (
      name text PRIMARY KEY,
      version bigint NOT NULL DEFAULT 0,
      last_success_at timestamptz,
      content_updated_at timestamptz
    );
  `.execute(database);
}
