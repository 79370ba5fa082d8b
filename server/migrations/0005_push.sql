-- Closes the push connections of a session on every server instance, whatever deleted it.
-- The channel and the topic's format are those of push/topics.ts.
CREATE FUNCTION notify_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('push', 'session:' || encode(OLD.token_hash, 'hex'));
  RETURN NULL;
END;
$$;

CREATE TRIGGER notify_session_end AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_session_end();
