import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      entitlement text NOT NULL DEFAULT 'none' CHECK (entitlement IN ('none', 'subscriber', 'owner')),
      entitlement_expires_at timestamptz,
      units text NOT NULL DEFAULT 'imperial' CHECK (units IN ('imperial', 'metric')),
      quiet_start text,
      quiet_end text,
      early_hail_enabled boolean NOT NULL,
      hail_sensitivity text NOT NULL CHECK (hail_sensitivity IN ('low', 'medium', 'high')),
      enabled_type_codes text[] NOT NULL,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      token_hash bytea NOT NULL UNIQUE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE sign_in_tokens (
      token_hash bytea PRIMARY KEY,
      email text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE owner_codes (
      code_hash bytea PRIMARY KEY
    );

    CREATE TABLE owner_claims (
      code_hash bytea NOT NULL REFERENCES owner_codes,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      claimed_at timestamptz NOT NULL,
      PRIMARY KEY (code_hash, user_id)
    );
    CREATE INDEX ON owner_claims (user_id);

    CREATE TABLE rate_limit_counters (
      key_hash bytea PRIMARY KEY,
      attempt_count integer NOT NULL,
      resets_at timestamptz NOT NULL
    );
  `.execute(database);
}
