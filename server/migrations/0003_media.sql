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
