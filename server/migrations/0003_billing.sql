-- The primary key binds a purchase to one account, and the purge of that account releases it.
CREATE TABLE subscriptions (
  store_name text NOT NULL CHECK (store_name IN ('appStore', 'playStore')),
  -- Apple's originalTransactionId, or Google's purchase token.
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_sandbox boolean NOT NULL,
  period text NOT NULL CHECK (period IN ('year', 'month')),
  is_active boolean NOT NULL,
  will_renew boolean NOT NULL,
  expires_at timestamptz NOT NULL,
  -- Null once the store can no longer revive the subscription by itself.
  next_check_at timestamptz,
  PRIMARY KEY (store_name, purchase_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (next_check_at) WHERE next_check_at IS NOT NULL;
