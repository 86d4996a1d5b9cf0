CREATE TABLE event_interests (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events,
  kind text NOT NULL CHECK (kind IN ('interested', 'going')),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX event_interests_by_event ON event_interests (event_id);

-- One decision a direction, since a like or a pass holds in every deck.
CREATE TABLE swipes (
  from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events,
  decision text NOT NULL CHECK (decision IN ('like', 'pass')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (from_user_id, to_user_id)
);
CREATE INDEX swipes_by_target ON swipes (to_user_id);

CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid REFERENCES users ON DELETE SET NULL,
  user_b uuid REFERENCES users ON DELETE SET NULL,
  event_id uuid NOT NULL REFERENCES events,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'unmatched')),
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  CHECK (user_a < user_b)
);
CREATE UNIQUE INDEX one_active_match_a_pair ON matches (user_a, user_b) WHERE status = 'active';
CREATE INDEX matches_by_user_a ON matches (user_a);
CREATE INDEX matches_by_user_b ON matches (user_b);
