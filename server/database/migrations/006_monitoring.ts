import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE pending_evaluations (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      priority smallint NOT NULL,
      scope jsonb NOT NULL,
      available_at timestamptz NOT NULL DEFAULT '-infinity'
    );
    CREATE INDEX ON pending_evaluations (priority, id);

    -- No foreign key: its check would slow a fan-out. monitoring/locationHistory.ts deletes the rows.
    CREATE TABLE hail_states (
      location_id uuid PRIMARY KEY,
      risk text NOT NULL CHECK (risk IN ('possible', 'imminent')),
      is_rise_pending boolean NOT NULL
    );
  `.execute(database);
}
