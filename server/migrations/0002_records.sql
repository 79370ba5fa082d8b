-- Phones choose record ids, so an id is unique only within its user. Records arrive in any order,
-- so one record's reference to another has no foreign key.

CREATE TABLE tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity text NOT NULL,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  deleted_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, entity, id)
);
CREATE INDEX ON tombstones (user_id, change_number);

CREATE TABLE hunts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  site_name text,
  notes text NOT NULL,
  permission_id uuid,
  status text NOT NULL CHECK (status IN ('recording', 'paused', 'finished')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  utc_offset_minutes integer NOT NULL CHECK (utc_offset_minutes BETWEEN -840 AND 840),
  active_seconds integer NOT NULL CHECK (active_seconds >= 0),
  idle_seconds integer NOT NULL CHECK (idle_seconds >= 0),
  distance_m float8 NOT NULL CHECK (distance_m >= 0),
  area_m2 float8 NOT NULL CHECK (area_m2 >= 0),
  bbox float8[] CHECK (cardinality(bbox) = 4),
  simplified_track text[] NOT NULL,
  summary_shared_at timestamptz,
  recording_device_id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON hunts (user_id, change_number);

CREATE TABLE finds (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon float8 NOT NULL CHECK (lon BETWEEN -180 AND 180),
  hunt_id uuid,
  find_number integer NOT NULL CHECK (find_number > 0),
  category text NOT NULL
    CHECK (category IN ('coin', 'relic', 'jewelry', 'button', 'token', 'trash', 'other')),
  title text NOT NULL,
  notes text NOT NULL,
  est_age text,
  depth_cm integer CHECK (depth_cm >= 0),
  weight_kg float8 CHECK (weight_kg > 0),
  accuracy_m float8 CHECK (accuracy_m > 0),
  photo_keys text[] NOT NULL,
  compliance_status text NOT NULL
    CHECK (compliance_status IN ('none', 'possibly_reportable', 'not_reportable')),
  source text NOT NULL CHECK (source IN ('phone', 'watch')),
  needs_completion boolean NOT NULL,
  created_at timestamptz NOT NULL,
  utc_offset_minutes integer NOT NULL CHECK (utc_offset_minutes BETWEEN -840 AND 840),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON finds (user_id, change_number);

CREATE TABLE flags (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon float8 NOT NULL CHECK (lon BETWEEN -180 AND 180),
  hunt_id uuid NOT NULL,
  accuracy_m float8 CHECK (accuracy_m > 0),
  note text,
  source text NOT NULL CHECK (source IN ('phone', 'watch')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON flags (user_id, change_number);

CREATE TABLE preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL CHECK (id = user_id),
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  unit_system text NOT NULL CHECK (unit_system IN ('metric', 'imperial')),
  -- Not a foreign key: a user can choose a region that has no rules.
  region text,
  contribute_anon_data boolean NOT NULL,
  withdrawal_count integer NOT NULL CHECK (withdrawal_count >= 0),
  PRIMARY KEY (user_id, id)
);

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

CREATE TABLE overlays (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  image_key text NOT NULL,
  bounds jsonb NOT NULL CHECK (jsonb_array_length(bounds) = 4),
  opacity float8 NOT NULL CHECK (opacity BETWEEN 0 AND 1),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON overlays (user_id, change_number);

-- Media that its record no longer refers to. A row outlives its file, so that an upload which
-- arrives after the deletion is erased too.
CREATE TABLE released_media (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  media_key text NOT NULL,
  record_id uuid NOT NULL,
  erase_at timestamptz NOT NULL,
  is_erased boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, media_key)
);
CREATE INDEX ON released_media (erase_at) WHERE NOT is_erased;
