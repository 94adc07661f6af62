import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE subscriptions (
      store text NOT NULL CHECK (store IN ('appStore', 'googlePlay')),
      purchase_token text COLLATE "C" NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      is_active boolean NOT NULL,
      is_replaced boolean NOT NULL DEFAULT false,
      is_sandbox boolean NOT NULL,
      will_renew boolean NOT NULL,
      period_ends_at timestamptz NOT NULL,
      checked_at timestamptz NOT NULL,
      check_due_at timestamptz,
      PRIMARY KEY (store, purchase_token)
    );
    CREATE INDEX ON subscriptions (user_id);
    CREATE INDEX ON subscriptions (store, check_due_at) WHERE check_due_at IS NOT NULL;

    CREATE INDEX ON users (entitlement_expires_at) WHERE entitlement = 'subscriber';

    CREATE TABLE pending_lapse_notices (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      failure_count smallint NOT NULL DEFAULT 0,
      due_at timestamptz NOT NULL
    );
  `.execute(database);
}
