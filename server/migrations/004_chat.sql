CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('direct', 'group')),
  match_id uuid UNIQUE REFERENCES matches,
  event_id uuid NOT NULL REFERENCES events,
  name text,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  last_position integer NOT NULL DEFAULT 0,
  last_activity_at timestamptz NOT NULL,
  closed_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX conversations_by_event ON conversations (event_id);
CREATE INDEX conversations_by_creator ON conversations (created_by);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  read_position integer NOT NULL DEFAULT 0,
  -- Someone who left keeps their row, so that they can still report and be reported.
  left_at timestamptz,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_by_user ON conversation_members (user_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  position integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  client_id text,
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (conversation_id, position),
  UNIQUE (sender_id, conversation_id, client_id)
);

-- A deleted sender's group messages that a block kept from a member. The block's own row goes with the account.
CREATE TABLE withheld_messages (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX withheld_messages_by_user ON withheld_messages (user_id);

-- When each member last had a socket open.
CREATE TABLE presence (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  seen_at timestamptz NOT NULL
);

-- News that becomes an e-mail if its member is away.
CREATE TABLE away_mails (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The conversation, or for 'eventReminder' the event.
  subject_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('match', 'message', 'group', 'eventReminder')),
  created_at timestamptz NOT NULL,
  -- Null once a chat's mail is sent. The row then holds back further mails until the chat is read.
  due_at timestamptz,
  tries smallint NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, subject_id, kind)
);
CREATE INDEX away_mails_due ON away_mails (due_at) WHERE due_at IS NOT NULL;
