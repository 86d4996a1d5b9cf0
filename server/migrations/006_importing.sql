CREATE TABLE import_sources (
  id text PRIMARY KEY,
  label text NOT NULL,
  -- Of its entry in the sources file: an edited entry is due at once.
  entry_digest text NOT NULL,
  due_at timestamptz NOT NULL,
  started_at timestamptz NOT NULL,
  finished_at timestamptz,
  -- The last run that succeeded, also when it found nothing new.
  synced_at timestamptz,
  -- The last fetch held every event that starts before this. Null when it was partial.
  covers_until timestamptz,
  failures integer NOT NULL DEFAULT 0,
  state jsonb,
  -- Counts from the last fetch that was read, which a failed or unchanged one leaves standing.
  tally jsonb,
  outcome jsonb
);

-- One source's word on one event. A source lists an event once, so what it tells apart is never merged.
CREATE TABLE event_listings (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  source_id text NOT NULL,
  provider_ids text[] NOT NULL,
  fingerprint text NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'cancelled', 'postponed')),
  -- `absent` from the source's last fetch, and `dropped` once that has lasted.
  presence text NOT NULL DEFAULT 'present' CHECK (presence IN ('present', 'absent', 'dropped')),
  misses integer NOT NULL DEFAULT 0,
  first_missed_at timestamptz,
  -- What this source says. Null while it is the event's only source, since the event then says the same.
  version jsonb,
  PRIMARY KEY (event_id, source_id)
);
CREATE INDEX event_listings_by_source ON event_listings (source_id, presence);

-- The sources that held the event when last read. Their `synced_at` counts as the event's own, so that a fetch
-- which finds nothing new rewrites no event.
ALTER TABLE events ADD COLUMN held_by text[] NOT NULL DEFAULT '{}';
CREATE INDEX events_to_come ON events (starts_at) WHERE status <> 'past';
CREATE INDEX events_to_place ON events (cell) WHERE approximate AND status <> 'past';

-- Positions that events gave for their venues. They outlive those events.
CREATE TABLE known_venues (
  source_id text NOT NULL,
  venue_name text NOT NULL,
  address_text text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  cell integer NOT NULL
);
CREATE INDEX known_venues_by_source ON known_venues (source_id);
CREATE INDEX known_venues_by_cell ON known_venues (cell);

-- The ids of events that were merged into another.
CREATE TABLE former_event_ids (
  former_id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE
);
CREATE INDEX former_event_ids_by_event ON former_event_ids (event_id);

-- Changes that members have yet to hear of. The commands write here too, and a server passes them on.
CREATE TABLE event_notices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  claimed_until timestamptz
);

-- One row. Whoever changes imported events locks it first, so two importers cannot both add the same event.
CREATE TABLE import_turn (last_writer uuid NOT NULL);
INSERT INTO import_turn VALUES (gen_random_uuid());
