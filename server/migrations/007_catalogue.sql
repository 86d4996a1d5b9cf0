ALTER TABLE events RENAME COLUMN held_by TO source_ids;
ALTER TABLE events
  ADD COLUMN organiser text NOT NULL DEFAULT '',
  -- Where an event that cannot be placed exactly is said to be. Null means its city.
  ADD COLUMN town text,
  ADD COLUMN venue_id uuid,
  -- Of its calendar file.
  ADD COLUMN sequence integer NOT NULL DEFAULT 0,
  -- Past, and cut down to title, date and venue.
  ADD COLUMN reduced boolean NOT NULL DEFAULT false,
  -- The same on every date of one show at one venue.
  ADD COLUMN show_key text,
  ADD COLUMN featured boolean NOT NULL DEFAULT false,
  -- Set on a held event: one that is stored, but is no outing.
  ADD COLUMN hold_reason text,
  ADD COLUMN merged boolean NOT NULL DEFAULT false,
  ADD COLUMN withdrawn boolean GENERATED ALWAYS AS (taken_down OR merged OR hold_reason IS NOT NULL) STORED,
  ADD COLUMN on_list boolean GENERATED ALWAYS AS (
    status = 'scheduled' AND listed AND NOT (taken_down OR merged OR hold_reason IS NOT NULL)) STORED;

DROP INDEX events_on_show, events_with_people;
CREATE INDEX events_on_show ON events (cell, starts_at, id, category, lat, lng) INCLUDE (search_key) WHERE on_list;
CREATE INDEX events_with_people ON events (cell, starts_at, id, category, lat, lng) WHERE on_list AND has_people;

ALTER TABLE former_event_ids RENAME TO event_merges;
ALTER TABLE event_merges RENAME COLUMN former_id TO merged_id;
ALTER INDEX former_event_ids_pkey RENAME TO event_merges_pkey;
ALTER INDEX former_event_ids_by_event RENAME TO event_merges_by_event;
-- `event_id` is the event that the id means now, and `into_id` the one that it joined.
ALTER TABLE event_merges
  ADD COLUMN into_id uuid,
  ADD COLUMN cause text NOT NULL DEFAULT 'upgrade' CHECK (cause IN ('import', 'staff', 'upgrade')),
  ADD COLUMN revision bigint NOT NULL DEFAULT 0;

-- Events whose merge staff undid, each pair both ways round.
CREATE TABLE parted_events (
  one_id uuid NOT NULL,
  other_id uuid NOT NULL,
  PRIMARY KEY (one_id, other_id)
);

CREATE TABLE venues (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  position jsonb NOT NULL,
  placed_by_staff boolean NOT NULL DEFAULT false
);

-- They outlive their events, so that a later listing with no position still finds one.
CREATE TABLE venue_spellings (
  id text PRIMARY KEY,
  venue_id uuid NOT NULL REFERENCES venues,
  venue_name text NOT NULL,
  address_text text NOT NULL,
  given jsonb NOT NULL,
  position jsonb NOT NULL,
  -- The whole-degree square of `given`, numbered as `cellOf` in geo.ts numbers it.
  square integer NOT NULL
);
CREATE INDEX venue_spellings_by_venue ON venue_spellings (venue_id);
CREATE INDEX venue_spellings_by_square ON venue_spellings (square);

-- One source's word on one date. Its id is an event's id too: that of its own event, or one in `event_merges`.
CREATE TABLE listings (
  id uuid PRIMARY KEY,
  source_id text COLLATE "C" NOT NULL,
  label text NOT NULL,
  arrival bigint NOT NULL,
  provider_ids text[] NOT NULL,
  fingerprint text NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'cancelled', 'postponed')),
  presence text NOT NULL CHECK (presence IN ('present', 'absent', 'dropped')),
  misses integer NOT NULL DEFAULT 0,
  first_missed_at timestamptz,
  said json NOT NULL,
  inferred json NOT NULL,
  revisions json NOT NULL,
  spelling_id text COLLATE "C",
  former_event_id uuid
);

-- Staff's word on one field of an event, or on whether a show, a venue or a source is listed.
CREATE TABLE corrections (
  scope text NOT NULL CHECK (scope IN ('event', 'show', 'venue', 'source')),
  subject text NOT NULL,
  field text NOT NULL,
  value jsonb NOT NULL,
  revision bigint NOT NULL,
  made_at timestamptz NOT NULL,
  PRIMARY KEY (scope, subject, field)
);

-- Hashes by which an import knows an erased event again.
CREATE TABLE erasures (
  trace text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  starts_at timestamptz NOT NULL
);

-- One row. Whoever changes the catalogue counts it up first, which keeps other writers out until the commit.
CREATE TABLE catalogue_lock (revision bigint NOT NULL);

-- Where a member's mark stood before merges moved it. A mark with no row here was made where it is.
CREATE TABLE mark_origins (
  user_id uuid NOT NULL,
  event_id uuid NOT NULL,
  made_on uuid NOT NULL,
  kind text NOT NULL,
  hidden boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, event_id, made_on),
  FOREIGN KEY (user_id, event_id) REFERENCES event_interests ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX mark_origins_by_event ON mark_origins (event_id);
ALTER TABLE swipes ADD COLUMN made_on uuid;
ALTER TABLE matches ADD COLUMN made_on uuid;
ALTER TABLE conversations ADD COLUMN made_on uuid;
-- The time and place that the member marked, set when the event first moves.
ALTER TABLE event_interests ADD COLUMN known_plan jsonb;

-- What was stored before the catalogue. An event with one source, or with none left, was its own listing.
INSERT INTO listings
SELECT CASE WHEN row_number() OVER (PARTITION BY e.id ORDER BY l.version -> 'rank') = 1 THEN e.id ELSE gen_random_uuid() END,
       coalesce(l.source_id, ''), coalesce(s.label, e.source), coalesce((l.version ->> 'rank')::int, 0),
       coalesce(l.provider_ids, '{}'), '', status.word,
       coalesce(l.presence, CASE WHEN e.listed THEN 'present' ELSE 'dropped' END), coalesce(l.misses, 0), l.first_missed_at,
       (facts - 'category' - 'approximate' || jsonb_build_object(
         'providerId', coalesce(l.provider_ids[1], e.provider_id), 'otherProviderIds', coalesce(l.provider_ids[2:], '{}'),
         'genres', '[]'::jsonb, 'weakGenre', '', 'audience', '[]'::jsonb, 'organiser', '', 'town', '',
         'precision', CASE WHEN (facts -> 'approximate')::boolean THEN 'source' ELSE 'exact' END,
         'status', replace(status.word, 'postponed', 'scheduled')))::json,
       json_build_object('category', facts -> 'category', 'confidence', (facts ->> 'category' <> 'other')::int,
                         'hold', NULL, 'ownVenue', false),
       coalesce(l.version -> 'revisions', '{"time": 0, "place": 0, "status": 0}')::json, NULL, e.id
FROM events e
  LEFT JOIN event_listings l ON l.event_id = e.id
  LEFT JOIN import_sources s ON s.id = l.source_id,
  LATERAL (SELECT coalesce(l.status, replace(e.status, 'past', 'scheduled'))) status (word),
  LATERAL coalesce(l.version -> 'facts', jsonb_build_object(
    'title', e.title, 'description', e.description, 'category', e.category,
    'startsAt', round(extract(epoch FROM e.starts_at) * 1000), 'endsAt', round(extract(epoch FROM e.ends_at) * 1000),
    'hasTime', e.has_time, 'timeZone', e.time_zone, 'utcOffsetMinutes', e.utc_offset_minutes,
    'venueName', e.venue_name, 'addressText', e.address_text, 'lat', e.lat, 'lng', e.lng, 'approximate', e.approximate,
    'cityId', e.city_id, 'imageUrl', e.image_url, 'officialUrl', e.official_url)) facts;

INSERT INTO event_merges (merged_id, event_id) SELECT id, former_event_id FROM listings WHERE id <> former_event_id;
UPDATE event_merges SET into_id = event_id;
ALTER TABLE event_merges ALTER COLUMN into_id SET NOT NULL, ALTER COLUMN cause DROP DEFAULT, ALTER COLUMN revision DROP DEFAULT;
ALTER TABLE listings DROP COLUMN former_event_id;
CREATE INDEX listings_by_source ON listings (source_id, presence) WHERE provider_ids <> '{}';
CREATE INDEX listings_by_spelling ON listings (spelling_id);

INSERT INTO catalogue_lock
SELECT coalesce(max(greatest(arrival, (revisions ->> 'time')::int, (revisions ->> 'place')::int, (revisions ->> 'status')::int)), 0)
FROM listings;

INSERT INTO corrections SELECT 'event', id, 'takenDown', 'true', 0, last_synced_at FROM events WHERE taken_down;

-- The position of a known venue had no city. It takes that of the nearest stored event.
WITH known AS (
  SELECT DISTINCT ON (venue_name, address_text, round(lat::numeric, 2), round(lng::numeric, 2))
         gen_random_uuid() AS id, venue_name, address_text, lat, lng, cell
  FROM known_venues),
spots AS (SELECT DISTINCT ON (cell, city_id) cell, city_id, lat, lng FROM events),
placed AS MATERIALIZED (
  SELECT DISTINCT ON (known.id) known.*,
         jsonb_build_object('lat', known.lat, 'lng', known.lng, 'precision', 'exact', 'cityId', spot.city_id, 'town', '') AS position
  FROM known JOIN spots spot USING (cell) ORDER BY known.id, (spot.lat - known.lat) ^ 2 + (spot.lng - known.lng) ^ 2),
recorded AS (
  INSERT INTO venues (id, name, position) SELECT id, coalesce(nullif(venue_name, ''), address_text), position FROM placed)
INSERT INTO venue_spellings
SELECT id, id, venue_name, address_text, position, position, floor(lat + 90)::int * 360 + floor(lng + 180)::int % 360 FROM placed;

UPDATE event_interests mark
SET known_plan = (
  SELECT jsonb_build_object(
    'startsAt', round(extract(epoch FROM known.starts_at) * 1000), 'hasTime', known.has_time,
    'utcOffsetMinutes', known.utc_offset_minutes, 'venueName', known.venue_name, 'addressText', known.address_text,
    'lat', e.lat, 'lng', e.lng, 'approximate', true)
  FROM event_moves known JOIN events e ON e.id = known.event_id
  WHERE known.event_id = mark.event_id AND moved_at >= mark.created_at ORDER BY ordinal LIMIT 1)
WHERE event_id IN (SELECT event_id FROM event_moves);

UPDATE events SET sequence = 1 WHERE status = 'cancelled' OR id IN (SELECT event_id FROM event_moves);

-- Changes that no server had passed on yet.
INSERT INTO away_mails (user_id, subject_id, kind, created_at, due_at)
SELECT user_id, event_id, 'eventReminder', now(), now()
FROM event_interests WHERE event_id IN (SELECT event_id FROM event_notices) ON CONFLICT DO NOTHING;

-- Every source is read afresh and at once.
UPDATE import_sources SET entry_digest = '', state = state - 'reading';

DROP TABLE event_listings, known_venues, event_notices, import_turn;
DROP INDEX events_to_come, events_to_place;
CREATE INDEX events_kept_whole ON events (starts_at) WHERE NOT reduced AND NOT merged;

-- `event_moves` now serves paging alone, which needs only the former start.
DROP TRIGGER record_move ON events;
ALTER TABLE event_moves
  DROP COLUMN moved_at, DROP COLUMN has_time, DROP COLUMN utc_offset_minutes, DROP COLUMN venue_name, DROP COLUMN address_text;
CREATE OR REPLACE FUNCTION record_event_move() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_moves (event_id, starts_at) VALUES (OLD.id, OLD.starts_at);
  RETURN NULL;
END $$;
CREATE TRIGGER record_move AFTER UPDATE OF starts_at ON events FOR EACH ROW
  WHEN (OLD.starts_at <> NEW.starts_at) EXECUTE FUNCTION record_event_move();
