import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE devices (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      installation_id text NOT NULL,
      platform text NOT NULL CHECK (platform IN ('ios', 'android')),
      push_token text COLLATE "C" NOT NULL UNIQUE,
      time_zone text NOT NULL,
      registered_at timestamptz NOT NULL,
      UNIQUE (user_id, installation_id)
    );
    CREATE INDEX ON devices (session_id);

    -- The outbox tables have no foreign keys: their checks would triple the time of a fan-out.
    CREATE TABLE deliveries (
      location_id uuid NOT NULL,
      alert_id text COLLATE "C" NOT NULL,
      device_id bigint NOT NULL,
      user_id uuid NOT NULL,
      event_key text COLLATE "C" NOT NULL,
      status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
      hail_risk text,
      hail_source text,
      created_at timestamptz NOT NULL,
      sent_at timestamptz,
      PRIMARY KEY (location_id, alert_id, device_id)
    ) WITH (fillfactor = 50); -- Each row is updated once; free space in its page avoids an index write.

    CREATE TABLE pending_pushes (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      kind text NOT NULL CHECK (kind IN ('nws', 'earlyHail', 'test')),
      device_id bigint NOT NULL,
      platform text COLLATE "C" NOT NULL,
      alert_id text COLLATE "C" NOT NULL,
      event_key text COLLATE "C" NOT NULL,
      location_ids uuid[] NOT NULL,
      other_location_ids uuid[] NOT NULL,
      hail_risk text,
      priority smallint NOT NULL,
      failure_count smallint NOT NULL DEFAULT 0,
      available_at timestamptz NOT NULL
    );
    CREATE INDEX ON pending_pushes (platform, priority, available_at);
  `.execute(database);
}
