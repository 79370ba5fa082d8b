-- The app sessions that the deletion of an account ended. A row outlasts the purge, so that a phone
-- that connects later still learns of the deletion.
CREATE TABLE deleted_account_sessions (
  token_hash bytea PRIMARY KEY,
  -- Null after the purge.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  restorable_until timestamptz NOT NULL
);
CREATE INDEX ON deleted_account_sessions (user_id);

ALTER TABLE preferences ADD COLUMN contribution_secrets text[] NOT NULL DEFAULT '{}';
