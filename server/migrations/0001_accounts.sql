CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Always a verified address, because sign-in methods are linked by it.
  email text UNIQUE CHECK (email = lower(email)),
  auth_provider text NOT NULL CHECK (auth_provider IN ('email', 'google', 'apple')),
  is_pro boolean NOT NULL DEFAULT false,
  pro_expires_at timestamptz,
  -- The `change_number` of the user's latest record or tombstone.
  last_change_number bigint NOT NULL DEFAULT 0,
  highest_find_number integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('email', 'google', 'apple')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- Null for a session that lasts until sign-out.
  expires_at timestamptz
);
CREATE INDEX ON sessions (user_id);

-- Closes the push connections of a session on every server instance, whatever deleted it.
-- The channel and the topic's format are those of push/topics.ts.
CREATE FUNCTION notify_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('push', 'session:' || encode(OLD.token_hash, 'hex'));
  RETURN NULL;
END;
$$;

CREATE TRIGGER notify_session_end AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_session_end();

CREATE TABLE magic_links (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  audience text NOT NULL CHECK (audience IN ('app', 'portal')),
  expires_at timestamptz NOT NULL,
  is_used boolean NOT NULL DEFAULT false
);
CREATE INDEX ON magic_links (email);

CREATE TABLE apple_refresh_tokens (
  refresh_token text PRIMARY KEY,
  -- Null from the deletion of the account until Apple confirms the revocation.
  user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL
);

CREATE TABLE usage_data (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_synced_at timestamptz NOT NULL,
  app_version text
);
