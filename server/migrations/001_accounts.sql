CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A keyed hash of the address without its +tag. Refusals and blocks that outlive the account hang on it.
  auth_id text NOT NULL,
  email text NOT NULL UNIQUE,
  birth_date date,
  terms_accepted_at timestamptz,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  under_review boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX users_by_identity ON users (auth_id);

CREATE TABLE refused_identities (
  auth_id text NOT NULL,
  reason text NOT NULL CHECK (reason IN ('underage', 'suspended')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (auth_id, reason)
);

CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  token_expires_at timestamptz NOT NULL,
  refresh_hash text NOT NULL UNIQUE,
  -- Still accepted until its successor is used, in case the reply that carried the successor was lost.
  prior_refresh_hash text UNIQUE,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE allowances (
  key text PRIMARY KEY,
  spent integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once discarded. The row outlives its files, so a crash cannot strand them.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  in_profile boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX photos_by_user ON photos (user_id);
CREATE INDEX photos_unused ON photos (created_at) WHERE NOT in_profile;

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  bio text NOT NULL,
  photo_ids uuid[] NOT NULL,
  tags text[] NOT NULL,
  -- One bit a tag, so that a deck counts shared tags without reading arrays.
  tag_mask bigint NOT NULL,
  gender text CHECK (gender IN ('woman', 'man', 'nonbinary')),
  show_me text NOT NULL CHECK (show_me IN ('everyone', 'women', 'men', 'nonbinary')),
  min_age smallint,
  max_age smallint,
  only_people_i_would_see boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL
);

CREATE TABLE location_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  mode text NOT NULL CHECK (mode IN ('device', 'city', 'off')),
  lat double precision,
  lng double precision,
  city_id text,
  radius_km smallint NOT NULL CHECK (radius_km BETWEEN 5 AND 100),
  CONSTRAINT position_only_in_device_mode CHECK (mode = 'device' OR (lat IS NULL AND lng IS NULL))
);

CREATE TABLE notification_prefs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  on_match boolean NOT NULL DEFAULT true,
  on_message boolean NOT NULL DEFAULT true,
  on_group boolean NOT NULL DEFAULT true,
  on_event_reminder boolean NOT NULL DEFAULT true,
  push_token text
);
