import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE locations (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      name text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      -- Longitudes east of Greenwich are shifted by -360, as in geometry/area.ts.
      unwrapped_point point GENERATED ALWAYS AS (point(CASE WHEN lon > 0 THEN lon - 360 ELSE lon END, lat)) STORED,
      sort_order integer NOT NULL,
      created_at timestamptz NOT NULL,
      zone_keys text[] COLLATE "C" NOT NULL DEFAULT '{}',
      time_zone text,
      gridpoint_id text,
      point_lookup_due_at timestamptz
    );
    CREATE INDEX ON locations (user_id);
    CREATE INDEX ON locations USING gist (unwrapped_point);
    CREATE INDEX ON locations USING gin (zone_keys) WITH (fastupdate = off);
    CREATE INDEX ON locations (point_lookup_due_at) WHERE point_lookup_due_at IS NOT NULL;
  `.execute(database);
}
