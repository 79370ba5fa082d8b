CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Always a verified address, because sign-in methods are linked by it.
  email text UNIQUE CHECK (email = lower(email)),
  auth_provider text NOT NULL CHECK (auth_provider IN ('email', 'google', 'apple')),
  is_pro boolean NOT NULL DEFAULT false,
  pro_expires_at timestamptz,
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
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE magic_links (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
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
