CREATE TABLE sites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  name text NOT NULL,
  boundary jsonb,
  notes text NOT NULL,
  permission_id uuid,
  merged_into_id uuid,
  coverage_start_date date,
  import_id uuid,
  import_key text,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON sites (user_id, change_number);

ALTER TABLE hunts
  ADD site_id uuid,
  ADD detector_description text,
  ADD paused_seconds integer NOT NULL DEFAULT 0 CHECK (paused_seconds >= 0),
  ADD track_key text,
  ADD figures_version integer NOT NULL DEFAULT 1 CHECK (figures_version > 0),
  ADD trash_kg float8 CHECK (trash_kg > 0),
  ADD import_id uuid,
  ADD import_key text;
UPDATE hunts SET track_key = 'track-' || id || '.csv';
ALTER TABLE hunts ALTER track_key SET NOT NULL;

ALTER TABLE finds
  ALTER lat DROP NOT NULL,
  ALTER lon DROP NOT NULL,
  ADD CONSTRAINT position_is_complete CHECK ((lat IS NULL) = (lon IS NULL)),
  ALTER find_number DROP NOT NULL,
  ALTER depth_cm TYPE float8,
  ADD find_number_suffix text,
  ADD site_id uuid,
  ADD group_id uuid,
  ADD material text
    CHECK (material IN ('gold', 'silver', 'copper_alloy', 'lead', 'iron', 'aluminum', 'other')),
  ADD quantity integer NOT NULL DEFAULT 1 CHECK (quantity > 0),
  ADD detector_reading text,
  ADD removed_photo_keys text[] NOT NULL DEFAULT '{}',
  ADD region text,
  ADD report_status text CHECK (report_status IN ('to_report', 'reported', 'returned')),
  ADD report_reference text,
  ADD import_id uuid,
  ADD import_key text;

ALTER TABLE flags
  ALTER lat DROP NOT NULL,
  ALTER lon DROP NOT NULL,
  ADD CONSTRAINT position_is_complete CHECK ((lat IS NULL) = (lon IS NULL)),
  ALTER hunt_id DROP NOT NULL,
  ADD site_id uuid,
  ADD flag_number integer NOT NULL DEFAULT 1 CHECK (flag_number > 0),
  ADD closed_at timestamptz,
  ADD outcome text CHECK (outcome IN ('find', 'trash', 'nothing')),
  ADD utc_offset_minutes integer NOT NULL DEFAULT 0
    CHECK (utc_offset_minutes BETWEEN -840 AND 840),
  ADD import_id uuid,
  ADD import_key text;

ALTER TABLE permissions
  ADD agreement_type text CHECK (agreement_type IN ('signed', 'verbal', 'paper')),
  ADD is_link_unsent boolean NOT NULL DEFAULT false,
  ADD photo_keys text[] NOT NULL DEFAULT '{}',
  ADD removed_photo_keys text[] NOT NULL DEFAULT '{}',
  ADD import_id uuid,
  ADD import_key text;
UPDATE permissions SET agreement_type = 'signed' WHERE answer = 'granted';

-- The users whose sites and derived fields database/migrateToFormat2.ts has yet to write. It drops
-- this table.
CREATE TABLE format_1_users AS SELECT id FROM users;
