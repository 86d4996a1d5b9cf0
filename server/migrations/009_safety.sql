-- What a mark copies from its member, and what stands in for a mark on an event that they have not marked.
CREATE VIEW member_traits AS
SELECT u.id AS user_id, u.status = 'active' AND NOT u.under_review AS active,
       coalesce(to_char(u.birth_date, 'YYYYMMDD')::integer, 0) AS born,
       coalesce(p.photo_ids <> '{}', false) AS has_photo, coalesce(p.only_people_i_would_see, false) AS selective,
       coalesce(p.tag_mask, 0) AS tag_mask, gender_bits(p.gender) AS gender_bits, gender_bits(p.show_me) AS sought_bits,
       -- 18 is no bound: east of Greenwich a member turns 18 some hours before the server's date agrees.
       coalesce(nullif(p.min_age, 18), 0) AS min_age, coalesce(p.max_age, 999) AS max_age
FROM users u LEFT JOIN profiles p ON p.user_id = u.id;

CREATE OR REPLACE FUNCTION copy_member_to_interest() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Waits for a change to the member that is under way, whose own trigger cannot see this row yet.
  PERFORM FROM users WHERE id = NEW.user_id FOR NO KEY UPDATE;
  SELECT active, born, has_photo, selective, tag_mask, gender_bits, sought_bits, min_age, max_age
  INTO NEW.active, NEW.born, NEW.has_photo, NEW.selective, NEW.tag_mask,
       NEW.gender_bits, NEW.sought_bits, NEW.min_age, NEW.max_age
  FROM member_traits WHERE user_id = NEW.user_id;
  RETURN NEW;
END $$;
UPDATE event_interests SET min_age = 0 WHERE min_age = 18;

-- A hidden mark that its member removed. Making it again keeps the hiding.
CREATE TABLE removed_hidden_marks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX removed_hidden_marks_by_event ON removed_hidden_marks (event_id);

-- Whose card a member has been given, and where. Only these profiles open by id.
CREATE TABLE dealt_cards (
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  person_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: reading a deck must not wait for the event's row.
  event_id uuid NOT NULL,
  dealt_at timestamptz NOT NULL,
  PRIMARY KEY (viewer_id, event_id, person_id)
);
CREATE INDEX dealt_cards_by_person ON dealt_cards (person_id, viewer_id);

-- Swipes and reports that were aimed at someone where they were not.
CREATE TABLE wrong_event_guesses (
  viewer_auth_id text NOT NULL,
  person_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  guessed_at timestamptz NOT NULL
);
CREATE INDEX wrong_event_guesses_by_person ON wrong_event_guesses (person_id, viewer_auth_id);

-- Who unmatched or blocked. Null for a match that ended before this column came.
ALTER TABLE matches ADD COLUMN ended_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX matches_by_ender ON matches (ended_by) WHERE ended_by IS NOT NULL;

CREATE TABLE former_names (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  replaced_at timestamptz NOT NULL
);
CREATE INDEX former_names_by_user ON former_names (user_id, id);

-- A deleted account, for as long as those who met it can report and block it. Its id is a keyed hash of the old one.
CREATE TABLE former_members (
  id uuid PRIMARY KEY,
  auth_id text NOT NULL,
  deleted_at timestamptz NOT NULL
);
CREATE INDEX former_members_by_identity ON former_members (auth_id);

CREATE TABLE former_contacts (
  former_id uuid NOT NULL REFERENCES former_members ON DELETE CASCADE,
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- These two are null for someone who only had the card.
  conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
  display_name text,
  ended_at timestamptz NOT NULL,
  -- The deleted member had unmatched or blocked the viewer.
  cut_off boolean NOT NULL,
  -- The viewer had done so to the deleted member.
  turned_away boolean NOT NULL
);
CREATE INDEX former_contacts_by_member ON former_contacts (former_id);
CREATE INDEX former_contacts_by_viewer ON former_contacts (viewer_id);
CREATE INDEX former_contacts_by_conversation ON former_contacts (conversation_id);

CREATE TABLE former_messages (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  former_id uuid NOT NULL REFERENCES former_members ON DELETE CASCADE
);
CREATE INDEX former_messages_by_member ON former_messages (former_id);

ALTER TABLE reports
  DROP CONSTRAINT identity_only_while_open,
  ADD COLUMN reporter_auth_id text,
  -- Also true when the claim was filed as 'other', and so hides nobody.
  ADD COLUMN claims_underage boolean NOT NULL DEFAULT false,
  -- As they were when the report was made.
  ADD COLUMN target_name text,
  ADD COLUMN target_bio text,
  ADD COLUMN group_name text,
  ADD COLUMN closed_at timestamptz;
UPDATE reports r SET
  reporter_auth_id = (SELECT auth_id FROM users WHERE id = r.reporter_id),
  target_auth_id = coalesce((SELECT auth_id FROM users WHERE id = r.target_id), target_auth_id),
  claims_underage = reason = 'underage',
  group_name = (SELECT name FROM conversations WHERE id = r.conversation_id),
  closed_at = CASE WHEN status <> 'open' THEN
    coalesce((SELECT min(created_at) FROM moderation_log WHERE report_id = r.id), created_at) END;
DROP INDEX open_reports;
CREATE INDEX open_reports ON reports ((NOT claims_underage), created_at, id) WHERE status = 'open';
CREATE INDEX closed_reports ON reports (closed_at DESC, id) WHERE status <> 'open';
CREATE INDEX reports_by_reporter_identity ON reports (reporter_auth_id);
CREATE INDEX reports_by_target_identity ON reports (target_auth_id);

ALTER TABLE report_evidence
  ADD COLUMN picked boolean NOT NULL DEFAULT false,
  -- Shown only when a moderator asks for earlier messages.
  ADD COLUMN earlier boolean NOT NULL DEFAULT false;

-- The sweep leaves a photo alone while it has a row here.
CREATE TABLE report_photos (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  position smallint NOT NULL,
  PRIMARY KEY (report_id, photo_id)
);
CREATE INDEX report_photos_by_photo ON report_photos (photo_id);
CREATE INDEX photos_by_age ON photos (created_at DESC, id) WHERE in_profile;

-- Warnings and hides move from the account to its identity.
ALTER TABLE warnings ADD COLUMN auth_id text;
UPDATE warnings SET auth_id = (SELECT auth_id FROM users WHERE id = user_id);
ALTER TABLE warnings ALTER COLUMN auth_id SET NOT NULL, DROP COLUMN user_id;
CREATE INDEX warnings_by_identity ON warnings (auth_id);

ALTER TABLE restrictions
  DROP CONSTRAINT restrictions_check,
  DROP CONSTRAINT restrictions_auth_id_key,
  ADD COLUMN report_id uuid REFERENCES reports ON DELETE SET NULL;
UPDATE restrictions x SET
  auth_id = coalesce(auth_id, (SELECT auth_id FROM users WHERE id = x.user_id)),
  report_id = (SELECT report_id FROM moderation_log WHERE target_id = x.user_id AND action = x.kind ORDER BY id DESC LIMIT 1);
DELETE FROM restrictions x WHERE auth_id IS NULL OR EXISTS (
  SELECT FROM restrictions WHERE (auth_id, kind) = (x.auth_id, x.kind) AND (created_at, id) < (x.created_at, x.id));
ALTER TABLE restrictions ALTER COLUMN auth_id SET NOT NULL, ADD UNIQUE (auth_id, kind);
CREATE INDEX restrictions_by_report ON restrictions (report_id);

UPDATE users SET under_review = true WHERE NOT under_review AND auth_id IN (
  SELECT auth_id FROM restrictions WHERE kind = 'hide'
  UNION ALL SELECT target_auth_id FROM reports WHERE reason = 'underage' AND status = 'open');

-- Tells a member what a moderator removed, until they have read it.
CREATE TABLE removal_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('photo', 'bio', 'name', 'group_name', 'message')),
  text text,
  created_at timestamptz NOT NULL
);
CREATE INDEX removal_notices_by_user ON removal_notices (user_id);

-- What an identity may not save again: a text's keyed hash, or a photo's colours on an 8 by 8 grid.
CREATE TABLE barred_content (
  auth_id text NOT NULL,
  text_hash text,
  colours bytea,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(text_hash, colours) = 1)
);
CREATE INDEX barred_content_by_identity ON barred_content (auth_id);

-- For an event's latest mark. The condition, always true, keeps the planner from reading a deck through it.
CREATE INDEX event_interests_by_time ON event_interests (event_id, created_at) WHERE created_at IS NOT NULL;
