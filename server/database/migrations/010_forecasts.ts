import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE gridpoints (
      id text COLLATE "C" PRIMARY KEY,
      refresh_due_at timestamptz NOT NULL,
      fetched_at timestamptz,
      first_hour integer NOT NULL DEFAULT 0,
      temp_c real[] NOT NULL DEFAULT '{}',
      high_c real[] NOT NULL DEFAULT '{}',
      low_c real[] NOT NULL DEFAULT '{}',
      wind_ms real[] NOT NULL DEFAULT '{}',
      wind_deg smallint[] NOT NULL DEFAULT '{}',
      precip_prob smallint[] NOT NULL DEFAULT '{}',
      thunder_prob smallint[] NOT NULL DEFAULT '{}',
      mentions_hail boolean[] NOT NULL DEFAULT '{}',
      station_ids text[] NOT NULL DEFAULT '{}',
      station_ids_due_at timestamptz NOT NULL,
      observation jsonb
    )
    -- A row has about 4 kB. Keeping it inline and uncompressed makes reading one hour of a series cheap.
    WITH (toast_tuple_target = 8160);

    CREATE TABLE stations (
      id text COLLATE "C" PRIMARY KEY,
      refresh_due_at timestamptz NOT NULL,
      observation jsonb
    );

    CREATE INDEX ON locations (gridpoint_id);
  `.execute(database);
}
