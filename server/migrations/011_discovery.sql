-- Each word of an event behind the number of its two-degree square, so that a search reads only what is near.
-- A name's word is cut to four letters, since a look-up by prefix costs several times one by key.
-- It is not marked parallel safe: starting workers takes ten times as long as a search.
CREATE FUNCTION search_entries(words text, lat double precision, lng double precision) RETURNS tsvector
IMMUTABLE LANGUAGE sql COST 1000
RETURN (
  SELECT array_to_tsvector(ARRAY(
    SELECT area || CASE WHEN entry ^@ '~' THEN entry ELSE left(entry, 4) END FROM (SELECT string_to_table(words, ' ')) split (entry)))
  FROM (SELECT (floor((lat + 90) / 2)::int * 180 + floor((lng + 180) / 2)::int % 180)::text || ':' OFFSET 0) square (area));

-- An import files the pending list on a second connection, so the limit is one that its inserts never reach.
CREATE INDEX events_by_word ON events USING gin (search_entries(search_text, lat, lng))
  WITH (gin_pending_list_limit = 32768) WHERE on_list;
CREATE INDEX events_by_show ON events (show_key) WHERE on_list AND show_key IS NOT NULL;
CREATE INDEX events_featured ON events (starts_at) WHERE on_list AND featured;

-- When a member last opened an event's deck. Who came later is new to them.
CREATE TABLE deck_visits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  visited_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX deck_visits_by_event ON deck_visits (event_id);
