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
