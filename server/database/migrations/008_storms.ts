import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE storm_files (
      valid_at timestamptz PRIMARY KEY,
      storms jsonb NOT NULL
    );

    CREATE TABLE radar_regions (
      name text PRIMARY KEY,
      scan_times timestamptz[] NOT NULL
    );

    CREATE TABLE radar_frames (
      time timestamptz PRIMARY KEY
    );
  `.execute(database);
}
