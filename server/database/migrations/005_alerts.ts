import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE alert_messages (
      id text COLLATE "C" PRIMARY KEY,
      event_key text COLLATE "C" NOT NULL,
      vtec_key text COLLATE "C",
      referenced_ids text[] COLLATE "C" NOT NULL,
      action text NOT NULL CHECK (action IN ('issue', 'expire', 'cancel')),
      event text NOT NULL,
      type_codes text[] NOT NULL,
      headline text NOT NULL,
      description text NOT NULL,
      instruction text,
      severity text NOT NULL,
      urgency text NOT NULL,
      max_hail_size_in double precision,
      hail_risk text NOT NULL,
      damage_level smallint NOT NULL,
      geometry jsonb,
      bounds box,
      zone_keys text[] COLLATE "C" NOT NULL,
      sent_at timestamptz NOT NULL,
      starts_at timestamptz NOT NULL,
      ends_at timestamptz NOT NULL,
      removed_at timestamptz
    );
    CREATE INDEX ON alert_messages (event_key);
    CREATE INDEX ON alert_messages (id) WHERE removed_at IS NULL;
    CREATE INDEX ON alert_messages USING gist (bounds);
    CREATE INDEX ON alert_messages USING gin (zone_keys) WITH (fastupdate = off);

    CREATE TABLE early_hail_alerts (
      id text COLLATE "C" PRIMARY KEY,
      event_key text COLLATE "C" NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      risk text NOT NULL CHECK (risk IN ('possible', 'imminent')),
      reason jsonb NOT NULL,
      location_ids uuid[] NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON early_hail_alerts (user_id);
  `.execute(database);
}
