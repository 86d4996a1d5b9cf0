CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id text NOT NULL,
  source text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  category text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz,
  has_time boolean NOT NULL,
  time_zone text NOT NULL,
  utc_offset_minutes smallint NOT NULL,
  venue_name text NOT NULL,
  address_text text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  approximate boolean NOT NULL,
  city_id text NOT NULL,
  -- The provider's address, which members never receive.
  image_url text,
  official_url text NOT NULL,
  -- Title and venue without case or accents.
  search_text text NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'cancelled', 'past')),
  listed boolean NOT NULL DEFAULT true,
  taken_down boolean NOT NULL DEFAULT false,
  interested_count integer NOT NULL DEFAULT 0,
  last_synced_at timestamptz NOT NULL,
  -- The quarter-degree square that holds the event, numbered as `cellOf` in geo.ts numbers it.
  cell integer GENERATED ALWAYS AS (floor((lat + 90) * 4)::int * 1440 + floor((lng + 180) * 4)::int % 1440) STORED,
  -- Indexed in place of the count, so that only the first and the last mark touch an index.
  has_people boolean GENERATED ALWAYS AS (interested_count > 0) STORED,
  -- As much as is sure to fit in an index entry.
  search_key text GENERATED ALWAYS AS (left(search_text, 500)) STORED
);

-- Each cell's events by date, with all that filters and searches read, so that choosing a page visits no row.
CREATE INDEX events_on_show ON events (cell, starts_at, id, category, lat, lng) INCLUDE (search_key)
  WHERE status = 'scheduled' AND listed AND NOT taken_down;
CREATE INDEX events_with_people ON events (cell, starts_at, id, category, lat, lng)
  WHERE status = 'scheduled' AND listed AND NOT taken_down AND has_people;

-- What an event's time and place were before each change. Paging and the "moved" banner both read it.
CREATE TABLE event_moves (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  moved_at timestamptz NOT NULL,
  moved_in xid8 NOT NULL DEFAULT pg_current_xact_id(),
  starts_at timestamptz NOT NULL,
  has_time boolean NOT NULL,
  utc_offset_minutes smallint NOT NULL,
  venue_name text NOT NULL,
  address_text text NOT NULL,
  PRIMARY KEY (event_id, ordinal)
);
CREATE INDEX event_moves_by_transaction ON event_moves (moved_in);

CREATE FUNCTION record_event_move() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_moves (event_id, moved_at, starts_at, has_time, utc_offset_minutes, venue_name, address_text)
  VALUES (OLD.id, NEW.last_synced_at, OLD.starts_at, OLD.has_time, OLD.utc_offset_minutes, OLD.venue_name,
          OLD.address_text);
  RETURN NULL;
END $$;

CREATE TRIGGER record_move AFTER UPDATE OF starts_at, has_time, venue_name, address_text ON events FOR EACH ROW
  WHEN ((OLD.starts_at, OLD.has_time, OLD.venue_name, OLD.address_text)
     <> (NEW.starts_at, NEW.has_time, NEW.venue_name, NEW.address_text))
  EXECUTE FUNCTION record_event_move();
