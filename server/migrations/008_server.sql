-- One queue for every mail that no request waits for.
ALTER TABLE away_mails RENAME TO mail_queue;
ALTER INDEX away_mails_pkey RENAME TO mail_queue_pkey;
ALTER INDEX away_mails_due RENAME TO mail_queue_due;
ALTER TABLE mail_queue
  DROP CONSTRAINT away_mails_kind_check,
  ALTER COLUMN subject_id TYPE text,
  -- Set, and due_at cleared, on a sent mail that holds back the next one like it.
  ADD COLUMN sent_at timestamptz;
CREATE INDEX mail_queue_sent ON mail_queue (kind, sent_at) WHERE sent_at IS NOT NULL;

-- Each network that asks gets a code of its own, and has tries of its own. `network` is a keyed hash.
DELETE FROM sign_in_codes WHERE tries >= 5;
ALTER TABLE sign_in_codes
  DROP CONSTRAINT sign_in_codes_pkey,
  DROP COLUMN tries,
  ADD COLUMN id bigint GENERATED ALWAYS AS IDENTITY,
  ADD COLUMN network text NOT NULL DEFAULT '',
  ADD PRIMARY KEY (address_hash, network);

-- One row for each code that a wrong guess was compared with.
CREATE TABLE wrong_guesses (
  address_hash text NOT NULL,
  network text NOT NULL,
  code_id bigint NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX wrong_guesses_by_address ON wrong_guesses (address_hash);

CREATE TABLE known_networks (
  address_hash text NOT NULL,
  network text NOT NULL,
  signed_in_at timestamptz NOT NULL,
  PRIMARY KEY (address_hash, network)
);

-- Set for good on an account that REVIEW_CODE has opened, since its sessions outlive the setting.
ALTER TABLE users
  ADD COLUMN for_store_review boolean NOT NULL DEFAULT false,
  ADD CONSTRAINT store_reviewer_is_no_moderator CHECK (NOT (for_store_review AND role = 'moderator'));

-- What `events.interested_count` is still owed. Marks on one event queue on this row and never on the event's own,
-- which an import may hold.
CREATE TABLE count_backlog (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  steps integer NOT NULL DEFAULT 0
);
CREATE INDEX count_backlog_owed ON count_backlog (event_id) WHERE steps <> 0;
INSERT INTO count_backlog (event_id) SELECT DISTINCT event_id FROM event_interests;

CREATE FUNCTION change_interested_count(changed_id uuid, more bigint) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  owed integer;
BEGIN
  SELECT steps INTO owed FROM count_backlog WHERE event_id = changed_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    INSERT INTO count_backlog AS backlog (event_id) SELECT id FROM events WHERE id = changed_id
    ON CONFLICT (event_id) DO UPDATE SET steps = backlog.steps RETURNING steps INTO owed;
  END IF;
  PERFORM FROM events WHERE id = changed_id FOR NO KEY UPDATE SKIP LOCKED;
  IF FOUND THEN
    UPDATE events SET interested_count = interested_count + owed + more WHERE id = changed_id;
    IF owed <> 0 THEN UPDATE count_backlog SET steps = 0 WHERE event_id = changed_id; END IF;
  ELSE
    UPDATE count_backlog SET steps = owed + more WHERE event_id = changed_id;
  END IF;
END $$;

CREATE OR REPLACE FUNCTION follow_interested_count() RETURNS trigger LANGUAGE plpgsql AS $$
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
    PERFORM change_interested_count(change.id, change.steps);
  END LOOP;
  RETURN NULL;
END $$;
