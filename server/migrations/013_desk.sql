-- What a desk action was about: an event, venue, show or source, and the fields or the other id concerned.
ALTER TABLE moderation_log ADD COLUMN subject text, ADD COLUMN detail text;

-- The desk's queue. `topic` is the same on every date of a suspicion about one show.
CREATE TABLE desk_tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('flag', 'double', 'time')),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  other_id uuid REFERENCES events ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  marked boolean NOT NULL DEFAULT false,
  topic text,
  day date,
  CHECK ((kind = 'double') = (other_id IS NOT NULL) AND (kind = 'flag') = (topic IS NULL))
);
CREATE UNIQUE INDEX desk_tasks_by_event ON desk_tasks (event_id, kind, coalesce(other_id, event_id));
CREATE INDEX desk_tasks_by_other ON desk_tasks (other_id);
CREATE INDEX desk_tasks_in_order ON desk_tasks ((NOT marked), (kind <> 'flag'), starts_at, id);

CREATE TABLE dismissed_topics (topic text PRIMARY KEY, dismissed_at timestamptz NOT NULL);

-- A digest of each day's events when they were last searched for suspicions.
CREATE TABLE reviewed_days (day date PRIMARY KEY, digest text NOT NULL);

CREATE TABLE event_flags (
  task_id uuid NOT NULL REFERENCES desk_tasks ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('wrong', 'doubled', 'unsuitable')),
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (task_id, user_id, reason)
);
CREATE INDEX event_flags_by_user ON event_flags (user_id);

-- A figure is the sum of its rows. Triggers only add rows, so no writer waits for another, and a job folds them.
CREATE TABLE tallies (week date NOT NULL, figure text NOT NULL, count integer NOT NULL);

-- Marks whose deck has not yet been seen to hold anyone.
CREATE TABLE lone_marks (
  user_id uuid NOT NULL,
  event_id uuid NOT NULL,
  PRIMARY KEY (user_id, event_id),
  FOREIGN KEY (user_id, event_id) REFERENCES event_interests ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE FUNCTION week_of(moment timestamptz) RETURNS date IMMUTABLE LANGUAGE sql
RETURN date_trunc('week', moment AT TIME ZONE 'UTC')::date;

-- Takes the figure, and the column that dates a row.
CREATE FUNCTION tally_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO tallies
  VALUES (week_of((coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[1])::timestamptz), TG_ARGV[0], 1);
  RETURN NULL;
END $$;
CREATE TRIGGER tally AFTER INSERT ON users FOR EACH ROW EXECUTE FUNCTION tally_row('signUps', 'created_at');
CREATE TRIGGER tally AFTER INSERT ON profiles FOR EACH ROW EXECUTE FUNCTION tally_row('profiles', 'updated_at');
CREATE TRIGGER tally_leaving AFTER DELETE ON profiles FOR EACH ROW EXECUTE FUNCTION tally_row('left', 'updated_at');
CREATE TRIGGER tally AFTER INSERT ON matches FOR EACH ROW EXECUTE FUNCTION tally_row('matches', 'created_at');

CREATE FUNCTION tally_first_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO tallies
  SELECT week_of(NEW.created_at), 'firstMessages', 1 FROM conversations WHERE id = NEW.conversation_id AND type = 'direct';
  RETURN NULL;
END $$;
CREATE TRIGGER tally AFTER INSERT ON messages FOR EACH ROW WHEN (NEW.position = 1) EXECUTE FUNCTION tally_first_message();

-- A mark that returns when a merge is undone was counted when it was made.
CREATE FUNCTION tally_marks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH made AS (
         SELECT user_id, event_id, created_at FROM added
         WHERE NOT EXISTS (SELECT FROM mark_origins WHERE user_id = added.user_id AND made_on = added.event_id OFFSET 0)),
       waiting AS (INSERT INTO lone_marks SELECT user_id, event_id FROM made)
  INSERT INTO tallies SELECT week_of(created_at), 'marks', count(*) FROM made GROUP BY 1;
  RETURN NULL;
END $$;
CREATE TRIGGER tally AFTER INSERT ON event_interests REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION tally_marks();

-- What was there before. A profile has no date of its own, so it takes its account's.
INSERT INTO tallies
SELECT week_of(created_at), figure, count(*)
FROM (
  SELECT created_at, 'signUps' FROM users
  UNION ALL SELECT created_at, 'profiles' FROM users JOIN profiles ON user_id = id
  UNION ALL SELECT created_at, 'marks' FROM event_interests
  UNION ALL SELECT created_at, 'matches' FROM matches
  UNION ALL SELECT m.created_at, 'firstMessages' FROM conversations c
    JOIN messages m ON m.conversation_id = c.id AND m.position = 1 WHERE c.type = 'direct'
) happened (created_at, figure)
GROUP BY 1, 2;
INSERT INTO lone_marks SELECT user_id, event_id FROM event_interests;
