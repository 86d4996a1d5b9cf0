CREATE TABLE event_interests (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events,
  created_at timestamptz NOT NULL,
  hidden boolean NOT NULL DEFAULT false,

  -- Copied from the member's account and profile by the triggers below, so that a deck reads one index alone.
  active boolean NOT NULL DEFAULT false,
  has_photo boolean NOT NULL DEFAULT false,
  selective boolean NOT NULL DEFAULT false,
  -- YYYYMMDD: the difference from today's number, over 10000, is the age.
  born integer NOT NULL DEFAULT 0,
  tag_mask bigint NOT NULL DEFAULT 0,
  gender_bits smallint NOT NULL DEFAULT 0,
  sought_bits smallint NOT NULL DEFAULT 0,
  min_age smallint NOT NULL DEFAULT 0,
  max_age smallint NOT NULL DEFAULT 0,

  kind text NOT NULL CHECK (kind IN ('interested', 'going')),
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX event_interests_by_event ON event_interests (event_id)
  INCLUDE (user_id, tag_mask, born, gender_bits, sought_bits, min_age, max_age, hidden, active, has_photo, selective);

-- An unset gender has every bit, as "everyone" has: it fits any preference.
CREATE FUNCTION gender_bits(word text) RETURNS smallint IMMUTABLE LANGUAGE sql
RETURN CASE WHEN word IN ('woman', 'women') THEN 1 WHEN word IN ('man', 'men') THEN 2 WHEN word = 'nonbinary' THEN 4 ELSE 7 END;

CREATE FUNCTION copy_member_to_interest() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Waits for a change to the member that is under way, whose own trigger cannot see this row yet.
  PERFORM FROM users WHERE id = NEW.user_id FOR NO KEY UPDATE;
  SELECT u.status = 'active' AND NOT u.under_review, coalesce(to_char(u.birth_date, 'YYYYMMDD')::integer, 0),
         coalesce(p.photo_ids <> '{}', false), coalesce(p.only_people_i_would_see, false), coalesce(p.tag_mask, 0),
         gender_bits(p.gender), gender_bits(p.show_me), coalesce(p.min_age, 0), coalesce(p.max_age, 999)
  INTO NEW.active, NEW.born, NEW.has_photo, NEW.selective, NEW.tag_mask,
       NEW.gender_bits, NEW.sought_bits, NEW.min_age, NEW.max_age
  FROM users u LEFT JOIN profiles p ON p.user_id = u.id
  WHERE u.id = NEW.user_id;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_member BEFORE INSERT OR UPDATE OF user_id ON event_interests
  FOR EACH ROW EXECUTE FUNCTION copy_member_to_interest();

-- Setting user_id to itself fires copy_member.
CREATE FUNCTION recopy_member() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  member uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  PERFORM FROM users WHERE id = member FOR NO KEY UPDATE;
  UPDATE event_interests SET user_id = user_id WHERE user_id = member;
  RETURN NULL;
END $$;
CREATE TRIGGER recopy_to_interests AFTER UPDATE OF status, under_review, birth_date ON users
  FOR EACH ROW EXECUTE FUNCTION recopy_member('id');
CREATE TRIGGER recopy_to_interests AFTER UPDATE ON profiles
  FOR EACH ROW EXECUTE FUNCTION recopy_member('user_id');

CREATE FUNCTION is_counted(mark event_interests) RETURNS boolean IMMUTABLE LANGUAGE sql
RETURN (mark).active AND (mark).has_photo AND NOT (mark).hidden AND NOT (mark).selective;

CREATE FUNCTION follow_interested_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  gained uuid[];
  lost uuid[];
  change record;
BEGIN
  IF TG_OP <> 'DELETE' THEN gained := ARRAY(SELECT event_id FROM added WHERE is_counted(added)); END IF;
  IF TG_OP <> 'INSERT' THEN lost := ARRAY(SELECT event_id FROM removed WHERE is_counted(removed)); END IF;
  -- In order of id, so that two members who share several events cannot deadlock.
  FOR change IN
    SELECT id, sum(step) AS steps FROM (SELECT unnest(gained), 1 UNION ALL SELECT unnest(lost), -1) moves (id, step)
    GROUP BY id HAVING sum(step) <> 0 ORDER BY id
  LOOP
    UPDATE events SET interested_count = interested_count + change.steps WHERE id = change.id;
  END LOOP;
  RETURN NULL;
END $$;
CREATE TRIGGER count_inserts AFTER INSERT ON event_interests REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION follow_interested_count();
CREATE TRIGGER count_updates AFTER UPDATE ON event_interests REFERENCING OLD TABLE AS removed NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION follow_interested_count();
CREATE TRIGGER count_deletes AFTER DELETE ON event_interests REFERENCING OLD TABLE AS removed
  FOR EACH STATEMENT EXECUTE FUNCTION follow_interested_count();

-- One decision a direction, since a like or a pass holds in every deck.
CREATE TABLE swipes (
  from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events,
  decision text NOT NULL CHECK (decision IN ('like', 'pass')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (from_user_id, to_user_id)
);
CREATE INDEX swipes_by_target ON swipes (to_user_id, decision) INCLUDE (from_user_id, event_id);
CREATE INDEX swipes_by_event ON swipes (event_id);

-- The one pass that each member can still undo.
CREATE TABLE last_passes (
  from_user_id uuid PRIMARY KEY,
  to_user_id uuid NOT NULL,
  FOREIGN KEY (from_user_id, to_user_id) REFERENCES swipes ON DELETE CASCADE
);

CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid REFERENCES users ON DELETE SET NULL,
  user_b uuid REFERENCES users ON DELETE SET NULL,
  event_id uuid NOT NULL REFERENCES events,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'unmatched')),
  -- The earlier liker, until one of their devices has shown them the match.
  unseen_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  CHECK (user_a < user_b)
);
CREATE UNIQUE INDEX one_active_match_a_pair ON matches (user_a, user_b) WHERE status = 'active';
CREATE INDEX matches_by_user_a ON matches (user_a);
CREATE INDEX matches_by_user_b ON matches (user_b);
CREATE INDEX matches_by_event ON matches (event_id);
CREATE INDEX matches_unseen ON matches (unseen_by) WHERE unseen_by IS NOT NULL;
