CREATE SEQUENCE conversation_activity;

-- A thread goes with either of its people, since each side's messages may describe the other.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  buyer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The business's owner, so that one index lists the threads of all their businesses.
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_number integer NOT NULL DEFAULT 0,
  last_message_at timestamptz,
  -- Counts messages and reactions, so that a device can tell that it has missed one.
  revision integer NOT NULL DEFAULT 0,
  -- Orders the list of threads. Null until the first message.
  activity bigint,
  -- For each side: the number of the last message that it has seen, and how many came after.
  buyer_read integer NOT NULL DEFAULT 0,
  owner_read integer NOT NULL DEFAULT 0,
  buyer_unread integer NOT NULL DEFAULT 0 CHECK (buyer_unread >= 0),
  owner_unread integer NOT NULL DEFAULT 0 CHECK (owner_unread >= 0),
  UNIQUE (business_id, buyer_id),
  CHECK (buyer_id <> owner_id)
);
CREATE INDEX ON conversations (buyer_id, activity);
CREATE INDEX ON conversations (owner_id, activity);
CREATE INDEX ON conversations (buyer_id) WHERE buyer_unread > 0;
CREATE INDEX ON conversations (owner_id) WHERE owner_unread > 0;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Its place in the thread, from 1 with no gaps.
  number integer NOT NULL,
  -- The thread's revision when this was sent or last reacted to.
  revision integer NOT NULL,
  -- Read while the thread is locked, so that times never contradict numbers.
  sent_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  read_at timestamptz,
  client_id text NOT NULL,
  body text NOT NULL,
  photo_url text,
  reactions jsonb NOT NULL DEFAULT '{}',
  UNIQUE (conversation_id, number),
  UNIQUE (conversation_id, revision),
  UNIQUE (sender_id, client_id, conversation_id)
);
CREATE INDEX ON messages (photo_url) WHERE photo_url IS NOT NULL;
