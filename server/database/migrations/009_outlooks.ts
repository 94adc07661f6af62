import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE outlooks (
      expires_at timestamptz PRIMARY KEY,
      valid_at timestamptz NOT NULL,
      issued_at timestamptz NOT NULL,
      kind text NOT NULL CHECK (kind IN ('hail', 'anySevere')),
      areas jsonb NOT NULL,
      is_predictable boolean NOT NULL
    );

    CREATE TABLE outlook_cells (
      key integer PRIMARY KEY,
      forecast jsonb NOT NULL,
      fetched_at timestamptz NOT NULL
    );

    CREATE TABLE outlook_images (
      issued_at timestamptz PRIMARY KEY,
      fetched_at timestamptz NOT NULL,
      digest text NOT NULL,
      png bytea NOT NULL
    );
  `.execute(database);
}
