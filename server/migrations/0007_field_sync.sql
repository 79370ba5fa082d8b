-- A record's `fieldTimes`. Null when every field has the time `updated_at`.
ALTER TABLE finds ADD field_times jsonb;
ALTER TABLE flags ADD field_times jsonb;
ALTER TABLE hunts ADD field_times jsonb;
ALTER TABLE overlays ADD field_times jsonb;
ALTER TABLE permissions ADD field_times jsonb;
ALTER TABLE preferences ADD field_times jsonb;
ALTER TABLE sites ADD field_times jsonb;

CREATE INDEX ON finds (user_id, find_number);
CREATE INDEX ON flags (user_id, hunt_id);

-- Each write of a user's records starts a revision with a random id, which cursors carry. A
-- restored database reuses change numbers, but lacks the revisions that followed its backup.
ALTER TABLE users ADD revision_id uuid NOT NULL DEFAULT gen_random_uuid();

CREATE TABLE past_revisions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision_id uuid NOT NULL,
  PRIMARY KEY (user_id, revision_id)
);

-- A verbal or paper agreement is granted without a request or an answer.
ALTER TABLE permissions
  DROP CONSTRAINT request_is_complete,
  DROP CONSTRAINT status_matches_answer,
  ADD CONSTRAINT request_is_complete CHECK (
    share_token IS NULL OR (num_nulls(boundary, valid_from) = 0 AND valid_from <= valid_to)
  ),
  ADD CONSTRAINT status_matches_answer CHECK (
    CASE status
      WHEN 'requested' THEN share_token IS NOT NULL
      WHEN 'declined' THEN answer = status
      WHEN 'granted' THEN answer = status OR agreement_type IN ('verbal', 'paper')
      ELSE true
    END IS TRUE
  );

-- Only the portal's sessions have an expiry.
ALTER TABLE sessions ADD audience text CHECK (audience IN ('app', 'portal'));
UPDATE sessions SET audience = CASE WHEN expires_at IS NULL THEN 'app' ELSE 'portal' END;
ALTER TABLE sessions ALTER audience SET NOT NULL;
