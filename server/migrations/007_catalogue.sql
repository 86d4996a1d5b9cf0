ALTER TABLE events RENAME COLUMN held_by TO source_ids;
ALTER TABLE events
  ADD COLUMN organiser text NOT NULL DEFAULT '',
  ADD COLUMN venue_id uuid,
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
ALTER TABLE swipes ADD COLUMN made_on uuid;
ALTER TABLE matches ADD COLUMN made_on uuid;
ALTER TABLE conversations ADD COLUMN made_on uuid;
