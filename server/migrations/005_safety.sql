CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_target ON blocks (blocked_id, blocker_id);

-- What a member asked for. `blocks` is derived from it: one row for each account of the identity, now or later.
CREATE TABLE blocked_identities (
  -- Stands in for the member's id in the Blocked list once their account is deleted.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  auth_id text NOT NULL,
  blocked_id uuid REFERENCES users ON DELETE SET NULL,
  -- As it was at the time, so the list follows neither a new name nor another account of the identity.
  display_name text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, auth_id)
);
CREATE INDEX blocked_identities_by_identity ON blocked_identities (auth_id);
CREATE INDEX blocked_identities_by_target ON blocked_identities (blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_id uuid REFERENCES users ON DELETE SET NULL,
  -- Lets a moderator suspend someone who deleted their account while the report was open.
  target_auth_id text,
  reason text NOT NULL CHECK (reason IN ('fake_profile', 'harassment', 'inappropriate_photos', 'underage', 'spam', 'other')),
  note text,
  conversation_id uuid REFERENCES conversations ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'actioned')),
  created_at timestamptz NOT NULL,
  -- Set when either member deletes their account.
  purge_at timestamptz,
  CONSTRAINT identity_only_while_open CHECK (status = 'open' OR target_auth_id IS NULL)
);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_target ON reports (target_id);
CREATE INDEX reports_by_conversation ON reports (conversation_id);
CREATE INDEX open_reports ON reports ((reason <> 'underage'), created_at, id) WHERE status = 'open';

CREATE TABLE report_evidence (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  message_id uuid NOT NULL,
  position integer NOT NULL,
  from_target boolean NOT NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (report_id, message_id)
);

CREATE TABLE warnings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  report_id uuid UNIQUE REFERENCES reports ON DELETE SET NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  acknowledged_at timestamptz
);
CREATE INDEX warnings_by_user ON warnings (user_id);

-- The hides and suspensions that a moderator can lift. A hide ends with its account; a suspension outlives it.
CREATE TABLE restrictions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('hide', 'suspend')),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  auth_id text UNIQUE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, kind),
  CHECK ((kind = 'suspend') = (auth_id IS NOT NULL))
);

CREATE TABLE moderation_log (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  target_id uuid REFERENCES users ON DELETE SET NULL,
  report_id uuid REFERENCES reports ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX moderation_log_by_moderator ON moderation_log (moderator_id);
CREATE INDEX moderation_log_by_target ON moderation_log (target_id);
CREATE INDEX moderation_log_by_report ON moderation_log (report_id);

CREATE INDEX moderators ON users (id) WHERE role = 'moderator';

CREATE TABLE moderator_mails (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  sent_at timestamptz NOT NULL
);
