ALTER TABLE users
  ADD COLUMN last_change_number bigint NOT NULL DEFAULT 0,
  ADD COLUMN highest_find_number integer NOT NULL DEFAULT 0;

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
  PRIMARY KEY (user_id, id)
);
