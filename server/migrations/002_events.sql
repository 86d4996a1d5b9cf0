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
  last_synced_at timestamptz NOT NULL
);
