-- The size of each stored file, for the quota. Maintenance reconciles it with the media volume.
CREATE TABLE media_files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  media_key text NOT NULL,
  byte_count integer NOT NULL,
  PRIMARY KEY (user_id, media_key)
);

-- `mailbox` is `email` without its alias parts. `requester_hash` is a digest of the mailbox and the
-- IP address that asked for the link. A link without them counts toward no limit.
ALTER TABLE magic_links ADD mailbox text, ADD requester_hash bytea;
CREATE INDEX ON magic_links (mailbox);
DROP INDEX magic_links_email_idx;
