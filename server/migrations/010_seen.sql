-- A match is news to both members until a device of theirs has shown it.
DROP INDEX matches_unseen;
ALTER TABLE matches
  DROP CONSTRAINT matches_unseen_by_fkey,
  ALTER COLUMN unseen_by TYPE uuid[] USING CASE WHEN unseen_by IS NOT NULL THEN ARRAY[unseen_by] END;

-- False for someone who was added to a group and has not looked at it.
ALTER TABLE conversation_members ADD COLUMN opened boolean NOT NULL DEFAULT true;

-- Phones keep messages and fetch only newer ones. This count tells them that a stored text has changed.
ALTER TABLE conversations ADD COLUMN edited_messages integer NOT NULL DEFAULT 0;

CREATE FUNCTION count_edited_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE conversations SET edited_messages = edited_messages + 1 WHERE id = NEW.conversation_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_edited_message AFTER UPDATE OF text ON messages
FOR EACH ROW EXECUTE FUNCTION count_edited_message();

-- A change to a marked event that its member has not been shown.
CREATE TABLE event_news (
  -- New at each change, so that dismissing one cannot swallow the next.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX event_news_by_event ON event_news (event_id);

-- A request that timed out can still arrive, even after its own undo.
CREATE TABLE undone_passes (
  from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (from_user_id, client_id)
);
