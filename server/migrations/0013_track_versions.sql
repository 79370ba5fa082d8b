ALTER TABLE hunts
  ADD superseded_track_keys text[] NOT NULL DEFAULT '{}',
  ADD erased_ranges jsonb NOT NULL DEFAULT '[]';
