-- Restoring a dump creates the database or its tables again, which changes this value.
CREATE FUNCTION get_database_id() RETURNS text LANGUAGE sql STABLE AS $$
  SELECT oid || '/' || 'released_media'::regclass::oid
  FROM pg_database WHERE datname = current_database()
$$;

-- `record_id` is null for a file that no record ever named. `erase_at` applies only while
-- `database_id` is current, so a restored row erases nothing until its retention has restarted.
ALTER TABLE released_media
  ALTER record_id DROP NOT NULL,
  ADD database_id text NOT NULL DEFAULT get_database_id();

-- When maintenance last compared a user's files with that user's records.
CREATE TABLE media_scans (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  scanned_at timestamptz NOT NULL
);
