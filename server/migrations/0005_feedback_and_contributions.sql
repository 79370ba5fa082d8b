CREATE TABLE feedback (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  topic text NOT NULL CHECK (topic IN ('problem', 'idea', 'other')),
  message text NOT NULL,
  -- Null unless the user chose to attach diagnostics.
  diagnostics jsonb,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Anonymous: it must never have a reference to a user or a hunt, free text or a timestamp.
CREATE TABLE contributions (
  id uuid PRIMARY KEY,
  lat numeric(4, 2) NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon numeric(5, 2) NOT NULL CHECK (lon BETWEEN -180 AND 180),
  month char(7) NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  active_minutes integer NOT NULL CHECK (active_minutes >= 0),
  area_m2 integer NOT NULL CHECK (area_m2 >= 0),
  find_count integer NOT NULL CHECK (find_count >= 0),
  trash_count integer NOT NULL CHECK (trash_count >= 0)
);
