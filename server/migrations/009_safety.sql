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
