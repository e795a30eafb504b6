CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- The linked social identity, as "provider:subject".
  auth_id text UNIQUE,
  -- False while only a social identity that doesn't run the mailbox has claimed the email.
  email_is_proven boolean NOT NULL DEFAULT true,
  name text NOT NULL DEFAULT '',
  phone text,
  language text NOT NULL DEFAULT 'en',
  notifications jsonb NOT NULL DEFAULT '{"badge": true, "phone": true, "email": true}',
  is_reviewer boolean NOT NULL DEFAULT false,
  referral_code text NOT NULL UNIQUE,
  referred_by uuid REFERENCES users ON DELETE SET NULL,
  credit_balance integer NOT NULL DEFAULT 0 CHECK (credit_balance >= 0),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (referred_by) WHERE referred_by IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_digest text NOT NULL UNIQUE,
  used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email_digest text PRIMARY KEY,
  code_digest text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sign_in_nonces (
  digest text PRIMARY KEY,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '15 minutes'
);

CREATE TABLE blocks (
  blocker_id uuid REFERENCES users ON DELETE CASCADE,
  blocked_id uuid REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- The first successful reply to each Idempotency-Key.
CREATE TABLE stored_replies (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  key text,
  content text NOT NULL,
  reply json,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON stored_replies (created_at);
