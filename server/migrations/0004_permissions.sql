CREATE TABLE permissions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  requester_name text NOT NULL,
  owner_name text NOT NULL,
  owner_contact text NOT NULL,
  site_name text NOT NULL,
  boundary jsonb,
  valid_from date,
  valid_to date,
  conditions text NOT NULL,
  time_zone text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'requested', 'granted', 'declined', 'revoked')),
  -- Not hashed, because the same link must be available to send again.
  share_token text UNIQUE,
  answer text CHECK (answer IN ('granted', 'declined')),
  responded_at timestamptz,
  signature_name text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  CONSTRAINT request_is_complete CHECK (
    status IN ('draft', 'revoked')
    OR (num_nulls(boundary, valid_from, valid_to, share_token) = 0 AND valid_from <= valid_to)
  ),
  CONSTRAINT answer_is_signed CHECK (num_nulls(answer, responded_at, signature_name) IN (0, 3)),
  CONSTRAINT status_matches_answer CHECK (
    status NOT IN ('granted', 'declined') OR answer IS NOT DISTINCT FROM status
  )
);
CREATE INDEX ON permissions (user_id, change_number);
